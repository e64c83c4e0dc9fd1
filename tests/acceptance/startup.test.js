import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppRegistry, AppState } from 'react-native';

import { createToneSource } from '../../dev/signals/tone';
import { STORAGE_KEY } from '../../src/utils/store/persistEngine';
import { serializeRecords } from '../../src/utils/store/storedFormat';
import versionOneBackup from '../support/backup-v1.json';

// The production entry with the real adapters. jest-expo mocks the other native modules.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn(() => mockStream) },
  getRecordingPermissionsAsync: async () => ({ granted: true }),
}));

const mockStream = {
  addListener: jest.fn(() => ({ remove: () => {} })),
  start: async () => {},
  stop: () => {},
  release: jest.fn(),
};

const { records } = versionOneBackup;
let RootComponent;

const pressControl = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));

async function startMeter() {
  await pressControl('Meter');
  await pressControl('Start');
}

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
  AppState.currentState = 'active';
  // A screen takes no touch while it fades in.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  await AsyncStorage.setItem(STORAGE_KEY, serializeRecords(records));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  RootComponent = getComponent();
});

beforeEach(async () => {
  render(<RootComponent />);
  await screen.findByLabelText('Meter');
});

test('opens the stored properties', () => {
  expect(screen.getByText(records.properties[0].name)).toBeOnTheScreen();
});

test('shows the level of native buffers in the meter', async () => {
  await startMeter();
  const [, emitBuffer] = mockStream.addListener.mock.lastCall;
  const tone = createToneSource({ sampleRateHz: 48000, frequencyHz: 1000, levelDb: 60 });
  act(() => emitBuffer({ data: tone.readSamples(96000).buffer, sampleRate: 48000, channels: 1 }));
  expect(screen.getByLabelText('Average: 60.0', { includeHiddenElements: true })).toBeTruthy();
});

test('releases the native stream on leaving the meter', async () => {
  await startMeter();
  mockStream.release.mockClear();
  await pressControl('Settings');
  expect(mockStream.release).toHaveBeenCalledTimes(1);
});
