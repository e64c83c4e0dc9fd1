import { convertDbToPower } from '../../src/utils/acoustics/decibels';
import { FULL_SCALE_DB } from '../../src/utils/dsp/constants';
import {
  FUNDAMENTAL_HZ,
  TONE_BAND_CENTRES_HZ,
  TONE_FREQUENCIES_HZ,
  TONES_PER_BAND,
} from '../../src/utils/dsp/tonePlan';
import { createRandom } from './random';

// One period at 96 kHz, which linear interpolation reads with an error under 0.1 dB.
const TABLE_LENGTH = 48000;
const SINE_TABLE = new Float32Array(TABLE_LENGTH).map((_, index) =>
  Math.sin((2 * Math.PI * index) / TABLE_LENGTH),
);

/** Returns the centre of the octave band that holds the tone with `toneIndex`. */
function getBandCentreHz(toneIndex) {
  return TONE_BAND_CENTRES_HZ[Math.floor(toneIndex / TONES_PER_BAND)];
}

/** Returns the gain of a phone's speaker, modelled as a fourth-order high-pass at 500 Hz. */
export function getPhoneSpeakerGainDb(frequencyHz) {
  return -10 * Math.log10(1 + (500 / frequencyHz) ** 8);
}

/**
 * The wall test's signal as a microphone hears it. `levelDb` is its unweighted raw level before
 * `getGainDb(frequencyHz, centreHz)`. `rateErrorPpm` is clock error or Doppler shift.
 */
export function createTestSignalSource({
  sampleRateHz,
  levelDb,
  getGainDb = () => 0,
  rateErrorPpm = 0,
  seed = 1,
}) {
  const random = createRandom(seed);
  const period = new Float32Array(TABLE_LENGTH + 1);
  TONE_FREQUENCIES_HZ.forEach((frequencyHz, toneIndex) => {
    const toneDb = levelDb + getGainDb(frequencyHz, getBandCentreHz(toneIndex)) - FULL_SCALE_DB;
    const amplitude = Math.sqrt((2 * convertDbToPower(toneDb)) / TONE_FREQUENCIES_HZ.length);
    const phaseStep = frequencyHz / FUNDAMENTAL_HZ;
    let phase = Math.floor(random.getUniform(0, TABLE_LENGTH));
    for (let index = 0; index <= TABLE_LENGTH; index++) {
      period[index] += amplitude * SINE_TABLE[phase];
      phase = (phase + phaseStep) % TABLE_LENGTH;
    }
  });
  const step = ((TABLE_LENGTH * FUNDAMENTAL_HZ) / sampleRateHz) * (1 + rateErrorPpm / 1e6);
  let nextPosition = 0;

  function readSamples(sampleCount) {
    const samples = new Float32Array(sampleCount);
    let position = nextPosition;
    for (let index = 0; index < sampleCount; index++) {
      const tableIndex = position | 0;
      const value = period[tableIndex];
      samples[index] = value + (period[tableIndex + 1] - value) * (position - tableIndex);
      position += step;
      if (position >= TABLE_LENGTH) position -= TABLE_LENGTH;
    }
    nextPosition = position;
    return samples;
  }

  return { readSamples };
}
