import { convertDbToPower } from '../../src/utils/acoustics/decibels';
import { addVectors, interpolateVectors } from '../../src/utils/geometry/vectors';
import { getMean, sumValues } from '../../src/utils/statistics';
import { createNoiseSource } from '../signals/noise';

export const HOLD_DISTANCE_M = 0.05;

const POINT_SOURCE_COUNT = 21;
// The case of the phone keeps its microphone this far from the surface.
const MIN_DISTANCE_M = 0.02;
const CAR_EXCESS_DB = 10;
const GAIN_UPDATE_SEC = 0.1;
const NOISE_LOOP_SEC = 3;

/** Returns the mean inverse square distance from `position` to the sources along `slit`. */
function getSlitIntensity({ start, end }, [x, y, z]) {
  const depthM = Math.max(z, MIN_DISTANCE_M);
  return getMean(
    Array.from({ length: POINT_SOURCE_COUNT }, (_, index) => {
      const source = interpolateVectors(start, end, index / (POINT_SOURCE_COUNT - 1));
      return 1 / ((x - source[0]) ** 2 + (y - source[1]) ** 2 + depthM ** 2);
    }),
  );
}

/** Returns the power of `slit` at a position, relative to that of the diffuse field. */
function createSlitGain(slit) {
  const middle = interpolateVectors(slit.start, slit.end, 0.5);
  const referenceIntensity = getSlitIntensity(slit, addVectors(middle, [0, 0, HOLD_DISTANCE_M]));
  const scale = (convertDbToPower(slit.excessDb) - 1) / referenceIntensity;
  return (position) => scale * getSlitIntensity(slit, position);
}

/** A point source at constant speed is at half its peak power `halfWidthSec` from `peakSec`. */
function getCarGain(cars, timeSec) {
  const powers = cars.map(({ peakSec, halfWidthSec }) => {
    return (convertDbToPower(CAR_EXCESS_DB) - 1) / (1 + ((timeSec - peakSec) / halfWidthSec) ** 2);
  });
  return 1 + sumValues(powers);
}

/**
 * Returns the source of a microphone at `getPosition(timeSec)` in a diffuse field of `levelDb`.
 * Each of `slits` (`{ start, end, excessDb, spectrum }`) is a line of incoherent point sources that
 * lifts the level by `excessDb` at 5 cm from its middle. `cars` raise every path alike.
 */
export function createSoundField(options) {
  const { sampleRateHz, levelDb, spectrum = 'traffic', slits = [], cars = [], seed = 1 } = options;
  const loopLength = NOISE_LOOP_SEC * sampleRateHz;
  const blockLength = Math.round(GAIN_UPDATE_SEC * sampleRateHz);
  const paths = [
    { spectrum, getGain: () => 1 },
    ...slits.map((slit) => ({ spectrum: slit.spectrum, getGain: createSlitGain(slit) })),
  ].map((path, index) => {
    const noiseOptions = { sampleRateHz, levelDb, spectrum: path.spectrum, seed: seed + index };
    return {
      ...path,
      noise: createNoiseSource(noiseOptions).readSamples(loopLength + blockLength),
    };
  });
  let sampleIndex = 0;

  function fillBlock(block) {
    const timeSec = sampleIndex / sampleRateHz;
    const position = options.getPosition(timeSec);
    const loopIndex = sampleIndex % loopLength;
    const carGain = getCarGain(cars, timeSec);
    for (const { noise, getGain } of paths) {
      const amplitude = Math.sqrt(carGain * getGain(position));
      for (let index = 0; index < block.length; index++) {
        block[index] += amplitude * noise[loopIndex + index];
      }
    }
    sampleIndex += block.length;
  }

  function readSamples(sampleCount) {
    const samples = new Float32Array(sampleCount);
    for (let offset = 0; offset < sampleCount; offset += blockLength) {
      fillBlock(samples.subarray(offset, offset + blockLength));
    }
    return samples;
  }

  return { readSamples };
}
