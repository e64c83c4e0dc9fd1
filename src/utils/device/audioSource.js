import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import { createPermissionMethods } from './permissionStatus';

// A request only: each buffer reports its own sample rate and channel count.
const STREAM_OPTIONS = { sampleRate: 48000, channels: 1, encoding: 'float32' };

// Averaging the channels of spaced microphones would comb-filter the spectrum.
function readFirstChannel({ data, channels }) {
  const interleavedSamples = new Float32Array(data);
  if (channels === 1) return interleavedSamples;
  return interleavedSamples.filter((_, index) => index % channels === 0);
}

/**
 * The microphone, as buffers of about 100 ms that are never written to a file. The native stream
 * has no interruption or route events: a phone call appears as missing buffers or exact zeros.
 */
export function createAudioSource() {
  let session = null;

  async function stop() {
    if (!session) return;
    const { stream, subscription, startPromise } = session;
    session = null;
    subscription.remove();
    // The native stop() does nothing until start() has finished, which would leave the stream open.
    await Promise.allSettled([startPromise]);
    try {
      stream.stop();
    } finally {
      stream.release();
    }
  }

  async function start({ onBuffer }) {
    if (session) throw new Error('audioSource.start() was called again before stop().');
    // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    const subscription = stream.addListener('audioStreamBuffer', (buffer) =>
      onBuffer({ samples: readFirstChannel(buffer), sampleRateHz: buffer.sampleRate }),
    );
    const startPromise = stream.start();
    session = { stream, subscription, startPromise };
    try {
      await startPromise;
    } catch (error) {
      if (session?.stream === stream) await stop();
      throw error;
    }
  }

  return {
    ...createPermissionMethods({
      getResponse: getRecordingPermissionsAsync,
      requestResponse: requestRecordingPermissionsAsync,
    }),
    start,
    stop,
  };
}
