import { scaleToLevel } from './level';
import { createRandom } from './random';

// Approximate first three formants of five vowels.
const VOWEL_FORMANTS_HZ = [
  [730, 1090, 2440],
  [530, 1840, 2480],
  [270, 2290, 3010],
  [570, 840, 2410],
  [300, 870, 2240],
];
const FORMANT_BANDWIDTH_HZ = 110;
const GLOTTAL_CORNER_HZ = 400;
const FRICATIVE = { frequencyHz: 4500, bandwidthHz: 2500, probability: 0.4, levelDb: -12 };

function resonateInPlace(samples, { sampleRateHz, frequencyHz, bandwidthHz }) {
  const radius = Math.exp((-Math.PI * bandwidthHz) / sampleRateHz);
  const feedback1 = 2 * radius * Math.cos((2 * Math.PI * frequencyHz) / sampleRateHz);
  const feedback2 = -radius * radius;
  const gain = 1 - feedback1 - feedback2;
  let previous1 = 0;
  let previous2 = 0;
  for (let index = 0; index < samples.length; index++) {
    const output = gain * samples[index] + feedback1 * previous1 + feedback2 * previous2;
    previous2 = previous1;
    previous1 = output;
    samples[index] = output;
  }
}

/** Fades `samples` in and out, and scales them to an RMS of `relativeLevelDb` re 1. */
function shapeSegment(samples, relativeLevelDb) {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const gain = 10 ** (relativeLevelDb / 20) / Math.sqrt(energy / samples.length);
  return samples.map((sample, index) => {
    const fraction = index / samples.length;
    return sample * gain * 4 * fraction * (1 - fraction);
  });
}

function synthesizeVowel({ sampleRateHz, pitchHz, random }) {
  const samples = new Float32Array(Math.round(random.getUniform(0.1, 0.26) * sampleRateHz));
  const startHz = pitchHz * random.getUniform(0.85, 1.25);
  const glideHz = startHz * random.getUniform(-0.25, 0.2);
  const pulseDecay = Math.exp((-2 * Math.PI * GLOTTAL_CORNER_HZ) / sampleRateHz);
  let phase = 1;
  let pulse = 0;
  for (let index = 0; index < samples.length; index++) {
    const frequencyHz = startHz + (glideHz * index) / samples.length;
    phase += frequencyHz / sampleRateHz;
    pulse = pulse * pulseDecay + Math.floor(phase) - frequencyHz / sampleRateHz;
    phase %= 1;
    samples[index] = pulse;
  }
  for (const frequencyHz of random.pickItem(VOWEL_FORMANTS_HZ)) {
    resonateInPlace(samples, { sampleRateHz, frequencyHz, bandwidthHz: FORMANT_BANDWIDTH_HZ });
  }
  return shapeSegment(samples, random.getUniform(-6, 0));
}

function synthesizeFricative({ sampleRateHz, random }) {
  const sampleCount = Math.round(random.getUniform(0.05, 0.11) * sampleRateHz);
  const samples = new Float32Array(sampleCount).map(() => random.getUniform(-1, 1));
  resonateInPlace(samples, { sampleRateHz, ...FRICATIVE });
  return shapeSegment(samples, FRICATIVE.levelDb + random.getUniform(-8, 0));
}

/** Returns a few syllables and the pause after them. */
function synthesizePhrase(options) {
  const { sampleRateHz, random } = options;
  const createPause = (minSec, maxSec) =>
    new Float32Array(Math.round(random.getUniform(minSec, maxSec) * sampleRateHz));
  const segments = [];
  const syllableCount = Math.round(random.getUniform(3, 7));
  for (let syllableIndex = 0; syllableIndex < syllableCount; syllableIndex++) {
    if (random.getUniform() < FRICATIVE.probability) segments.push(synthesizeFricative(options));
    segments.push(synthesizeVowel(options), createPause(0, 0.06));
  }
  segments.push(createPause(0.15, 0.4));

  const phrase = new Float32Array(segments.reduce((sum, segment) => sum + segment.length, 0));
  let offset = 0;
  for (const segment of segments) {
    phrase.set(segment, offset);
    offset += segment.length;
  }
  return phrase;
}

/** Returns a source of speech-like sound. Each phrase, with its pause, has an LAeq of `levelDb`. */
export function createSpeechSource({ sampleRateHz, levelDb, seed = 1 }) {
  const random = createRandom(seed);
  const pitchHz = random.getUniform(105, 210);
  let unreadSamples = new Float32Array(0);

  function readSamples(sampleCount) {
    const samples = new Float32Array(sampleCount);
    for (let offset = 0; offset < sampleCount;) {
      if (unreadSamples.length === 0) {
        const phrase = synthesizePhrase({ sampleRateHz, pitchHz, random });
        unreadSamples = scaleToLevel(phrase, { sampleRateHz, levelDb });
      }
      const part = unreadSamples.subarray(0, sampleCount - offset);
      samples.set(part, offset);
      offset += part.length;
      unreadSamples = unreadSamples.subarray(part.length);
    }
    return samples;
  }

  return { readSamples };
}
