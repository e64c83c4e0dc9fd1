import model from '../../../../assets/source-classifier.json';
import { createNoiseSource } from '../../../../dev/signals/noise';
import { mixSources } from '../../../../dev/signals/sources';
import { createSpeechSource } from '../../../../dev/signals/speech';
import { createToneSource } from '../../../../dev/signals/tone';
import { FULL_SCALE_DB } from '../constants';
import { createMeterAnalyzer } from '../meterAnalyzer';
import { createSourceFeatureTracker } from './sourceFeatures';

const sampleRateHz = 48000;

function runMeter(source, { durationSec = 3, ...options } = {}) {
  const meterOptions = { sampleRateHz, fullScaleDb: FULL_SCALE_DB, ...options };
  const meter = createMeterAnalyzer(meterOptions);
  meter.addSamples(source.readSamples(durationSec * meterOptions.sampleRateHz));
  return meter;
}

function createNoise(levelDb) {
  return createNoiseSource({ sampleRateHz, levelDb });
}

test('the weights match the feature vector', () => {
  const tracker = createSourceFeatureTracker(sampleRateHz);
  for (let index = 0; index < 40; index++) tracker.addSpectrum(new Float64Array(2048));
  for (let index = 0; index < 640; index++) tracker.addBlock(0);
  expect(tracker.getFeatures().filter(Number.isFinite)).toHaveLength(model.featureMeans.length);
});

test('gives no guess before three seconds', () => {
  const meter = runMeter(createNoise(50), { durationSec: 2.5 });
  expect([meter.getLiveState().sourceGuess, meter.getResult().sourceGuess]).toEqual([null, null]);
});

test.each([
  { levelDb: 34, calibrationOffsetDb: 0, isQuiet: true },
  { levelDb: 36, calibrationOffsetDb: 0, isQuiet: false },
  { levelDb: 34, calibrationOffsetDb: 3, isQuiet: false },
])(
  'quiet is $isQuiet at $levelDb dB with offset $calibrationOffsetDb',
  ({ levelDb, calibrationOffsetDb, isQuiet }) => {
    const meter = runMeter(createNoise(levelDb), { calibrationOffsetDb });
    const guesses = [meter.getLiveState().sourceGuess, meter.getResult().sourceGuess];
    expect(guesses.map((guess) => guess === 'quiet')).toEqual([isQuiet, isQuiet]);
  },
);

test('does not call 60 dB of bass quiet', () => {
  const meter = runMeter(createToneSource({ sampleRateHz, frequencyHz: 63, levelDb: 60 }));
  expect(model.labels).toContain(meter.getLiveState().sourceGuess);
});

test.each([32000, 44100, 48000, 96000])('recognises speech at %i Hz', (rateHz) => {
  const source = mixSources([
    createSpeechSource({ sampleRateHz: rateHz, levelDb: 60, seed: 1 }),
    createNoiseSource({ sampleRateHz: rateHz, levelDb: 30 }),
  ]);
  expect(runMeter(source, { sampleRateHz: rateHz }).getLiveState().sourceGuess).toBe('speech');
});

test('gives the same guess for a sound at any level', () => {
  const { sourceGuess, confidence } = runMeter(createNoise(45)).getLiveState();
  expect(runMeter(createNoise(80)).getLiveState()).toMatchObject({
    sourceGuess,
    confidence: expect.closeTo(confidence, 2),
  });
});
