import { registerRootComponent } from 'expo';
import { useSyncExternalStore } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';

import { App } from '../src/components/App';
import { createAccessibility } from '../src/utils/device/accessibility';
import { createBackButton } from '../src/utils/device/backButton';
import { createClock } from '../src/utils/device/clock';
import { createStorage } from '../src/utils/device/storage';
import { createValueStore } from '../src/utils/valueStore';
import { createFakeApp, createScenarioStorage } from './createFakeApp';
import { createFakeClock } from './fakes/clock';
import { createFakeAccessibility } from './fakes/system';
import { ScenarioPicker } from './ScenarioPicker';
import { getScenario } from './scenarios';

// In a browser, "?scenario=ID" picks a scenario. "&test" hides the picker and stops the clock.
const query = new URLSearchParams(Platform.OS === 'web' ? window.location.search : '');
const isTestRun = query.has('test');

// A browser has no system text size, so the screenshots set one for the layouts that read it.
if (isTestRun) {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = globalThis.simulatedFontScale ?? 1;
  });
}

const clock = isTestRun ? createFakeClock() : createClock();
const sharedServices = {
  clock,
  accessibility: {
    ...createAccessibility(),
    // react-native-web has no announcements.
    ...(Platform.OS === 'web' && { announce: createFakeAccessibility().announce }),
  },
  ...(Platform.OS === 'android' && { backButton: createBackButton() }),
};
const launchStore = createValueStore(null);

// Saved properties survive a reload, except where a scenario brings its own data or faults.
function getStorage(scenario) {
  const needsFakeStorage = scenario.hasDemoData || scenario.storageBehaviour || isTestRun;
  return needsFakeStorage ? createScenarioStorage({ scenario, clock }) : createStorage();
}

function launchApp(scenario, storage = getStorage(scenario)) {
  const appProps = createFakeApp(scenario, { ...sharedServices, storage });
  const launchIndex = (launchStore.getValue()?.launchIndex ?? 0) + 1;
  launchStore.setValue({ scenario, appProps, launchIndex });
  // For the browser flows and the developer console.
  globalThis.hushgrade = { ...appProps, restartApp: () => launchApp(scenario, storage) };
}

function DevApp() {
  const { scenario, appProps, launchIndex } = useSyncExternalStore(
    launchStore.subscribe,
    launchStore.getValue,
  );
  return (
    <View style={styles.root}>
      {!isTestRun && <ScenarioPicker scenario={scenario} onSelect={launchApp} />}
      <App key={launchIndex} {...appProps} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

launchApp(getScenario(query.get('scenario') ?? undefined));
registerRootComponent(DevApp);
