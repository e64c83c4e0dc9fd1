import { convertDbToPower, convertPowerToDb } from '../../acoustics/decibels';
import { countBlocks, getIntervalPowers, getMeanPower, WINDOW_BLOCKS } from './envelope';

// These checks run on the A-weighted envelope, whose wide band fluctuates least.

const REBOUND_INTERVAL_BLOCKS = countBlocks(30);
const REBOUND_RATIO = convertDbToPower(3.5);
const MIN_REBOUND_BACKGROUND_RATIO = convertDbToPower(6);
// Early reflections can follow a gap.
const EARLY_BLOCKS = countBlocks(50);

/**
 * Returns the index at which another sound makes the impulse's decay rise again, or the impulse's
 * `endIndex` if none does.
 */
export function findReboundIndex(envelope, { startIndex, endIndex }, backgroundPower) {
  let minPower = Infinity;
  let minEndIndex = endIndex;
  const lastIndex = endIndex - REBOUND_INTERVAL_BLOCKS;
  for (let index = startIndex + EARLY_BLOCKS; index <= lastIndex; index += WINDOW_BLOCKS) {
    const power = getMeanPower(envelope, index, index + REBOUND_INTERVAL_BLOCKS);
    if (power < minPower) {
      minPower = power;
      minEndIndex = index + REBOUND_INTERVAL_BLOCKS;
    }
    const isAudible = power > MIN_REBOUND_BACKGROUND_RATIO * backgroundPower;
    if (isAudible && power > REBOUND_RATIO * minPower) return minEndIndex - WINDOW_BLOCKS;
  }
  return endIndex;
}

// An abrupt drop is a fall within 30 ms that exceeds twice the mean rate so far by this margin.
const DROP_WINDOW_COUNT = 3;
const DROP_MARGIN_DB = 8;
const DIRECT_WINDOW_COUNT = 2;
// A cut further down the reverberant decay than this hardly changes T20.
const DROP_RANGE_DB = 25;
const MIN_DROP_ABOVE_BACKGROUND_DB = 6;

/** Returns whether the decay in `range`, which starts at its peak, drops abruptly, as at a gate. */
export function hasAbruptDrop(envelope, range, backgroundPower) {
  const levelsDb = getIntervalPowers(envelope, range, WINDOW_BLOCKS).map(convertPowerToDb);
  const minLevelDb = Math.max(
    levelsDb[DIRECT_WINDOW_COUNT] - DROP_RANGE_DB,
    convertPowerToDb(backgroundPower) + MIN_DROP_ABOVE_BACKGROUND_DB,
  );
  return levelsDb.some((levelDb, index) => {
    if (index < DROP_WINDOW_COUNT || levelDb < minLevelDb) return false;
    // The mean rate leaves the direct sound out as soon as enough windows follow it.
    const firstIndex = index > DIRECT_WINDOW_COUNT + DROP_WINDOW_COUNT ? DIRECT_WINDOW_COUNT : 0;
    const meanFallDb = Math.max(levelsDb[firstIndex] - levelDb, 0) / (index - firstIndex);
    const expectedFallDb = DROP_WINDOW_COUNT * meanFallDb;
    const fallDb = levelDb - levelsDb[index + DROP_WINDOW_COUNT];
    return fallDb > 2 * expectedFallDb + DROP_MARGIN_DB;
  });
}
