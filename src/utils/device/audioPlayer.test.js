import { createAudioPlayer as createNativePlayer, setAudioModeAsync } from 'expo-audio';

import { createAudioPlayer } from './audioPlayer';

const mockCopyFile = jest.fn(async () => {});

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///a1b2.wav' }) }) },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments) {
    this.uri = segments.join('/');
    this.copy = (destination, options) => mockCopyFile(this.uri, destination.uri, options);
  },
}));

let nativePlayer;
let emitStatus;

beforeEach(() => {
  jest.clearAllMocks();
  nativePlayer = {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: (eventName, listener) => {
      emitStatus = listener;
      return { remove: jest.fn() };
    },
  };
  createNativePlayer.mockReturnValue(nativePlayer);
});

async function getReportedStatuses(nativeStatuses) {
  const onStatus = jest.fn();
  await createAudioPlayer().play({ onStatus });
  nativeStatuses.forEach((status) => emitStatus(status));
  return onStatus.mock.calls.flat();
}

test('plays in a loop', async () => {
  await createAudioPlayer().play({ onStatus: jest.fn() });
  expect(nativePlayer.loop).toBe(true);
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('sets an exclusive audio mode that plays in silent mode', async () => {
  await createAudioPlayer().play({ onStatus: jest.fn() });
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, interruptionMode: 'doNotMix' }),
  );
});

test('releases the native player once when stopped twice', async () => {
  const audioPlayer = createAudioPlayer();
  await audioPlayer.play({ onStatus: jest.fn() });
  audioPlayer.stop();
  audioPlayer.stop();
  expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
  expect(nativePlayer.release).toHaveBeenCalledTimes(1);
});

test('does not play when stopped while the audio mode is being set', async () => {
  const audioPlayer = createAudioPlayer();
  const playPromise = audioPlayer.play({ onStatus: jest.fn() });
  audioPlayer.stop();
  await playPromise;
  expect(createNativePlayer).not.toHaveBeenCalled();
});

test('reports a pause by the system', async () => {
  const statuses = await getReportedStatuses([{ playing: true }, { playing: false }]);
  expect(statuses).toEqual(['playing', 'paused']);
});

test('does not report loading or buffering as a pause', async () => {
  const statuses = await getReportedStatuses([
    { playing: false },
    { playing: true },
    { playing: false, isBuffering: true },
  ]);
  expect(statuses).toEqual(['playing']);
});

test('reports a playback error', async () => {
  expect(await getReportedStatuses([{ error: 'Source error' }])).toEqual(['failed']);
});

test('provides a copy of the file under a readable name', async () => {
  const uri = await createAudioPlayer().getFileUri();
  expect(uri).toBe('file:///cache/Hushgrade test sound.wav');
  expect(mockCopyFile).toHaveBeenCalledWith('file:///a1b2.wav', uri, { overwrite: true });
});
