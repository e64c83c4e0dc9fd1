import {
  DB_PER_RELATIVE_POWER,
  convertDbToPower,
  convertPowerToDb,
} from '../../acoustics/decibels';
import { clampValue } from '../../statistics';
import { getIntervalPowers, WINDOW_BLOCKS } from './envelope';
import { fitLine } from './lineFit';

// T20 ends 25 dB down, and energy further down than this adds nothing to it.
const MAX_RANGE_DB = 45;
// The tail's line is fitted between these levels relative to the floor.
const FIT_TOP_DB = 15;
const FIT_BOTTOM_DB = -20;
// The decay ends at this level relative to the floor.
const END_DB = 4;
// A decay has reached the floor only if it was recorded until its line fell to this level.
const CONFIRMATION_DB = -8;
// The loudest intervals hold the direct sound, which is no part of the room's decay.
const DIRECT_INTERVAL_COUNT = 3;
const MIN_INTERVAL_COUNT = 4;
const ITERATION_COUNT = 6;
// A larger excess over the line is another sound, and counts as no more than this.
const MAX_RELATIVE_RESIDUAL = 3;

/** Returns the straight line from the first of `powers` to where three in a row reach the floor. */
function estimateLine(powers, { backgroundPower, floorDb }) {
  const floorEnergy = 3 * (backgroundPower + convertDbToPower(floorDb));
  const floorIndex = powers.findIndex(
    (power, index) => power + powers[index + 1] + powers[index + 2] < floorEnergy,
  );
  const peakDb = convertPowerToDb(powers[0]);
  if (floorIndex >= 0) return { intercept: peakDb, slope: (floorDb - peakDb) / (floorIndex + 1) };
  return fitLine(powers.map(convertPowerToDb));
}

function getIndexAtLevel({ slope, intercept }, levelDb) {
  return Math.round((levelDb - intercept) / slope);
}

/**
 * Returns a better line for "decay plus background": one Fisher-scoring step of the maximum
 * likelihood fit. Unlike a fit to levels, it needs no logarithm of a noise-subtracted power, so it
 * stays unbiased where the decay sinks into the noise.
 */
function refineLine(line, powers, { backgroundPower, floorDb }) {
  const lastStartIndex = powers.length - MIN_INTERVAL_COUNT;
  const topIndex = Math.max(getIndexAtLevel(line, floorDb + FIT_TOP_DB), DIRECT_INTERVAL_COUNT);
  const startIndex = Math.min(topIndex, lastStartIndex);
  const bottomIndex = getIndexAtLevel(line, floorDb + FIT_BOTTOM_DB);
  const endIndex = clampValue(bottomIndex, startIndex + MIN_INTERVAL_COUNT, powers.length);
  const levelsDb = [];
  const weights = [];
  for (let index = startIndex; index < endIndex; index++) {
    const levelDb = line.intercept + line.slope * index;
    const decayPower = convertDbToPower(levelDb);
    const expectedPower = decayPower + backgroundPower;
    const residual = Math.min(powers[index] / expectedPower - 1, MAX_RELATIVE_RESIDUAL);
    levelsDb.push(levelDb + (DB_PER_RELATIVE_POWER * residual * expectedPower) / decayPower);
    weights.push((decayPower / expectedPower) ** 2);
  }
  const { slope, intercept } = fitLine(levelsDb, weights);
  return { slope, intercept: intercept - slope * startIndex };
}

/**
 * Finds where the decay in `range`, which starts at its peak, meets the background, and the line
 * that it follows there.
 * Returns `{ directEndIndex, floorPower, endIndex, endPower, slopeDbPerBlock, rangeDb,
 * hasReachedFloor }`, or null if nothing decays. `rangeDb` is the line's fall from the peak to the
 * floor. `hasReachedFloor` is false if `range` ends first.
 */
export function findDecayTail(envelope, range, backgroundPower) {
  const powers = getIntervalPowers(envelope, range, WINDOW_BLOCKS);
  if (powers.length < DIRECT_INTERVAL_COUNT + MIN_INTERVAL_COUNT) return null;
  const peakDb = convertPowerToDb(powers[0]);
  const floorDb = Math.max(convertPowerToDb(backgroundPower), peakDb - MAX_RANGE_DB);
  const noise = { backgroundPower, floorDb };

  let line = estimateLine(powers, noise);
  for (let iteration = 0; iteration < ITERATION_COUNT && line.slope < 0; iteration++) {
    line = refineLine(line, powers, noise);
  }
  if (!(line.slope < 0)) return null;

  const lineEndIndex = getIndexAtLevel(line, floorDb + END_DB);
  const intervalCount = clampValue(lineEndIndex, DIRECT_INTERVAL_COUNT, powers.length);
  // A level stands for the middle of its interval.
  const getStartLevelDb = (index) => line.intercept + line.slope * (index - 0.5);
  return {
    directEndIndex: range.startIndex + DIRECT_INTERVAL_COUNT * WINDOW_BLOCKS,
    floorPower: convertDbToPower(floorDb),
    endIndex: range.startIndex + intervalCount * WINDOW_BLOCKS,
    endPower: convertDbToPower(getStartLevelDb(intervalCount)),
    slopeDbPerBlock: line.slope / WINDOW_BLOCKS,
    rangeDb: Math.min(peakDb, line.intercept) - floorDb,
    hasReachedFloor: getIndexAtLevel(line, floorDb + CONFIRMATION_DB) <= powers.length,
  };
}
