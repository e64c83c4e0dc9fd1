import { convertPowerToDb } from '../../acoustics/decibels';
import { HEAVY_MAX_DECAY_MS } from '../../acoustics/wallClass';
import { getMean } from '../../statistics';
import { countBlocks, getWindowPower, WINDOW_BLOCKS } from './envelope';
import { fitLine } from './lineFit';

const DECAY_DB = 20;
// The envelope "stays down" once it has been under the threshold this long, which outlasts the
// null of a beat. Later noise is no part of the knock.
const HOLD_BLOCKS = countBlocks(60);
const MAX_DECAY_BLOCKS = countBlocks(1000);
// A decay that the next knock interrupts is extrapolated only if its line has fallen this far.
const MIN_INTERRUPTED_DECAY_DB = 10;

/**
 * Follows the noise-subtracted envelope from the impulse's peak until it stays 20 dB down.
 * Returns `levelsDb` (one a block, relative to the peak), `crossingIndex` (into `levelsDb`, of the
 * first level that stays down) and `isHeld` (false if the impulse ended before the hold did).
 */
export function traceDecay(envelope, { peak, endIndex }, backgroundPower) {
  const lastIndex = Math.min(endIndex - WINDOW_BLOCKS, peak.index + MAX_DECAY_BLOCKS);
  const levelsDb = [];
  let crossingIndex = 0;
  for (let index = peak.index; index <= lastIndex; index++) {
    const power = getWindowPower(envelope, index) - backgroundPower;
    const levelDb = convertPowerToDb(power / (peak.power - backgroundPower));
    levelsDb.push(levelDb);
    if (levelDb > -DECAY_DB) crossingIndex = levelsDb.length;
    if (levelsDb.length - crossingIndex >= HOLD_BLOCKS) {
      return { levelsDb, crossingIndex, isHeld: true };
    }
  }
  return { levelsDb, crossingIndex, isHeld: false };
}

/** Returns the time that the traced decay takes to fall 20 dB, or null if it is unknown. */
export function getDecayMs({ levelsDb, crossingIndex, isHeld }, blockSec) {
  const blockMs = 1000 * blockSec;
  // An interrupted decay could still come back up, so it is never accepted as a short one.
  if (!isHeld && (crossingIndex - 1) * blockMs < HEAVY_MAX_DECAY_MS) return null;
  if (crossingIndex < levelsDb.length) {
    const aboveDb = levelsDb[crossingIndex - 1];
    const fraction = (aboveDb + DECAY_DB) / (aboveDb - levelsDb[crossingIndex]);
    return (crossingIndex - 1 + fraction) * blockMs;
  }
  const fallDb = -fitLine(levelsDb).slope * levelsDb.length;
  if (fallDb < MIN_INTERRUPTED_DECAY_DB) return null;
  return Math.max(DECAY_DB / fallDb, 1) * levelsDb.length * blockMs;
}

export function getShape({ levelsDb, crossingIndex }) {
  const upper = levelsDb.slice(0, crossingIndex);
  const bulgeDb = getMean(upper) + DECAY_DB / 2;
  let dropDb = 0;
  for (
    let index = Math.max(crossingIndex - 5, 0);
    index < crossingIndex && index + 6 < levelsDb.length;
    index++
  ) {
    dropDb = Math.max(dropDb, levelsDb[index] - Math.max(...levelsDb.slice(index + 6, index + 20)));
  }
  return { bulgeDb, dropDb };
}

export function isTailCut(trace) {
  if (trace.crossingIndex === trace.levelsDb.length) return false;
  const { bulgeDb } = getShape(trace);
  return bulgeDb > 3;
}
