import { createCalibrationFormSchema } from './calibrationForm';

const RANGE_MESSAGE = 'Reading too far from device level; check your meter and sound source.';

const validateEntry = (text) => createCalibrationFormSchema(52).validateSync({ referenceDb: text });

test.each([
  ['32', 32],
  ['72', 72],
  ['55,5', 55.5],
])('accepts "%s" over a raw 52 dB', (text, referenceDb) => {
  expect(validateEntry(text)).toEqual({ referenceDb });
});

test.each([
  ['31.9', RANGE_MESSAGE],
  ['72.1', RANGE_MESSAGE],
  ['9'.repeat(400), RANGE_MESSAGE],
  ['5 5', 'Enter one number, such as 55.5.'],
  [' ', 'Enter the reading from your meter.'],
])('refuses entry %# with its reason', (text, message) => {
  expect(() => validateEntry(text)).toThrow(message);
});
