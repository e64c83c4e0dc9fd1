import { createMeterLevels } from './meterLevels';

// A-weighting hides bass: 60 dB at 63 Hz reads as 34 dB(A).
const BASS_MIN_EXCESS_DB = 20;
const BASS_MIN_LCEQ_DB = 55;
// Longer than a bar of music, so that the notice does not blink with the beat.
const BASS_WINDOW_SEC = 3;

/**
 * The noise meter. Its levels are raw; `calibrationOffsetDb` only moves the thresholds of the bass
 * notice and of the "quiet" guess.
 */
export function createMeterAnalyzer({ sampleRateHz, fullScaleDb, calibrationOffsetDb = 0 }) {
  let levels;

  function reset() {
    levels = createMeterLevels({ sampleRateHz, fullScaleDb });
  }

  function hasBassNotice() {
    const lceqDb = levels.getRecentLceqDb(BASS_WINDOW_SEC);
    return (
      lceqDb !== null &&
      lceqDb + calibrationOffsetDb > BASS_MIN_LCEQ_DB &&
      lceqDb - levels.getRecentLaeqDb(BASS_WINDOW_SEC) >= BASS_MIN_EXCESS_DB
    );
  }

  function getLiveState() {
    return {
      ...levels.getLevels(),
      progress: 0,
      isComplete: false,
      hasBassNotice: hasBassNotice(),
      sourceGuess: null,
      confidence: null,
    };
  }

  /** Returns the live state with the `bands` of the whole run, or `{ errorCode: 'tooShort' }`. */
  function getResult() {
    const state = getLiveState();
    if (state.laeqDb === null) return { errorCode: 'tooShort' };
    return { ...state, bands: levels.getBands() };
  }

  reset();
  return { addSamples: (samples) => levels.addSamples(samples), reset, getLiveState, getResult };
}
