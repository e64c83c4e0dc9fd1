import { createNoiseSource } from '../../../dev/signals/noise';
import { applyGain } from '../../../dev/signals/sources';
import { FULL_SCALE_DB } from './constants';
import { createHoldAnalyzer } from './holdAnalyzer';

const sampleRateHz = 48000;

/** Feeds 40 dB of noise, raised by `getGainDb`, until the hold is complete or `maxSec` has passed. */
function runHold({ getGainDb = () => 0, bufferLength = 4800, maxSec = 20 } = {}) {
  const noise = createNoiseSource({ sampleRateHz, levelDb: 40, spectrum: 'traffic' });
  const source = applyGain(noise, { sampleRateHz, getGainDb });
  const analyzer = createHoldAnalyzer({
    sampleRateHz,
    fullScaleDb: FULL_SCALE_DB,
    loudLevelDb: 42,
    steadySec: 4,
    maxSec: 8,
  });
  let durationSec = 0;
  while (!analyzer.isComplete() && durationSec < maxSec) {
    analyzer.addSamples(source.readSamples(bufferLength));
    durationSec += bufferLength / sampleRateHz;
  }
  return { ...analyzer.getResult(), durationSec };
}

const matchHold = (levelDb, durationSec) => ({
  levelDb: expect.closeTo(levelDb, 0),
  durationSec: expect.closeTo(durationSec, 0),
});

test('a quiet hold ends after 2 s', () => {
  expect(runHold()).toMatchObject(matchHold(40, 2));
});

test('a tap on the phone does not raise the level', () => {
  expect(
    runHold({ getGainDb: (timeSec) => (Math.abs(timeSec - 1) < 0.05 ? 35 : 0) }),
  ).toMatchObject(matchHold(40, 2));
});

test('a loud, steady hold is extended and keeps its level', () => {
  expect(runHold({ getGainDb: () => 8 })).toMatchObject(matchHold(48, 4));
});

test('a hold waits for a passing sound to end', () => {
  expect(
    runHold({ getGainDb: (timeSec) => Math.max(12 - 3 * timeSec, 0) }).levelDb,
  ).toBeLessThanOrEqual(42);
});

test('a loud hold that never settles ends at its time limit', () => {
  expect(runHold({ getGainDb: (timeSec) => 5 + 2 * timeSec }).durationSec).toBeCloseTo(8, 0);
});

test('the buffer length does not change the result', () => {
  expect(runHold({ bufferLength: 441 }).bands).toEqual(runHold({ bufferLength: 50000 }).bands);
});

test('under 2 s gives no level', () => {
  expect(runHold({ maxSec: 1 }).errorCode).toBe('tooShort');
});
