import { number, object } from 'yup';

import { calculateCalibrationOffsetDb } from '../acoustics/calibration';
import { MAX_CALIBRATION_OFFSET_DB } from '../store/schemas/fields';
import { parseTypedLevelDb } from './typedNumber';

/** Returns the schema of the calibration entry. It casts the typed `referenceDb` to a number. */
export function createCalibrationFormSchema(rawLevelDb) {
  const isWithinRange = (referenceDb) =>
    Math.abs(calculateCalibrationOffsetDb({ referenceDb, rawLevelDb })) <=
    MAX_CALIBRATION_OFFSET_DB;
  return object({
    referenceDb: number()
      // Yup's own cast removes whitespace, which would read "5 5" as 55.
      .transform((_, text) => (text.trim() ? (parseTypedLevelDb(text) ?? NaN) : undefined))
      .typeError('Enter one number, such as 55.5.')
      .required('Enter the reading from your meter.')
      .test(
        'range',
        'Reading too far from device level; check your meter and sound source.',
        isWithinRange,
      ),
  });
}
