import { convertDbToPower } from '../../acoustics/decibels';
import { createBiquadCascade, designBandPass } from '../biquad';
import { createWeightingFilter } from '../weighting';
import { BLOCK_MS, WINDOW_BLOCKS } from './envelope';

function sumSquares(samples, startIndex, endIndex) {
  let energy = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const sample = samples[index];
    energy += sample * sample;
  }
  return energy;
}

function isAllZero(samples, startIndex, endIndex) {
  for (let index = startIndex; index < endIndex; index++) {
    if (samples[index] !== 0) return false;
  }
  return true;
}

/**
 * Filters up to `maxDurationSec` of samples into envelopes: `aWeighted`, and one for each entry of
 * `bands`, which maps a name to `{ lowHz, highHz, order }`.
 */
export function createEnvelopeRecorder({ sampleRateHz, fullScaleDb, maxDurationSec, bands }) {
  const blockLength = Math.round((BLOCK_MS / 1000) * sampleRateHz);
  const windowLength = WINDOW_BLOCKS * blockLength;
  const samples = new Float32Array(Math.round(maxDurationSec * sampleRateHz));
  const maxBlockCount = Math.floor(samples.length / blockLength);
  const fullScalePower = convertDbToPower(fullScaleDb);
  const powerScale = fullScalePower / blockLength;
  const filteredSamples = new Float64Array(windowLength);
  const isZeroBlock = new Uint8Array(maxBlockCount);
  const filters = { aWeighted: createWeightingFilter(sampleRateHz) };
  for (const [name, band] of Object.entries(bands)) {
    filters[name] = createBiquadCascade(designBandPass({ sampleRateHz, ...band }));
  }
  const names = Object.keys(filters);
  const envelopes = Object.fromEntries(
    names.map((name) => [name, new Float64Array(maxBlockCount + 1)]),
  );
  let sampleCount = 0;
  let blockCount = 0;

  function filterNextWindow() {
    const input = samples.subarray(blockCount * blockLength).subarray(0, windowLength);
    for (const name of names) {
      const envelope = envelopes[name];
      filters[name].filterSamples(input, filteredSamples);
      for (let offset = 0; offset < WINDOW_BLOCKS; offset++) {
        const energy = sumSquares(
          filteredSamples,
          offset * blockLength,
          (offset + 1) * blockLength,
        );
        envelope[blockCount + offset + 1] = envelope[blockCount + offset] + powerScale * energy;
      }
    }
    for (let offset = 0; offset < WINDOW_BLOCKS; offset++) {
      isZeroBlock[blockCount++] = isAllZero(
        input,
        offset * blockLength,
        (offset + 1) * blockLength,
      );
    }
  }

  /** Appends `newSamples`, which must fit in `maxSampleCount`. */
  function addSamples(newSamples) {
    samples.set(newSamples, sampleCount);
    sampleCount += newSamples.length;
    while (blockCount * blockLength + windowLength <= sampleCount) filterNextWindow();
  }

  /** Returns the capture so far. Its arrays are valid up to `blockCount`. */
  function getCapture() {
    return {
      envelopes,
      isZeroBlock,
      blockCount,
      fullScalePower,
      blockSec: blockLength / sampleRateHz,
      getSamples: ({ startIndex, endIndex }) =>
        samples.subarray(startIndex * blockLength, Math.min(endIndex, blockCount) * blockLength),
    };
  }

  return {
    maxSampleCount: samples.length,
    addSamples,
    getCapture,
    getSampleCount: () => sampleCount,
  };
}
