// The level of zero power. It keeps every level finite, far below any microphone's noise.
export const MIN_LEVEL_DB = -100;
const MIN_POWER = 10 ** (MIN_LEVEL_DB / 10);

// Converts a small relative change of power to decibels.
export const DB_PER_RELATIVE_POWER = 10 / Math.LN10;

export function convertDbToPower(levelDb) {
  return 10 ** (levelDb / 10);
}

export function convertPowerToDb(power) {
  return 10 * Math.log10(Math.max(power, MIN_POWER));
}

/** Returns the level of the summed energies of `levelsDb`. */
export function sumLevelsDb(levelsDb) {
  return convertPowerToDb(levelsDb.reduce((sum, levelDb) => sum + convertDbToPower(levelDb), 0));
}

/** Returns the energy mean of `levelsDb`. */
export function averageLevelsDb(levelsDb) {
  return sumLevelsDb(levelsDb) - 10 * Math.log10(levelsDb.length);
}

/** Rounds to the stored resolution of 0.1 dB. Adding 0 turns -0 into 0. */
export function roundDb(levelDb) {
  return Math.round(levelDb * 10) / 10 + 0;
}
