import { createNoiseSource } from './noise';
import { createBufferSource, mixSources } from './sources';

/**
 * Returns `durationSec` of background noise with `sounds` in it, each `{ samples, startSec }`.
 * `backgroundDb` is the noise's raw LAeq.
 */
export function renderScene({ sampleRateHz, durationSec, backgroundDb, spectrum, seed, sounds }) {
  return mixSources([
    createNoiseSource({ sampleRateHz, levelDb: backgroundDb, spectrum, seed }),
    ...sounds.map(({ samples, startSec }) =>
      createBufferSource(samples, { startSec, sampleRateHz }),
    ),
  ]).readSamples(Math.round(durationSec * sampleRateHz));
}
