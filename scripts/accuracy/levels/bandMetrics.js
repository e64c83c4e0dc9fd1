// The FFT octave bands against a bank of time-domain filters, on steady and impulsive sounds.
import { synthesizeClap } from '../../../dev/signals/clap';
import { synthesizeKnock } from '../../../dev/signals/knock';
import { createNoiseSource } from '../../../dev/signals/noise';
import { createRandom } from '../../../dev/signals/random';
import { createBufferSource, mixSources } from '../../../dev/signals/sources';
import { createSpeechSource } from '../../../dev/signals/speech';
import { sumLevelsDb } from '../../../src/utils/acoustics/decibels';
import { createBiquadCascade, designBandPass } from '../../../src/utils/dsp/biquad';
import { FULL_SCALE_DB } from '../../../src/utils/dsp/constants';
import { createMeterAnalyzer } from '../../../src/utils/dsp/meterAnalyzer';
import { BAND_EDGES_HZ } from '../../../src/utils/dsp/octaveBands';
import { createWeightingFilter } from '../../../src/utils/dsp/weighting';
import { getMean, getPercentile } from '../../../src/utils/statistics';
import { runAnalyzer } from '../../support/runAnalyzer';

const SCENE_COUNT = 40;
const SCENE_SEC = 3;
const FILTER_ORDER = 8;
// Further under the loudest band, the skirts of the reference filters decide the level.
const COMPARED_RANGE_DB = 20;

function createSteadySource({ sampleRateHz, seed, random }) {
  const spectrum = random.pickItem(['room', 'traffic', 'bass', 'pink']);
  return createNoiseSource({ sampleRateHz, levelDb: 55, spectrum, seed });
}

function createImpulseSource({ sampleRateHz, seed, random }) {
  const impulse = random.pickItem([
    () => synthesizeKnock({ sampleRateHz, peakDb: 80, decayMs: random.getUniform(10, 60), seed }),
    () => synthesizeClap({ sampleRateHz, peakDb: 80, rt60Sec: random.getUniform(0.03, 0.2), seed }),
  ])();
  return createBufferSource(impulse, { sampleRateHz, startSec: random.getUniform(0, 2.7) });
}

const SCENE_KINDS = [
  { key: 'steady', createSource: createSteadySource },
  { key: 'speech', createSource: (options) => createSpeechSource({ ...options, levelDb: 60 }) },
  { key: 'impulse', createSource: createImpulseSource },
];

function getReferenceBands(samples, sampleRateHz) {
  const weightedSamples = createWeightingFilter(sampleRateHz).filterSamples(samples);
  return BAND_EDGES_HZ.slice(1).map((highHz, band) => {
    const lowHz = BAND_EDGES_HZ[band];
    const sections = designBandPass({ sampleRateHz, lowHz, highHz, order: FILTER_ORDER });
    const bandSamples = createBiquadCascade(sections).filterSamples(weightedSamples);
    return FULL_SCALE_DB + 10 * Math.log10(getMean(bandSamples.map((sample) => sample ** 2)));
  });
}

function measureScene(createSource, random) {
  const sampleRateHz = random.pickItem([48000, 44100]);
  const getSeed = () => random.getUniform(0, 2 ** 32);
  const samples = mixSources([
    createSource({ sampleRateHz, seed: getSeed(), random }),
    createNoiseSource({ sampleRateHz, levelDb: 30, seed: getSeed() }),
  ]).readSamples(SCENE_SEC * sampleRateHz);
  const { bands, laeqDb } = runAnalyzer(createMeterAnalyzer, { samples, sampleRateHz });
  const referenceBands = getReferenceBands(samples, sampleRateHz);
  const minComparedDb = Math.max(...referenceBands) - COMPARED_RANGE_DB;
  return {
    sumErrorDb: Math.abs(sumLevelsDb(bands) - laeqDb),
    bandErrorsDb: referenceBands.flatMap((levelDb, band) =>
      levelDb >= minComparedDb ? [Math.abs(bands[band] - levelDb)] : [],
    ),
  };
}

export function measureBandMetrics(seed) {
  const random = createRandom(seed);
  return SCENE_KINDS.flatMap(({ key, createSource }) => {
    const scenes = Array.from({ length: SCENE_COUNT }, () => measureScene(createSource, random));
    const bandErrorsDb = scenes.flatMap((scene) => scene.bandErrorsDb);
    return [
      {
        key: `${key}BandErrorDb`,
        label: `Bands, ${key}: 95th percentile error`,
        value: getPercentile(bandErrorsDb, 95),
        unit: 'dB',
      },
      {
        key: `${key}BandSumMaxErrorDb`,
        label: `Bands, ${key}: largest gap from their sum to LAeq`,
        value: Math.max(...scenes.map((scene) => scene.sumErrorDb)),
        unit: 'dB',
        maximum: 1,
      },
    ];
  });
}
