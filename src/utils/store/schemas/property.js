import * as v from 'valibot';

import { idField, timestampField } from './fields';

// Limits in Unicode code points, so that an emoji counts once.
export const PROPERTY_TEXT_LIMITS = { name: 60, roomLabel: 40, notes: 500 };

export function isWithinTextLimit(text, limit) {
  return text.length <= limit || (text.length <= 2 * limit && [...text].length <= limit);
}

function createTextField(limit) {
  return v.pipe(
    v.string(),
    v.check((text) => isWithinTextLimit(text, limit), `Expected at most ${limit} characters`),
  );
}

export const propertySchema = v.strictObject({
  id: idField,
  name: v.pipe(createTextField(PROPERTY_TEXT_LIMITS.name), v.nonEmpty()),
  roomLabel: createTextField(PROPERTY_TEXT_LIMITS.roomLabel),
  notes: createTextField(PROPERTY_TEXT_LIMITS.notes),
  createdAt: timestampField,
  updatedAt: timestampField,
});
