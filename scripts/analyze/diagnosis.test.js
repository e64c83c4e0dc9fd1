import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { synthesizeClap } from '../../dev/signals/clap';
import { synthesizeKnock } from '../../dev/signals/knock';
import { renderScene } from '../../dev/signals/scene';
import { createToneSource } from '../../dev/signals/tone';
import { FULL_SCALE_DB } from '../../src/utils/dsp/constants';
import { measureClapRecording, measureKnockRecording } from './impulseFiles';
import { mode as diagnosisMode } from './modes/diagnosis';

const sampleRateHz = 32000;
const options = { fullScaleDb: FULL_SCALE_DB };
const knock = synthesizeKnock({ sampleRateHz, peakDb: 80, decayMs: 30 });
const clap = synthesizeClap({ sampleRateHz, peakDb: 85, rt60Sec: 0.5 });
const rootDirectory = mkdtempSync(path.join(tmpdir(), 'hushgrade-diagnosis-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

function createRecording({ backgroundDb = 35, samples, startTimesSec = [] } = {}) {
  const sounds = startTimesSec.map((startSec) => ({ samples, startSec }));
  const scene = renderScene({ sampleRateHz, durationSec: 1.3, backgroundDb, sounds });
  return { samples: scene, sampleRateHz };
}

function writeDirectory(recordingsByName) {
  const directory = mkdtempSync(path.join(rootDirectory, 'room-'));
  for (const [fileName, recording] of Object.entries(recordingsByName)) {
    const wav = new WaveFile();
    const pcmSamples = recording.samples.map((sample) => Math.round(sample * 2 ** 15));
    wav.fromScratch(1, recording.sampleRateHz, '16', pcmSamples);
    writeFileSync(path.join(directory, fileName), wav.toBuffer());
  }
  return directory;
}

const analyzeDirectory = (recordingsByName) =>
  diagnosisMode.analyzePath(writeDirectory(recordingsByName), options);

describe('diagnosis', () => {
  test('grades a directory of recordings', () => {
    const result = analyzeDirectory({
      'centre.wav': createRecording(),
      'window.wav': createRecording({ backgroundDb: 45 }),
      'neighbour.wav': createRecording(),
      'knock.wav': createRecording({ samples: knock, startTimesSec: [0.6, 0.8, 1] }),
      'CLAP.WAV': createRecording({ samples: clap, startTimesSec: [0.6] }),
    });
    expect(result).toMatchObject({
      score: 85,
      grade: 'A',
      weakPoint: 'window',
      wallClass: 'heavy',
      reverbClass: 'normal',
      failedSteps: [],
    });
    expect(result.simulationItems[0].effective).toBe(true);
  });

  test('reports a failed step and leaves it unmeasured', () => {
    const result = analyzeDirectory({
      'centre.wav': createRecording(),
      'neighbour.wav': { ...createRecording(), sampleRateHz: 16000 },
    });
    expect(result).toMatchObject({
      status: 'draft',
      score: null,
      failedSteps: [{ step: 'neighbour', errorCode: 'lowSampleRate' }],
    });
  });

  test('flags a disturbed reading', () => {
    const tone = createToneSource({ sampleRateHz, frequencyHz: 500, levelDb: 70 }).readSamples(
      6000,
    );
    const result = analyzeDirectory({
      'centre.wav': createRecording({ samples: tone, startTimesSec: [0.8] }),
    });
    expect(result.disturbedPositions).toEqual(['centre']);
  });

  test('refuses a directory without any step file', () => {
    expect(() => analyzeDirectory({})).toThrow(/room-.* has none of centre\.wav/);
  });
});

describe('a file without a lead-in', () => {
  test('is measured from its start if it holds three knocks', () => {
    const recording = createRecording({ samples: knock, startTimesSec: [0, 0.2, 0.4] });
    const result = measureKnockRecording(recording, options);
    expect(result).toMatchObject({ valid: true, isLeadInIncluded: true });
  });

  test('does not count a tap as the second knock', () => {
    const recording = createRecording({ samples: knock, startTimesSec: [0.1, 0.8] });
    expect(measureKnockRecording(recording, options).errorCode).toBe('tooFewKnocks');
  });

  test('is measured from its start if it holds the only clap', () => {
    const recording = createRecording({ samples: clap, startTimesSec: [0] });
    expect(measureClapRecording(recording, options).rt60Sec).toBeCloseTo(0.5, 1);
  });
});

describe('the command', () => {
  const runCommand = (...commandArguments) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'index.js', ...commandArguments], {
      cwd: __dirname,
      encoding: 'utf8',
    });

  test('prints a failed measurement and exits 0', () => {
    const filePath = path.join(writeDirectory({ 'a.wav': createRecording() }), 'a.wav');
    const { status, stdout } = runCommand('knock', filePath);
    expect(JSON.parse(stdout)).toMatchObject({ errorCode: 'noKnock', wallClass: 'unmeasured' });
    expect(status).toBe(0);
  });

  test('names an unreadable file, measures the others and exits 1', () => {
    const filePath = path.join(writeDirectory({ 'a.wav': createRecording() }), 'a.wav');
    const { status, stdout, stderr } = runCommand('clap', 'missing.wav', filePath);
    expect(stderr).toMatch(/^Cannot read missing\.wav/);
    expect(JSON.parse(stdout)).toMatchObject({ path: filePath, reverbClass: 'unmeasured' });
    expect(status).toBe(1);
  });
});
