import { convertDbToPower } from '../../src/utils/acoustics/decibels';
import { FULL_SCALE_DB } from '../../src/utils/dsp/constants';
import { createWeightingFilter } from '../../src/utils/dsp/weighting';

const PEAK_WINDOW_SEC = 0.01;

/** Returns the RMS sample value of a signal whose raw level is `levelDb`. */
export function convertLevelToRms(levelDb) {
  return Math.sqrt(convertDbToPower(levelDb - FULL_SCALE_DB));
}

function getMaxWindowPower(samples, windowLength) {
  let energy = 0;
  let maxEnergy = 0;
  for (let index = 0; index < samples.length; index++) {
    energy += samples[index] ** 2;
    if (index >= windowLength) energy -= samples[index - windowLength] ** 2;
    if (energy > maxEnergy) maxEnergy = energy;
  }
  return maxEnergy / windowLength;
}

function scaleToWindowLevel(samples, { sampleRateHz, levelDb, windowLength }) {
  const weightedSamples = createWeightingFilter(sampleRateHz).filterSamples(samples);
  const rms = Math.sqrt(getMaxWindowPower(weightedSamples, windowLength));
  const gain = convertLevelToRms(levelDb) / rms;
  return samples.map((sample) => sample * gain);
}

/** Returns a copy of `samples` whose LAeq is `levelDb`. */
export function scaleToLevel(samples, { sampleRateHz, levelDb }) {
  return scaleToWindowLevel(samples, { sampleRateHz, levelDb, windowLength: samples.length });
}

/** Returns a copy of `samples` whose loudest A-weighted 10 ms window is at `peakDb`. */
export function scaleToPeak(samples, { sampleRateHz, peakDb }) {
  const windowLength = Math.round(PEAK_WINDOW_SEC * sampleRateHz);
  return scaleToWindowLevel(samples, { sampleRateHz, levelDb: peakDb, windowLength });
}
