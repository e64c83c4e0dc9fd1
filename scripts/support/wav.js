import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { InputError } from './errors';

// Format tags of the RIFF "fmt " chunk. An extensible file has its own tag in `subformat`.
const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;
const SUPPORTED_BIT_DEPTHS = { [FORMAT_PCM]: [16, 24, 32], [FORMAT_FLOAT]: [32, 64] };
// The analyzers size their buffers from the rate, so a corrupt header must not reach them.
const MAX_SAMPLE_RATE_HZ = 384000;

function decodeInterleavedSamples(wav) {
  const { audioFormat, subformat, bitsPerSample } = wav.fmt;
  const isExtensible = audioFormat === FORMAT_EXTENSIBLE;
  const formatTag = isExtensible ? subformat[0] : audioFormat;
  if (!SUPPORTED_BIT_DEPTHS[formatTag]?.includes(bitsPerSample)) {
    throw new Error(
      `format tag ${formatTag} at ${bitsPerSample} bits is unsupported; ` +
        'expected 16-, 24- or 32-bit PCM, or float',
    );
  }
  if (formatTag === FORMAT_PCM) {
    const fullScale = 2 ** (bitsPerSample - 1);
    return wav.getSamples(true, Float32Array).map((sample) => sample / fullScale);
  }
  // wavefile decodes extensible 32-bit floats as integers, so their bits are reinterpreted.
  return isExtensible && bitsPerSample === 32
    ? new Float32Array(wav.getSamples(true, Int32Array).buffer)
    : wav.getSamples(true, Float32Array);
}

function decodeWav(bytes) {
  const wav = new WaveFile(bytes);
  const { numChannels: channelCount, sampleRate: sampleRateHz } = wav.fmt;
  if (!(channelCount > 0 && sampleRateHz > 0)) {
    throw new Error(`the header gives ${channelCount} channels at ${sampleRateHz} Hz`);
  }
  if (sampleRateHz > MAX_SAMPLE_RATE_HZ) {
    throw new Error(`the sample rate of ${sampleRateHz} Hz exceeds ${MAX_SAMPLE_RATE_HZ} Hz`);
  }
  const interleavedSamples = decodeInterleavedSamples(wav);
  const samples = new Float32Array(Math.floor(interleavedSamples.length / channelCount));
  // Averaging two spaced microphones would cancel some frequencies, so one channel is used.
  for (let index = 0; index < samples.length; index++) {
    samples[index] = interleavedSamples[index * channelCount];
  }
  return { samples, sampleRateHz };
}

/**
 * Returns `{ samples, sampleRateHz }`: the first channel of the WAV file, with full scale at 1.
 * Throws an InputError that names `filePath` if the file cannot be read.
 */
export function readWavFile(filePath) {
  try {
    return decodeWav(readFileSync(filePath));
  } catch (error) {
    throw new InputError(`Cannot read ${filePath} as WAV: ${error.message}`, { cause: error });
  }
}
