import { getLoudLevelDb } from '../acoustics/hotspots';
import { createCaptureWindow } from '../dsp/captureWindow';
import { createHoldAnalyzer } from '../dsp/holdAnalyzer';

// How long a loud hold must stay steady, and may last. A confirmation outlasts the peak of a
// passing car, and ends before the hand strays. The comparison spot was quiet before, so it waits
// longest for the background to return.
const FIRST_HOLD_LIMITS = { steadySec: 4, maxSec: 12 };
const HOLD_LIMITS_BY_STEP = {
  sweep: FIRST_HOLD_LIMITS,
  measure: FIRST_HOLD_LIMITS,
  confirm: { steadySec: 6, maxSec: 10 },
  compare: { steadySec: 12, maxSec: 25 },
};

/** Returns the analyzer of the next hold of the step `stepName`, given the `spots` so far. */
export function createNextHold({ sampleRateHz, fullScaleDb, spots, stepName }) {
  return createHoldAnalyzer({
    sampleRateHz,
    fullScaleDb,
    loudLevelDb: getLoudLevelDb(spots),
    ...HOLD_LIMITS_BY_STEP[stepName],
  });
}

/** Measures the one spot that the map's `step` names. The lead-in holds the tap that started it. */
export function createSpotAnalyzer({ sampleRateHz, fullScaleDb, spots, step }) {
  const hold = createNextHold({ sampleRateHz, fullScaleDb, spots, stepName: step.name });
  const { selectSamples } = createCaptureWindow({ sampleRateHz, durationSec: Infinity });
  const addSamples = (samples) => hold.addSamples(selectSamples(samples));

  return { addSamples, getLiveState: hold.getLiveState, getResult: hold.getResult };
}
