import { TONE_BAND_CENTRES_HZ } from '../../src/utils/dsp/tonePlan';
import { createNoiseSource } from '../signals/noise';
import { mixSources } from '../signals/sources';
import { createTestSignalSource, getPhoneSpeakerGainDb } from '../signals/testSignal';

const SIGNAL_LEVEL_DB = 84;
const CLOCK_ERROR_PPM = 80;

// Level differences at TONE_BAND_CENTRES_HZ, by a room's `construction`.
const WALL_DIFFERENCES_DB = {
  thin: [22, 28, 34, 37, 39],
  concrete: [42, 50, 58, 64, 78],
  silent: [99, 99, 99, 99, 99],
};

// The signal's level on the source side in the first attempts: absent, weak and clipped.
const FAULTY_SOURCE_LEVELS_DB = [-Infinity, 45, 115];

function createSource({ scenario, ownerDetail: side, attemptIndex, sampleRateHz, seed }) {
  const { room, construction = room.construction, sourceLevelsDb = [] } = scenario;
  const getLossDb = (centreHz) =>
    side === 'source'
      ? 0
      : WALL_DIFFERENCES_DB[construction][TONE_BAND_CENTRES_HZ.indexOf(centreHz)];
  const signal = createTestSignalSource({
    sampleRateHz,
    levelDb:
      side === 'source' ? (sourceLevelsDb[attemptIndex] ?? SIGNAL_LEVEL_DB) : SIGNAL_LEVEL_DB,
    rateErrorPpm: CLOCK_ERROR_PPM,
    getGainDb: (frequencyHz, centreHz) => getPhoneSpeakerGainDb(frequencyHz) - getLossDb(centreHz),
  });
  return mixSources([signal, createNoiseSource({ sampleRateHz, seed, ...room.positions.centre })]);
}

const DEMO_TESTS = [
  {
    diagnosisId: 'demo-koenji',
    surface: 'wall',
    differencesDb: [null, 51.2, 57.6, 63.1, 66.4],
    lowerBoundsHz: [4000],
  },
  { diagnosisId: 'demo-koenji', surface: 'window', differencesDb: [21.3, 25.8, 29.4, 27.9, 30.2] },
  { diagnosisId: 'demo-park', surface: 'wall', differencesDb: [26.9, 32.4, 38.8, 39.5, 41.7] },
  {
    diagnosisId: 'demo-long-name',
    surface: 'door',
    differencesDb: [null, 30.6, 33.2, 37.5, 40.8],
    lowerBoundsHz: [500, 1000, 2000, 4000],
  },
];

function addDemoRecords(records) {
  const levelDifferenceTests = DEMO_TESTS.map(
    ({ diagnosisId, surface, differencesDb, lowerBoundsHz = [] }) => ({
      id: `${diagnosisId}-${surface}`,
      diagnosisId,
      createdAt: records.diagnoses.find(({ id }) => id === diagnosisId).createdAt,
      surface,
      bandDifferences: TONE_BAND_CENTRES_HZ.map((centreHz, index) => ({
        centreHz,
        differenceDb: differencesDb[index],
        isLowerBound: lowerBoundsHz.includes(centreHz),
      })).filter((band) => band.differenceDb !== null),
    }),
  );
  return { ...records, levelDifferenceTests };
}

export const levelDifferenceFixtures = {
  scenarios: [
    { id: 'wall-test-concrete', label: 'Wall test: concrete', hasDemoData: true },
    {
      id: 'wall-test-thin',
      label: 'Wall test: thin wall',
      hasDemoData: true,
      construction: 'thin',
    },
    {
      id: 'wall-test-silent',
      label: 'Wall test: nothing gets through',
      hasDemoData: true,
      construction: 'silent',
    },
    {
      id: 'wall-test-faults',
      label: 'Wall test: missing, weak and clipped sound',
      hasDemoData: true,
      sourceLevelsDb: FAULTY_SOURCE_LEVELS_DB,
    },
  ],
  sourceFactories: { levelDifference: createSource },
  addDemoRecords,
};
