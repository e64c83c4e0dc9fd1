import { convertDbToPower } from '../../acoustics/decibels';
import { countBlocks, findPeak, getWindowPower, WINDOW_BLOCKS } from './envelope';

const MIN_BACKGROUND_RATIO = convertDbToPower(10);
// An onset exceeds every window of the preceding 50 ms, which a beat between modes does not.
const MIN_RISE_RATIO = convertDbToPower(6);
const LOOKBACK_BLOCKS = countBlocks(50);
// A later rise within this time is a reflection or a bounce of the same impulse.
const MIN_SPACING_BLOCKS = countBlocks(70);

function isRising(envelope, index, power) {
  const firstIndex = Math.max(index - LOOKBACK_BLOCKS, 0);
  for (let earlierIndex = index - WINDOW_BLOCKS; earlierIndex >= firstIndex; earlierIndex--) {
    if (power < MIN_RISE_RATIO * getWindowPower(envelope, earlierIndex)) return false;
  }
  return true;
}

function findOnsetIndices(envelope, { blockCount, backgroundPower }) {
  const minPower = MIN_BACKGROUND_RATIO * backgroundPower;
  const onsetIndices = [];
  let lastOnsetIndex = -Infinity;
  let wasRising = false;
  for (let index = 0; index + WINDOW_BLOCKS <= blockCount; index++) {
    const power = getWindowPower(envelope, index);
    const isOnset = power > minPower && isRising(envelope, index, power);
    // The block that raised the window is its last one.
    const onsetIndex = index === 0 ? 0 : index + WINDOW_BLOCKS - 1;
    if (isOnset && !wasRising && onsetIndex - lastOnsetIndex >= MIN_SPACING_BLOCKS) {
      onsetIndices.push(onsetIndex);
      lastOnsetIndex = onsetIndex;
    }
    wasRising = isOnset;
  }
  return onsetIndices;
}

/**
 * Returns the impulses in `envelope` as `{ startIndex, endIndex, peak }`. An impulse starts one
 * block before its onset, and ends where the next one starts or the capture ends.
 */
export function findImpulses(envelope, { blockCount, backgroundPower }) {
  const startIndices = findOnsetIndices(envelope, { blockCount, backgroundPower }).map((index) =>
    Math.max(index - 1, 0),
  );
  return startIndices
    .map((startIndex, index) => ({ startIndex, endIndex: startIndices[index + 1] ?? blockCount }))
    .filter(({ startIndex, endIndex }) => endIndex - startIndex >= WINDOW_BLOCKS)
    .map((range) => ({ ...range, peak: findPeak(envelope, range) }));
}
