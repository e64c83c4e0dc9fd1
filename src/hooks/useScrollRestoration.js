import { useRef } from 'react';
import { useLocation } from 'react-router-native';

// The router unmounts a covered screen, so offsets are kept here, by its history entry.
const scrollOffsets = new WeakMap();

/** Returns props for a ScrollView or FlatList that restore its offset after going back. */
export function useScrollRestoration() {
  const location = useLocation();
  const scrollRef = useRef(null);
  const pendingOffsetRef = useRef(scrollOffsets.get(location) ?? 0);

  return {
    ref: scrollRef,
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => scrollOffsets.set(location, nativeEvent.contentOffset.y),
    onContentSizeChange(contentWidth, contentHeight) {
      const offset = pendingOffsetRef.current;
      if (offset <= 0 || contentHeight < offset) return;
      pendingOffsetRef.current = 0;
      scrollRef.current.getScrollResponder().scrollTo({ y: offset, animated: false });
    },
  };
}
