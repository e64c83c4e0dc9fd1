import { AccessibilityInfo } from 'react-native';

import { createValueStore } from '../valueStore';

/** Screen-reader announcements and the system's reduced-motion setting. */
export function createAccessibility() {
  const reducedMotionStore = createValueStore(false);
  AccessibilityInfo.isReduceMotionEnabled().then(reducedMotionStore.setValue);
  AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotionStore.setValue);
  return {
    announce: (message) => AccessibilityInfo.announceForAccessibility(message),
    isMotionReduced: reducedMotionStore.getValue,
    subscribeToReducedMotion: reducedMotionStore.subscribe,
  };
}
