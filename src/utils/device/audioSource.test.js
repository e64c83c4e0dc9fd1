import { createAudioSource } from './audioSource';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));

const { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } =
  jest.requireMock('expo-audio');

// Follows AudioStream.kt and AudioStream.swift: start() is asynchronous, stop() is synchronous, and
// a released shared object throws on any call.
function mockNextStream(openMicrophone = async () => {}) {
  const listeners = new Map();
  const stream = {
    isStreaming: false,
    isReleased: false,
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    async start() {
      await openMicrophone();
      stream.isStreaming = true;
    },
    stop() {
      if (stream.isReleased) throw new Error('The shared object was already released.');
      stream.isStreaming = false;
    },
    release() {
      stream.isReleased = true;
    },
    emitBuffer({ samples, sampleRate = 48000, channels = 1 }) {
      const data = Float32Array.from(samples).buffer;
      listeners.get('audioStreamBuffer')?.({ data, sampleRate, channels, timestamp: 0 });
    },
  };
  AudioModule.AudioStream.mockImplementationOnce(() => stream);
  return stream;
}

async function startSource() {
  const stream = mockNextStream();
  const source = createAudioSource();
  const onBuffer = jest.fn();
  await source.start({ onBuffer });
  return { stream, source, onBuffer };
}

const rejectAsBusy = () => Promise.reject(new Error('The microphone is busy.'));

test('requests 48 kHz mono float samples', async () => {
  await startSource();
  expect(AudioModule.AudioStream).toHaveBeenLastCalledWith({
    sampleRate: 48000,
    channels: 1,
    encoding: 'float32',
  });
});

test('delivers the samples with the sample rate of their own buffer', async () => {
  const { stream, onBuffer } = await startSource();
  stream.emitBuffer({ samples: [0.5, -0.25], sampleRate: 44100 });
  expect(onBuffer).toHaveBeenCalledWith({
    samples: Float32Array.of(0.5, -0.25),
    sampleRateHz: 44100,
  });
});

test('delivers the first channel of an interleaved buffer', async () => {
  const { stream, onBuffer } = await startSource();
  stream.emitBuffer({ samples: [0.5, -0.5, 0.25, -0.25], channels: 2 });
  expect(onBuffer.mock.calls[0][0].samples).toEqual(Float32Array.of(0.5, 0.25));
});

test('stop closes and releases the stream', async () => {
  const { stream, source } = await startSource();
  await source.stop();
  expect(stream).toMatchObject({ isStreaming: false, isReleased: true });
});

test('drops a buffer that was queued before stop', async () => {
  const { stream, source, onBuffer } = await startSource();
  source.stop();
  stream.emitBuffer({ samples: [0.5] });
  expect(onBuffer).not.toHaveBeenCalled();
});

test('stop resolves without an open stream', async () => {
  const { source } = await startSource();
  await source.stop();
  await expect(source.stop()).resolves.toBeUndefined();
});

test('stop during a pending start closes the stream once it has opened', async () => {
  let finishOpening;
  const stream = mockNextStream(() => new Promise((resolve) => (finishOpening = resolve)));
  const source = createAudioSource();
  const pendingCalls = [source.start({ onBuffer: jest.fn() }), source.stop()];
  finishOpening();
  await Promise.all(pendingCalls);
  expect(stream).toMatchObject({ isStreaming: false, isReleased: true });
});

test('releases the stream when the native stop throws', async () => {
  const { stream, source } = await startSource();
  stream.stop = () => {
    throw new Error('AudioRecord is uninitialized.');
  };
  await expect(source.stop()).rejects.toThrow('uninitialized');
  expect(stream.isReleased).toBe(true);
});

test('refuses to open a second stream', async () => {
  const { source, onBuffer } = await startSource();
  await expect(source.start({ onBuffer })).rejects.toThrow('before stop()');
});

test('a rejected start releases its stream', async () => {
  const stream = mockNextStream(rejectAsBusy);
  await expect(createAudioSource().start({ onBuffer: jest.fn() })).rejects.toThrow('busy');
  expect(stream.isReleased).toBe(true);
});

test('starts again after a rejected start', async () => {
  mockNextStream(rejectAsBusy);
  const source = createAudioSource();
  await Promise.allSettled([source.start({ onBuffer: jest.fn() })]);
  const stream = mockNextStream();
  await source.start({ onBuffer: jest.fn() });
  expect(stream.isStreaming).toBe(true);
});

test('reads the recording permission', async () => {
  getRecordingPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await createAudioSource().getPermission()).toBe('undetermined');
});

test('requests the recording permission', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  expect(await createAudioSource().requestPermission()).toBe('granted');
});
