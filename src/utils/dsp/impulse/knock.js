import { convertPowerToDb } from '../../acoustics/decibels';
import { isClipped } from './clipping';
import { countBlocks, findPeak, getMeanPower, WINDOW_BLOCKS } from './envelope';
import { getDecayMs, isTailCut, traceDecay } from './knockDecay';
import { hasBackgroundDip, hasDigitalSilence, isBackgroundMuted } from './noiseGate';

export const MIN_PEAK_ABOVE_BACKGROUND_DB = 20;
// A fall of 20 dB must end 6 dB above the noise in the same band.
const MIN_BAND_PEAK_ABOVE_BACKGROUND_DB = 26;
const ATTACK_BLOCKS = countBlocks(50);
// The time after a decay in which a gate or gain control shows as a dip in the background.
const TAIL_BLOCKS = countBlocks(350);

function getLowBandRatio(capture, attackRange) {
  const samples = capture.getSamples(attackRange);
  let sum = 0;
  let energy = 0;
  for (let index = 0; index < samples.length; index++) {
    sum += samples[index];
    energy += samples[index] * samples[index];
  }
  const variance = energy / samples.length - (sum / samples.length) ** 2;
  const lowPower = getMeanPower(
    capture.envelopes.low,
    attackRange.startIndex,
    attackRange.endIndex,
  );
  return variance > 0 ? Math.min(lowPower / (capture.fullScalePower * variance), 1) : 0;
}

/**
 * Measures one impulse. `background` is `{ aWeightedPower, bandPower, endIndex }`, where `endIndex`
 * is the start of the first knock.
 * Returns `{ peakDb, lowBandRatio, decayMs, errorCode, decayRange, isDecided, settledIndex }`.
 * `isDecided` is false while more samples could complete the decay, and no sample after
 * `settledIndex` affects the knock.
 */
export function measureKnock(capture, impulse, background) {
  const { startIndex, endIndex, peak } = impulse;
  const attackRange = { startIndex, endIndex: Math.min(startIndex + ATTACK_BLOCKS, endIndex) };
  const trace = traceDecay(capture.envelopes.band, impulse, background.bandPower);
  const tracedRange = { startIndex, endIndex: peak.index + trace.levelsDb.length };
  const settledIndex = peak.index + trace.crossingIndex + TAIL_BLOCKS;
  const tailRange = { startIndex, endIndex: Math.min(settledIndex, endIndex) };
  const peakDb = findPeak(capture.envelopes.aWeighted, tailRange).levelDb;
  const backgroundDb = convertPowerToDb(background.aWeightedPower);
  const decayMs = getDecayMs(trace, capture.blockSec);

  function findErrorCode() {
    const crestRange = { startIndex, endIndex: peak.index + WINDOW_BLOCKS };
    if (isClipped(capture.getSamples(crestRange))) return 'clipped';
    if (hasDigitalSilence(capture, tracedRange) || isBackgroundMuted(background.aWeightedPower))
      return 'gated';
    if (peakDb - backgroundDb < MIN_PEAK_ABOVE_BACKGROUND_DB) return 'tooSoft';
    const bandMarginDb = peak.levelDb - convertPowerToDb(background.bandPower);
    if (bandMarginDb < MIN_BAND_PEAK_ABOVE_BACKGROUND_DB) return 'tooSoft';
    if (decayMs === null || peak.index > startIndex + ATTACK_BLOCKS) return 'unclearDecay';
    if (isTailCut(trace, decayMs) || hasBackgroundDip(capture, tailRange, background.endIndex)) {
      return 'gated';
    }
    return undefined;
  }

  const errorCode = findErrorCode();
  return {
    peakDb,
    lowBandRatio: getLowBandRatio(capture, attackRange),
    decayMs: errorCode ? null : decayMs,
    errorCode,
    isDecided: trace.isHeld || endIndex < capture.blockCount,
    settledIndex,
    decayRange: { startIndex, endIndex: peak.index + trace.crossingIndex },
  };
}
