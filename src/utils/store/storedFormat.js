import { assertRecordsValid } from './records';
import { StorageError } from './storageError';

export const FORMAT_VERSION = 1;

export function serializeRecords(records) {
  return JSON.stringify({ version: FORMAT_VERSION, records });
}

/** Returns the valid records of a parsed `{ version, records }` document, or throws. */
export function readVersionedRecords(document) {
  const version = document?.version;
  if (Number.isInteger(version) && version > FORMAT_VERSION) {
    throw new StorageError('newerVersion', `version ${version} is newer than ${FORMAT_VERSION}`);
  }
  if (version !== FORMAT_VERSION) {
    throw new StorageError('corrupt', `version ${version} is not a known format version`);
  }
  assertRecordsValid(document.records);
  return document.records;
}

export function parseRecords(text) {
  let document;
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw new StorageError('corrupt', `Stored text is not JSON: ${error.message}`);
  }
  return readVersionedRecords(document);
}
