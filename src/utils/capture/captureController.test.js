import { createFakeAudioSource } from '../../../dev/fakes/audioSource';
import { createFakeClock } from '../../../dev/fakes/clock';
import {
  createFakeAppState,
  createFakeHaptics,
  createFakeKeepAwake,
} from '../../../dev/fakes/system';
import { createCaptureController } from './captureController';

const createSource = () => ({
  readSamples: (sampleCount) => new Float32Array(sampleCount).fill(0.1),
});

function createHarness() {
  const clock = createFakeClock();
  const services = {
    clock,
    appState: createFakeAppState(),
    audioSource: createFakeAudioSource({ clock, createSource }),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
  };
  const controller = createCaptureController({ services, dispatch: () => {} });
  const onEnd = jest.fn();

  function startCapture({ isComplete = false } = {}) {
    const analyzer = {
      addSamples: () => {},
      getLiveState: () => ({ isComplete }),
      getResult: () => ({ laeqDb: 40 }),
    };
    const options = { ownerId: 'test', createAnalyzer: () => analyzer, onLiveState: () => {} };
    return controller.startCapture({ ...options, onEnd });
  }

  return { ...services, onEnd, startCapture };
}

describe('a start in the background', () => {
  function startInBackground() {
    const harness = createHarness();
    harness.appState.setStatus('background');
    harness.startCapture();
    return harness;
  }

  test('never opens the microphone', async () => {
    const { audioSource, clock } = startInBackground();
    await clock.advanceTime(1000);
    expect(audioSource.getOpenStreamCount()).toBe(0);
  });

  test('ends as interrupted', async () => {
    const { clock, onEnd } = startInBackground();
    await clock.advanceTime(1500);
    expect(onEnd.mock.calls).toEqual([[{ interruptionReason: 'background' }]]);
  });

  test('runs when "active" follows the permission dialog', async () => {
    const { appState, audioSource, clock, onEnd } = startInBackground();
    await clock.advanceTime(50);
    appState.setStatus('active');
    await clock.advanceTime(6000);
    expect([audioSource.getOpenStreamCount(), onEnd.mock.calls]).toEqual([1, []]);
  });

  test('does not run after a minute in which timers were paused', () => {
    const { appState, clock, onEnd } = startInBackground();
    clock.skipTime(60000);
    appState.setStatus('active');
    expect(onEnd.mock.calls).toEqual([[{ interruptionReason: 'background' }]]);
  });
});

describe('a missing buffer', () => {
  async function stallStream() {
    const harness = createHarness();
    harness.startCapture();
    await harness.clock.advanceTime(200);
    harness.audioSource.behaviour.isStalled = true;
    return harness;
  }

  test('interrupts after 1.5 s', async () => {
    const { clock, onEnd } = await stallStream();
    await clock.advanceTime(1499);
    expect(onEnd).not.toHaveBeenCalled();
    await clock.advanceTime(1);
    expect(onEnd).toHaveBeenCalledWith({ interruptionReason: 'stalled' });
  });

  test('does not interrupt when a blocked thread runs the timeout before the buffers', async () => {
    const { audioSource, clock, onEnd } = await stallStream();
    clock.skipTime(3000);
    await clock.advanceTime(0);
    audioSource.behaviour.isStalled = false;
    await clock.advanceTime(2000);
    expect(onEnd).not.toHaveBeenCalled();
  });
});

describe('a start that takes 8 s', () => {
  async function timeOutStart() {
    const harness = createHarness();
    harness.audioSource.behaviour.startDelayMs = 8000;
    harness.startCapture();
    await harness.clock.advanceTime(5000);
    return harness;
  }

  test('is reported as a failed start after 5 s', async () => {
    const { onEnd } = await timeOutStart();
    expect(onEnd.mock.calls).toEqual([[{ interruptionReason: 'startFailed' }]]);
  });

  test('is closed once it opens', async () => {
    const { audioSource, clock } = await timeOutStart();
    await clock.advanceTime(3000);
    expect(audioSource.getOpenStreamCount()).toBe(0);
  });

  test('leaves one stream to a retry', async () => {
    const { audioSource, clock, startCapture } = await timeOutStart();
    audioSource.behaviour.startDelayMs = 0;
    startCapture();
    await clock.advanceTime(6000);
    expect(audioSource.getOpenStreamCount()).toBe(1);
  });
});

describe('a stop that rejects', () => {
  async function completeCapture() {
    const harness = createHarness();
    harness.audioSource.behaviour.stopFailureCount = 1;
    harness.startCapture({ isComplete: true });
    await harness.clock.advanceTime(100);
    return harness;
  }

  test('keeps the result and its haptic', async () => {
    const { haptics, onEnd } = await completeCapture();
    expect(onEnd).toHaveBeenCalledWith({ result: { laeqDb: 40 } });
    expect(haptics.notifications).toEqual(['success']);
  });

  test('does not block the next capture', async () => {
    const { audioSource, clock, startCapture } = await completeCapture();
    startCapture();
    await clock.advanceTime(100);
    expect(audioSource.getOpenStreamCount()).toBe(1);
  });
});
