import * as fc from 'fast-check';
import { convertPowerToDb } from '../../src/utils/acoustics/decibels';
import { FULL_SCALE_DB } from '../../src/utils/dsp/constants';
import { createWeightingFilter } from '../../src/utils/dsp/weighting';
import { createNoiseSource } from './noise';
import { applyGain, createBufferSource, mixSources } from './sources';
import { createSpeechSource } from './speech';
import { createToneSource } from './tone';

const sampleRateHz = 48000;

function getLevelDb(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return convertPowerToDb(energy / samples.length) + FULL_SCALE_DB;
}

function getLaeqDb(samples) {
  const weightedSamples = createWeightingFilter(sampleRateHz).filterSamples(samples);
  return getLevelDb(weightedSamples);
}

test.each(['room', 'traffic', 'bass', 'hiss', 'pink', 'white'])(
  '%s noise has the requested LAeq',
  (spectrum) => {
    const source = createNoiseSource({ sampleRateHz, levelDb: 60, spectrum, seed: 1 });
    expect(getLaeqDb(source.readSamples(3 * sampleRateHz))).toBeCloseTo(60, 0);
  },
);

test('speech has the requested LAeq', () => {
  const source = createSpeechSource({ sampleRateHz, levelDb: 60, seed: 1 });
  expect(Math.abs(getLaeqDb(source.readSamples(6 * sampleRateHz)) - 60)).toBeLessThan(1);
});

test('a tone has the requested unweighted level', () => {
  const source = createToneSource({ sampleRateHz, frequencyHz: 100, levelDb: 70 });
  expect(getLevelDb(source.readSamples(4800))).toBeCloseTo(70, 2);
});

test('a buffer source has zeros before and after its samples', () => {
  const source = createBufferSource(Float32Array.of(1, 2), { startSec: 0.2, sampleRateHz: 10 });
  expect([...source.readSamples(3), ...source.readSamples(3)]).toEqual([0, 0, 1, 2, 0, 0]);
});

test('a mix with a changing gain gives the same samples for any read length', () => {
  const createSource = () =>
    applyGain(
      mixSources([
        createNoiseSource({ sampleRateHz, levelDb: 60, spectrum: 'traffic', seed: 2 }),
        createToneSource({ sampleRateHz, frequencyHz: 440, levelDb: 60 }),
      ]),
      { sampleRateHz, getGainDb: (timeSec) => -1000 * timeSec },
    );
  const expectedSamples = [...createSource().readSamples(300)];
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 300 }), (firstLength) => {
      const source = createSource();
      const samples = [
        ...source.readSamples(firstLength),
        ...source.readSamples(300 - firstLength),
      ];
      expect(samples).toEqual(expectedSamples);
    }),
    { numRuns: 20 },
  );
});
