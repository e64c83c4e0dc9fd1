import { createRandom } from '../../dev/signals/random';
import { getExpectedCalibrationError, getMacroF1, splitIntoFolds } from './evaluation';
import { SOURCE_LABELS } from './sampler';

test('puts each group into exactly one fold, even a group of several classes', () => {
  const examples = Array.from({ length: 60 }, (_, index) => ({
    label: SOURCE_LABELS[index % 5],
    groupId: index % 13,
  }));
  const folds = splitIntoFolds(examples, { foldCount: 4, random: createRandom(1) });
  const groupIds = folds.flatMap((fold) => [...new Set(fold.map(({ groupId }) => groupId))]);
  expect([folds.flat().length, groupIds.length]).toEqual([60, 13]);
});

test('macro-F1 counts an error against both of its classes', () => {
  const predictions = [
    ...SOURCE_LABELS.map((label) => ({ label, predictedLabel: label })),
    { label: 'speech', predictedLabel: 'music' },
  ];
  expect(getMacroF1(predictions)).toBeCloseTo((3 + 2 * (2 / 3)) / 5);
});

test('over- and underconfidence in different bins do not cancel', () => {
  const predictions = [
    { label: 'music', predictedLabel: 'music', confidence: 0.5 },
    { label: 'music', predictedLabel: 'other', confidence: 1 },
  ];
  expect(getExpectedCalibrationError(predictions)).toBeCloseTo(0.75);
});
