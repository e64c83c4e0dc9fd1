import { createRandom } from '../../../dev/signals/random';
import { predictLabel } from '../../../src/utils/dsp/source/classifier';
import {
  countPredictions,
  getExpectedCalibrationError,
  getMacroF1,
  getRecall,
  splitIntoFolds,
} from '../../train/evaluation';
import { buildExamples } from '../../train/examples';
import { SOURCE_LABELS } from '../../train/sampler';

const FOLD_COUNT = 10;
const MAX_CALIBRATION_ERROR = 0.08;
const CONDITIONS = [
  { key: 'direct', name: 'In the room', field: 'directFeatures', minMacroF1: 0.85 },
  { key: 'wall', name: 'Through a wall', field: 'wallFeatures', minMacroF1: 0.8 },
];

/** Returns, per condition, the predictions for `testExamples` of a model trained on the others. */
async function predictHeldOut(examples, testExamples, seed) {
  // Every section is loaded on every run, and only this one needs TensorFlow.js.
  const { trainModel } = require('../../train/network');
  const testGroupIds = new Set(testExamples.map(({ groupId }) => groupId));
  const trainingExamples = examples.filter(({ groupId }) => !testGroupIds.has(groupId));
  const model = await trainModel(trainingExamples, { seed });
  return CONDITIONS.map(({ field }) =>
    testExamples.map((example) => {
      const { label: predictedLabel, confidence } = predictLabel(model, example[field]);
      return { label: example.label, predictedLabel, confidence };
    }),
  );
}

async function measureCrossValidation(examples, seed) {
  const foldPredictions = [];
  const folds = splitIntoFolds(examples, { foldCount: FOLD_COUNT, random: createRandom(seed) });
  for (const fold of folds) foldPredictions.push(await predictHeldOut(examples, fold, seed));

  return CONDITIONS.flatMap(({ key, name, minMacroF1 }, conditionIndex) => {
    const predictions = foldPredictions.flatMap((byCondition) => byCondition[conditionIndex]);
    return [
      {
        key: `${key}MacroF1`,
        label: `${name}: macro-F1`,
        value: getMacroF1(predictions),
        minimum: minMacroF1,
      },
      {
        key: `${key}CalibrationError`,
        label: `${name}: expected calibration error`,
        value: getExpectedCalibrationError(predictions),
        maximum: MAX_CALIBRATION_ERROR,
      },
      ...SOURCE_LABELS.map((label) => ({
        key: `${key}Confusion.${label}`,
        label: `${name}: ${label} guessed as ${SOURCE_LABELS.join(',')}`,
        value: SOURCE_LABELS.map((guess) => countPredictions(predictions, label, guess)),
      })),
    ];
  });
}

async function measureLeftOutDataset(examples, dataset, seed) {
  const testExamples = examples.filter((example) => example.dataset === dataset);
  const [directPredictions] = await predictHeldOut(examples, testExamples, seed);
  return SOURCE_LABELS.flatMap((label) => {
    const predictions = directPredictions.filter((prediction) => prediction.label === label);
    if (predictions.length === 0) return [];
    return {
      key: `leftOutRecall.${dataset}.${label}`,
      label: `${dataset} left out: recall of ${predictions.length} ${label} clips`,
      value: getRecall(predictions),
      unit: '%',
    };
  });
}

export const section = {
  name: 'source',
  title: `the source guess, in ${FOLD_COUNT}-fold cross-validation by group`,
  requiresData: true,
  async measureMetrics({ dataDirectory, seed }) {
    const examples = await buildExamples({ dataDirectory, seed });
    const metrics = await measureCrossValidation(examples, seed);
    for (const dataset of new Set(examples.map((example) => example.dataset))) {
      metrics.push(...(await measureLeftOutDataset(examples, dataset, seed)));
    }
    return metrics;
  },
};
