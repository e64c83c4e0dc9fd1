import { VerificationScreen } from '../verification/VerificationScreen';
import { CountermeasureScreen } from './CountermeasureScreen';
import { SimulatorScreen } from './SimulatorScreen';

// Children of /diagnoses/:diagnosisId.
export const SIMULATOR_ROUTES = [
  { path: 'simulator', Component: SimulatorScreen },
  { path: 'simulator/:countermeasureId', Component: CountermeasureScreen },
  { path: 'verifications/:verificationId', Component: VerificationScreen },
];
