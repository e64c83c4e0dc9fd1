import { renderHook, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ServicesContext } from '../../src/hooks/useServices';
import { useSurfaceTracking } from '../../src/hooks/useSurfaceTracking';
import { selectLockOwnerId } from '../../src/utils/store/selectors';
import { createDiagnosisFlow } from '../support/diagnosisFlow';
import { advanceClock, pressControl, renderApp, runAction } from '../support/renderApp';
import { createSoundMapFlow } from '../support/soundMapFlow';

const DOOR_LEAK = 'High sound at the bottom edge of the door';

const hasControl = (label) => screen.queryByLabelText(label) !== null;
const { openMap, startMap, runSweep, mapGrid } = createSoundMapFlow({
  pressControl,
  advanceClock,
  hasControl,
});
const { runDiagnosis } = createDiagnosisFlow({ pressControl, advanceClock });

async function renderMap(scenarioId = 'demo') {
  const app = await renderApp({ scenarioId });
  await openMap();
  return app;
}

async function renderSweep(durationMs) {
  const app = await renderMap();
  await startMap({ surface: 'Door' });
  await runSweep(durationMs);
  return app;
}

function getHeldResources({ services, store }) {
  return {
    lock: selectLockOwnerId(store.getState()) !== null,
    microphone: services.audioSource.getOpenStreamCount() > 0,
    camera: services.cameraSource.isOpen(),
    sensors: services.poseSource.getSubscriptionCount() > 0,
  };
}

function getStoredHotspots(app, surface) {
  return app.getStoredRecords().hotspots.filter((hotspot) => hotspot.surface === surface);
}

describe('closing the sound map', () => {
  test('a denied camera is explained, and Close returns to the result', async () => {
    await renderMap('camera-denied');
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByLabelText('Open AR map')).toBeOnTheScreen();
  });

  test('a denied microphone is explained until it is allowed in Settings', async () => {
    const app = await renderApp({ scenarioId: 'demo' });
    app.services.audioSource.setPermission('denied');
    await openMap();
    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    app.services.audioSource.setPermission('granted');
    await app.setAppState('active');
    expect(screen.getByText('What will you map?')).toBeOnTheScreen();
  });

  test('Close works while the permission dialog is unanswered', async () => {
    const app = await renderApp({ scenarioId: 'demo' });
    app.services.cameraSource.requestPermission = () => new Promise(() => {});
    await openMap();
    await pressControl('Close');
    expect(screen.getByLabelText('Open AR map')).toBeOnTheScreen();
  });

  test('leaving a sweep releases the lock, the microphone, the camera and the sensors', async () => {
    const app = await renderSweep(3500);
    expect(getHeldResources(app)).toEqual({
      lock: true,
      microphone: true,
      camera: true,
      sensors: true,
    });
    await app.pressBack();
    await pressControl('Discard map');
    expect(getHeldResources(app)).toEqual({
      lock: false,
      microphone: false,
      camera: false,
      sensors: false,
    });
  });

  test('asking before a discard stops the sweep', async () => {
    const app = await renderSweep(3500);
    await pressControl('Close');
    expect(getHeldResources(app)).toMatchObject({ lock: false, microphone: false });
  });

  test('Back from the introduction returns to the choice of surface', async () => {
    const app = await renderMap();
    await pressControl('Next');
    await app.pressBack();
    expect(screen.getByText('What will you map?')).toBeOnTheScreen();
  });

  test('a camera error stops the capture, and Close still works', async () => {
    const app = await renderSweep(500);
    await runAction(app.services.cameraSource.emitError);
    expect(getHeldResources(app)).toMatchObject({ lock: false, camera: false });
    await pressControl('Close');
    expect(screen.getByLabelText('Open AR map')).toBeOnTheScreen();
  });
});

describe('the tracked sweep', () => {
  test('lost tracking is said at once, and the sweep resumes from the start', async () => {
    const { services } = await renderSweep(3500);
    services.poseSource.behaviour.isStalled = true;
    await advanceClock(800);
    expect(screen.getByText('Tracking lost')).toBeOnTheScreen();
    services.poseSource.behaviour.isStalled = false;
    await advanceClock(2500);
    await pressControl('I’m back at the start');
    await advanceClock(6000);
    expect(screen.getByText('Door · 2 spots')).toBeOnTheScreen();
  });

  test('the pose is published at most ten times a second during a capture', async () => {
    const { services, store } = await renderSweep(0);
    const wrapper = ({ children }) => (
      <Provider store={store}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Provider>
    );
    const { result } = await renderHook(() => useSurfaceTracking('motion'), { wrapper });
    await advanceClock(100);
    result.current.tracker.recentreCamera([0, 0, 0], 1);
    const listener = jest.fn();
    result.current.poseStore.subscribe(listener);
    await advanceClock(1000);
    expect(listener.mock.calls.length).toBeGreaterThan(5);
    expect(listener.mock.calls.length).toBeLessThanOrEqual(10);
  });

  test('going to the background interrupts the sweep and keeps its spots', async () => {
    const app = await renderSweep(3500);
    await app.setAppState('background');
    expect(screen.getByText('Measurement interrupted')).toBeOnTheScreen();
    expect(screen.getByText('Door · 1 spot')).toBeOnTheScreen();
  });
});

describe('the fallback modes', () => {
  test('without a gyroscope, spots are marked by aiming and can be undone', async () => {
    await renderMap('no-gyroscope');
    expect(screen.queryByLabelText('Sweep')).toBeNull();
    await startMap({ mode: 'Aim' });
    await advanceClock(100);
    await pressControl('This is the middle');
    for (const delayMs of [100, 1000]) {
      await advanceClock(delayMs);
      await pressControl('Mark spot');
    }
    expect(screen.getByText('Window · 2 spots')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByText('Window · 1 spot')).toBeOnTheScreen();
  });

  test('without a compass, tapping is the only mode and starts no sensor', async () => {
    const app = await renderMap('no-compass');
    expect(screen.queryByLabelText('Aim')).toBeNull();
    await startMap({ mode: 'Tap' });
    expect(getHeldResources(app).sensors).toBe(false);
  });
});

describe('saving a map', () => {
  test('a saved diagnosis stores the hotspot once, also after a failed write', async () => {
    const app = await renderMap();
    await mapGrid('Door');
    app.services.storage.behaviour.writeFailureCount = 1;
    await pressControl('Save hotspots');
    expect(screen.getByText('Could not save; try again')).toBeOnTheScreen();
    await pressControl('Save hotspots');
    expect(screen.getByText(DOOR_LEAK)).toBeOnTheScreen();
    expect(getStoredHotspots(app, 'door')).toMatchObject([
      { diagnosisId: 'demo-park', zone: 'bottom' },
    ]);
  });

  test('an unsaved diagnosis keeps the hotspot and stores it with itself', async () => {
    const app = await renderApp();
    await runDiagnosis(['centre']);
    await pressControl('Open AR map');
    await mapGrid('Door');
    await pressControl('Save hotspots');
    expect(screen.getByText(DOOR_LEAK)).toBeOnTheScreen();
    await pressControl('Save');
    expect(getStoredHotspots(app, 'door')).toHaveLength(1);
  });

  test('deleting a map removes its hotspots', async () => {
    const app = await renderApp({ scenarioId: 'demo' });
    await pressControl(/^Maison Koenji 302/);
    await pressControl(/out of 100/);
    await pressControl('Delete the window map');
    await pressControl('Delete');
    expect(getStoredHotspots(app, 'window')).toEqual([]);
  });
});
