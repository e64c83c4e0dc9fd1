import { findMaxIndex } from './series';

// The share of each update in the smoothed probabilities.
const UPDATE_WEIGHT = 0.5;
// Another class replaces the shown one only when its probability is higher by this much.
const SWITCH_MARGIN = 0.15;

/** Turns a run of probability vectors into a guess that does not flicker between close classes. */
export function createGuessStabiliser(labels) {
  let smoothedProbabilities = null;
  let shownIndex = null;

  /** Returns `{ sourceGuess, confidence }` after taking in `probabilities`. */
  function updateGuess(probabilities) {
    smoothedProbabilities = (smoothedProbabilities ?? probabilities).map(
      (smoothed, index) => smoothed + UPDATE_WEIGHT * (probabilities[index] - smoothed),
    );
    const likeliestIndex = findMaxIndex(smoothedProbabilities);
    shownIndex ??= likeliestIndex;
    const lead = smoothedProbabilities[likeliestIndex] - smoothedProbabilities[shownIndex];
    if (lead > SWITCH_MARGIN) shownIndex = likeliestIndex;
    return { sourceGuess: labels[shownIndex], confidence: smoothedProbabilities[shownIndex] };
  }

  return { updateGuess };
}
