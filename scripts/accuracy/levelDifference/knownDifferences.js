import { applyGain } from '../../../dev/signals/sources';
import { getPhoneSpeakerGainDb } from '../../../dev/signals/testSignal';
import { createToneSource } from '../../../dev/signals/tone';
import { compareSides } from '../../../src/utils/acoustics/levelDifference';
import { TONE_FREQUENCIES_HZ } from '../../../src/utils/dsp/tonePlan';
import { createSignal, SIGNAL_LEVEL_DB, simulateSide } from './simulateSide';

const DIFFERENCES_DB = [25, 40, 50];
const CHECKED_CENTRES_HZ = [500, 1000, 2000];
const MAX_ERROR_DB = 1.5;
const INAUDIBLE_CASE_COUNT = 12;

// 0.5 m/s through 343 m/s. A room's sound arrives from all directions, each with its own shift.
const MAX_DOPPLER_PPM = 1460;
const DIRECTION_COUNT = 6;

function createMovingField({ levelDb, sampleRateHz }) {
  return Array.from({ length: DIRECTION_COUNT }, (_, index) =>
    createSignal({
      sampleRateHz,
      levelDb: levelDb - 10 * Math.log10(DIRECTION_COUNT),
      rateErrorPpm: MAX_DOPPLER_PPM * ((2 * index + 1) / DIRECTION_COUNT - 1),
      seed: index,
    }),
  );
}

function createGappedSignal(options, random) {
  const startSec = random.getUniform(1, 19);
  const getGainDb = (timeSec) => (timeSec > startSec && timeSec < startSec + 0.5 ? -Infinity : 0);
  return [applyGain(createSignal(options), { sampleRateHz: options.sampleRateHz, getGainDb })];
}

function createHum(sampleRateHz, random) {
  const frequenciesHz = [
    ...Array.from({ length: 12 }, (_, index) => 100 * (index + 1)),
    random.pickItem(TONE_FREQUENCIES_HZ.slice(12, 48)),
  ];
  return frequenciesHz.map((frequencyHz) =>
    createToneSource({ sampleRateHz, frequencyHz, levelDb: 30 }),
  );
}

const CONDITIONS = [
  { key: 'standard', label: 'noise, clock error and talking' },
  { key: 'rate44100', label: 'also at 44.1 kHz', sampleRateHz: 44100 },
  { key: 'moving', label: 'also moving at 0.5 m/s', createSources: createMovingField },
  { key: 'gap', label: 'also a 0.5 s gap in the loop', createSources: createGappedSignal },
  {
    key: 'rollOff',
    label: 'also a phone speaker’s roll-off',
    createSources: (options) => [createSignal({ ...options, getGainDb: getPhoneSpeakerGainDb })],
  },
  { key: 'hum', label: 'also hum, one on a test tone', createReceiverSources: createHum },
];

function getMaxErrorDb(condition, random) {
  const {
    sampleRateHz = 48000,
    createSources = (options) => [createSignal(options)],
    createReceiverSources = () => [],
  } = condition;
  const measureSide = (side, levelDb, otherSources = []) => {
    const sources = [...createSources({ sampleRateHz, levelDb }, random), ...otherSources];
    return simulateSide({ side, sources, sampleRateHz, random });
  };
  const source = measureSide('source', SIGNAL_LEVEL_DB);
  const errorsDb = DIFFERENCES_DB.flatMap((expectedDb) => {
    const otherSources = createReceiverSources(sampleRateHz, random);
    const receiver = measureSide('receiver', SIGNAL_LEVEL_DB - expectedDb, otherSources);
    return compareSides(source, receiver)
      .bandDifferences.filter((band) => CHECKED_CENTRES_HZ.includes(band.centreHz))
      .map((band) => (band.isLowerBound ? Infinity : Math.abs(band.differenceDb - expectedDb)));
  });
  return Math.max(...errorsDb);
}

function countFalseDetections(random) {
  const sampleRateHz = 48000;
  return Array.from({ length: INAUDIBLE_CASE_COUNT }, (_, index) => {
    const sources = index % 2 === 0 ? [] : createHum(sampleRateHz, random);
    return simulateSide({ side: 'receiver', sources, sampleRateHz, random }).toneBands;
  })
    .flat()
    .filter((band) => band.isDetected).length;
}

/** Measures the error on flat level differences, and the detections of an absent signal. */
export function measureKnownDifferences(random) {
  return [
    ...CONDITIONS.map((condition) => ({
      key: `${condition.key}MaxErrorDb`,
      label: `Largest error: ${condition.label}`,
      value: getMaxErrorDb(condition, random),
      unit: 'dB',
      maximum: MAX_ERROR_DB,
    })),
    {
      key: 'falseDetectionCount',
      label: `Bands reported as measured in ${INAUDIBLE_CASE_COUNT} tests with no signal`,
      value: countFalseDetections(random),
      maximum: 0,
    },
  ];
}
