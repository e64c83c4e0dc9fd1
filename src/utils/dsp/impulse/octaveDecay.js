import { findDecayTail } from './decayTail';
import { countBlocks, findPeak } from './envelope';
import { fitT20Blocks, getEnergyDecayCurve } from './reverbTime';

const PEAK_SEARCH_BLOCKS = countBlocks(100);
// At this range and rate (an RT60 of 0.5 s), an octave's own late slope and the wide-band one count
// equally. A larger range or a slower decay puts more of the octave above the noise.
const EQUAL_WEIGHT = { rangeDb: 30, slopeDbPerBlock: -0.24 };
const MIN_RANGE_DB = 6;
// A decay that another sound or the capture's end cuts short must have covered the T20 range.
const MAX_INTERRUPTED_LEVEL_DB = -27;

/** Returns the tail of `envelope`, which holds one impulse from index 0, or null if it has none. */
export function findImpulseTail(envelope, backgroundPower) {
  const endIndex = envelope.length - 1;
  const peak = findPeak(envelope, {
    startIndex: 0,
    endIndex: Math.min(PEAK_SEARCH_BLOCKS, endIndex),
  });
  return findDecayTail(envelope, { startIndex: peak.index, endIndex }, backgroundPower);
}

// An octave that barely clears the noise shows only its steep early part. The wide band stays
// above the noise for longer, so its late slope is the better estimate of the hidden part.
function blendSlopes(tail, wideBandTail) {
  const rangeRatio = Math.max(tail.rangeDb, 0) / EQUAL_WEIGHT.rangeDb;
  const durationRatio = EQUAL_WEIGHT.slopeDbPerBlock / wideBandTail.slopeDbPerBlock;
  const wideBandWeight = 1 / (1 + rangeRatio ** 4 * durationRatio ** 2);
  const blocksPerDb =
    (1 - wideBandWeight) / tail.slopeDbPerBlock + wideBandWeight / wideBandTail.slopeDbPerBlock;
  return 1 / blocksPerDb;
}

/**
 * Returns `{ t20Blocks, isInterrupted }` of one octave's `envelope`, which holds one impulse from
 * index 0, or null if the impulse is lost in that octave's noise.
 */
export function measureOctaveDecay(envelope, { backgroundPower, wideBandTail }) {
  const ownTail = findImpulseTail(envelope, backgroundPower);
  if (!ownTail) return null;
  const tail = { ...ownTail, slopeDbPerBlock: blendSlopes(ownTail, wideBandTail) };
  const curveDb = getEnergyDecayCurve(envelope, { tail, backgroundPower });
  const t20Blocks = fitT20Blocks(curveDb);
  if (t20Blocks === null || (tail.hasReachedFloor && tail.rangeDb < MIN_RANGE_DB)) return null;
  const isInterrupted = !tail.hasReachedFloor && curveDb[tail.endIndex] > MAX_INTERRUPTED_LEVEL_DB;
  return { t20Blocks, isInterrupted };
}
