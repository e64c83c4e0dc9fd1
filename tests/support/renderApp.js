import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeApp, createScenarioStorage } from '../../dev/createFakeApp';
import { createFakeClock } from '../../dev/fakes/clock';
import { getScenario } from '../../dev/scenarios';
import { App } from '../../src/components/App';
import { STORAGE_KEY } from '../../src/utils/store/persistEngine';
import { parseRecords } from '../../src/utils/store/storedFormat';

let clock = null;

/** Moves the app's clock, which delivers the fake microphone's buffers. */
export async function advanceClock(durationMs) {
  await act(() => clock.advanceTime(durationMs));
}

/** Runs `callback`, such as a change to a fake, and lets the app react to it. */
export async function runAction(callback) {
  await act(async () => {
    callback();
    await clock.advanceTime(0);
  });
}

/** Presses the control whose spoken label is `label`; in a dialog, the dialog's own. */
export async function pressControl(label) {
  const control = screen.getAllByLabelText(label).at(-1);
  await runAction(() => fireEvent.press(control));
}

export async function typeText(label, text) {
  await runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/**
 * Renders the real app on fakes. `records` replaces the scenario's stored data, `startMs` sets
 * the clock, and `prepareStorage(storage)` may inject faults before the first read.
 */
export async function renderApp({ scenarioId, records, startMs, prepareStorage } = {}) {
  // React Native's own timers, such as a list's batching, stay still.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
  clock = createFakeClock(startMs);
  const scenario = getScenario(scenarioId);
  const storage = createScenarioStorage({ scenario, clock, records });
  prepareStorage?.(storage);

  async function launchApp() {
    const appProps = createFakeApp(scenario, { clock, storage });
    Object.assign(app, appProps);
    render(<App {...appProps} />);
    await advanceClock(0);
  }

  // `services` and `store` are those of the latest launch.
  const app = {
    pressBack: () => runAction(() => app.services.backButton.pressBack()),
    setAppState: (status) => runAction(() => app.services.appState.setStatus(status)),
    getStoredRecords: () => parseRecords(storage.items.get(STORAGE_KEY)),
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
  };
  await launchApp();
  return app;
}
