import { convertDbToPower, convertPowerToDb } from '../../acoustics/decibels';
import { getMean, getMedian, getPercentile } from '../../statistics';
import { countBlocks, getIntervalPowers } from './envelope';

const INTERVAL_BLOCKS = countBlocks(50);
const QUIET_PERCENT = 20;
// Steady noise stays within this margin of its quiet intervals, and an impulse does not.
const MARGIN_RATIO = convertDbToPower(5);

/**
 * Returns the power of `envelope` between impulses, or 0 if the capture holds only zeros.
 * Intervals of digital silence, such as a file's padding, are no background and are left out.
 */
export function estimateBackgroundPower(envelope, { blockCount, isZeroBlock }) {
  const range = { startIndex: 0, endIndex: blockCount };
  const powers = getIntervalPowers(envelope, range, INTERVAL_BLOCKS).filter((_, index) => {
    const startIndex = index * INTERVAL_BLOCKS;
    return !isZeroBlock[startIndex] && !isZeroBlock[startIndex + INTERVAL_BLOCKS - 1];
  });
  if (powers.length === 0) return 0;
  const maxPower = MARGIN_RATIO * getPercentile(powers, QUIET_PERCENT);
  // The end of a long decay is inside the margin, and would raise a mean.
  return getMedian(powers.filter((power) => power <= maxPower));
}

const OTHER_SOUND_PERCENT = 75;

/**
 * Returns `backgroundPower`, unless other sound, such as talking, fills over a quarter of the time
 * outside `impulseRanges`. Then it returns the mean power of `envelope` in that time.
 */
export function estimateAmbientPower(envelope, { blockCount, impulseRanges, backgroundPower }) {
  const isOutsideImpulses = (_, intervalIndex) =>
    impulseRanges.every(
      ({ startIndex, endIndex }) =>
        (intervalIndex + 1) * INTERVAL_BLOCKS <= startIndex ||
        intervalIndex * INTERVAL_BLOCKS >= endIndex,
    );
  const range = { startIndex: 0, endIndex: blockCount };
  const powers = getIntervalPowers(envelope, range, INTERVAL_BLOCKS).filter(isOutsideImpulses);
  const hasOtherSound =
    powers.length > 0 &&
    getPercentile(powers, OTHER_SOUND_PERCENT) > MARGIN_RATIO * backgroundPower;
  return hasOtherSound ? getMean(powers) : backgroundPower;
}

/** Returns the A-weighted level that an impulse must stand out from. */
export function estimateAmbientDb({ envelopes, blockCount }, impulseRanges, backgroundPower) {
  return convertPowerToDb(
    estimateAmbientPower(envelopes.aWeighted, { blockCount, impulseRanges, backgroundPower }),
  );
}
