// A scene is a clip as a phone in a room would hear it.
import { convertLevelToRms } from '../../dev/signals/level';
import { createNoiseSource } from '../../dev/signals/noise';
import { createBiquadCascade } from '../../src/utils/dsp/biquad';
import { MIN_SOURCE_SEC } from '../../src/utils/dsp/source/sourceFeatures';
import {
  addReverberation,
  designPassSection,
  designPeakSection,
  getGainForLevel,
  resampleLinearly,
} from './effects';

const NOISE_DB = 30;
const NOISE_LENGTH = 2 ** 20;
const NOISE_SPECTRA = ['room', 'room', 'room', 'pink', 'pink', 'traffic', 'white'];
const SAMPLE_RATES_HZ = [48000, 48000, 48000, 48000, 44100, 44100, 44100, 32000];

/** Returns the functions that build scenes. All their random choices come from `random`. */
export function createSceneBuilder(random) {
  const { getUniform, pickItem } = random;
  const getLogUniform = (minimum, maximum) => minimum * (maximum / minimum) ** getUniform();
  const isChosen = (probability) => getUniform() < probability;
  const noiseBySpectrum = new Map(
    NOISE_SPECTRA.map((spectrum) => {
      const seed = getUniform(0, 2 ** 32);
      const source = createNoiseSource({ sampleRateHz: 48000, levelDb: NOISE_DB, spectrum, seed });
      return [spectrum, source.readSamples(NOISE_LENGTH)];
    }),
  );

  function mixScene(input, { sampleRateHz, sections, levelDb, spectrum, noiseDb }) {
    const samples = input.slice();
    createBiquadCascade(sections).filterSamples(samples, samples);
    const gain = getGainForLevel(samples, sampleRateHz, levelDb);
    const noise = noiseBySpectrum.get(spectrum);
    const noiseGain = convertLevelToRms(noiseDb) / convertLevelToRms(NOISE_DB);
    const noiseOffset = Math.floor(getUniform(0, NOISE_LENGTH));
    for (let index = 0; index < samples.length; index++) {
      const noiseSample = noise[(noiseOffset + index) & (NOISE_LENGTH - 1)];
      samples[index] = gain * samples[index] + noiseGain * noiseSample;
    }
    return { samples, sampleRateHz };
  }

  /** The clip at 60 dB(A), or at 45 dB(A) through a wall, over 30 dB(A) of room noise. */
  function buildTestScene({ samples, sampleRateHz }, { isThroughWall }) {
    return mixScene(samples, {
      sampleRateHz,
      sections: isThroughWall ? [designPassSection({ sampleRateHz, cornerHz: 500 })] : [],
      levelDb: isThroughWall ? 45 : 60,
      spectrum: 'room',
      noiseDb: NOISE_DB,
    });
  }

  function designColouration(sampleRateHz, isThroughWall) {
    const designPeak = () =>
      designPeakSection({
        sampleRateHz,
        centreHz: getLogUniform(60, 6000),
        gainDb: getUniform(-8, 8),
        quality: getLogUniform(0.3, 1.5),
      });
    const sections = [designPeak(), designPeak()];
    if (isThroughWall) {
      const cornerHz = getLogUniform(220, 1300);
      sections.push(designPassSection({ sampleRateHz, cornerHz, quality: getUniform(0.3, 0.8) }));
    }
    // Phone microphones lose bass.
    if (isChosen(0.3)) {
      const cornerHz = getLogUniform(40, 160);
      sections.push(designPassSection({ sampleRateHz, cornerHz, isHighPass: true }));
    }
    return sections;
  }

  /** The clip at a random speed, sample rate, length and level, in a random room. */
  function buildTrainingScene(recording) {
    const sampleRateHz = pickItem(SAMPLE_RATES_HZ);
    const speed = getLogUniform(0.85, 1.18);
    let samples = resampleLinearly(
      recording.samples,
      (speed * recording.sampleRateHz) / sampleRateHz,
    );
    if (isChosen(0.35)) {
      const length = getUniform(MIN_SOURCE_SEC * sampleRateHz, samples.length);
      const startIndex = getUniform(0, samples.length - length);
      samples = samples.subarray(startIndex, startIndex + length);
    }
    if (isChosen(0.45)) {
      const room = { rt60Sec: getLogUniform(0.2, 1), wetGain: getLogUniform(0.3, 2.5) };
      samples = addReverberation(samples, { sampleRateHz, random, ...room });
    }
    const isThroughWall = isChosen(0.5);
    const levelDb = getUniform(40, 75);
    const maxSignalToNoiseDb = isChosen(0.15) ? 70 : isThroughWall ? 24 : 38;
    return mixScene(samples, {
      sampleRateHz,
      sections: designColouration(sampleRateHz, isThroughWall),
      levelDb,
      spectrum: pickItem(NOISE_SPECTRA),
      noiseDb: levelDb - getUniform(isThroughWall ? 7 : 12, maxSignalToNoiseDb),
    });
  }

  return { buildTestScene, buildTrainingScene };
}
