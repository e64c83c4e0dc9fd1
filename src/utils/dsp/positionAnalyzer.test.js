import * as fc from 'fast-check';
import { splitSamples } from '../../../dev/signals/buffers';
import { createNoiseSource } from '../../../dev/signals/noise';
import { createBufferSource, mixSources } from '../../../dev/signals/sources';
import { createToneSource } from '../../../dev/signals/tone';
import { FULL_SCALE_DB } from './constants';
import { createPositionAnalyzer } from './positionAnalyzer';

const sampleRateHz = 44100;

function createRoomNoise() {
  return createNoiseSource({ sampleRateHz, levelDb: 32 });
}

function readSeconds(source, durationSec) {
  return source.readSamples(Math.round(durationSec * sampleRateHz));
}

function addTone({ startSec, durationSec, levelDb = 60 }) {
  const tone = createToneSource({ sampleRateHz, frequencyHz: 1000, levelDb });
  const burst = createBufferSource(readSeconds(tone, durationSec), { startSec, sampleRateHz });
  return mixSources([createRoomNoise(), burst]);
}

function analyzeSamples(samples, { bufferLength = samples.length, durationSec } = {}) {
  const analyzer = createPositionAnalyzer({
    sampleRateHz,
    fullScaleDb: FULL_SCALE_DB,
    durationSec,
  });
  for (const buffer of splitSamples(samples, bufferLength)) analyzer.addSamples(buffer);
  return analyzer;
}

const steadySamples = readSeconds(createRoomNoise(), 10.5);
const steadyResult = analyzeSamples(steadySamples).getResult();

test('measures steady noise for ten seconds', () => {
  expect(steadyResult).toMatchObject({
    laeqDb: expect.closeTo(32, 0),
    durationSec: 10,
    isDisturbed: false,
    isOverloaded: false,
    secondLevelsDb: Array(10).fill(expect.closeTo(32, 0)),
  });
});

test('completes with the last sample of the lead-in and the duration', () => {
  const analyzer = analyzeSamples(readSeconds(createRoomNoise(), 1.5).subarray(1), {
    durationSec: 1,
  });
  expect(analyzer.getLiveState().isComplete).toBe(false);
  analyzer.addSamples(new Float32Array(100));
  expect(analyzer.getLiveState()).toMatchObject({ isComplete: true, progress: 1, remainingSec: 0 });
});

test.each([
  ['in the lead-in', 0],
  ['after the duration', 1.5],
])('ignores a clipped sound %s', (_, startSec) => {
  const samples = readSeconds(addTone({ startSec, durationSec: 0.5, levelDb: 115 }), 2);
  expect(analyzeSamples(samples, { durationSec: 1 }).getResult()).toMatchObject({
    laeqDb: expect.closeTo(32, 0),
    isOverloaded: false,
  });
});

test('reports one clipped sample, even the last', () => {
  const samples = steadySamples.slice(0, sampleRateHz).fill(-1, -1);
  expect(analyzeSamples(samples).getResult().isOverloaded).toBe(true);
});

test('recovers the level and bands of the room from a disturbed reading', () => {
  const samples = readSeconds(addTone({ startSec: 3.03, durationSec: 3 }), 10.5);
  expect(analyzeSamples(samples).getResult()).toMatchObject({
    laeqDb: expect.closeTo(54.8, 0),
    isDisturbed: true,
    undisturbed: {
      laeqDb: expect.closeTo(32, 0),
      bands: steadyResult.bands.map((levelDb) => expect.closeTo(levelDb, 0)),
      durationSec: 6.875,
    },
  });
});

test('gives no undisturbed reading when under three seconds remain', () => {
  const samples = readSeconds(addTone({ startSec: 2, durationSec: 7.5 }), 10.5);
  expect(analyzeSamples(samples).getResult()).toMatchObject({
    isDisturbed: true,
    undisturbed: null,
  });
});

test('returns tooShort and no level for input that ends in the lead-in', () => {
  const analyzer = analyzeSamples(steadySamples.subarray(0, 1000));
  expect(analyzer.getLiveState().levelDb).toBeNull();
  expect(analyzer.getResult()).toEqual({ errorCode: 'tooShort' });
});

test('gives identical results for any buffer length', () => {
  const samples = steadySamples.subarray(0, sampleRateHz);
  const expectedResult = analyzeSamples(samples).getResult();
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 30000 }), (bufferLength) => {
      expect(analyzeSamples(samples, { bufferLength }).getResult()).toEqual(expectedResult);
    }),
    { numRuns: 15 },
  );
});
