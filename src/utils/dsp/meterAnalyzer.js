import { createMeterLevels } from './meterLevels';
import { SOURCE_WINDOW_SEC } from './source/sourceFeatures';
import { createSourceGuesser } from './source/sourceGuesser';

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
  let guesser;

  function reset() {
    guesser = createSourceGuesser(sampleRateHz);
    levels = createMeterLevels({
      sampleRateHz,
      fullScaleDb,
      onBlock: guesser.addBlock,
      onSpectrum: guesser.addSpectrum,
      onSecond: (elapsedSec) => guesser.updateStableGuess(getGuessConditions(elapsedSec)),
    });
  }

  function hasBassNotice() {
    const lceqDb = levels.getRecentLceqDb(BASS_WINDOW_SEC);
    return (
      lceqDb !== null &&
      lceqDb + calibrationOffsetDb > BASS_MIN_LCEQ_DB &&
      lceqDb - levels.getRecentLaeqDb(BASS_WINDOW_SEC) >= BASS_MIN_EXCESS_DB
    );
  }

  function getGuessConditions(elapsedSec) {
    const levelDb = levels.getRecentLaeqDb(SOURCE_WINDOW_SEC) + calibrationOffsetDb;
    return { elapsedSec, levelDb, hasBassNotice: hasBassNotice() };
  }

  function getLiveState() {
    return {
      ...levels.getLevels(),
      progress: 0,
      isComplete: false,
      hasBassNotice: hasBassNotice(),
      ...guesser.getStableGuess(),
    };
  }

  /**
   * Returns the live state with the `bands` of the whole run and the likeliest source of the last
   * 5 s, or `{ errorCode: 'tooShort' }` for under 100 ms of input.
   */
  function getResult() {
    const state = getLiveState();
    if (state.laeqDb === null) return { errorCode: 'tooShort' };
    const guess = guesser.computeLikeliestGuess(getGuessConditions(state.elapsedSec));
    return { ...state, ...guess, bands: levels.getBands() };
  }

  reset();
  return { addSamples: (samples) => levels.addSamples(samples), reset, getLiveState, getResult };
}
