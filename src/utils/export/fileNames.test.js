import { createFileName } from './fileNames';

const epochMs = new Date(2027, 0, 9, 12).getTime();

test.each([
  ['メゾン高円寺 302', 'Hushgrade メゾン高円寺 302 2027-01-09.pdf'],
  ['../a\\b: 50% <c>?\n#1', 'Hushgrade .. a b 50 c 1 2027-01-09.pdf'],
  ['///', 'Hushgrade 2027-01-09.pdf'],
  ['🏠'.repeat(60), `Hushgrade ${'🏠'.repeat(40)} 2027-01-09.pdf`],
])('names the file of %j', (subject, expectedName) => {
  expect(createFileName({ subject, epochMs, extension: 'pdf' })).toBe(expectedName);
});
