import { SoundMapScreen } from './SoundMapScreen';

// Under /diagnoses/:diagnosisId.
export const SOUND_MAP_ROUTES = [{ path: 'map', Component: SoundMapScreen }];
