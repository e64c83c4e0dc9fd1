import { useEffect, useMemo, useState } from 'react';

import { createSurfaceTracker } from '../utils/geometry/surfaceTracker';
import { createValueStore } from '../utils/valueStore';
import { useServices } from './useServices';

// The tracker takes every sample; the screen follows at half of the sensors' 60 Hz.
const SAMPLES_PER_FRAME = 2;

/**
 * Feeds the sensors of `capability` to a surface tracker while mounted. `poseStore` holds the
 * latest `{ microphonePosition, cameraPose }`, each null while unknown; read it with useLiveState.
 */
export function useSurfaceTracking(capability) {
  const { poseSource } = useServices();
  const [tracker] = useState(createSurfaceTracker);
  const [poseStore] = useState(() =>
    createValueStore({ microphonePosition: null, cameraPose: null }),
  );

  useEffect(() => {
    if (capability === 'none') return undefined;
    let sampleCount = 0;
    return poseSource.subscribe(capability, (sample) => {
      tracker.addSample(sample);
      if (sampleCount++ % SAMPLES_PER_FRAME !== 0) return;
      const cameraPose = tracker.getCameraPose();
      if (!cameraPose && !poseStore.getValue().cameraPose) return;
      poseStore.setValue({ microphonePosition: tracker.getState().position, cameraPose });
    });
  }, [capability, poseSource, poseStore, tracker]);

  return useMemo(() => ({ tracker, poseStore }), [poseStore, tracker]);
}
