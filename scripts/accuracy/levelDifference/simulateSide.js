import { createNoiseSource } from '../../../dev/signals/noise';
import { applyGain, mixSources } from '../../../dev/signals/sources';
import { createSpeechSource } from '../../../dev/signals/speech';
import { createTestSignalSource } from '../../../dev/signals/testSignal';
import { LEAD_IN_SEC } from '../../../src/utils/dsp/constants';
import {
  createTestSignalAnalyzer,
  SIDE_DURATION_SEC,
} from '../../../src/utils/dsp/testSignalAnalyzer';
import { runAnalyzer } from '../../support/runAnalyzer';

export const SIGNAL_LEVEL_DB = 80;
const ROOM_NOISE_DB = 30;
const CLOCK_ERROR_PPM = 80;
const TALKING_DB = 60;
const TALKING_SEC = 4;

/** Returns the test signal with the standard level and clock error, changed by `options`. */
export function createSignal({ rateErrorPpm = 0, ...options }) {
  return createTestSignalSource({
    levelDb: SIGNAL_LEVEL_DB,
    rateErrorPpm: CLOCK_ERROR_PPM + rateErrorPpm,
    ...options,
  });
}

function createTalking(sampleRateHz, random) {
  const startSec = random.getUniform(0, SIDE_DURATION_SEC - TALKING_SEC);
  const seed = random.getUniform(0, 1e9);
  return applyGain(createSpeechSource({ sampleRateHz, levelDb: TALKING_DB, seed }), {
    sampleRateHz,
    getGainDb: (timeSec) =>
      timeSec >= startSec && timeSec < startSec + TALKING_SEC ? 0 : -Infinity,
  });
}

/** Analyzes one `side` that hears `sources` and room noise. The receiver side also hears talking. */
export function simulateSide({ side, sources, sampleRateHz, random }) {
  const noise = createNoiseSource({
    sampleRateHz,
    levelDb: ROOM_NOISE_DB,
    spectrum: random.pickItem(['room', 'pink', 'traffic']),
    seed: random.getUniform(0, 1e9),
  });
  const talking = side === 'receiver' ? [createTalking(sampleRateHz, random)] : [];
  const samples = mixSources([...sources, noise, ...talking]).readSamples(
    (LEAD_IN_SEC + SIDE_DURATION_SEC) * sampleRateHz,
  );
  return runAnalyzer(createTestSignalAnalyzer, { samples, sampleRateHz }, { side });
}
