import { sumValues } from '../../statistics';
import { findMaxIndex, sumProducts } from './series';

// A feature far outside the training data would otherwise dominate the result.
const MAX_STANDARD_SCORE = 4;

/** Returns `features` as standard scores against the training data. */
export function standardiseFeatures(features, { featureMeans, featureSpreads }) {
  const limit = MAX_STANDARD_SCORE;
  const scores = new Float64Array(features.length);
  for (let index = 0; index < scores.length; index++) {
    const score = (features[index] - featureMeans[index]) / featureSpreads[index];
    scores[index] = score > limit ? limit : score < -limit ? -limit : score;
  }
  return scores;
}

// Each row of `weights` belongs to one unit and holds integer multiples of `weightStep`.
function applyLayer({ weights, weightStep, biases }, inputs) {
  return weights.map(
    (row, unit) => biases[unit] + weightStep * sumProducts(row, inputs, 0, inputs.length),
  );
}

/** Returns the probability of each of `model.labels`, from a network with one ReLU layer. */
export function predictProbabilities(model, features) {
  const hiddenSums = applyLayer(model.hiddenLayer, standardiseFeatures(features, model));
  const activations = hiddenSums.map((sum) => Math.max(sum, 0));
  const logits = applyLayer(model.outputLayer, activations);
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const exponentialSum = sumValues(exponentials);
  return exponentials.map((value) => value / exponentialSum);
}

/** Returns the likeliest `label` and its probability as `confidence`. */
export function predictLabel(model, features) {
  const probabilities = predictProbabilities(model, features);
  const index = findMaxIndex(probabilities);
  return { label: model.labels[index], confidence: probabilities[index] };
}
