import { createNoiseSource } from '../../../dev/signals/noise';
import { createTrafficEnvelope } from '../../../dev/signals/passingTraffic';
import { createRandom } from '../../../dev/signals/random';
import { applyGain, mixSources } from '../../../dev/signals/sources';
import { averageLevelsDb, sumLevelsDb } from '../../../src/utils/acoustics/decibels';
import {
  compareReadings,
  createVerificationReading,
  getRecommendedDurationSec,
  getVerdict,
  LONG_READING_SEC,
  needsLongerAfter,
  STANDARD_READING_SEC,
} from '../../../src/utils/acoustics/verification';
import { LEAD_IN_SEC } from '../../../src/utils/dsp/constants';
import { createPositionAnalyzer } from '../../../src/utils/dsp/positionAnalyzer';
import { getMean } from '../../../src/utils/statistics';
import { getRate } from '../../support/metrics';
import { runAnalyzer } from '../../support/runAnalyzer';

const SAMPLE_RATE_HZ = 32000;
const AUDIO_TRIAL_COUNT = 40;
const ENVELOPE_TRIAL_COUNT = 500;
const STEADY_TRIAL_COUNT = 10;
// The room's own noise, which no countermeasure lowers.
const ROOM_NOISE_DB = 28;
// The centre, window and neighbour readings of a diagnosis.
const DIAGNOSIS_READING_COUNT = 3;

const ROADS = [
  { key: 'typical', label: '6 cars a minute', road: {} },
  { key: 'close', label: 'close road', road: { halfWidthSec: 0.5, peakDb: 66 } },
  { key: 'distant', label: 'distant road', road: { halfWidthSec: 3, peakDb: 55 } },
  { key: 'busy', label: '20 cars a minute', road: { carsPerMinute: 20 } },
  { key: 'sparse', label: '2 cars a minute', road: { carsPerMinute: 2 }, hasTarget: false },
];

function measureAudio({ getLevelDb, durationSec, seed, spectrum = 'traffic' }) {
  const sampleRateHz = SAMPLE_RATE_HZ;
  const noise = createNoiseSource({ sampleRateHz, levelDb: 0, spectrum, seed });
  const samples = mixSources([
    applyGain(noise, { sampleRateHz, getGainDb: getLevelDb }),
    createNoiseSource({ sampleRateHz, levelDb: ROOM_NOISE_DB, seed: seed + 1 }),
  ]).readSamples((durationSec + LEAD_IN_SEC) * sampleRateHz);
  return runAnalyzer(createPositionAnalyzer, { samples, sampleRateHz }, { durationSec });
}

// Skips the audio, which allows enough trials to resolve a rate to about 2%.
function measureEnvelope({ getLevelDb, durationSec }) {
  const secondLevelsDb = Array.from({ length: durationSec }, (_, second) => {
    const levelsDb = [0, 0.25, 0.5, 0.75].map((offsetSec) => getLevelDb(second + offsetSec));
    return sumLevelsDb([averageLevelsDb(levelsDb), ROOM_NOISE_DB]);
  });
  return { laeqDb: averageLevelsDb(secondLevelsDb), bands: [], durationSec, secondLevelsDb };
}

function createTrafficRecorder({ measureReading, road, getSeed }) {
  return (durationSec, dropDb = 0) => {
    const getLevelDb = createTrafficEnvelope({ ...road, durationSec, seed: getSeed() });
    return createVerificationReading(
      measureReading({
        getLevelDb: (timeSec) => getLevelDb(timeSec) - dropDb,
        durationSec,
        seed: getSeed(),
      }),
    );
  };
}

/** Runs one verification in which the user accepts every longer reading that the app offers. */
function verifyAsRecommended(recordReading, dropDb) {
  const originals = Array.from({ length: DIAGNOSIS_READING_COUNT }, () =>
    recordReading(STANDARD_READING_SEC),
  );
  const durationSec = getRecommendedDurationSec(originals);
  const before = durationSec === STANDARD_READING_SEC ? originals[0] : recordReading(durationSec);
  const after = recordReading(durationSec, dropDb);
  const comparison = compareReadings(before, after);
  return needsLongerAfter({ before, after, ...comparison })
    ? compareReadings(before, recordReading(LONG_READING_SEC, dropDb))
    : comparison;
}

function verifyWithStandardReadings(recordReading, dropDb) {
  const before = recordReading(STANDARD_READING_SEC);
  return compareReadings(before, recordReading(STANDARD_READING_SEC, dropDb));
}

function measureTrafficMetrics({ key, label, trialCount, hasTarget = true, ...recorderOptions }) {
  const recordReading = createTrafficRecorder(recorderOptions);
  const getImprovedRate = (runVerification, dropDb) =>
    getMean(
      Array.from({ length: trialCount }, () =>
        Number(getVerdict(runVerification(recordReading, dropDb)) === 'improved'),
      ),
    );
  return [
    {
      key: `${key}ShortFalseImprovementRate`,
      label: `${label}: no change reported as a drop, 10 s readings`,
      value: getImprovedRate(verifyWithStandardReadings, 0),
      maximum: 0.1,
    },
    {
      key: `${key}FalseImprovementRate`,
      label: `${label}: no change reported as a drop, as recommended`,
      value: getImprovedRate(verifyAsRecommended, 0),
      maximum: 0.1,
    },
    {
      key: `${key}DetectionRate`,
      label: `${label}: 12 dB drop reported, as recommended`,
      value: getImprovedRate(verifyAsRecommended, 12),
      minimum: hasTarget ? 0.8 : undefined,
    },
  ].map((metric) => ({ ...metric, unit: '%' }));
}

function measureSteadyMetrics(getSeed) {
  const comparisons = ['traffic', 'bass', 'hiss'].flatMap((spectrum) =>
    Array.from({ length: STEADY_TRIAL_COUNT }, () => {
      const [before, after] = [55, 49].map((levelDb) =>
        createVerificationReading(
          measureAudio({
            getLevelDb: () => levelDb,
            durationSec: STANDARD_READING_SEC,
            seed: getSeed(),
            spectrum,
          }),
        ),
      );
      return compareReadings(before, after);
    }),
  );
  return [
    {
      key: 'steadyMaxErrorDb',
      label: 'Steady source: largest error of a 6 dB drop',
      value: Math.max(...comparisons.map(({ actualDeltaDb }) => Math.abs(actualDeltaDb - 6))),
      unit: 'dB',
      maximum: 0.5,
    },
    {
      key: 'steadyDetectionRate',
      label: 'Steady source: 6 dB drop reported',
      value: getRate(comparisons, (item) => getVerdict(item) === 'improved'),
      unit: '%',
      minimum: 0.95,
    },
  ];
}

function measureMetrics({ seed }) {
  const random = createRandom(seed);
  const getSeed = () => Math.floor(random.getUniform(0, 2 ** 31));
  return [
    ...measureSteadyMetrics(getSeed),
    ...measureTrafficMetrics({
      key: 'audio',
      label: 'Audio, 6 cars a minute',
      trialCount: AUDIO_TRIAL_COUNT,
      measureReading: measureAudio,
      road: {},
      getSeed,
    }),
    ...ROADS.flatMap(({ label, ...options }) =>
      measureTrafficMetrics({
        ...options,
        label: `Levels, ${label}`,
        trialCount: ENVELOPE_TRIAL_COUNT,
        measureReading: measureEnvelope,
        getSeed,
      }),
    ),
  ];
}

export const section = {
  name: 'verification',
  title: 'Before and after, with steady noise and passing traffic',
  measureMetrics,
};
