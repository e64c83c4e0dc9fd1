import { convertLevelToRms } from './level';

/** Returns a source of a sine whose raw, unweighted level is `levelDb`. */
export function createToneSource({ sampleRateHz, frequencyHz, levelDb }) {
  const amplitude = Math.SQRT2 * convertLevelToRms(levelDb);
  const phaseStep = (2 * Math.PI * frequencyHz) / sampleRateHz;
  let position = 0;

  function readSamples(sampleCount) {
    const samples = new Float32Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      samples[index] = amplitude * Math.sin(phaseStep * position++);
    }
    return samples;
  }

  return { readSamples };
}
