import model from '../../../../assets/source-classifier.json';
import { predictLabel, predictProbabilities } from './classifier';
import { createGuessStabiliser } from './guessStabiliser';
import { createSourceFeatureTracker, MIN_SOURCE_SEC } from './sourceFeatures';

const QUIET_MAX_DB = 35;
// A quiet room stays quiet up to this much over the limit, so a level at the limit does not flicker.
const QUIET_HYSTERESIS_DB = 0.5;
// "Quiet" follows from the measured level and not from the classifier.
const QUIET_GUESS = { sourceGuess: 'quiet', confidence: 1 };
const NO_GUESS = { sourceGuess: null, confidence: null };

/**
 * Guesses the source of the last 5 s. `addBlock` and `addSpectrum` take the level stream's output.
 * The other functions take `{ elapsedSec, levelDb, hasBassNotice }`, with the calibrated 5 s LAeq.
 */
export function createSourceGuesser(sampleRateHz) {
  const { addBlock, addSpectrum, getFeatures } = createSourceFeatureTracker(sampleRateHz);
  let stabiliser = null;
  let stableGuess = NO_GUESS;

  /** Updates the stable guess. Call it once a second. */
  function updateStableGuess({ elapsedSec, levelDb, hasBassNotice }) {
    if (elapsedSec < MIN_SOURCE_SEC) return;
    const limitDb = QUIET_MAX_DB + (stableGuess === QUIET_GUESS ? QUIET_HYSTERESIS_DB : 0);
    if (levelDb < limitDb && !hasBassNotice) {
      stabiliser = null;
      stableGuess = QUIET_GUESS;
      return;
    }
    stabiliser ??= createGuessStabiliser(model.labels);
    stableGuess = stabiliser.updateGuess(predictProbabilities(model, getFeatures()));
  }

  /** Returns the likeliest class of the current window alone. */
  function computeLikeliestGuess({ elapsedSec, levelDb, hasBassNotice }) {
    if (elapsedSec < MIN_SOURCE_SEC) return NO_GUESS;
    if (levelDb < QUIET_MAX_DB && !hasBassNotice) return QUIET_GUESS;
    const { label, confidence } = predictLabel(model, getFeatures());
    return { sourceGuess: label, confidence };
  }

  return {
    addBlock,
    addSpectrum,
    updateStableGuess,
    getStableGuess: () => stableGuess,
    computeLikeliestGuess,
  };
}
