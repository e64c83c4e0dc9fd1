import { useRef } from 'react';
import { useLocation, useNavigationType } from 'react-router-native';

// The router unmounts a covered screen, so positions are kept here, by the key of its history entry.
const scrollPositions = new Map();

/**
 * Returns `saveOffset` and `restoreOffset`, which return the view in `scrollRef` to where it was
 * after going back. It starts at the top instead if `contentKey` has changed meanwhile.
 */
export function useScrollRestoration(scrollRef, contentKey) {
  const { key: locationKey } = useLocation();
  const isReturning = useNavigationType() === 'POP';
  const position = isReturning ? scrollPositions.get(locationKey) : undefined;
  const pendingOffsetRef = useRef(
    position && position.contentKey === contentKey ? position.offset : 0,
  );

  return {
    saveOffset: (offset) => scrollPositions.set(locationKey, { offset, contentKey }),
    restoreOffset(contentHeight) {
      const offset = pendingOffsetRef.current;
      if (offset <= 0 || contentHeight < offset) return;
      pendingOffsetRef.current = 0;
      scrollRef.current.getScrollResponder().scrollTo({ y: offset, animated: false });
    },
  };
}
