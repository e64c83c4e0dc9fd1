import { findMaxIndex } from './series';

// The share of each update in the smoothed probabilities.
const UPDATE_WEIGHT = 0.5;
// Another class replaces the selected one only when its probability is higher by this much.
const SWITCH_MARGIN = 0.15;

/** Turns a run of probability vectors into a guess that does not flicker between close classes. */
export function createGuessStabiliser(labels) {
  let smoothedProbabilities = null;
  let selectedIndex = null;

  /** Returns `{ sourceGuess, confidence }` after taking in `probabilities`. */
  function updateGuess(probabilities) {
    smoothedProbabilities = (smoothedProbabilities ?? probabilities).map(
      (smoothed, index) => smoothed + UPDATE_WEIGHT * (probabilities[index] - smoothed),
    );
    const likeliestIndex = findMaxIndex(smoothedProbabilities);
    selectedIndex ??= likeliestIndex;
    const margin = smoothedProbabilities[likeliestIndex] - smoothedProbabilities[selectedIndex];
    if (margin > SWITCH_MARGIN) selectedIndex = likeliestIndex;
    return { sourceGuess: labels[selectedIndex], confidence: smoothedProbabilities[selectedIndex] };
  }

  return { updateGuess };
}
