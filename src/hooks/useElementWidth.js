import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { SIZES } from '../utils/theme';

/** Returns an element's `width` and its `onLayout`. Until layout, it assumes a card's content. */
export function useElementWidth() {
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(null);
  const cardContentWidth =
    Math.min(windowWidth, SIZES.maxContentWidth) - 2 * (SIZES.screenMargin + SIZES.cardPadding);
  return {
    width: measuredWidth || cardContentWidth,
    onLayout: ({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width),
  };
}
