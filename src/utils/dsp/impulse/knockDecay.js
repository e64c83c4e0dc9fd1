import { convertDbToPower, convertPowerToDb } from '../../acoustics/decibels';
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

// The attack and the 10 ms window round off a short decay most, so the limit of its acceleration
// is baseDb - dbPerMs * decayMs. About 2% of simulated series that beat at random exceed it.
// A decay too long to be heavy has the limit longDb.
const ACCELERATION_LIMIT = { baseDb: 22, dbPerMs: 0.2, longDb: 12 };
// The part of the tail that shows whether a decay continues, in multiples of the decay time.
const TAIL_RANGE = { start: 1.25, end: 2.25 };
const CURVATURE_WEIGHT = 2;
const TAIL_WEIGHT = 0.5;
const EXPLAINED_RATE_RATIO = 1.5;
const FIRST_DROP_INDEX = countBlocks(6);

/**
 * Follows the noise-subtracted envelope from the impulse's peak until it stays 20 dB down.
 * Returns `levelsDb` (one a block, relative to the peak), `crossingIndex` (into `levelsDb`, of the
 * first level that stays down), `isHeld` (false if the impulse ended before the hold did) and
 * `backgroundRatio` (the background's power relative to the peak).
 */
export function traceDecay(envelope, { peak, endIndex }, backgroundPower) {
  const lastIndex = Math.min(endIndex - WINDOW_BLOCKS, peak.index + MAX_DECAY_BLOCKS);
  const backgroundRatio = backgroundPower / (peak.power - backgroundPower);
  const levelsDb = [];
  let crossingIndex = 0;
  for (let index = peak.index; index <= lastIndex; index++) {
    const power = getWindowPower(envelope, index) - backgroundPower;
    const levelDb = convertPowerToDb(power / (peak.power - backgroundPower));
    levelsDb.push(levelDb);
    if (levelDb > -DECAY_DB) crossingIndex = levelsDb.length;
    if (levelsDb.length - crossingIndex >= HOLD_BLOCKS) {
      return { levelsDb, crossingIndex, isHeld: true, backgroundRatio };
    }
  }
  return { levelsDb, crossingIndex, isHeld: false, backgroundRatio };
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

/** Returns how far the decay's mean lies above a straight 20 dB fall of the same length. */
function getCurvatureDb({ levelsDb, crossingIndex }) {
  return getMean(levelsDb.slice(0, crossingIndex)) + DECAY_DB / 2;
}

/** Returns the largest lasting fall in 10 ms, less what the rate before it explains. */
function getAbruptDropDb({ levelsDb, crossingIndex }) {
  const laterMaximaDb = [...levelsDb];
  for (let index = levelsDb.length - 2; index >= 0; index--) {
    laterMaximaDb[index] = Math.max(levelsDb[index], laterMaximaDb[index + 1]);
  }
  const endIndex = Math.min(crossingIndex, levelsDb.length - WINDOW_BLOCKS);
  let dropDb = 0;
  for (let index = FIRST_DROP_INDEX; index < endIndex; index++) {
    const fallDb = laterMaximaDb[index] - laterMaximaDb[index + WINDOW_BLOCKS];
    const meanFallDb = (-laterMaximaDb[index] * WINDOW_BLOCKS) / index;
    dropDb = Math.max(dropDb, fallDb - EXPLAINED_RATE_RATIO * meanFallDb);
  }
  return dropDb;
}

/** Returns how far the tail lies under the continued decay. A beat comes back, and a cut does not. */
function getTailDeficitDb({ levelsDb, crossingIndex, backgroundRatio }) {
  const endIndex = Math.min(TAIL_RANGE.end * crossingIndex, levelsDb.length);
  let expectedEnergy = 0;
  let measuredEnergy = 0;
  for (let index = Math.round(TAIL_RANGE.start * crossingIndex); index < endIndex; index++) {
    expectedEnergy += convertDbToPower((-DECAY_DB * index) / crossingIndex) + backgroundRatio;
    measuredEnergy += convertDbToPower(levelsDb[index]) + backgroundRatio;
  }
  return Math.max(convertPowerToDb(expectedEnergy / measuredEnergy), 0);
}

/**
 * Returns whether the traced decay speeds up, as when a gate closes on it. A free vibration falls
 * along a straight line or slows down.
 */
export function isTailCut(trace, decayMs) {
  if (trace.crossingIndex === trace.levelsDb.length) return false;
  const accelerationDb = CURVATURE_WEIGHT * getCurvatureDb(trace) + getAbruptDropDb(trace);
  const { baseDb, dbPerMs, longDb } = ACCELERATION_LIMIT;
  // The trace of a longer decay ends before its tail does.
  if (decayMs >= HEAVY_MAX_DECAY_MS) return accelerationDb > longDb;
  return accelerationDb + TAIL_WEIGHT * getTailDeficitDb(trace) > baseDb - dbPerMs * decayMs;
}
