import { scaleToPeak } from './level';
import { createRandom } from './random';

// The modes lie over 100 Hz apart, so their beats average out in a 10 ms window.
const MODES = [
  { frequencyRatio: 1, amplitude: 1 },
  { frequencyRatio: 1.7, amplitude: 0.5 },
  { frequencyRatio: 2.9, amplitude: 0.25 },
];
const CONTACT_NOISE = { amplitude: 0.15, timeConstantSec: 0.004 };
const ATTACK_SEC = 0.001;
const TOTAL_DECAY_DB = 90;

/**
 * Returns one low-pitched knock that falls 20 dB in `decayMs`.
 * `peakDb` is the raw level of its loudest A-weighted 10 ms window.
 */
export function synthesizeKnock({ sampleRateHz, peakDb, decayMs, seed = 1 }) {
  const random = createRandom(seed);
  const fundamentalHz = random.getUniform(150, 190);
  const decayLength = (decayMs / 1000) * sampleRateHz;
  const samples = new Float32Array(Math.round((decayLength * TOTAL_DECAY_DB) / 20));
  const radius = 0.1 ** (1 / decayLength);

  for (const { frequencyRatio, amplitude } of MODES) {
    // Each mode is the impulse response of a two-pole resonator.
    const phaseStep = (2 * Math.PI * fundamentalHz * frequencyRatio) / sampleRateHz;
    const feedback = 2 * radius * Math.cos(phaseStep);
    let previous = 0;
    let current = amplitude * radius * Math.sin(phaseStep);
    for (let index = 1; index < samples.length; index++) {
      samples[index] += current;
      const next = feedback * current - radius * radius * previous;
      previous = current;
      current = next;
    }
  }

  const noiseTimeConstant = CONTACT_NOISE.timeConstantSec * sampleRateHz;
  for (let index = 0; index < Math.min(samples.length, 10 * noiseTimeConstant); index++) {
    const noiseAmplitude = CONTACT_NOISE.amplitude * Math.exp(-index / noiseTimeConstant);
    const attackGain = Math.min(1, index / (ATTACK_SEC * sampleRateHz));
    samples[index] = attackGain * (samples[index] + noiseAmplitude * random.getUniform(-1, 1));
  }
  return scaleToPeak(samples, { sampleRateHz, peakDb });
}
