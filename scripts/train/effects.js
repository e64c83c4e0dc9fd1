import { convertLevelToRms } from '../../dev/signals/level';
import { createWeightingFilter } from '../../src/utils/dsp/weighting';

// The two designs follow the Audio EQ Cookbook by Robert Bristow-Johnson.
function normaliseSection([b0, b1, b2], [a0, a1, a2]) {
  return { b0: b0 / a0, b1: b1 / a0, b2: b2 / a0, a1: a1 / a0, a2: a2 / a0 };
}

/** Returns a second-order low-pass or high-pass. The default `quality` gives a Butterworth. */
export function designPassSection({ sampleRateHz, cornerHz, isHighPass, quality = Math.SQRT1_2 }) {
  const angle = (2 * Math.PI * cornerHz) / sampleRateHz;
  const alpha = Math.sin(angle) / (2 * quality);
  const sign = isHighPass ? -1 : 1;
  const gain = (1 - sign * Math.cos(angle)) / 2;
  return normaliseSection(
    [gain, 2 * sign * gain, gain],
    [1 + alpha, -2 * Math.cos(angle), 1 - alpha],
  );
}

export function designPeakSection({ sampleRateHz, centreHz, gainDb, quality }) {
  const angle = (2 * Math.PI * centreHz) / sampleRateHz;
  const alpha = Math.sin(angle) / (2 * quality);
  const gain = 10 ** (gainDb / 40);
  return normaliseSection(
    [1 + alpha * gain, -2 * Math.cos(angle), 1 - alpha * gain],
    [1 + alpha / gain, -2 * Math.cos(angle), 1 - alpha / gain],
  );
}

/** Returns `samples` read `step` apart, by linear interpolation. */
export function resampleLinearly(samples, step) {
  const output = new Float32Array(Math.floor((samples.length - 1) / step));
  for (let index = 0; index < output.length; index++) {
    const position = index * step;
    const lowerIndex = Math.floor(position);
    output[index] =
      samples[lowerIndex] +
      (position - lowerIndex) * (samples[lowerIndex + 1] - samples[lowerIndex]);
  }
  return output;
}

const COMB_COUNT = 6;

/** Returns `samples` plus Schroeder reverberation: comb filters with random delays, in parallel. */
export function addReverberation(samples, { sampleRateHz, rt60Sec, wetGain, random }) {
  const output = samples.slice();
  const echo = new Float32Array(samples.length);
  for (let combIndex = 0; combIndex < COMB_COUNT; combIndex++) {
    const delaySec = random.getUniform(0.011, 0.047);
    const delayLength = Math.round(delaySec * sampleRateHz);
    const feedback = random.pickItem([-1, 1]) * 10 ** ((-3 * delaySec) / rt60Sec);
    const gain = wetGain * Math.sqrt((1 - feedback ** 2) / COMB_COUNT);
    echo.fill(0, 0, delayLength);
    for (let index = delayLength; index < samples.length; index++) {
      echo[index] = samples[index - delayLength] + feedback * echo[index - delayLength];
      output[index] += gain * echo[index];
    }
  }
  return output;
}

/** Returns the gain that brings `samples` to a raw LAeq of `levelDb`. */
export function getGainForLevel(samples, sampleRateHz, levelDb) {
  const filter = createWeightingFilter(sampleRateHz);
  filter.filterSamples(samples, new Float32Array(samples.length));
  return convertLevelToRms(levelDb) / Math.sqrt(filter.getAEnergy() / samples.length);
}
