import { AboutScreen } from './AboutScreen';
import { CalibrationScreen } from './CalibrationScreen';

export const SETTINGS_ROUTES = [
  { path: '/settings/calibration', Component: CalibrationScreen },
  { path: '/settings/about', Component: AboutScreen },
];
