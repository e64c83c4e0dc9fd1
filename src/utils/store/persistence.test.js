import * as fc from 'fast-check';

import { createFakeClock } from '../../../dev/fakes/clock';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { addSampleDiagnosis } from '../../../dev/sampleRecords';
import { CONCRETE_ROOM } from '../../../dev/scenarios/rooms';
import versionOneBackup from '../../../tests/support/backup-v1.json';
import { updateSettings, upsertRecord } from './changes';
import { createStore } from './createStore';
import { deleteDiagnosis } from './diagnosisActions';
import { MAX_STORED_BYTE_COUNT, STORAGE_KEY } from './persistEngine';
import { commitChange, loadRecords } from './persistence';
import { deleteProperty } from './propertyActions';
import { EMPTY_RECORDS } from './records';
import { selectLoadErrorCode, selectRecords } from './selectors';
import { parseRecords, serializeRecords } from './storedFormat';

const createAddDiagnosisChange = (id) => (records) =>
  addSampleDiagnosis(records, { id, name: id, room: CONCRETE_ROOM });
const RECORDS = createAddDiagnosisChange('flat')(EMPTY_RECORDS);
const RECORDS_TEXT = serializeRecords(RECORDS);

async function openStore({ storedText = RECORDS_TEXT, ...behaviour } = {}) {
  const clock = createFakeClock();
  const storage = createFakeStorage({ clock, initialItems: { [STORAGE_KEY]: storedText } });
  Object.assign(storage.behaviour, behaviour);
  const store = createStore({ storage, clock });
  await clock.advanceTime(0);
  return {
    ...store,
    clock,
    storage,
    getRecords: () => selectRecords(store.getState()),
    getStoredText: () => storage.items.get(STORAGE_KEY),
  };
}

function createPropertiesOfSize(byteCount) {
  // Each "あ" is three bytes of UTF-8 but one UTF-16 unit.
  const property = { ...RECORDS.properties[0], notes: 'あ'.repeat(500) };
  const propertyCount = Math.ceil(byteCount / Buffer.byteLength(JSON.stringify(property)));
  return Array.from({ length: propertyCount }, (_, index) => ({
    ...property,
    id: `property-${String(index).padStart(4, '0')}`,
  }));
}

describe('loading', () => {
  test('a read that takes 6 s loses nothing', async () => {
    const store = await openStore({ readDelayMs: 6000 });
    await store.clock.advanceTime(6000);
    expect(store.getRecords()).toEqual(RECORDS);
  });

  test('data stored in format version 1 loads unchanged', async () => {
    const { records } = versionOneBackup;
    const store = await openStore({ storedText: JSON.stringify({ version: 1, records }) });
    expect(store.getRecords()).toEqual(records);
  });

  test('a load writes nothing', async () => {
    const store = await openStore();
    await store.dispatch(commitChange((records) => records));
    expect(store.storage.getWriteCount()).toBe(0);
  });

  test('a retry after a rejected read loads everything', async () => {
    const store = await openStore({ readFailureCount: 1 });
    await store.dispatch(loadRecords());
    expect(store.getRecords()).toEqual(RECORDS);
  });

  const UNREADABLE_CASES = [
    ['a rejected read', { readFailureCount: 1 }, 'readFailed'],
    ['JSON cut in half', { storedText: RECORDS_TEXT.slice(0, RECORDS_TEXT.length / 2) }, 'corrupt'],
    ['empty text', { storedText: '' }, 'corrupt'],
    [
      'a null level',
      { storedText: RECORDS_TEXT.replace('"laeqDb":33,', '"laeqDb":null,') },
      'corrupt',
    ],
    [
      'an orphan record',
      { storedText: serializeRecords({ ...RECORDS, properties: [] }) },
      'corrupt',
    ],
    [
      'a newer version',
      { storedText: RECORDS_TEXT.replace('"version":1', '"version":2') },
      'newerVersion',
    ],
  ];

  test.each(UNREADABLE_CASES)('%s is reported by its cause', async (_, options, expectedCode) => {
    const store = await openStore(options);
    expect(selectLoadErrorCode(store.getState())).toBe(expectedCode);
  });

  test.each(UNREADABLE_CASES)('after %s nothing can be written', async (_, options) => {
    const store = await openStore(options);
    await expect(
      store.dispatch(commitChange(createAddDiagnosisChange('other'))),
    ).rejects.toMatchObject({
      code: 'writeFailed',
    });
    expect(store.storage.getWriteCount()).toBe(0);
  });
});

describe('commitChange', () => {
  test('shows a change only once it is written', async () => {
    const store = await openStore({ writeDelayMs: 100 });
    store.dispatch(commitChange(createAddDiagnosisChange('other')));
    await store.clock.advanceTime(99);
    expect(store.getRecords().properties).toHaveLength(1);
    await store.clock.advanceTime(1);
    expect(store.getRecords().properties).toHaveLength(2);
  });

  test('refuses a non-finite level', async () => {
    const store = await openStore();
    const reading = { ...RECORDS.positionReadings[0], laeqDb: -Infinity };
    const change = store.dispatch(
      commitChange((records) => upsertRecord(records, 'positionReadings', reading)),
    );
    await expect(change).rejects.toThrow('positionReadings.0.laeqDb');
  });

  test('refuses to grow past the limit in UTF-8 bytes', async () => {
    const store = await openStore();
    const properties = [...RECORDS.properties, ...createPropertiesOfSize(MAX_STORED_BYTE_COUNT)];
    const change = store.dispatch(commitChange((records) => ({ ...records, properties })));
    await expect(change).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('deletes from a store that is over the limit', async () => {
    const properties = createPropertiesOfSize(MAX_STORED_BYTE_COUNT + 50_000);
    const store = await openStore({
      storedText: serializeRecords({ ...EMPTY_RECORDS, properties }),
    });
    await store.dispatch(deleteProperty(properties[0].id));
    expect(parseRecords(store.getStoredText()).properties).toHaveLength(properties.length - 1);
  });

  test('deletes a property and all its records in one write', async () => {
    const store = await openStore();
    await store.dispatch(deleteProperty('flat-property'));
    expect(store.getStoredText()).toBe(serializeRecords(EMPTY_RECORDS));
    expect(store.storage.getWriteCount()).toBe(1);
  });

  test('keeps the confirmed records equal to storage through any overlapping changes and failures', async () => {
    const thunks = [
      commitChange(createAddDiagnosisChange('other')),
      commitChange((records) => updateSettings(records, { dayStartHour: 7 })),
      deleteDiagnosis('other'),
      deleteProperty('flat-property'),
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom(...thunks), { maxLength: 6 }),
        fc.nat(3),
        async (changes, writeFailureCount) => {
          const store = await openStore({ writeFailureCount });
          await Promise.allSettled(changes.map(store.dispatch));
          expect(parseRecords(store.getStoredText())).toEqual(store.getRecords());
        },
      ),
      { numRuns: 40 },
    );
  });
});
