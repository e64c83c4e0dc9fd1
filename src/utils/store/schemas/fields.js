import * as v from 'valibot';

import { OCTAVE_CENTRES_HZ } from '../../acoustics/bands';
import { POSITIONS } from '../../acoustics/weakPoint';

// Each field is one v.custom predicate. A v.pipe costs several calls per value, which without a
// JIT doubles the time to load a full store.

export const MAX_CALIBRATION_OFFSET_DB = 20;

// An id is part of a route's path, so it is limited to URL-safe characters.
const ID_PATTERN = /^[\w-]{1,40}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

function isNumberArray(value) {
  return Array.isArray(value) && value.every(Number.isFinite);
}

export function createRangeField(minimum, maximum) {
  return v.custom(
    (value) => typeof value === 'number' && value >= minimum && value <= maximum,
    `Expected a number from ${minimum} to ${maximum}`,
  );
}

export const numberField = v.custom(Number.isFinite, 'Expected a finite number');

export const numberArrayField = v.custom(isNumberArray, 'Expected an array of finite numbers');

export const bandsField = v.custom(
  (bands) => isNumberArray(bands) && bands.length === OCTAVE_CENTRES_HZ.length,
  `Expected ${OCTAVE_CENTRES_HZ.length} finite octave levels`,
);

export const idField = v.custom(
  (value) => typeof value === 'string' && ID_PATTERN.test(value),
  `Expected an id that matches ${ID_PATTERN}`,
);

// assertRecordsValid checks that it equals a parent's id, which has passed idField.
export const parentIdField = v.string();

export const timestampField = v.custom(
  (value) =>
    typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value)),
  'Expected an ISO timestamp with a time zone',
);

export const calibrationOffsetField = createRangeField(
  -MAX_CALIBRATION_OFFSET_DB,
  MAX_CALIBRATION_OFFSET_DB,
);

export const positionField = v.picklist(POSITIONS);
