import { AccessibilityInfo } from 'react-native';

import { createValueStore } from '../valueStore';

/** Screen-reader announcements and the system's reduced-motion setting. */
export function createAccessibility() {
  const reducedMotionStore = createValueStore(false);
  AccessibilityInfo.isReduceMotionEnabled().then(reducedMotionStore.setValue);
  AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotionStore.setValue);
  return {
    // Without `queue`, VoiceOver cuts a toast short for the title of the screen behind it.
    announce: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    isMotionReduced: reducedMotionStore.getValue,
    subscribeToReducedMotion: reducedMotionStore.subscribe,
  };
}
