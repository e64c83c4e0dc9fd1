import { synthesizeClap } from '../../../dev/signals/clap';
import { scaleToPeak } from '../../../dev/signals/level';
import { createRandom } from '../../../dev/signals/random';
import { renderScene } from '../../../dev/signals/scene';
import { clipSamples } from '../../../dev/signals/sources';
import { createClapAnalyzer } from '../../../src/utils/dsp/clapAnalyzer';
import { getPeakAmplitude } from '../../../src/utils/dsp/impulse/clipping';
import { getPercentile } from '../../../src/utils/statistics';
import { convolveSamples } from '../../support/convolution';
import { readManifestFiles } from '../../support/manifest';
import { runAnalyzer } from '../../support/runAnalyzer';
import { readWavFile } from '../../support/wav';

const sampleRateHz = 48000;
const BACKGROUND_DB = 35;
const BURST_SEC = 0.006;
const CLIPPING_GAIN = 10;
// The spectrum of a short burst varies widely, so every room gets several.
const BURSTS_PER_ROOM = 4;
// Few rooms are unprocessed, and a percentile of a few trials would depend on the seed.
const BURSTS_PER_UNPROCESSED_ROOM = 25;
const SIMULATED_ROOM_COUNT = 100;
// A real clap rings for about 0.17 s itself, which hides a shorter reverberation.
const MIN_REAL_CLAP_RT60_SEC = 0.4;
// The files of this library can be faded, denoised or equalised.
const PROCESSED_DATASET = /^Conner/;

const scaleAboveBackground = (marginDb) => (samples) =>
  scaleToPeak(samples, { sampleRateHz, peakDb: BACKGROUND_DB + marginDb });

function scaleToClip(samples) {
  const peakAmplitude = getPeakAmplitude(samples);
  return samples.map((sample) => (sample * CLIPPING_GAIN) / peakAmplitude);
}

/** Returns the relative error of the RT60 measured from `samples`; 100% if it is unmeasured. */
function measureError({ samples, expectedSec }, scaleSamples, random) {
  const scene = renderScene({
    sampleRateHz,
    durationSec: 5.5,
    backgroundDb: BACKGROUND_DB,
    seed: random.getUniform(0, 2 ** 32),
    sounds: [{ samples: scaleSamples(samples), startSec: random.getUniform(0.7, 1.5) }],
  });
  const recording = { samples: clipSamples(scene), sampleRateHz };
  const { rt60Sec } = runAnalyzer(createClapAnalyzer, recording, { allowsDigitalSilence: true });
  return Math.abs((rt60Sec ?? 0) / expectedSec - 1);
}

function createErrorMetrics({ key, label, errors, maxMedian, maxP90 }) {
  const createMetric = (suffix, name, percent, maximum) => ({
    key: `${key}${suffix}`,
    label: `${label}: ${name} error`,
    value: getPercentile(errors, percent),
    unit: '%',
    maximum,
  });
  return [
    createMetric('MedianError', 'median', 50, maxMedian),
    createMetric('P90Error', '90th percentile', 90, maxP90),
  ];
}

function measureSimulatedRooms(random) {
  const errors = Array.from({ length: SIMULATED_ROOM_COUNT }, () => {
    const rt60Sec = random.getUniform(0.25, 1.5);
    const seed = random.getUniform(0, 2 ** 32);
    const samples = synthesizeClap({ sampleRateHz, peakDb: 80, rt60Sec, seed });
    return measureError({ samples, expectedSec: rt60Sec }, scaleAboveBackground(45), random);
  });
  const label = 'Simulated rooms, 45 dB above ambient';
  return createErrorMetrics({ key: 'simulated', label, errors, maxMedian: 0.05 });
}

function measureRealRooms(dataDirectory, random) {
  const readSamples = ({ filePath }) => readWavFile(filePath).samples;
  const rooms = readManifestFiles(dataDirectory, 'impulse-responses').map((entry) => ({
    response: readSamples(entry),
    expectedSec: entry.t20MidSec,
    isProcessed: PROCESSED_DATASET.test(entry.dataset),
  }));
  const claps = readManifestFiles(dataDirectory, 'claps').map(readSamples);
  const exciteRoom = (room, source) => ({
    ...room,
    samples: convolveSamples(source, room.response),
  });
  const createBurst = () =>
    new Float32Array(Math.round(BURST_SEC * sampleRateHz)).map(() => random.getGaussian());
  const createBurstTrials = (room, length) =>
    Array.from({ length }, () => exciteRoom(room, createBurst()));
  const burstTrials = rooms.flatMap((room) => createBurstTrials(room, BURSTS_PER_ROOM));
  const unprocessedTrials = rooms
    .filter(({ isProcessed }) => !isProcessed)
    .flatMap((room) => createBurstTrials(room, BURSTS_PER_UNPROCESSED_ROOM));
  const clapTrials = rooms
    .filter(({ expectedSec }) => expectedSec > MIN_REAL_CLAP_RT60_SEC)
    .map((room) => exciteRoom(room, random.pickItem(claps)));
  const measureErrors = (trials, scaleSamples) =>
    trials.map((trial) => measureError(trial, scaleSamples, random));

  return [
    {
      key: 'loud',
      label: `${rooms.length} real rooms, 45 dB above ambient`,
      errors: measureErrors(burstTrials, scaleAboveBackground(45)),
      maxMedian: 0.04,
      maxP90: 0.12,
    },
    {
      key: 'unprocessed',
      label: 'The unprocessed rooms among them',
      errors: measureErrors(unprocessedTrials, scaleAboveBackground(45)),
      maxP90: 0.08,
    },
    {
      key: 'soft',
      label: 'Real rooms, 32 dB above ambient',
      errors: measureErrors(burstTrials, scaleAboveBackground(32)),
      maxMedian: 0.15,
    },
    {
      key: 'clipped',
      label: 'Real rooms, clipped by 20 dB',
      errors: measureErrors(burstTrials, scaleToClip),
      maxMedian: 0.1,
    },
    {
      key: 'realClap',
      label: 'Real claps in real rooms, 45 dB above ambient',
      errors: measureErrors(clapTrials, scaleAboveBackground(45)),
    },
  ]
    .filter(({ errors }) => errors.length > 0)
    .flatMap(createErrorMetrics);
}

function measureMetrics({ dataDirectory, seed }) {
  const random = createRandom(seed);
  const simulatedMetrics = measureSimulatedRooms(random);
  return [...simulatedMetrics, ...(dataDirectory ? measureRealRooms(dataDirectory, random) : [])];
}

export const section = {
  name: 'rt60',
  title: 'reverberation time from a clap; an unmeasured room counts as a 100% error',
  hasDataMetrics: true,
  measureMetrics,
};
