import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { scaleToLevel } from '../../dev/signals/level';
import { createNoiseSource } from '../../dev/signals/noise';
import { createBufferSource, mixSources } from '../../dev/signals/sources';
import { FULL_SCALE_DB } from '../../src/utils/dsp/constants';
import { FUNDAMENTAL_HZ } from '../../src/utils/dsp/tonePlan';
import { readWavFile } from '../support/wav';
import { mode } from './modes/levelDifference';

const { samples, sampleRateHz } = readWavFile('assets/test-signal.wav');
const excerpt = samples.subarray(0, 4 * sampleRateHz);
const directory = mkdtempSync(path.join(tmpdir(), 'level-difference-'));

afterAll(() => rmSync(directory, { recursive: true }));

function analyzeLevels(levelsDb) {
  Object.entries(levelsDb).forEach(([side, levelDb]) => {
    const signal = createBufferSource(scaleToLevel(excerpt, { sampleRateHz, levelDb }));
    const noise = createNoiseSource({ sampleRateHz, levelDb: 30 });
    const waveFile = new WaveFile();
    const recording = mixSources([signal, noise]).readSamples(excerpt.length);
    waveFile.fromScratch(1, sampleRateHz, '32f', recording);
    writeFileSync(path.join(directory, `${side}.wav`), waveFile.toBuffer());
  });
  return mode.analyzePath(directory, { fullScaleDb: FULL_SCALE_DB });
}

test('the bundled signal ends on a whole period, so it loops without a click', () => {
  const periodLength = sampleRateHz / FUNDAMENTAL_HZ;
  expect(samples.subarray(-periodLength)).toEqual(samples.subarray(0, periodLength));
});

test('recovers a difference of 40 dB in every band of the bundled signal', () => {
  expect(analyzeLevels({ source: 80, receiver: 40 })).toEqual({
    bandDifferences: [250, 500, 1000, 2000, 4000].map((centreHz) => ({
      centreHz,
      differenceDb: expect.closeTo(40, 0),
      isLowerBound: false,
    })),
    estimatedGrade: 'D-30',
    isGradeLowerBound: false,
  });
});

test('names the side that failed', () => {
  expect(analyzeLevels({ source: -20, receiver: -20 })).toEqual({
    errorCode: 'noSignal',
    side: 'source',
  });
});
