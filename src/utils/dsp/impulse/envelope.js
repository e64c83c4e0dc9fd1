import { convertPowerToDb } from '../../acoustics/decibels';

// An envelope is a Float64Array of running sums: element n is the summed power of the first n
// blocks, so the mean of any range costs one subtraction. Its powers convert to raw levels.
// Every index and count in this directory is in blocks unless its name says samples.
export const BLOCK_MS = 2;

/** Returns the number of blocks in `durationMs`. */
export function countBlocks(durationMs) {
  return Math.round(durationMs / BLOCK_MS);
}

// Peak levels and the knock's decay are defined on 10 ms windows.
export const WINDOW_BLOCKS = countBlocks(10);

/** Returns the mean power of the blocks from `startIndex` up to, but excluding, `endIndex`. */
export function getMeanPower(envelope, startIndex, endIndex) {
  return (envelope[endIndex] - envelope[startIndex]) / (endIndex - startIndex);
}

/** Returns the mean power of the 10 ms window that starts at `index`. */
export function getWindowPower(envelope, index) {
  return (envelope[index + WINDOW_BLOCKS] - envelope[index]) / WINDOW_BLOCKS;
}

/** Returns the mean powers of the consecutive whole intervals of `intervalBlocks` in a range. */
export function getIntervalPowers(envelope, { startIndex, endIndex }, intervalBlocks) {
  const powers = [];
  for (let index = startIndex; index + intervalBlocks <= endIndex; index += intervalBlocks) {
    powers.push(getMeanPower(envelope, index, index + intervalBlocks));
  }
  return powers;
}

/** Returns `{ index, power, levelDb }` of the loudest 10 ms window inside a range. */
export function findPeak(envelope, { startIndex, endIndex }) {
  let peakIndex = startIndex;
  let peakPower = 0;
  for (let index = startIndex; index + WINDOW_BLOCKS <= endIndex; index++) {
    const power = getWindowPower(envelope, index);
    if (power > peakPower) {
      peakIndex = index;
      peakPower = power;
    }
  }
  return { index: peakIndex, power: peakPower, levelDb: convertPowerToDb(peakPower) };
}
