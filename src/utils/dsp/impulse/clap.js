import { convertDbToPower, convertPowerToDb } from '../../acoustics/decibels';
import { getMean } from '../../statistics';
import { estimateAmbientDb, estimateAmbientPower } from './background';
import { findReboundIndex, hasAbruptDrop } from './clapShape';
import { getClippedShares, restoreClippedPower } from './clipping';
import { countBlocks, getMeanPower } from './envelope';
import { hasBackgroundDip, hasDigitalSilence, isBackgroundMuted } from './noiseGate';
import { findImpulseTail, measureOctaveDecay } from './octaveDecay';
import { shrinkToWideBand } from './reverbTime';

export const OCTAVE_BANDS = {
  octave500: { lowHz: 500 / Math.SQRT2, highHz: 500 * Math.SQRT2 },
  octave1000: { lowHz: 1000 / Math.SQRT2, highHz: 1000 * Math.SQRT2 },
};

const MIN_PEAK_ABOVE_BACKGROUND_DB = 25;
// Under this margin above the background, much of the 20 dB fall is extrapolated.
const MIN_EXACT_PEAK_ABOVE_BACKGROUND_DB = 35;
const MIN_DECAY_BLOCKS = countBlocks(120);
// A clap itself rings for longer than the minimum, and no room in a home exceeds the maximum.
const MIN_RT60_SEC = 0.1;
const MAX_RT60_SEC = 4;
// Adjacent octaves of a room differ less than this, so another sound has lengthened one of them.
const MAX_OCTAVE_RATIO = 2.2;
// The time after a decay in which a gate or gain control shows as a dip in the background.
const DIP_BLOCKS = countBlocks(350);
// Unsteady sound cannot be subtracted, so it must lie under the T20 range of the clap's first 100 ms.
const MIN_UNSTEADY_MARGIN_RATIO = convertDbToPower(30);
const EARLY_BLOCKS = countBlocks(100);

function isPlausible(octaveTimesSec) {
  const rt60Sec = getMean(octaveTimesSec);
  const octaveRatio = Math.max(...octaveTimesSec) / Math.min(...octaveTimesSec);
  return rt60Sec >= MIN_RT60_SEC && rt60Sec <= MAX_RT60_SEC && octaveRatio <= MAX_OCTAVE_RATIO;
}

function isGated(capture, { startIndex, endIndex, peak }, { decayEndIndex, backgroundPower }) {
  const decayRange = { startIndex: peak.index, endIndex };
  const dipRange = { startIndex, endIndex: Math.min(decayEndIndex + DIP_BLOCKS, endIndex) };
  return (
    isBackgroundMuted(backgroundPower) ||
    hasDigitalSilence(capture, { startIndex, endIndex: decayEndIndex }) ||
    hasAbruptDrop(capture.envelopes.aWeighted, decayRange, backgroundPower) ||
    hasBackgroundDip(capture, dipRange, startIndex)
  );
}

// Talking is strongest in these octaves, where a clap is weak, so the A-weighted margin hides it.
function isMasked({ envelopes, blockCount }, { startIndex }, { impulseRanges, backgroundPowers }) {
  return Object.keys(OCTAVE_BANDS).some((name) => {
    const backgroundPower = backgroundPowers[name];
    const ambientPower = estimateAmbientPower(envelopes[name], {
      blockCount,
      impulseRanges,
      backgroundPower,
    });
    const clapPower = getMeanPower(envelopes[name], startIndex, startIndex + EARLY_BLOCKS);
    return ambientPower > backgroundPower && clapPower < MIN_UNSTEADY_MARGIN_RATIO * ambientPower;
  });
}

function measureDecay(capture, impulse, backgroundPowers) {
  const { startIndex, endIndex } = impulse;
  const interruptionCode = endIndex < capture.blockCount ? 'multipleClaps' : 'truncated';
  if (endIndex - startIndex < MIN_DECAY_BLOCKS) return { errorCode: interruptionCode };

  const clippedShares = getClippedShares(capture, impulse);
  const getEnvelope = (name) =>
    restoreClippedPower(capture.envelopes[name], impulse, clippedShares);
  const backgroundPower = backgroundPowers.aWeighted;
  const wideBandEnvelope = getEnvelope('aWeighted');
  const wideBandTail = findImpulseTail(wideBandEnvelope, backgroundPower);
  const decayEndIndex = wideBandTail ? startIndex + wideBandTail.endIndex : endIndex;
  if (isGated(capture, impulse, { decayEndIndex, backgroundPower })) return { errorCode: 'gated' };
  if (!wideBandTail) return { errorCode: interruptionCode };

  const octaves = Object.keys(OCTAVE_BANDS).map((name) =>
    measureOctaveDecay(getEnvelope(name), {
      backgroundPower: backgroundPowers[name],
      wideBandTail,
    }),
  );
  const clearOctaves = octaves.filter(Boolean);
  const isOctaveMissing = clearOctaves.length < octaves.length;
  if (
    clearOctaves.some(({ isInterrupted }) => isInterrupted) ||
    (isOctaveMissing && !wideBandTail.hasReachedFloor)
  ) {
    return { errorCode: interruptionCode };
  }
  if (clearOctaves.length === 0) return { errorCode: 'tooSoft' };
  const timesSec = clearOctaves.map(({ t20Blocks }) => t20Blocks * capture.blockSec);
  if (!isPlausible(timesSec)) return { errorCode: 'unclearDecay' };

  const wideBand = measureOctaveDecay(wideBandEnvelope, { backgroundPower, wideBandTail });
  const octaveMeanSec = getMean(timesSec);
  const wideBandSec = wideBand ? wideBand.t20Blocks * capture.blockSec : octaveMeanSec;
  // A background that rises after the clap lengthens the octaves, which clear it by less.
  if (octaveMeanSec > MAX_OCTAVE_RATIO * wideBandSec) return { errorCode: 'unclearDecay' };
  const rt60Sec = shrinkToWideBand(octaveMeanSec, wideBandSec);
  return { rt60Sec, decayEndIndex, isApproximate: isOctaveMissing };
}

function measureClap(capture, impulse, backgroundPowers) {
  const backgroundDb = convertPowerToDb(backgroundPowers.aWeighted);
  if (impulse.peak.levelDb - backgroundDb < MIN_PEAK_ABOVE_BACKGROUND_DB) {
    return { errorCode: 'tooSoft' };
  }
  const endIndex = findReboundIndex(
    capture.envelopes.aWeighted,
    impulse,
    backgroundPowers.aWeighted,
  );
  return measureDecay(capture, { ...impulse, endIndex }, backgroundPowers);
}

/**
 * Measures each of `impulses`. `backgroundPowers` has the background of each of the capture's
 * envelopes. Returns `{ impulse, rt60Sec, isApproximate, decayEndIndex }` or
 * `{ impulse, errorCode }` for each.
 */
export function measureClaps(capture, impulses, backgroundPowers) {
  const claps = impulses.map((impulse) => ({
    impulse,
    ...measureClap(capture, impulse, backgroundPowers),
  }));
  // A repeated clap is no ambient sound.
  const impulseRanges = claps
    .filter(({ errorCode }) => !errorCode)
    .map(({ impulse, decayEndIndex }) => ({
      startIndex: impulse.startIndex,
      endIndex: decayEndIndex,
    }));
  const ambientDb = estimateAmbientDb(capture, impulseRanges, backgroundPowers.aWeighted);

  return claps.map((clap) => {
    if (clap.errorCode) return clap;
    const { impulse } = clap;
    const marginDb = impulse.peak.levelDb - ambientDb;
    if (
      marginDb < MIN_PEAK_ABOVE_BACKGROUND_DB ||
      isMasked(capture, impulse, { impulseRanges, backgroundPowers })
    ) {
      return { impulse, errorCode: 'tooSoft' };
    }
    const isApproximate = clap.isApproximate || marginDb < MIN_EXACT_PEAK_ABOVE_BACKGROUND_DB;
    return { ...clap, isApproximate };
  });
}
