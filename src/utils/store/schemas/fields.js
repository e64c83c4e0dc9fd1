import * as v from 'valibot';

import { OCTAVE_CENTRES_HZ } from '../../acoustics/bands';
import { POSITIONS } from '../../acoustics/weakPoint';

export const MAX_CALIBRATION_OFFSET_DB = 20;

export function createRangeField(minimum, maximum) {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

// One schema call per field keeps validation of a full store quick without a JIT.
export const numberField = v.custom(Number.isFinite, 'Expected a finite number');

export const bandsField = v.custom(
  (bands) =>
    Array.isArray(bands) &&
    bands.length === OCTAVE_CENTRES_HZ.length &&
    bands.every(Number.isFinite),
  `Expected ${OCTAVE_CENTRES_HZ.length} finite octave levels`,
);

// An id is part of a route's path, so it is limited to URL-safe characters.
export const idField = v.pipe(v.string(), v.regex(/^[\w-]{1,40}$/));

export const timestampField = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text)), 'Expected a valid date'),
  v.isoTimestamp(),
);

export const calibrationOffsetField = createRangeField(
  -MAX_CALIBRATION_OFFSET_DB,
  MAX_CALIBRATION_OFFSET_DB,
);

export const positionField = v.picklist(POSITIONS);
