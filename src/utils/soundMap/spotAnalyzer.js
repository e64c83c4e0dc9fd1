import { getLoudLevelDb } from '../acoustics/hotspots';
import { LEAD_IN_SEC } from '../dsp/constants';
import { createHoldAnalyzer } from '../dsp/holdAnalyzer';

// How long a loud hold must stay steady. A second hold outlasts the peak of a passing car.
const FIRST_HOLD_STEADY_SEC = 4;
const SECOND_HOLD_STEADY_SEC = 6;

/** Returns the analyzer of the next hold, given the `spots` so far. */
export function createNextHold({ sampleRateHz, fullScaleDb, spots, isSecondHold = false }) {
  return createHoldAnalyzer({
    sampleRateHz,
    fullScaleDb,
    loudLevelDb: getLoudLevelDb(spots),
    steadySec: isSecondHold ? SECOND_HOLD_STEADY_SEC : FIRST_HOLD_STEADY_SEC,
  });
}

/** Measures the one spot that the map's `step` names. The lead-in holds the tap that started it. */
export function createSpotAnalyzer({ sampleRateHz, fullScaleDb, spots, step }) {
  const isSecondHold = step.name !== 'measure';
  const hold = createNextHold({ sampleRateHz, fullScaleDb, spots, isSecondHold });
  let remainingLeadInLength = Math.round(LEAD_IN_SEC * sampleRateHz);

  function addSamples(samples) {
    hold.addSamples(samples.subarray(remainingLeadInLength));
    remainingLeadInLength = Math.max(remainingLeadInLength - samples.length, 0);
  }

  return { addSamples, getLiveState: hold.getLiveState, getResult: hold.getResult };
}
