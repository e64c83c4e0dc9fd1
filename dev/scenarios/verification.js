import { attenuateBands } from '../../src/utils/acoustics/attenuation';
import { getCountermeasure } from '../../src/utils/acoustics/countermeasures';
import { roundDb, sumLevelsDb } from '../../src/utils/acoustics/decibels';
import { simulateCountermeasures } from '../../src/utils/acoustics/simulation';
import { applyReading, createVerificationFields } from '../../src/utils/acoustics/verification';
import { upsertRecord } from '../../src/utils/store/changes';
import { buildDiagnosisViews } from '../../src/utils/store/diagnosisViews';
import { selectRecords } from '../../src/utils/store/selectors';
import { createNoiseSource } from '../signals/noise';
import { createTrafficEnvelope } from '../signals/passingTraffic';
import { applyGain } from '../signals/sources';
import { STREET_SIDE_ROOM } from './rooms';

// Every After of a steady scenario is this much quieter than its Before.
const STEADY_DROP_DB = 6;
// On average as loud as the street-side room's window, so nothing has really changed.
const PASSING_CARS = { durationSec: 125, peakDb: 49.5, backgroundDb: 36 };

function createVerificationSource({ scenario, ownerDetail, sampleRateHz, seed, store }) {
  const [phase, position] = ownerDetail.split('-');
  const sound = scenario.room.positions[position];
  if (scenario.hasPassingTraffic) {
    return applyGain(createNoiseSource({ levelDb: 0, spectrum: 'traffic', sampleRateHz, seed }), {
      sampleRateHz,
      getGainDb: createTrafficEnvelope({ ...PASSING_CARS, seed }),
    });
  }
  const latestVerification = selectRecords(store.getState()).verifications.findLast(
    (verification) => verification.position === position,
  );
  const beforeDb = latestVerification.beforeDb ?? sound.levelDb;
  const levelDb = phase === 'after' ? beforeDb - STEADY_DROP_DB : beforeDb;
  return createNoiseSource({ ...sound, levelDb, sampleRateHz, seed });
}

/**
 * Returns `records` with a verification of `countermeasureId`. With `extraDropDb` it is complete,
 * and its After is that much quieter than predicted.
 */
export function addSampleVerification(
  records,
  { diagnosisId, countermeasureId, createdAt = '2027-01-09T12:30:00.000Z', extraDropDb },
) {
  const diagnosis = buildDiagnosisViews(records).find(({ id }) => id === diagnosisId);
  const item = simulateCountermeasures(diagnosis).find(
    (candidate) => candidate.countermeasureId === countermeasureId,
  );
  const verification = {
    id: `sample-${records.verifications.length + 1}`,
    diagnosisId,
    createdAt,
    ...createVerificationFields(item, diagnosis.readings),
  };
  if (extraDropDb === undefined) return upsertRecord(records, 'verifications', verification);

  const { attenuationByBand } = getCountermeasure(countermeasureId);
  const bands = attenuateBands(verification.before.bands, attenuationByBand).map((levelDb) =>
    roundDb(levelDb - extraDropDb),
  );
  const after = { ...verification.before, bands, laeqDb: roundDb(sumLevelsDb(bands)) };
  return upsertRecord(records, 'verifications', applyReading(verification, 'after', after));
}

const DEMO_VERIFICATIONS = [
  { diagnosisId: 'demo-koenji', countermeasureId: 'gap-tape', extraDropDb: 0.7 },
  { diagnosisId: 'demo-koenji', countermeasureId: 'soundproof-curtains' },
  { diagnosisId: 'demo-midori', countermeasureId: 'foam-panels', extraDropDb: 0 },
];

export const verificationFixtures = {
  scenarios: [
    {
      id: 'passing-traffic',
      label: 'Passing cars during a verification',
      room: STREET_SIDE_ROOM,
      hasDemoData: true,
      hasPassingTraffic: true,
    },
  ],
  sourceFactories: { verification: createVerificationSource },
  addDemoRecords: (records) => DEMO_VERIFICATIONS.reduce(addSampleVerification, records),
};
