import * as fc from 'fast-check';

import { THIN_WALL_ROOM } from '../../../dev/scenarios/rooms';
import {
  addSoundMap,
  addVerification,
  addWallTest,
  createRecords,
  TIMESTAMP,
} from '../../../tests/support/exportFixtures';
import { createRecordsArbitrary } from '../../../tests/support/recordsArbitrary';
import { updateSettings, upsertRecord } from '../store/changes';
import { COLLECTION_NAMES, EMPTY_RECORDS } from '../store/records';
import { parseBackup, serializeBackup } from './backupFile';
import { mergeBackup } from './backupMerge';

const RECORDS = createRecords();

const serializeAndParse = (records) => parseBackup(serializeBackup(records, TIMESTAMP)).records;
const editProperty = (fields) =>
  upsertRecord(RECORDS, 'properties', { ...RECORDS.properties[0], ...fields });

function assertMergeProperty(checkMerge) {
  fc.assert(
    fc.property(createRecordsArbitrary('here'), createRecordsArbitrary('there'), checkMerge),
    { numRuns: 30 },
  );
}

test('backup then restore is the identity', () => {
  fc.assert(
    fc.property(createRecordsArbitrary(), (records) => {
      expect(mergeBackup(EMPTY_RECORDS, serializeAndParse(records)).records).toEqual(records);
    }),
    { numRuns: 60 },
  );
});

test('a second restore adds nothing', () => {
  assertMergeProperty((records, backupRecords) => {
    const merged = mergeBackup(records, backupRecords).records;
    expect(mergeBackup(merged, backupRecords)).toMatchObject({
      records: merged,
      hasAdditions: false,
    });
  });
});

test('a merge removes and replaces no record', () => {
  assertMergeProperty((records, backupRecords) => {
    const merged = mergeBackup(records, backupRecords).records;
    for (const name of COLLECTION_NAMES) {
      expect(merged[name].slice(0, records[name].length)).toEqual(records[name]);
    }
  });
});

test('a merge leaves one record for each measurement, and scores that match their readings', () => {
  assertMergeProperty((records, backupRecords) => {
    expect(() => serializeAndParse(mergeBackup(records, backupRecords).records)).not.toThrow();
  });
});

test('keeps this phone’s calibration, and the offset of each restored reading', () => {
  const backupRecords = updateSettings(createRecords({ calibrationOffsetDb: 5 }), {
    calibrationOffsetDb: 5,
    calibratedAt: TIMESTAMP,
  });
  const { records } = mergeBackup(EMPTY_RECORDS, backupRecords);
  expect(records.settings).toEqual(EMPTY_RECORDS.settings);
  expect(records.positionReadings.map((reading) => reading.calibrationOffsetDb)).toEqual([
    5, 5, 5, 5,
  ]);
});

test('keeps day and night hours that were chosen on this phone', () => {
  const records = updateSettings(RECORDS, { nightStartHour: 23 });
  const merge = mergeBackup(records, updateSettings(RECORDS, { dayStartHour: 8 }));
  expect(merge.records.settings).toEqual(records.settings);
});

describe('a diagnosis that is on both phones', () => {
  test('gains the maps, wall tests and verifications that it lacks', () => {
    const backupRecords = addVerification(
      addWallTest(addSoundMap(RECORDS, { id: 'map', surface: 'door' }), { id: 'test' }),
    );
    expect(mergeBackup(RECORDS, backupRecords)).toMatchObject({
      records: backupRecords,
      conflictingProperties: [],
    });
  });

  test.each([
    ['other readings', RECORDS, createRecords({ room: THIN_WALL_ROOM })],
    ['readings that this phone lacks', createRecords({ room: { positions: {} } }), RECORDS],
    ['another name', RECORDS, editProperty({ name: 'Renamed' })],
    [
      'another map of one surface',
      addSoundMap(RECORDS, { id: 'here', surface: 'door' }),
      addSoundMap(RECORDS, { id: 'there', surface: 'door' }),
    ],
    [
      'another state of one verification',
      addVerification(RECORDS, { extraDropDb: undefined }),
      addVerification(RECORDS),
    ],
  ])('is kept and reported when the backup has %s', (_, records, backupRecords) => {
    expect(mergeBackup(records, backupRecords)).toMatchObject({
      records,
      hasAdditions: false,
      conflictingProperties: [{ name: 'Maison' }],
    });
  });

  test('is no conflict when only updatedAt and the order of keys differ', () => {
    const { id, ...fields } = editProperty({ updatedAt: '2027-02-01T00:00:00.000Z' }).properties[0];
    const backupRecords = { ...RECORDS, properties: [{ ...fields, id }] };
    expect(mergeBackup(RECORDS, backupRecords).conflictingProperties).toEqual([]);
  });
});

test('refuses a reading whose id belongs to another diagnosis on this phone', () => {
  const backupRecords = createRecords({ id: 'b' });
  backupRecords.positionReadings[0].id = RECORDS.positionReadings[0].id;
  expect(() => mergeBackup(RECORDS, backupRecords)).toThrow('belongs to another diagnosis');
});
