import { calculateCalibrationOffsetDb, findCalibrationFault } from './calibration';

const STEADY_READING = {
  laeqDb: 52,
  secondLevelsDb: [51.2, 52, 52.8, 52, 52],
  isDisturbed: false,
  isOverloaded: false,
};

test.each([
  [null, {}],
  [null, { laeqDb: 35 }],
  ['tooQuiet', { laeqDb: 34.9 }],
  ['unsteady', { secondLevelsDb: [51, 52, 53.1, 52, 52] }],
  ['unsteady', { isDisturbed: true }],
  ['overloaded', { isOverloaded: true }],
])('finds the fault %s in a reading with %j', (expected, fields) => {
  expect(findCalibrationFault({ ...STEADY_READING, ...fields })).toBe(expected);
});

test('the offset is the reference less the raw level, to 0.1 dB', () => {
  expect(calculateCalibrationOffsetDb({ referenceDb: 55, rawLevelDb: 58.26 })).toBe(-3.3);
});
