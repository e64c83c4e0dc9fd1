import { object, string } from 'yup';

import { isWithinTextLimit, PROPERTY_TEXT_LIMITS } from '../store/schemas/property';

function createTextField(limit) {
  return string()
    .trim()
    .test('length', `Use at most ${limit} characters.`, (text = '') =>
      isWithinTextLimit(text, limit),
    );
}

export const propertyFormSchema = object({
  name: createTextField(PROPERTY_TEXT_LIMITS.name).required('Enter a name for the property.'),
  roomLabel: createTextField(PROPERTY_TEXT_LIMITS.roomLabel),
  notes: createTextField(PROPERTY_TEXT_LIMITS.notes),
});

/** Returns "Viewing N" with the first N after the property count that no property uses. */
export function suggestPropertyName(properties) {
  const usedNames = new Set(properties.map(({ name }) => name));
  let number = properties.length + 1;
  while (usedNames.has(`Viewing ${number}`)) number++;
  return `Viewing ${number}`;
}
