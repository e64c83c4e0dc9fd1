import { readFileSync } from 'node:fs';

import { addFullDiagnosis, TIMESTAMP } from '../../../tests/support/exportFixtures';
import { EMPTY_RECORDS } from '../store/records';
import { parseBackup, serializeBackup } from './backupFile';

const RECORDS = addFullDiagnosis(EMPTY_RECORDS, { id: 'a', name: '高円寺 🏠', notes: 'a\r\nb' });
const TEXT = serializeBackup(RECORDS, TIMESTAMP);

function editBackup(applyEdit) {
  const document = JSON.parse(TEXT);
  applyEdit(document);
  return JSON.stringify(document);
}

function getErrorCode(text) {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    return error.code;
  }
}

test.each([
  ['no change', TEXT],
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['tab indentation', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['CRLF line ends', `${JSON.stringify(JSON.parse(TEXT), null, 4)}\n`.replaceAll('\n', '\r\n')],
])('reads the same records from a backup with %s', (_, text) => {
  expect(parseBackup(text)).toEqual({ createdAt: TIMESTAMP, records: RECORDS });
});

test('still reads a backup that version 1 wrote', () => {
  const text = readFileSync(require.resolve('../../../tests/support/backup-v1.json'), 'utf8');
  expect(parseBackup(text).records.diagnoses).toMatchObject([{ score: 85, grade: 'A' }]);
});

test.each([0, 1, 20, Math.floor(TEXT.length / 2), TEXT.length - 1])(
  'reports a backup cut to %i characters as truncated',
  (length) => {
    expect(getErrorCode(TEXT.slice(0, length))).toBe('truncated');
  },
);

test.each(['Property,Room\r\n', '%PDF-1.7', 'null', '[]', '{"version":1,"records":{}}'])(
  'reports %j as foreign',
  (text) => {
    expect(getErrorCode(text)).toBe('foreign');
  },
);

test('reports a newer version before it looks at the records', () => {
  const text = editBackup((document) => Object.assign(document, { version: 2, records: [] }));
  expect(getErrorCode(text)).toBe('newerVersion');
});

test.each([
  ['no date', (document) => delete document.createdAt],
  ['no records', (document) => delete document.records],
  ['a missing collection', ({ records }) => delete records.soundMaps],
  ['a level that is text', ({ records }) => (records.positionReadings[0].laeqDb = '38')],
  ['an orphan', ({ records }) => records.properties.pop()],
  ['a duplicate id', ({ records }) => records.hotspots.push(records.hotspots[0])],
  ['a score that disagrees with its readings', ({ records }) => (records.diagnoses[0].score = 99)],
  ['a score without its knock', ({ records }) => records.knockResults.pop()],
])('reports a backup with %s as corrupt', (_, applyEdit) => {
  expect(getErrorCode(editBackup(applyEdit))).toBe('corrupt');
});

test.each(['positionReadings', 'knockResults', 'soundMaps'])(
  'reports two %s for one measurement as corrupt',
  (name) => {
    const text = editBackup(({ records }) => records[name].push({ ...records[name][0], id: 'x' }));
    expect(getErrorCode(text)).toBe('corrupt');
  },
);
