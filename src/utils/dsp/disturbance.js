import { averageLevelsDb, convertDbToPower, convertPowerToDb } from '../acoustics/decibels';
import { getPercentile, sumValues } from '../statistics';
import { BAND_COUNT } from './octaveBands';

export const INTERVAL_SEC = 0.125;
const BACKGROUND_PERCENT = 10;
const DISTURBANCE_MARGIN_DB = 6;
const MIN_UNDISTURBED_SEC = 3;

/** Returns the level above which a reading, or one of its 125 ms intervals, is disturbed. */
export function getDisturbanceThresholdDb(intervalLevelsDb) {
  return getPercentile(intervalLevelsDb, BACKGROUND_PERCENT) + DISTURBANCE_MARGIN_DB;
}

/**
 * Returns `{ laeqDb, bands, durationSec }` of the intervals at or under `thresholdDb`, or null if
 * too few remain. `spans` are consecutive `{ levelDb, energy, bandEnergies }` from the level stream.
 */
export function getUndisturbedReading({ intervalLevelsDb, spans, thresholdDb }) {
  const keptLevelsDb = intervalLevelsDb.filter((levelDb) => levelDb <= thresholdDb);
  const durationSec = keptLevelsDb.length * INTERVAL_SEC;
  if (durationSec < MIN_UNDISTURBED_SEC) return null;

  const laeqDb = averageLevelsDb(keptLevelsDb);
  const keptSpans = selectUndisturbedSpans(spans, thresholdDb);
  const energy = sumValues(keptSpans.map((span) => span.energy));
  const bands = Array.from({ length: BAND_COUNT }, (_, band) => {
    const bandEnergy = sumValues(keptSpans.map((span) => span.bandEnergies[band]));
    return convertPowerToDb(energy > 0 ? (convertDbToPower(laeqDb) * bandEnergy) / energy : 0);
  });
  return { laeqDb, bands, durationSec };
}

// The FFT frames of a span reach into its neighbours, so those must be undisturbed too.
// Where no span has two such neighbours, the least disturbed span is kept.
function selectUndisturbedSpans(spans, thresholdDb) {
  const nearbyLevelsDb = spans.map((_, index) =>
    Math.max(...spans.slice(Math.max(index - 1, 0), index + 2).map((span) => span.levelDb)),
  );
  const limitDb = Math.max(thresholdDb, Math.min(...nearbyLevelsDb));
  return spans.filter((_, index) => nearbyLevelsDb[index] <= limitDb);
}
