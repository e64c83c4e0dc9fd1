import { CLIPPING_AMPLITUDE } from '../constants';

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
