import { convertDbToPower } from '../../acoustics/decibels';
import { getPercentile } from '../../statistics';
import { countBlocks, getIntervalPowers, WINDOW_BLOCKS } from './envelope';

// A raw 0 dB is 112 dB under full scale, which is less than any phone microphone's own noise.
const MIN_BACKGROUND_POWER = convertDbToPower(0);

/** Returns whether the A-weighted `backgroundPower` is so low that a gate must have muted it. */
export function isBackgroundMuted(backgroundPower) {
  return backgroundPower < MIN_BACKGROUND_POWER;
}

const LOOKBACK_BLOCKS = countBlocks(30);

/** Returns whether 10 ms of exact zeros lie inside a range or just before it. */
export function hasDigitalSilence({ isZeroBlock, blockCount }, { startIndex, endIndex }) {
  const lastIndex = Math.min(endIndex, blockCount) - 1;
  let runLength = 0;
  for (let index = Math.max(startIndex - LOOKBACK_BLOCKS, 0); index <= lastIndex; index++) {
    runLength = isZeroBlock[index] ? runLength + 1 : 0;
    if (runLength === WINDOW_BLOCKS) return true;
  }
  return false;
}

const DIP_INTERVAL_BLOCKS = countBlocks(40);
const DIP_RATIO = convertDbToPower(-4.5);
const MIN_REFERENCE_INTERVAL_COUNT = 5;
const QUIET_PERCENT = 20;

/**
 * Returns whether the level inside `range` falls well under the background before
 * `referenceEndIndex`. Sound only adds to the background, so a gate or gain control caused the dip.
 */
export function hasBackgroundDip({ envelopes, isZeroBlock }, range, referenceEndIndex) {
  const getPowers = (intervalRange) =>
    getIntervalPowers(envelopes.aWeighted, intervalRange, DIP_INTERVAL_BLOCKS);
  const referencePowers = getPowers({ startIndex: 0, endIndex: referenceEndIndex });
  if (referencePowers.length < MIN_REFERENCE_INTERVAL_COUNT) return false;
  const dipPower = DIP_RATIO * getPercentile(referencePowers, QUIET_PERCENT);
  // Zeros after the decay are a file's padding. `hasDigitalSilence` finds those that cut it.
  const isPadding = (index) =>
    isZeroBlock[range.startIndex + (index + 1) * DIP_INTERVAL_BLOCKS - 1];
  return getPowers(range).some((power, index) => power < dipPower && !isPadding(index));
}
