import { createStore } from '../src/utils/store/createStore';
import { STORAGE_KEY } from '../src/utils/store/persistEngine';
import { selectLockOwnerId } from '../src/utils/store/selectors';
import { serializeRecords } from '../src/utils/store/storedFormat';
import { createDemoRecords } from './demoRecords';
import { createFakeAudioPlayer } from './fakes/audioPlayer';
import { createFakeAudioSource } from './fakes/audioSource';
import { createFakeExportServices } from './fakes/exportServices';
import { createFakeSoundMapServices } from './fakes/soundMapServices';
import { createFakeStorage } from './fakes/storage';
import {
  createFakeAccessibility,
  createFakeAppState,
  createFakeBackButton,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeOpenSettings,
} from './fakes/system';
import { SOURCE_FACTORIES } from './scenarios';

/** Returns fake storage that holds `records`, by default the scenario's, and has its faults. */
export function createScenarioStorage({
  scenario,
  clock,
  records = scenario.hasDemoData ? createDemoRecords() : null,
}) {
  const initialItems = records ? { [STORAGE_KEY]: serializeRecords(records) } : {};
  const storage = createFakeStorage({ clock, initialItems });
  Object.assign(storage.behaviour, scenario.storageBehaviour);
  return storage;
}

/**
 * Returns the `services` and `store` props of <App> for `scenario`. `overrides` must give `clock`
 * and `storage`, and may replace any other fake.
 */
export function createFakeApp(scenario, overrides) {
  const { clock } = overrides;
  const captureOwnerIds = [];

  function createSource({ sampleRateHz }) {
    const ownerId = selectLockOwnerId(store.getState());
    // The capture was stopped while the stream opened, so nothing reads these samples.
    if (ownerId === null) return { readSamples: (sampleCount) => new Float32Array(sampleCount) };
    const [featureName, ownerDetail] = ownerId.split(':');
    const attemptIndex = captureOwnerIds.filter((otherId) => otherId === ownerId).length;
    const seed = captureOwnerIds.push(ownerId);
    return SOURCE_FACTORIES[featureName]({
      scenario,
      ownerDetail,
      attemptIndex,
      sampleRateHz,
      seed,
      services,
      store,
    });
  }

  const services = {
    accessibility: createFakeAccessibility(),
    appState: createFakeAppState(),
    audioPlayer: createFakeAudioPlayer(),
    audioSource: createFakeAudioSource({
      clock,
      createSource,
      permissionAnswer: scenario.microphonePermission,
    }),
    backButton: createFakeBackButton(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    openSettings: createFakeOpenSettings(),
    ...createFakeSoundMapServices({ scenario, clock, getState: () => store.getState() }),
    ...createFakeExportServices({ scenario, clock }),
    ...overrides,
  };
  const store = createStore(services);
  return { services, store };
}
