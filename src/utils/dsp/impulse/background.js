import { convertDbToPower } from '../../acoustics/decibels';
import { getMean, getPercentile } from '../../statistics';
import { countBlocks, getIntervalPowers } from './envelope';

const INTERVAL_BLOCKS = countBlocks(50);
const QUIET_PERCENT = 20;
// Steady noise stays within this margin of its quiet intervals, and an impulse does not.
const MARGIN_RATIO = convertDbToPower(5);

/**
 * Returns the mean power of `envelope` between impulses, or 0 if the capture holds only zeros.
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
  return getMean(powers.filter((power) => power <= maxPower));
}
