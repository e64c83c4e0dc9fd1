import { MIN_LEVEL_DB } from '../acoustics/decibels';

const BINS_PER_DB = 10;
const MAX_LEVEL_DB = 200;
const LAST_BIN = (MAX_LEVEL_DB - MIN_LEVEL_DB) * BINS_PER_DB;

/** Counts levels in 0.1 dB bins, so that percentiles of a run of any length take constant memory. */
export function createLevelHistogram() {
  const counts = new Uint32Array(LAST_BIN + 1);
  let totalCount = 0;
  let highestBin = 0;

  function addLevel(levelDb) {
    const bin = Math.min(Math.round((levelDb - MIN_LEVEL_DB) * BINS_PER_DB), LAST_BIN);
    counts[bin]++;
    totalCount++;
    highestBin = Math.max(highestBin, bin);
  }

  /** Returns the level that `percent` of the levels reach or exceed, or null if there are none. */
  function getExceededLevelDb(percent) {
    if (totalCount === 0) return null;
    let bin = highestBin;
    let remainingCount = (totalCount * percent) / 100 - counts[bin];
    while (remainingCount > 0) remainingCount -= counts[--bin];
    return MIN_LEVEL_DB + bin / BINS_PER_DB;
  }

  return { addLevel, getExceededLevelDb };
}
