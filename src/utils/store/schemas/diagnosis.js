import * as v from 'valibot';

import { GRADES } from '../../acoustics/score';
import {
  bandsField,
  calibrationOffsetField,
  createRangeField,
  idField,
  numberArrayField,
  numberField,
  parentIdField,
  positionField,
  timestampField,
} from './fields';

export const diagnosisSchema = v.strictObject({
  id: idField,
  propertyId: parentIdField,
  createdAt: timestampField,
  status: v.picklist(['draft', 'complete']),
  score: v.nullable(v.pipe(createRangeField(0, 100), v.integer())),
  grade: v.nullable(v.picklist(GRADES)),
  weakPoint: v.picklist(['window', 'wall', 'door', 'unknown']),
  wallClass: v.picklist(['heavy', 'standard', 'light', 'unmeasured']),
  rt60Sec: v.nullable(numberField),
  isRt60Approximate: v.boolean(),
  reverbClass: v.picklist(['dead', 'normal', 'live', 'unmeasured']),
  calibrationOffsetDb: calibrationOffsetField,
});

export const positionReadingSchema = v.strictObject({
  id: idField,
  diagnosisId: parentIdField,
  position: positionField,
  laeqDb: numberField,
  bands: bandsField,
  durationSec: numberField,
  // The 1 s levels, from which a verification estimates this reading's uncertainty.
  secondLevelsDb: v.pipe(numberArrayField, v.minLength(2)),
  calibrationOffsetDb: calibrationOffsetField,
});

export const knockResultSchema = v.strictObject({
  id: idField,
  diagnosisId: parentIdField,
  peakDb: numberField,
  decayMs: v.nullable(numberField),
  lowBandRatio: createRangeField(0, 1),
  valid: v.boolean(),
});
