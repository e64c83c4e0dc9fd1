import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { readWavFile } from './wav';

const EXPECTED_SAMPLES = [0, 0.5, -0.25, -1];
const directory = mkdtempSync(path.join(tmpdir(), 'hushgrade-wav-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeBytes(bytes) {
  const filePath = path.join(directory, 'input.wav');
  writeFileSync(filePath, bytes);
  return filePath;
}

function createWav({ bitDepth, fullScale, channelCount = 1 }) {
  const firstChannel = EXPECTED_SAMPLES.map((sample) => sample * fullScale);
  const otherChannels = Array(channelCount - 1).fill(firstChannel.map(() => 0));
  const wav = new WaveFile();
  wav.fromScratch(channelCount, 44100, bitDepth, [firstChannel, ...otherChannels]);
  return wav;
}

function makeExtensible(wav) {
  const { audioFormat, bitsPerSample } = wav.fmt;
  Object.assign(wav.fmt, {
    chunkSize: 40,
    audioFormat: 0xfffe,
    cbSize: 22,
    validBitsPerSample: bitsPerSample,
    subformat: [audioFormat, 0x00100000, 0xaa000080, 0x719b3800],
  });
  return wav;
}

describe.each([
  { bitDepth: '16', fullScale: 2 ** 15 },
  { bitDepth: '24', fullScale: 2 ** 23 },
  { bitDepth: '32', fullScale: 2 ** 31 },
  { bitDepth: '32f', fullScale: 1 },
  { bitDepth: '64', fullScale: 1 },
])('at bit depth $bitDepth', (format) => {
  const expectedRecording = { samples: Float32Array.from(EXPECTED_SAMPLES), sampleRateHz: 44100 };

  test('reads a mono file', () => {
    expect(readWavFile(writeBytes(createWav(format).toBuffer()))).toEqual(expectedRecording);
  });

  test('reads the first channel of an extensible stereo file', () => {
    const wav = makeExtensible(createWav({ ...format, channelCount: 2 }));
    expect(readWavFile(writeBytes(wav.toBuffer()))).toEqual(expectedRecording);
  });
});

test('reads the whole frames of a file that ends inside a sample', () => {
  const bytes = createWav({ bitDepth: '24', fullScale: 2 ** 23 }).toBuffer();
  expect([...readWavFile(writeBytes(bytes.subarray(0, -1))).samples]).toEqual([0, 0.5, -0.25]);
});

test('refuses an unsupported encoding', () => {
  const wav = createWav({ bitDepth: '16', fullScale: 2 ** 15 });
  wav.toMuLaw();
  expect(() => readWavFile(writeBytes(wav.toBuffer()))).toThrow(/input\.wav.*format tag 7/);
});

test('refuses a sample rate above 384 kHz', () => {
  const wav = createWav({ bitDepth: '16', fullScale: 2 ** 15 });
  wav.fmt.sampleRate = 500000;
  expect(() => readWavFile(writeBytes(wav.toBuffer()))).toThrow(/500000 Hz exceeds/);
});

test.each(['', 'not audio'])('names a file that holds %j', (content) => {
  expect(() => readWavFile(writeBytes(content))).toThrow(/Cannot read .*input\.wav/);
});
