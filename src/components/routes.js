import { useRouteError } from 'react-router-native';

import { CompareScreen } from './compare/CompareScreen';
import { CompareSelectionScreen } from './compare/CompareSelectionScreen';
import { DiagnosisLayout } from './diagnosis/DiagnosisLayout';
import { PrepareScreen } from './diagnosis/PrepareScreen';
import { ResultScreen } from './diagnosis/ResultScreen';
import { SetupScreen } from './diagnosis/SetupScreen';
import { StepScreen } from './diagnosis/StepScreen';
import { LEVEL_DIFFERENCE_ROUTES, TEST_SOUND_ROUTES } from './levelDifference/routes';
import { MeterScreen } from './meter/MeterScreen';
import { EditPropertyScreen } from './properties/EditPropertyScreen';
import { PropertiesScreen } from './properties/PropertiesScreen';
import { PropertyScreen } from './properties/PropertyScreen';
import { StorageCleanupScreen } from './properties/StorageCleanupScreen';
import { SETTINGS_ROUTES } from './settings/routes';
import { SettingsScreen } from './settings/SettingsScreen';
import { TabLayout } from './shell/TabLayout';
import { SIMULATOR_ROUTES } from './simulator/routes';
import { SOUND_MAP_ROUTES } from './soundMap/routes';

// The router catches a screen's error itself; this passes it on to the app's ErrorBoundary.
function RouteErrorForwarder() {
  throw useRouteError();
}

export const ROUTES = [
  {
    ErrorBoundary: RouteErrorForwarder,
    children: [
      {
        Component: TabLayout,
        children: [
          { path: '/', Component: PropertiesScreen },
          { path: '/meter', Component: MeterScreen },
          { path: '/settings', Component: SettingsScreen },
        ],
      },
      { path: '/properties/:propertyId', Component: PropertyScreen },
      { path: '/properties/:propertyId/edit', Component: EditPropertyScreen },
      { path: '/new-diagnosis', Component: SetupScreen },
      {
        path: '/diagnoses/:diagnosisId',
        Component: DiagnosisLayout,
        children: [
          { index: true, Component: ResultScreen },
          { path: 'prepare', Component: PrepareScreen },
          { path: 'steps/:stepId', Component: StepScreen },
          { path: 'make-room', Component: StorageCleanupScreen },
          ...SIMULATOR_ROUTES,
          ...SOUND_MAP_ROUTES,
          ...LEVEL_DIFFERENCE_ROUTES,
        ],
      },
      { path: '/compare', Component: CompareSelectionScreen },
      { path: '/compare/table', Component: CompareScreen },
      ...SETTINGS_ROUTES,
      ...TEST_SOUND_ROUTES,
    ],
  },
];
