import { LevelDifferenceScreen } from './LevelDifferenceScreen';
import { SavedTestScreen } from './SavedTestScreen';
import { TestSoundScreen } from './TestSoundScreen';

// Relative to /diagnoses/:diagnosisId.
export const LEVEL_DIFFERENCE_ROUTES = [
  { path: 'wall-test', Component: LevelDifferenceScreen },
  { path: 'wall-tests/:testId', Component: SavedTestScreen },
];

export const TEST_SOUND_ROUTES = [{ path: '/test-sound', Component: TestSoundScreen }];
