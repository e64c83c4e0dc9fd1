import { convertDbToPower } from '../../src/utils/acoustics/decibels';
import { getAWeightingDb } from '../../src/utils/dsp/weighting';
import { convertLevelToRms } from './level';
import { createRandom } from './random';

// A spectrum is a cascade of first-order sections. The response falls by 6 dB an octave above
// each `poleHz` and rises by as much above each `zeroHz`.
const createLowPass = (poleHz) => ({ poleHz, zeroHz: Infinity });
const createHighPass = (poleHz) => ({ poleHz, zeroHz: 0 });

const SPECTRUM_SECTIONS = {
  white: [],
  pink: [15, 150, 1500, 15000].map((poleHz) => ({ poleHz, zeroHz: poleHz * Math.sqrt(10) })),
  room: [createLowPass(200)],
  traffic: [{ poleHz: 60, zeroHz: 400 }, createLowPass(1200), createLowPass(4000)],
  bass: [createHighPass(40), createHighPass(40), ...Array(5).fill(createLowPass(70))],
  hiss: [createHighPass(2000), createHighPass(2000), createLowPass(8000)],
};

// Uniform noise on [-sqrt(3), sqrt(3)] has unit variance and is cheaper than Gaussian noise.
const UNIFORM_LIMIT = Math.sqrt(3);
const MIN_INTEGRATION_HZ = 10;
const INTEGRATION_STEP_COUNT = 400;

function getRootPowerGain(root, angle) {
  return 1 - 2 * root * Math.cos(angle) + root * root;
}

/** Returns the A-weighted power that `sections` give for white noise of unit variance. */
function getAWeightedPowerGain(sections, sampleRateHz) {
  const nyquistHz = sampleRateHz / 2;
  const logStep = Math.log(nyquistHz / MIN_INTEGRATION_HZ) / INTEGRATION_STEP_COUNT;
  let power = 0;
  for (let stepIndex = 0; stepIndex < INTEGRATION_STEP_COUNT; stepIndex++) {
    const frequencyHz = MIN_INTEGRATION_HZ * Math.exp((stepIndex + 0.5) * logStep);
    const angle = (Math.PI * frequencyHz) / nyquistHz;
    const powerGain = sections.reduce(
      (gain, { zero, pole }) =>
        (gain * getRootPowerGain(zero, angle)) / getRootPowerGain(pole, angle),
      convertDbToPower(getAWeightingDb(frequencyHz)),
    );
    power += (powerGain * frequencyHz * logStep) / nyquistHz;
  }
  return power;
}

function filterInPlace(samples, section) {
  const { zero, pole } = section;
  let { state } = section;
  for (let index = 0; index < samples.length; index++) {
    const input = samples[index];
    const output = input + state;
    state = pole * output - zero * input;
    samples[index] = output;
  }
  section.state = state;
}

/**
 * Returns a source of steady noise whose raw LAeq is `levelDb`.
 * `spectrum` is "room" (falls 6 dB an octave above 200 Hz), "traffic", "bass", "hiss", "pink" or
 * "white".
 */
export function createNoiseSource({ sampleRateHz, levelDb, spectrum = 'room', seed = 1 }) {
  if (!SPECTRUM_SECTIONS[spectrum]) throw new Error(`Unknown noise spectrum "${spectrum}".`);
  const getRoot = (cornerHz) => Math.exp((-2 * Math.PI * cornerHz) / sampleRateHz);
  const sections = SPECTRUM_SECTIONS[spectrum].map(({ poleHz, zeroHz }) => ({
    pole: getRoot(poleHz),
    zero: getRoot(zeroHz),
    state: 0,
  }));
  const rms = convertLevelToRms(levelDb) / Math.sqrt(getAWeightedPowerGain(sections, sampleRateHz));
  const limit = rms * UNIFORM_LIMIT;
  const { getUniform } = createRandom(seed);

  function readSamples(sampleCount) {
    const samples = new Float32Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) samples[index] = getUniform(-limit, limit);
    sections.forEach((section) => filterInPlace(samples, section));
    return samples;
  }

  return { readSamples };
}
