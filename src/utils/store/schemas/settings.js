import * as v from 'valibot';

import { calibrationOffsetField, createRangeField, timestampField } from './fields';

const hourField = v.pipe(createRangeField(0, 23), v.integer());

export const settingsSchema = v.pipe(
  v.strictObject({
    calibrationOffsetDb: calibrationOffsetField,
    calibratedAt: v.nullable(timestampField),
    dayStartHour: hourField,
    nightStartHour: hourField,
  }),
  v.check(
    ({ dayStartHour, nightStartHour }) => dayStartHour !== nightStartHour,
    'Expected dayStartHour to differ from nightStartHour',
  ),
);

export const DEFAULT_SETTINGS = {
  calibrationOffsetDb: 0,
  calibratedAt: null,
  dayStartHour: 6,
  nightStartHour: 22,
};
