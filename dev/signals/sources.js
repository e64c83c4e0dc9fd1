// A source is `{ readSamples(sampleCount) }`, which returns the next samples as a Float32Array.

/** Returns a source of the sum of `sources`. */
export function mixSources(sources) {
  function readSamples(sampleCount) {
    const mixedSamples = new Float32Array(sampleCount);
    for (const source of sources) {
      const samples = source.readSamples(sampleCount);
      for (let index = 0; index < sampleCount; index++) mixedSamples[index] += samples[index];
    }
    return mixedSamples;
  }

  return { readSamples };
}

/** Returns a source that plays `samples` once from `startSec`, with zeros before and after. */
export function createBufferSource(samples, { startSec = 0, sampleRateHz } = {}) {
  let position = startSec === 0 ? 0 : -Math.round(startSec * sampleRateHz);

  function readSamples(sampleCount) {
    const output = new Float32Array(sampleCount);
    const startIndex = Math.max(position, 0);
    const endIndex = Math.min(position + sampleCount, samples.length);
    if (startIndex < endIndex) {
      output.set(samples.subarray(startIndex, endIndex), startIndex - position);
    }
    position += sampleCount;
    return output;
  }

  return { readSamples };
}

const GAIN_UPDATE_SEC = 0.001;

/**
 * Returns `source` scaled by `getGainDb(timeSec)`, which is evaluated once a millisecond.
 * A gain of -Infinity gives exact zeros.
 */
export function applyGain(source, { sampleRateHz, getGainDb }) {
  const updateInterval = Math.round(GAIN_UPDATE_SEC * sampleRateHz);
  let position = 0;
  let gain = 1;

  function readSamples(sampleCount) {
    const samples = source.readSamples(sampleCount);
    for (let index = 0; index < sampleCount; index++, position++) {
      if (position % updateInterval === 0) gain = 10 ** (getGainDb(position / sampleRateHz) / 20);
      samples[index] *= gain;
    }
    return samples;
  }

  return { readSamples };
}

/** Returns a copy of `samples` limited to plus or minus `limit`, as an overloaded input gives. */
export function clipSamples(samples, limit = 1) {
  return samples.map((sample) => Math.max(-limit, Math.min(limit, sample)));
}
