import { useState } from 'react';
import { useStore } from 'react-redux';

import { ZERO_VECTOR } from '../utils/geometry/vectors';
import { createSweepAnalyzer } from '../utils/soundMap/sweepAnalyzer';
import { addSpot, selectMapDraft } from '../utils/store/mapDraftSlice';
import { useMapCapture } from './useMapCapture';
import { useServices } from './useServices';

/** Runs the tracked sweep. `startSweep(position)` takes the spot that the microphone is at. */
export function useSweep(tracker, isDialogOpen) {
  const store = useStore();
  const { haptics } = useServices();
  const capture = useMapCapture('sweep', isDialogOpen);
  const [isLost, setIsLost] = useState(false);

  function storeSpot(spot) {
    store.dispatch(addSpot(spot));
    // The next hold starts only after a move, when the buzz has ended.
    haptics.notifySuccess();
  }

  function startSweep(startPosition = ZERO_VECTOR) {
    setIsLost(false);
    tracker.loseTracking();
    const getSpots = () => selectMapDraft(store.getState()).spots;
    capture.startCapture({
      createAnalyzer: (format) =>
        createSweepAnalyzer({ ...format, tracker, startPosition, getSpots, onSpot: storeSpot }),
      onComplete: () => setIsLost(true),
    });
  }

  return { capture, isLost, startSweep };
}
