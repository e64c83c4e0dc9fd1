import { clipSamples } from '../../../dev/signals/sources';
import { convertPowerToDb } from '../../../src/utils/acoustics/decibels';
import { getPeakAmplitude } from '../../../src/utils/dsp/impulse/clipping';
import { sampleRateHz } from './knockScenes';

// What a phone's input stage can do to a scene. Each function returns new samples.

const DETECTOR_LENGTH = 0.005 * sampleRateHz;
const SAMPLES_PER_MS = sampleRateHz / 1000;

/** Returns the level that a 5 ms detector reads at each sample, relative to its maximum. */
function detectLevelsDb(samples) {
  let power = 0;
  let maxPower = 0;
  const powers = samples.map((sample) => {
    power += (sample * sample - power) / DETECTOR_LENGTH;
    maxPower = Math.max(maxPower, power);
    return power;
  });
  return powers.map((samplePower) => convertPowerToDb(samplePower / maxPower));
}

/** Changes everything from `holdMs` after each knock until the next one by `gainDb`. */
export function cutTails({ samples, startTimesSec }, { holdMs, gainDb }) {
  const output = samples.slice();
  const gain = 10 ** (gainDb / 20);
  const startIndices = startTimesSec.map((startSec) => Math.round(startSec * sampleRateHz));
  startIndices.forEach((startIndex, knockIndex) => {
    const endIndex = startIndices[knockIndex + 1] ?? samples.length;
    const cutIndex = startIndex + Math.round(holdMs * SAMPLES_PER_MS);
    for (let index = cutIndex; index < endIndex; index++) output[index] *= gain;
  });
  return output;
}

/** A gate that fades to `floorDb` in `releaseMs` under `thresholdDb`, relative to the peak. */
export function applyGate({ samples }, { thresholdDb, floorDb, releaseMs }) {
  const levelsDb = detectLevelsDb(samples);
  const floorGain = 10 ** (floorDb / 20);
  const releasePerSample = floorGain ** (1 / (releaseMs * SAMPLES_PER_MS));
  let gain = floorGain;
  return samples.map((sample, index) => {
    gain = levelsDb[index] > thresholdDb ? 1 : Math.max(gain * releasePerSample, floorGain);
    return sample * gain;
  });
}

/** Gain control that turns the level down to `thresholdDb`, relative to the peak. */
export function applyGainControl({ samples }, { thresholdDb, attackMs, releaseDbPerSec }) {
  const levelsDb = detectLevelsDb(samples);
  let gainDb = 0;
  return samples.map((sample, index) => {
    const targetDb = Math.min(thresholdDb - levelsDb[index], 0);
    gainDb =
      targetDb < gainDb
        ? gainDb + (targetDb - gainDb) / (attackMs * SAMPLES_PER_MS)
        : Math.min(targetDb, gainDb + releaseDbPerSec / sampleRateHz);
    return sample * Math.exp((gainDb * Math.LN10) / 20);
  });
}

/** Clips the scene by `overloadDb` at `limit`, where 1 is full scale. */
export function applyOverload({ samples }, { overloadDb, limit }) {
  const gain = (limit * 10 ** (overloadDb / 20)) / getPeakAmplitude(samples);
  return clipSamples(
    samples.map((sample) => sample * gain),
    limit,
  );
}
