import { getLoudLevelDb } from '../acoustics/hotspots';
import { LEAD_IN_SEC } from '../dsp/constants';
import { createHoldAnalyzer } from '../dsp/holdAnalyzer';

// How long a loud hold must stay steady, by step. A confirmation outlasts the peak of a passing
// car. The comparison spot was quiet before, so it waits longest for the background to return.
const STEADY_SEC_BY_STEP = { sweep: 4, measure: 4, confirm: 6, compare: 15 };

/** Returns the analyzer of the next hold of the step `stepName`, given the `spots` so far. */
export function createNextHold({ sampleRateHz, fullScaleDb, spots, stepName }) {
  return createHoldAnalyzer({
    sampleRateHz,
    fullScaleDb,
    loudLevelDb: getLoudLevelDb(spots),
    steadySec: STEADY_SEC_BY_STEP[stepName],
  });
}

/** Measures the one spot that the map's `step` names. The lead-in holds the tap that started it. */
export function createSpotAnalyzer({ sampleRateHz, fullScaleDb, spots, step }) {
  const hold = createNextHold({ sampleRateHz, fullScaleDb, spots, stepName: step.name });
  let remainingLeadInLength = Math.round(LEAD_IN_SEC * sampleRateHz);

  function addSamples(samples) {
    hold.addSamples(samples.subarray(remainingLeadInLength));
    remainingLeadInLength = Math.max(remainingLeadInLength - samples.length, 0);
  }

  return { addSamples, getLiveState: hold.getLiveState, getResult: hold.getResult };
}
