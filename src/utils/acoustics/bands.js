import { sumLevelsDb } from './decibels';

export const OCTAVE_CENTRES_HZ = [63, 125, 250, 500, 1000, 2000, 4000, 8000];

const BAND_GROUP_RANGES = { low: [0, 3], mid: [3, 5], high: [5, 8] };

export const BAND_GROUPS = Object.keys(BAND_GROUP_RANGES);

/** Returns the summed level of the octave `bands` that belong to `bandGroup`. */
export function getBandGroupLevelDb(bands, bandGroup) {
  return sumLevelsDb(bands.slice(...BAND_GROUP_RANGES[bandGroup]));
}

/** Returns the group ("low", "mid" or "high") of the octave `bands` with the most energy. */
export function getDominantBand(bands) {
  const levelsDb = BAND_GROUPS.map((bandGroup) => getBandGroupLevelDb(bands, bandGroup));
  return BAND_GROUPS[levelsDb.indexOf(Math.max(...levelsDb))];
}
