import { useLiveState } from './useCapture';

// From this far out, the camera sees enough of the surface to place markers on it.
const MIN_PULL_BACK_M = 0.5;

/** Returns whether the phone is tracked, and well clear of every spot of `map`. */
export function useIsPulledBack(poseStore, map) {
  const surfaceDepthM = Math.max(0, ...map.spots.map(({ position }) => position[2]));
  return useLiveState(poseStore, ({ microphonePosition }) =>
    Boolean(microphonePosition && microphonePosition[2] > surfaceDepthM + MIN_PULL_BACK_M),
  );
}
