import { getMean, sumValues } from '../../src/utils/statistics';
import { groupExamples, SOURCE_LABELS } from './sampler';

const CALIBRATION_BIN_COUNT = 10;

/** Splits `examples` into `foldCount` lists with no group in two, and the classes spread evenly. */
export function splitIntoFolds(examples, { foldCount, random }) {
  const folds = Array.from({ length: foldCount }, () => []);
  // The largest groups go first; those of one size go in random order.
  const rankedGroups = groupExamples(examples)
    .map((group) => ({ group, rank: group.length + random.getUniform() }))
    .sort((first, second) => second.rank - first.rank);
  for (const { group } of rankedGroups) {
    const overlaps = folds.map((fold) =>
      sumValues(group.map(({ label }) => fold.filter((other) => other.label === label).length)),
    );
    folds[overlaps.indexOf(Math.min(...overlaps))].push(...group);
  }
  return folds;
}

// A prediction is `{ label, predictedLabel, confidence }`.

export function getRecall(predictions) {
  return getMean(predictions.map(({ label, predictedLabel }) => Number(label === predictedLabel)));
}

export function countPredictions(predictions, label, predictedLabel) {
  return predictions.filter(
    (item) => item.label === label && item.predictedLabel === predictedLabel,
  ).length;
}

export function getMacroF1(predictions) {
  const scores = SOURCE_LABELS.map((label) => {
    const actualCount = predictions.filter((item) => item.label === label).length;
    const predictedCount = predictions.filter((item) => item.predictedLabel === label).length;
    return (2 * countPredictions(predictions, label, label)) / (actualCount + predictedCount);
  });
  return getMean(scores);
}

/** Returns the mean gap between confidence and the share that is correct, over ten equal bins. */
export function getExpectedCalibrationError(predictions) {
  const gaps = Array(CALIBRATION_BIN_COUNT).fill(0);
  for (const { label, predictedLabel, confidence } of predictions) {
    const bin = Math.ceil(confidence * CALIBRATION_BIN_COUNT) - 1;
    gaps[bin] += confidence - Number(label === predictedLabel);
  }
  return sumValues(gaps.map(Math.abs)) / predictions.length;
}
