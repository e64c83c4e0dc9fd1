import { assertRecordsValid, EMPTY_RECORDS } from './records';
import { StorageError } from './storageError';
import { parseRecords, serializeRecords } from './storedFormat';

export const STORAGE_KEY = 'hushgrade';

// Android cannot read an AsyncStorage row of more than about 2 MB.
export const MAX_STORED_BYTE_COUNT = 1_800_000;

export function getUtf8ByteCount(text) {
  return new TextEncoder().encode(text).length;
}

/**
 * Returns the text to store for `records`, or throws if they are invalid or too large. A change
 * that shrinks `storedText` passes at any size, so deleting always works.
 */
export function encodeRecords(records, { storedRecords, storedText }) {
  assertRecordsValid(records, storedRecords);
  const text = serializeRecords(records);
  const byteCount = getUtf8ByteCount(text);
  if (byteCount > MAX_STORED_BYTE_COUNT && byteCount > getUtf8ByteCount(storedText)) {
    throw new StorageError('storageFull', `${byteCount} bytes exceed ${MAX_STORED_BYTE_COUNT}`);
  }
  return text;
}

/**
 * The redux-persist engine. By default redux-persist overwrites stored data after a failed read
 * and hides a failed write, so this engine refuses to write until `load` has succeeded and
 * reports the outcome of each write.
 */
export function createPersistEngine(storage) {
  let storedRecords = null;
  let storedText = '';
  let lastWriteError = null;

  async function load() {
    const text = await storage.getItem(STORAGE_KEY).catch((error) => {
      throw new StorageError('readFailed', `storage.getItem failed: ${error.message}`);
    });
    storedRecords = text === null ? EMPTY_RECORDS : parseRecords(text);
    storedText = text ?? '';
  }

  async function writeRecords(records) {
    if (storedRecords === null) throw new StorageError('writeFailed', 'No load has succeeded');
    if (records === storedRecords) return;
    const text = encodeRecords(records, { storedRecords, storedText });
    await storage.setItem(STORAGE_KEY, text).catch((error) => {
      throw new StorageError('writeFailed', `storage.setItem failed: ${error.message}`);
    });
    storedRecords = records;
    storedText = text;
  }

  return {
    load,
    getLastWriteError: () => lastWriteError,
    getItem: async () => ({ staged: storedRecords }),
    async setItem(key, { staged }) {
      lastWriteError = await writeRecords(staged).then(
        () => null,
        (error) => error,
      );
    },
  };
}
