import { convertDbToPower, convertPowerToDb } from '../../acoustics/decibels';
import { countBlocks, getIntervalPowers, WINDOW_BLOCKS } from './envelope';
import { fitLine } from './lineFit';

// Lundeby's method: average over intervals in which the level falls about 2 dB, and fit a line to
// the last part of the decay that stands clear of the noise.
const INTERVAL_FALL_DB = 2;
const LATE_RANGE_DB = 20;
const ITERATION_COUNT = 3;
const MIN_INTERVAL_COUNT = 3;
const FIRST_INTERVAL_BLOCKS = countBlocks(20);
// T20 ends 25 dB down, and the energy under this level adds nothing to it.
const MAX_RANGE_DB = 50;

function fitLateDecay(envelope, range, { backgroundPower, intervalBlocks }) {
  const levelsDb = getIntervalPowers(envelope, range, intervalBlocks).map((power) =>
    convertPowerToDb(power - backgroundPower),
  );
  const peakDb = Math.max(...levelsDb);
  const peakIndex = levelsDb.indexOf(peakDb);
  const floorDb = Math.max(convertPowerToDb(backgroundPower) + 0, peakDb - MAX_RANGE_DB);
  // One low interval can be a fluctuation, so the decay ends at the first two.
  const floorIndex = levelsDb.findIndex(
    (levelDb, index) => index > peakIndex && levelDb < floorDb && !(levelsDb[index + 1] >= floorDb),
  );
  const endIndex = floorIndex < 0 ? levelsDb.length : floorIndex;
  const topDb = Math.max(floorDb, levelsDb[endIndex - 1]) + LATE_RANGE_DB;
  const startIndex = levelsDb.findIndex((levelDb, index) => index > peakIndex && levelDb <= topDb);
  const firstIndex = Math.max(Math.min(startIndex, endIndex - MIN_INTERVAL_COUNT), peakIndex);
  const lateLevelsDb = levelsDb
    .slice(firstIndex, endIndex)
    .map((levelDb) => Math.max(levelDb, floorDb - 3));
  if (lateLevelsDb.length < MIN_INTERVAL_COUNT) return null;

  const { slope, intercept } = fitLine(lateLevelsDb);
  if (!(slope < 0)) return null;
  // A level stands for the middle of its interval.
  const endLevelDb = intercept + slope * (lateLevelsDb.length - 0.5);
  return {
    endIndex: range.startIndex + endIndex * intervalBlocks,
    endPower: convertDbToPower(endLevelDb),
    slopeDbPerBlock: slope / intervalBlocks,
    rangeDb: peakDb - endLevelDb,
    hasReachedFloor: floorIndex >= 0,
  };
}

/**
 * Finds where the decay in `range` meets the background, and the line that it follows there.
 * Returns `{ endIndex, endPower, slopeDbPerBlock, rangeDb, hasReachedFloor }`, or null if nothing
 * decays. `hasReachedFloor` is false if `range` ends first.
 */
export function findDecayTail(envelope, range, backgroundPower) {
  const fitIntervals = (intervalBlocks) =>
    fitLateDecay(envelope, range, { backgroundPower, intervalBlocks });
  let tail = fitIntervals(FIRST_INTERVAL_BLOCKS) ?? fitIntervals(WINDOW_BLOCKS);
  for (let iteration = 1; tail && iteration < ITERATION_COUNT; iteration++) {
    const intervalBlocks = Math.round(-INTERVAL_FALL_DB / tail.slopeDbPerBlock);
    tail = fitIntervals(Math.max(intervalBlocks, WINDOW_BLOCKS)) ?? tail;
  }
  return tail;
}
