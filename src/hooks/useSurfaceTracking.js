import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';

import { createSurfaceTracker } from '../utils/geometry/surfaceTracker';
import { selectLockOwnerId } from '../utils/store/selectors';
import { createValueStore } from '../utils/valueStore';
import { useServices } from './useServices';

// The tracker takes every sample. The screen follows at about 30 Hz, and at 10 Hz during a capture,
// when the analyzers need the JavaScript thread.
const IDLE_FRAME_INTERVAL_MS = 30;
const CAPTURE_FRAME_INTERVAL_MS = 100;

/**
 * Feeds the sensors of `capability` to a surface tracker while mounted. `poseStore` holds the
 * latest `{ microphonePosition, cameraPose }`, each null while unknown; read it with useLiveState.
 */
export function useSurfaceTracking(capability) {
  const { clock, poseSource } = useServices();
  const store = useStore();
  const [tracker] = useState(createSurfaceTracker);
  const [poseStore] = useState(() =>
    createValueStore({ microphonePosition: null, cameraPose: null }),
  );

  useEffect(() => {
    if (capability === 'none') return undefined;
    let lastFrameMs = -Infinity;
    return poseSource.subscribe(capability, (sample) => {
      tracker.addSample(sample);
      const isCapturing = selectLockOwnerId(store.getState()) !== null;
      const intervalMs = isCapturing ? CAPTURE_FRAME_INTERVAL_MS : IDLE_FRAME_INTERVAL_MS;
      // The absolute value keeps frames coming after the system clock is set back.
      if (Math.abs(clock.now() - lastFrameMs) < intervalMs) return;
      lastFrameMs = clock.now();
      const cameraPose = tracker.getCameraPose();
      if (!cameraPose && !poseStore.getValue().cameraPose) return;
      poseStore.setValue({ microphonePosition: tracker.getState().position, cameraPose });
    });
  }, [capability, clock, poseSource, poseStore, store, tracker]);

  return useMemo(() => ({ tracker, poseStore }), [poseStore, tracker]);
}
