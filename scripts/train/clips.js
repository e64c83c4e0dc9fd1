import { readFileSync } from 'node:fs';
import { InputError } from '../support/errors';
import { readManifestFiles } from '../support/manifest';

/** Yields each manifest entry of `dataDirectory`/source-clips with its decoded `recording`. */
export async function* readClips(dataDirectory) {
  const entries = readManifestFiles(dataDirectory, 'source-clips');
  // The decoder is an ES module only.
  const { OggOpusDecoder } = await import('ogg-opus-decoder');
  const decoder = new OggOpusDecoder();
  await decoder.ready;
  try {
    for (const entry of entries) {
      yield { ...entry, recording: await decodeClip(decoder, entry.filePath) };
    }
  } finally {
    decoder.free();
  }
}

async function decodeClip(decoder, filePath) {
  try {
    const { channelData, sampleRate, samplesDecoded } = await decoder.decodeFile(
      readFileSync(filePath),
    );
    if (samplesDecoded === 0) throw new Error('it holds no samples');
    return { samples: channelData[0], sampleRateHz: sampleRate };
  } catch (error) {
    throw new InputError(`Cannot read ${filePath} as Ogg Opus: ${error.message}`, { cause: error });
  }
}
