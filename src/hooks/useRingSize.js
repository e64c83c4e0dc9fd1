import { useWindowDimensions } from 'react-native';

import { clampValue } from '../utils/statistics';

/** Returns the diameter of a step's ring that leaves room for its heading, drawing and buttons. */
export function useRingSize() {
  return Math.round(clampValue(useWindowDimensions().height * 0.4 - 110, 124, 196));
}
