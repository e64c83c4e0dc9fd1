import * as fc from 'fast-check';
import Papa from 'papaparse';

import { addVerification, addWallTest, createRecords } from '../../../tests/support/exportFixtures';
import { createRecordsArbitrary } from '../../../tests/support/recordsArbitrary';
import { buildDiagnosisViews } from '../store/diagnosisViews';
import { buildReadingsCsv } from './readingsCsv';

const buildCsv = (records) => buildReadingsCsv(buildDiagnosisViews(records));
const parseCsv = (records) =>
  Papa.parse(buildCsv(records), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  });
const getRows = (records) => parseCsv(records).data;

test('starts with a byte-order mark and ends its lines with CRLF', () => {
  expect(buildCsv(createRecords())).toMatch(/^\uFEFF"Property",[^\n]*"Notes"\r\n/);
});

test('has a row for each position, the knock and the clap', () => {
  expect(getRows(createRecords()).map((row) => row.Where || row.Measurement)).toEqual([
    'Room centre',
    'By the window',
    'Neighbour wall',
    'By the door',
    'Knock',
    'Clap',
  ]);
});

test('adds the calibration of the diagnosis to the level and the bands', () => {
  const [raw] = getRows(createRecords());
  const [calibrated] = getRows(createRecords({ calibrationOffsetDb: -2.5 }));
  expect(calibrated).toMatchObject({ 'Level (dBA)': '35.5', 'Calibration included (dB)': '-2.5' });
  expect(calibrated['500 Hz (dBA)'] - raw['500 Hz (dBA)']).toBeCloseTo(-2.5);
});

test('writes a negative number bare', () => {
  expect(buildCsv(createRecords({ calibrationOffsetDb: -2.5 }))).toContain(',10,-2.5,');
});

test('has only the Before of a verification that waits', () => {
  const rows = getRows(addVerification(createRecords(), { extraDropDb: undefined }));
  expect(rows.at(-1)).toMatchObject({
    Measurement: 'Before',
    Detail: 'Gap tape',
    'Level (dBA)': '46',
  });
});

test.each([
  [false, '45'],
  [true, 'at least 45'],
])('writes a wall test’s band with isLowerBound %s as %j', (isLowerBound, expectedCell) => {
  const rows = getRows(addWallTest(createRecords(), { id: 'test', isLowerBound }));
  expect(rows.at(-1)['Blocked at 500 Hz (dB)']).toBe(expectedCell);
});

test.each(['<img src=x>', 'a "b", c', 'a\nb', 'a;b', 'メゾン高円寺 🏠', '302', '2F'])(
  'keeps the text %j as it is',
  (text) => {
    const [row] = getRows(createRecords({ name: text, roomLabel: text, notes: text }));
    expect(row).toMatchObject({ Property: text, Room: text, Notes: text });
  },
);

test.each([
  '=1+1',
  '+1',
  '-1',
  '@A1',
  ' =1',
  '\tx',
  '=1\n+1',
  '＝1+1',
  '3-12-5',
  '0301',
  '1/2',
  '1e5',
])('marks %j as text with an apostrophe', (text) => {
  const [row] = getRows(createRecords({ name: text, roomLabel: text, notes: text }));
  expect([row.Property, row.Room, row.Notes]).toEqual(Array(3).fill(`'${text}`));
});

test('gives every row all columns and no formula, whatever the data', () => {
  fc.assert(
    fc.property(createRecordsArbitrary(), (records) => {
      const { data, errors } = parseCsv(records);
      expect(errors).toEqual([]);
      const cells = data.flatMap(Object.values);
      expect(cells.filter((cell) => /^[=+@-]/.test(cell) && Number.isNaN(Number(cell)))).toEqual(
        [],
      );
    }),
    { numRuns: 40 },
  );
});
