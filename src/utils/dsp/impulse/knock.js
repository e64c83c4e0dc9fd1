import { convertPowerToDb } from '../../acoustics/decibels';
import { countBlocks, findPeak } from './envelope';
import { ATTACK_BLOCKS } from './knockAttack';
import { getDecayMs, isTailCut, traceDecay } from './knockDecay';
import { hasBackgroundDip, hasDigitalSilence, isBackgroundMuted } from './noiseGate';

export const MIN_PEAK_ABOVE_BACKGROUND_DB = 20;
// A fall of 20 dB must end 6 dB above the noise in the same band.
const MIN_BAND_PEAK_ABOVE_BACKGROUND_DB = 26;
// The time after a decay in which a gate or gain control shows as a dip in the background.
const TAIL_BLOCKS = countBlocks(350);

// A knock peaks within the fist's contact time plus half its decay. A sound that takes longer to
// build up is a syllable, or a slow knock that was cut off.
const CONTACT_MS = 6;

function isSlowToRise({ startIndex, peak }, decayMs) {
  const maxRiseBlocks = Math.min(countBlocks(CONTACT_MS + decayMs / 2), ATTACK_BLOCKS);
  return peak.index - startIndex > maxRiseBlocks;
}

/**
 * Measures one impulse. `background` is `{ aWeightedPower, bandPower, endIndex }`, where `endIndex`
 * is the start of the first knock. `attack` is the impulse's result from the attack meter.
 * Returns `{ peakDb, lowBandRatio, decayMs, errorCode, decayRange, isDecided, settledIndex }`.
 * `isDecided` is false while more samples could complete the decay, and no sample after
 * `settledIndex` affects the knock.
 */
export function measureKnock(capture, impulse, { attack, background }) {
  const { startIndex, endIndex, peak } = impulse;
  const trace = traceDecay(capture.envelopes.band, impulse, background.bandPower);
  const tracedRange = { startIndex, endIndex: peak.index + trace.levelsDb.length };
  const settledIndex = peak.index + trace.crossingIndex + TAIL_BLOCKS;
  const tailRange = { startIndex, endIndex: Math.min(settledIndex, endIndex) };
  const peakDb = findPeak(capture.envelopes.aWeighted, tailRange).levelDb;
  const backgroundDb = convertPowerToDb(background.aWeightedPower);
  const decayMs = getDecayMs(trace, capture.blockSec);

  function findErrorCode() {
    if (attack.isClipped) return 'clipped';
    if (hasDigitalSilence(capture, tracedRange) || isBackgroundMuted(background.aWeightedPower))
      return 'gated';
    if (peakDb - backgroundDb < MIN_PEAK_ABOVE_BACKGROUND_DB) return 'tooSoft';
    const bandMarginDb = peak.levelDb - convertPowerToDb(background.bandPower);
    if (bandMarginDb < MIN_BAND_PEAK_ABOVE_BACKGROUND_DB) return 'tooSoft';
    if (decayMs === null || isSlowToRise(impulse, decayMs)) return 'unclearDecay';
    if (isTailCut(trace, decayMs) || hasBackgroundDip(capture, tailRange, background.endIndex)) {
      return 'gated';
    }
    return undefined;
  }

  const errorCode = findErrorCode();
  return {
    peakDb,
    lowBandRatio: attack.lowBandRatio,
    decayMs: errorCode ? null : decayMs,
    errorCode,
    isDecided: trace.isHeld || endIndex < capture.blockCount,
    settledIndex,
    decayRange: { startIndex, endIndex: peak.index + trace.crossingIndex },
  };
}
