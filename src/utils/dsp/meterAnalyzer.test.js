import * as fc from 'fast-check';
import { splitSamples } from '../../../dev/signals/buffers';
import { createNoiseSource } from '../../../dev/signals/noise';
import { clipSamples, createBufferSource, mixSources } from '../../../dev/signals/sources';
import { createSpeechSource } from '../../../dev/signals/speech';
import { createToneSource } from '../../../dev/signals/tone';
import { FULL_SCALE_DB } from './constants';
import { createMeterAnalyzer } from './meterAnalyzer';

const sampleRateHz = 48000;

function readTone({ frequencyHz = 1000, levelDb, durationSec }) {
  const source = createToneSource({ sampleRateHz, frequencyHz, levelDb });
  return source.readSamples(Math.round(durationSec * sampleRateHz));
}

function runMeter(buffers, options) {
  const meter = createMeterAnalyzer({ sampleRateHz, fullScaleDb: FULL_SCALE_DB, ...options });
  buffers.forEach((buffer) => meter.addSamples(buffer));
  return meter;
}

describe('levels', () => {
  test('has no level and no result before the first samples', () => {
    const meter = runMeter([]);
    expect(meter.getLiveState()).toMatchObject({ levelDb: null, laeqDb: null, liveBands: null });
    expect(meter.getResult()).toEqual({ errorCode: 'tooShort' });
  });

  test('averages energy, and takes the extremes and percentiles over the run', () => {
    const tones = [70, 40].map((levelDb) => readTone({ levelDb, durationSec: 2 }));
    expect(runMeter(tones).getLiveState()).toMatchObject({
      levelDb: expect.closeTo(40, 1),
      minDb: expect.closeTo(40, 1),
      maxDb: expect.closeTo(70, 1),
      laeqDb: expect.closeTo(67, 1),
      l10Db: expect.closeTo(70, 0),
      l90Db: expect.closeTo(40, 0),
    });
  });

  test('forgets everything before a reset and keeps running', () => {
    const meter = runMeter([readTone({ levelDb: 70, durationSec: 3.5 })]);
    meter.reset();
    meter.addSamples(readTone({ levelDb: 40, durationSec: 3 }));
    const expectedDb = expect.closeTo(40, 1);
    expect(meter.getLiveState()).toMatchObject({
      minDb: expectedDb,
      maxDb: expectedDb,
      laeqDb: expectedDb,
      lafMaxDb: expectedDb,
      elapsedSec: 3,
      isComplete: false,
    });
  });

  // IEC 61672-1 table 4.
  test.each([
    [200, -1],
    [2, -18],
  ])('the Fast maximum of a %i ms burst is %i dB from the steady level', (durationMs, changeDb) => {
    const burst = readTone({ levelDb: 80, durationSec: durationMs / 1000 });
    const { lafMaxDb } = runMeter([burst, new Float32Array(9600)]).getLiveState();
    expect(lafMaxDb).toBeCloseTo(80 + changeDb, 0);
  });

  test('keeps 600 trend points while the maximum covers the whole run', () => {
    const quietSecond = readTone({ levelDb: 40, durationSec: 1 });
    const loudSecond = readTone({ levelDb: 70, durationSec: 1 });
    const { trend, maxDb } = runMeter([loudSecond, ...Array(62).fill(quietSecond)]).getLiveState();
    expect(trend).toHaveLength(600);
    expect([trend[0], trend[599].t]).toEqual([{ t: 3.1, dbA: expect.closeTo(40, 1) }, 63]);
    expect(maxDb).toBeCloseTo(70, 1);
  });

  test('gives only finite numbers for digital silence', () => {
    const { trend, ...result } = runMeter([new Float32Array(3.5 * sampleRateHz)]).getResult();
    const numbers = Object.values(result)
      .flat()
      .filter((value) => typeof value === 'number');
    expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
  });
});

describe('buffers', () => {
  const samples = mixSources([
    createSpeechSource({ sampleRateHz, levelDb: 60, seed: 1 }),
    createNoiseSource({ sampleRateHz, levelDb: 30 }),
  ]).readSamples(3.2 * sampleRateHz);
  const expectedState = runMeter([samples]).getLiveState();
  const expectedResult = runMeter([samples]).getResult();

  test.each([1, 441, 4800, 50000])('gives identical results in buffers of %i', (bufferLength) => {
    const meter = runMeter(splitSamples(samples, bufferLength));
    expect([meter.getLiveState(), meter.getResult()]).toEqual([expectedState, expectedResult]);
  });

  test('reading a result does not change later results', () => {
    const meter = runMeter([]);
    for (const buffer of splitSamples(samples, 7001)) {
      meter.addSamples(buffer);
      meter.getResult();
    }
    expect(meter.getResult()).toEqual(expectedResult);
  });
});

describe('bands', () => {
  test.each([44100, 48000, 96000])('a 63 Hz tone at %i Hz stays in its band', (rateHz) => {
    const tone = createToneSource({ sampleRateHz: rateHz, frequencyHz: 63, levelDb: 60 });
    const meter = runMeter([tone.readSamples(1.5 * rateHz)], { sampleRateHz: rateHz });
    const { bands, liveBands } = meter.getResult();
    expect([bands[0], liveBands[0]]).toEqual([expect.closeTo(33.8, 0), expect.closeTo(33.8, 0)]);
    expect(Math.max(...bands.slice(1))).toBeLessThan(10);
  });

  test('a 5 ms burst over a hum lands in its own band wherever it falls in a frame', () => {
    const burst = readTone({ frequencyHz: 4000, levelDb: 90, durationSec: 0.005 });
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 245 }), (startMs) => {
        const samples = mixSources([
          createToneSource({ sampleRateHz, frequencyHz: 125, levelDb: 60 }),
          createBufferSource(burst, { sampleRateHz, startSec: startMs / 1000 }),
        ]).readSamples(sampleRateHz / 4);
        expect(runMeter([samples]).getResult().bands[6]).toBeCloseTo(90 + 1 - 17, 0);
      }),
      { numRuns: 40 },
    );
  });
});

describe('overload', () => {
  const clippedSamples = clipSamples(readTone({ levelDb: FULL_SCALE_DB + 17, durationSec: 0.2 }));

  test('flags a sine clipped from ten times full scale', () => {
    expect(runMeter([clippedSamples]).getLiveState().isOverloaded).toBe(true);
  });

  test('clears the live flag after two seconds and remembers it for the run', () => {
    const meter = runMeter([clippedSamples, readTone({ levelDb: 60, durationSec: 2.1 })]);
    expect(meter.getLiveState()).toMatchObject({ isOverloaded: false, wasOverloaded: true });
  });

  test('does not flag a sine 1 dB under full scale', () => {
    const meter = runMeter([readTone({ levelDb: FULL_SCALE_DB - 4, durationSec: 0.2 })]);
    expect(meter.getLiveState().wasOverloaded).toBe(false);
  });
});

describe('bass notice', () => {
  test.each([
    { frequencyHz: 63, levelDb: 60, calibrationOffsetDb: 0, expected: true },
    { frequencyHz: 63, levelDb: 54, calibrationOffsetDb: 0, expected: false },
    { frequencyHz: 63, levelDb: 54, calibrationOffsetDb: 5, expected: true },
    { frequencyHz: 125, levelDb: 70, calibrationOffsetDb: 0, expected: false },
  ])(
    'is $expected for $levelDb dB at $frequencyHz Hz with offset $calibrationOffsetDb',
    ({ calibrationOffsetDb, expected, ...tone }) => {
      const meter = runMeter([readTone({ ...tone, durationSec: 1 })], { calibrationOffsetDb });
      expect(meter.getLiveState().hasBassNotice).toBe(expected);
    },
  );
});
