import { diagnosisFixtures } from './diagnosis';
import { levelDifferenceFixtures } from './levelDifference';
import { meterFixtures } from './meter';
import { CONCRETE_ROOM } from './rooms';
import { soundMapFixtures } from './soundMap';
import { verificationFixtures } from './verification';

/**
 * Each feature's fixtures may have:
 * - `scenarios`: entries of the picker, each `{ id, label }` and what differs from DEFAULTS.
 * - `sourceFactories`: by the lock ownerId's part before ":", a function from `{ scenario,
 *   ownerDetail, attemptIndex, sampleRateHz, seed, services, store }` to a signal source.
 * - `addDemoRecords(records)`: returns the demo records with the feature's own added.
 */
export const FEATURE_FIXTURES = [
  diagnosisFixtures,
  meterFixtures,
  verificationFixtures,
  soundMapFixtures,
  levelDifferenceFixtures,
];

const DEFAULTS = {
  room: CONCRETE_ROOM,
  microphonePermission: 'granted',
  cameraPermission: 'granted',
  hasDemoData: false,
  storageBehaviour: null,
};

export const SCENARIOS = FEATURE_FIXTURES.flatMap(({ scenarios = [] }) => scenarios).map(
  (scenario) => ({ ...DEFAULTS, ...scenario }),
);

export const SOURCE_FACTORIES = Object.assign(
  {},
  ...FEATURE_FIXTURES.map(({ sourceFactories }) => sourceFactories),
);

export function getScenario(scenarioId = SCENARIOS[0].id) {
  const scenario = SCENARIOS.find(({ id }) => id === scenarioId);
  if (!scenario) throw new Error(`Unknown scenarioId "${scenarioId}".`);
  return scenario;
}
