import { screen } from '@testing-library/react-native';

import { selectLockOwnerId } from '../../src/utils/store/selectors';
import { createDiagnosisFlow } from '../support/diagnosisFlow';
import { advanceClock, pressControl, renderApp, runAction } from '../support/renderApp';

const { openFirstStep, measureStep } = createDiagnosisFlow({ pressControl, advanceClock });

const RELEASED = { lockOwnerId: null, openStreamCount: 0, isAwake: false };

function getHeldResources({ services, store }) {
  return {
    lockOwnerId: selectLockOwnerId(store.getState()),
    openStreamCount: services.audioSource.getOpenStreamCount(),
    isAwake: services.keepAwake.isActive(),
  };
}

async function startFirstStep() {
  const app = await renderApp();
  await openFirstStep();
  await pressControl('Start');
  await advanceClock(1000);
  return app;
}

const createConstantSource = (value) => ({
  readSamples: (sampleCount) => new Float32Array(sampleCount).fill(value),
});

describe('interruption', () => {
  test.each([
    ['the app goes to the background', ({ appState }) => appState.setStatus('background')],
    [
      'buffers stop',
      ({ audioSource }) => Object.assign(audioSource.behaviour, { isStalled: true }),
    ],
    [
      'samples are all zero',
      ({ audioSource }) => audioSource.replaceSource(createConstantSource(0)),
    ],
    ['a sample is NaN', ({ audioSource }) => audioSource.replaceSource(createConstantSource(NaN))],
  ])('the step is interrupted and the lock released when %s', async (_, causeFault) => {
    const app = await startFirstStep();
    await runAction(() => causeFault(app.services));
    await advanceClock(1600);
    expect(screen.getByText('Measurement interrupted')).toBeOnTheScreen();
    expect(getHeldResources(app)).toEqual(RELEASED);
  });

  test('16 kHz buffers name the headset', async () => {
    const app = await startFirstStep();
    app.services.audioSource.behaviour.sampleRateHz = 16000;
    await advanceClock(100);
    expect(screen.getByText(/Bluetooth headset/)).toBeOnTheScreen();
  });

  test('Retry measures the step after a phone call', async () => {
    await renderApp({ scenarioId: 'phone-call' });
    await openFirstStep();
    await measureStep();
    await measureStep('Retry');
    expect(screen.getByText('dB measured')).toBeOnTheScreen();
  });

  test('going inactive does not stop a step', async () => {
    const app = await startFirstStep();
    await app.setAppState('inactive');
    await advanceClock(10000);
    expect(screen.getByText('dB measured')).toBeOnTheScreen();
  });

  test('a microphone that never starts releases the lock', async () => {
    const app = await renderApp();
    await openFirstStep();
    app.services.audioSource.behaviour.startFailureCount = Infinity;
    await pressControl('Start');
    expect(screen.getByText(/The microphone did not start/)).toBeOnTheScreen();
    expect(getHeldResources(app)).toEqual(RELEASED);
  });
});

describe('ending a capture', () => {
  test('Skip releases everything', async () => {
    const app = await startFirstStep();
    await pressControl('Skip');
    expect(getHeldResources(app)).toEqual(RELEASED);
  });

  test('Retry during a capture keeps one stream open', async () => {
    const app = await startFirstStep();
    await pressControl('Retry');
    expect(getHeldResources(app)).toEqual({
      lockOwnerId: 'diagnosis:centre',
      openStreamCount: 1,
      isAwake: true,
    });
  });

  test('the only haptic comes at the end', async () => {
    const { services } = await startFirstStep();
    await advanceClock(9400);
    expect(services.haptics.notifications).toEqual([]);
    await advanceClock(100);
    expect(services.haptics.notifications).toEqual(['success']);
  });

  test('a restart during a step leaves no property and no lock', async () => {
    const app = await startFirstStep();
    await app.restartApp();
    expect(screen.getByText('No properties yet')).toBeOnTheScreen();
    expect(getHeldResources(app)).toEqual(RELEASED);
  });
});

describe('permission', () => {
  async function denyMicrophone() {
    const app = await renderApp({ scenarioId: 'microphone-denied' });
    await pressControl('New diagnosis');
    await pressControl('Next');
    return app;
  }

  test('a denial offers the system settings', async () => {
    const { services } = await denyMicrophone();
    await pressControl('Open settings');
    expect(services.openSettings.callCount).toBe(1);
  });

  test('a grant in the system settings is noticed without another prompt', async () => {
    const app = await denyMicrophone();
    await app.setAppState('background');
    app.services.audioSource.setPermission('granted');
    await app.setAppState('active');
    expect(screen.queryByText('Microphone access is off')).toBeNull();
    expect(app.services.audioSource.getRequestCount()).toBe(1);
  });

  test('the background event of the permission dialog interrupts nothing', async () => {
    const { services } = await renderApp();
    await openFirstStep();
    services.audioSource.setPermission('undetermined');
    services.audioSource.requestPermission = async () => {
      services.appState.setStatus('background');
      services.appState.setStatus('active');
      return 'granted';
    };
    await measureStep();
    expect(screen.getByText('dB measured')).toBeOnTheScreen();
  });
});
