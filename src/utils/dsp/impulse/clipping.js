import { CLIPPING_AMPLITUDE } from '../constants';
import { countBlocks, getMeanPower, WINDOW_BLOCKS } from './envelope';

// A rounded crest spends a third as long within 1% of its peak as within 10%, at any frequency.
// A clipped crest spends nearly all of that time at the peak.
const PLATEAU_FRACTION = 0.99;
const CREST_FRACTION = 0.9;
const MAX_PLATEAU_SHARE = 0.6;
const MIN_PLATEAU_SAMPLE_COUNT = 10;

function isPolarityClipped(samples, sign) {
  const { length } = samples;
  let peakAmplitude = 0;
  for (let index = 0; index < length; index++) {
    if (sign * samples[index] > peakAmplitude) peakAmplitude = sign * samples[index];
  }
  if (peakAmplitude >= CLIPPING_AMPLITUDE) return true;

  let crestCount = 0;
  let plateauCount = 0;
  for (let index = 0; index < length; index++) {
    const amplitude = sign * samples[index];
    if (amplitude > CREST_FRACTION * peakAmplitude) crestCount++;
    if (amplitude > PLATEAU_FRACTION * peakAmplitude) plateauCount++;
  }
  return plateauCount >= MIN_PLATEAU_SAMPLE_COUNT && plateauCount > MAX_PLATEAU_SHARE * crestCount;
}

/** Returns whether `samples` reach full scale or have flat crests at a lower limit. */
export function isClipped(samples) {
  return isPolarityClipped(samples, 1) || isPolarityClipped(samples, -1);
}

const ATTACK_BLOCKS = countBlocks(50);
// A window with fewer samples at the limit has lost under 0.2 dB.
const MIN_CLIPPED_SHARE = 0.02;
const MAX_CLIPPED_SHARE = 0.95;

export function getPeakAmplitude(samples) {
  let peakAmplitude = 0;
  for (let index = 0; index < samples.length; index++) {
    peakAmplitude = Math.max(peakAmplitude, Math.abs(samples[index]));
  }
  return peakAmplitude;
}

function getShareAbove(samples, amplitude) {
  let count = 0;
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] > amplitude || samples[index] < -amplitude) count++;
  }
  return count / samples.length;
}

/**
 * Returns the share of samples at the clipping limit, whatever that is, in each 10 ms window from
 * the impulse's start to its last clipped window. The array is empty if nothing is clipped.
 */
export function getClippedShares(capture, { startIndex, endIndex }) {
  const attackSamples = capture.getSamples({ startIndex, endIndex: startIndex + ATTACK_BLOCKS });
  const amplitude = PLATEAU_FRACTION * getPeakAmplitude(attackSamples);
  const shares = [];
  let clippedCount = 0;
  for (let index = startIndex; index + WINDOW_BLOCKS <= endIndex; index += WINDOW_BLOCKS) {
    const samples = capture.getSamples({ startIndex: index, endIndex: index + WINDOW_BLOCKS });
    shares.push(getShareAbove(samples, amplitude));
    if (shares[shares.length - 1] >= MIN_CLIPPED_SHARE) clippedCount = shares.length;
    if ((shares.length - clippedCount) * WINDOW_BLOCKS >= ATTACK_BLOCKS) break;
  }
  return shares.slice(0, clippedCount);
}

/**
 * Returns the impulse's part of `envelope`, indexed from 0, with the power that clipping removed.
 * A limiter passes a signal's changes only between its limits, so its mean gain is the share of
 * unclipped samples (Bussgang's theorem).
 */
export function restoreClippedPower(envelope, { startIndex, endIndex }, clippedShares) {
  const restored = new Float64Array(endIndex - startIndex + 1);
  for (let offset = 0; offset < endIndex - startIndex; offset++) {
    const share = clippedShares[Math.floor(offset / WINDOW_BLOCKS)] ?? 0;
    const gain = 1 - Math.min(share, MAX_CLIPPED_SHARE);
    const power = getMeanPower(envelope, startIndex + offset, startIndex + offset + 1);
    restored[offset + 1] = restored[offset] + power / (gain * gain);
  }
  return restored;
}
