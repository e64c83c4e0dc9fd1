import * as v from 'valibot';

import { COUNTERMEASURES } from '../../acoustics/countermeasures';
import {
  bandsField,
  calibrationOffsetField,
  createRangeField,
  idField,
  numberField,
  parentIdField,
  positionField,
  timestampField,
} from './fields';

const MAX_READING_SEC = 3600;

const readingSchema = v.strictObject({
  laeqDb: numberField,
  bands: bandsField,
  durationSec: createRangeField(1, MAX_READING_SEC),
  calibrationOffsetDb: calibrationOffsetField,
  spreadDb: numberField,
  correlationSec: createRangeField(1, MAX_READING_SEC),
});

function hasConsistentResult({ before, after, beforeDb, afterDb, actualDeltaDb, uncertaintyDb }) {
  const resultFields = [afterDb, actualDeltaDb, uncertaintyDb];
  return after
    ? ![before, beforeDb, ...resultFields].includes(null)
    : resultFields.every((value) => value === null);
}

// Levels are raw and a positive delta is a drop. `before` is null until a position that the
// diagnosis skipped is recorded, and `after` is null while the verification waits.
export const verificationSchema = v.pipe(
  v.strictObject({
    id: idField,
    diagnosisId: parentIdField,
    countermeasureId: v.picklist(COUNTERMEASURES.map(({ id }) => id)),
    position: positionField,
    createdAt: timestampField,
    predictedDeltaDb: v.nullable(numberField),
    isBeforeOriginal: v.boolean(),
    before: v.nullable(readingSchema),
    after: v.nullable(readingSchema),
    beforeDb: v.nullable(numberField),
    afterDb: v.nullable(numberField),
    actualDeltaDb: v.nullable(numberField),
    uncertaintyDb: v.nullable(numberField),
  }),
  v.check(hasConsistentResult, 'Expected the result fields to be set exactly when after is set'),
);
