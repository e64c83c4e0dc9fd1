import { propertyFormSchema, suggestPropertyName } from './propertyForm';

test.each([
  ['60 letters', 'a'.repeat(60), true],
  ['60 emoji', '🏠'.repeat(60), true],
  ['60 letters between spaces', ` ${'a'.repeat(60)} `, true],
  ['61 letters', 'a'.repeat(61), false],
  ['a full-width space', '\u3000', false],
])('validates a name of %s', (_, name, isExpectedValid) => {
  expect(propertyFormSchema.isValidSync({ name })).toBe(isExpectedValid);
});

test('the suggested name skips one that is in use', () => {
  expect(suggestPropertyName([{ name: 'Viewing 2' }])).toBe('Viewing 3');
});
