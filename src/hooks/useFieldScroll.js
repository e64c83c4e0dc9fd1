import { createContext, useCallback, useRef } from 'react';

import { getRevealOffset } from '../utils/forms/scrollOffset';
import { SIZES } from '../utils/theme';

/** Provides useFieldScroll's `revealField` to the fields of a screen. */
export const RevealFieldContext = createContext(null);

/**
 * Keeps the view last passed to `revealField` visible in the ScrollView in `scrollRef`, also when
 * the keyboard shrinks it, until the function that it returns is called. `updateViewport`
 * takes the scroll view's new `offset` or `height`.
 */
export function useFieldScroll(scrollRef) {
  const fieldRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback(
    (field) => {
      fieldRef.current = field;
      const scrollView = scrollRef.current;
      field.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
        const target = { top: top - SIZES.gap, bottom: top + height + SIZES.gap };
        scrollView.scrollTo({ y: getRevealOffset(target, viewportRef.current), animated: false });
      });
      return () => {
        if (fieldRef.current === field) fieldRef.current = null;
      };
    },
    [scrollRef],
  );

  function updateViewport(change) {
    const hasShrunk = change.height < viewportRef.current.height;
    viewportRef.current = { ...viewportRef.current, ...change };
    if (hasShrunk && fieldRef.current) revealField(fieldRef.current);
  }

  return { revealField, updateViewport };
}
