import { createNoiseSource } from '../../../dev/signals/noise';
import { applyGain, clipSamples, mixSources } from '../../../dev/signals/sources';
import { createSpeechSource } from '../../../dev/signals/speech';
import { createTestSignalSource, getPhoneSpeakerGainDb } from '../../../dev/signals/testSignal';
import { createToneSource } from '../../../dev/signals/tone';
import { averageLevelsDb } from '../acoustics/decibels';
import { FULL_SCALE_DB } from './constants';
import { createTestSignalAnalyzer } from './testSignalAnalyzer';
import { TONE_BAND_CENTRES_HZ, TONE_FREQUENCIES_HZ } from './tonePlan';

const sampleRateHz = 48000;
const DURATION_SEC = 7;
const BAND_SHARE_DB = 10 * Math.log10(TONE_BAND_CENTRES_HZ.length);

const createSignal = (levelDb, options) =>
  createTestSignalSource({ sampleRateHz, levelDb, ...options });

function keepInterval(source, isKept) {
  return applyGain(source, {
    sampleRateHz,
    getGainDb: (timeSec) => (isKept(timeSec) ? 0 : -Infinity),
  });
}

function recordInRoom(sources, rateHz = sampleRateHz) {
  const noise = createNoiseSource({ sampleRateHz: rateHz, levelDb: 30 });
  return mixSources([noise, ...sources]).readSamples(DURATION_SEC * rateHz);
}

function analyzeSamples(samples, { bufferLength = 4800, ...options } = {}) {
  const analyzer = createTestSignalAnalyzer({
    sampleRateHz,
    fullScaleDb: FULL_SCALE_DB,
    side: 'receiver',
    ...options,
  });
  let length = 0;
  for (; length < samples.length && !analyzer.getLiveState().isComplete; length += bufferLength) {
    analyzer.addSamples(samples.subarray(length, length + bufferLength));
  }
  return { ...analyzer.getResult(), elapsedSec: length / sampleRateHz };
}

function getMaxErrorDb({ toneBands }, signalDb) {
  const getErrorDb = (band) => Math.abs(band.levelDb - (signalDb - BAND_SHARE_DB));
  return Math.max(...toneBands.map((band) => (band.isDetected ? getErrorDb(band) : Infinity)));
}

describe('tone levels', () => {
  test.each([
    ['as loud as the room noise', {}],
    ['with 200 ppm of clock error', { rateErrorPpm: -200 }],
    ['with the Doppler shift of 0.5 m/s', { rateErrorPpm: 1460 }],
  ])('measures a signal %s', (_, options) => {
    const result = analyzeSamples(recordInRoom([createSignal(30, options)]));
    expect(getMaxErrorDb(result, 30)).toBeLessThan(1);
  });

  test('measures a signal at 44.1 kHz', () => {
    const samples = recordInRoom([createSignal(30, { sampleRateHz: 44100 })], 44100);
    expect(getMaxErrorDb(analyzeSamples(samples, { sampleRateHz: 44100 }), 30)).toBeLessThan(1);
  });

  test('leaves out talking that is 30 dB louder than the signal', () => {
    const speech = createSpeechSource({ sampleRateHz, levelDb: 60, seed: 1 });
    const talking = keepInterval(speech, (timeSec) => timeSec > 2 && timeSec < 4);
    const result = analyzeSamples(recordInRoom([createSignal(30), talking]));
    expect(getMaxErrorDb(result, 30)).toBeLessThan(1);
  });

  test('leaves out a hum on one of the tones', () => {
    const frequencyHz = TONE_FREQUENCIES_HZ[18];
    const hum = createToneSource({ sampleRateHz, frequencyHz, levelDb: 35 });
    const result = analyzeSamples(recordInRoom([createSignal(30), hum]));
    expect(getMaxErrorDb(result, 30)).toBeLessThan(1);
  });

  test('does not take hums on two adjacent tones for the signal', () => {
    const hums = TONE_FREQUENCIES_HZ.slice(18, 20).map((frequencyHz) =>
      createToneSource({ sampleRateHz, frequencyHz, levelDb: 35 }),
    );
    expect(analyzeSamples(recordInRoom(hums)).toneBands[1].isDetected).toBe(false);
  });

  test('keeps the strongest tones of a band where the speaker rolls off', () => {
    const signal = createSignal(50, { getGainDb: getPhoneSpeakerGainDb });
    const [{ levelDb }] = analyzeSamples(recordInRoom([signal])).toneBands;
    const gainDb = averageLevelsDb(TONE_FREQUENCIES_HZ.slice(0, 12).map(getPhoneSpeakerGainDb));
    expect(levelDb).toBeCloseTo(50 - BAND_SHARE_DB + gainDb, 0);
  });

  test('tolerates a gap at the loop point', () => {
    const signal = keepInterval(createSignal(80), (timeSec) => timeSec < 3 || timeSec > 3.3);
    const result = analyzeSamples(recordInRoom([signal]), { side: 'source' });
    expect(getMaxErrorDb(result, 80)).toBeLessThan(0.5);
  });

  test('gives an upper bound for a signal that is lost in noise', () => {
    const { toneBands } = analyzeSamples(recordInRoom([createSignal(0)]));
    expect(toneBands.filter((band) => band.isDetected)).toEqual([]);
    expect(Math.min(...toneBands.map((band) => band.levelDb))).toBeGreaterThan(-BAND_SHARE_DB);
  });

  test('leaves out a band that the speaker cannot produce', () => {
    const getGainDb = (frequencyHz, centreHz) => (centreHz === 250 ? -30 : 0);
    const samples = recordInRoom([createSignal(80, { getGainDb })]);
    const { toneBands } = analyzeSamples(samples, { side: 'source' });
    expect(toneBands.map((band) => band.isDetected)).toEqual([false, true, true, true, true]);
  });

  test('gives identical levels for any buffer length', () => {
    const samples = recordInRoom([createSignal(40)]);
    expect(analyzeSamples(samples, { bufferLength: 441 }).toneBands).toEqual(
      analyzeSamples(samples, { bufferLength: 50000 }).toneBands,
    );
  });
});

describe('faults', () => {
  test.each([
    ['noSignal', () => recordInRoom([])],
    ['weakSignal', () => recordInRoom([createSignal(45)])],
    ['clipped', () => clipSamples(recordInRoom([createSignal(112)]))],
  ])('reports %s on the source side within 3.5 s', (expectedErrorCode, createSamples) => {
    const { errorCode, elapsedSec } = analyzeSamples(createSamples(), { side: 'source' });
    expect(errorCode).toBe(expectedErrorCode);
    expect(elapsedSec).toBeLessThanOrEqual(3.5);
  });

  test('reports a signal that stops', () => {
    const signal = keepInterval(createSignal(50), (timeSec) => timeSec < 2.5);
    expect(analyzeSamples(recordInRoom([signal])).errorCode).toBe('signalLost');
  });

  test('reports input that is too short', () => {
    const samples = createSignal(80).readSamples(2 * sampleRateHz);
    expect(analyzeSamples(samples).errorCode).toBe('tooShort');
  });
});

test('completes after the lead-in and durationSec', () => {
  const { elapsedSec } = analyzeSamples(recordInRoom([]), { durationSec: 4 });
  expect(elapsedSec).toBe(4.5);
});
