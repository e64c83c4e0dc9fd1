import { synthesizeKnock } from '../../../dev/signals/knock';
import { scaleToPeak } from '../../../dev/signals/level';
import { createNoiseSource } from '../../../dev/signals/noise';
import { renderScene } from '../../../dev/signals/scene';
import { createBiquadCascade, designBandPass } from '../../../src/utils/dsp/biquad';

export const sampleRateHz = 48000;

const getSeed = (random) => random.getUniform(0, 2 ** 32);

function applyDecay(decayMs, getSample) {
  const decayLength = (decayMs / 1000) * sampleRateHz;
  const samples = new Float32Array(Math.round(4 * decayLength));
  const decayPerSample = 0.1 ** (1 / decayLength);
  for (let index = 0, gain = 1; index < samples.length; index++, gain *= decayPerSample) {
    samples[index] = gain * getSample(index);
  }
  return samples;
}

// Each model draws one wall, and returns a function that synthesises a knock on it.
export const WALL_MODELS = {
  spacedModes: (decayMs, random) => () =>
    synthesizeKnock({ sampleRateHz, peakDb: 70, decayMs, seed: getSeed(random) }),

  singleMode(decayMs, random) {
    const phaseStep = (2 * Math.PI * random.getUniform(90, 280)) / sampleRateHz;
    return () => applyDecay(decayMs, (index) => Math.sin(phaseStep * index));
  },

  // Dense modes beat at random, so no two knocks have the same envelope.
  denseModes: (decayMs, random) => () => {
    const seed = getSeed(random);
    const source = createNoiseSource({ sampleRateHz, levelDb: 70, spectrum: 'white', seed });
    const filter = createBiquadCascade(designBandPass({ sampleRateHz, lowHz: 60, highHz: 350 }));
    const noise = filter.filterSamples(
      source.readSamples(Math.ceil(0.004 * decayMs * sampleRateHz)),
    );
    return applyDecay(decayMs, (index) => noise[index]);
  },
};

/**
 * Returns `{ samples, startTimesSec }`: three knocks that peak up to `marginDb` above a random
 * background.
 */
export function renderKnocks({ wallModel, decayMs, marginDb }, random) {
  const synthesizeSamples = wallModel(decayMs, random);
  const backgroundDb = random.getUniform(28, 42);
  const intervalSec = random.getUniform(0.3, 0.7);
  const startTimesSec = [0, 1, 2].map((index) => 0.6 + index * intervalSec);
  const sounds = startTimesSec.map((startSec) => {
    const peakDb = backgroundDb + marginDb - random.getUniform(0, 3);
    return { startSec, samples: scaleToPeak(synthesizeSamples(), { sampleRateHz, peakDb }) };
  });
  const samples = renderScene({
    sampleRateHz,
    durationSec: startTimesSec[2] + 0.9,
    backgroundDb,
    spectrum: random.pickItem(['room', 'traffic', 'pink']),
    seed: getSeed(random),
    sounds,
  });
  return { samples, startTimesSec };
}
