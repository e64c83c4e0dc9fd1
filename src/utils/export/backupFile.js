import * as v from 'valibot';

import { evaluateDiagnosis } from '../acoustics/diagnosis';
import { buildDiagnosisViews } from '../store/diagnosisViews';
import { convertToDraft } from '../store/draft';
import { timestampField } from '../store/schemas/fields';
import { StorageError } from '../store/storageError';
import { FORMAT_VERSION, readVersionedRecords } from '../store/storedFormat';

const BACKUP_FORMAT = 'hushgrade-backup';

export const MAX_BACKUP_BYTE_COUNT = 5_000_000;

export function getSurfaceKey({ diagnosisId, surface }) {
  return `${diagnosisId} ${surface}`;
}

// The fields that are unique within one diagnosis, besides the id.
const UNIQUE_KEYS = {
  positionReadings: ({ diagnosisId, position }) => `${diagnosisId} ${position}`,
  knockResults: ({ diagnosisId }) => diagnosisId,
  soundMaps: getSurfaceKey,
};

/** The text is not indented, which keeps a full store well under MAX_BACKUP_BYTE_COUNT. */
export function serializeBackup(records, createdAt) {
  return JSON.stringify({ format: BACKUP_FORMAT, version: FORMAT_VERSION, createdAt, records });
}

function parseDocument(text) {
  // trim also removes a byte-order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch (error) {
    const code = json === '' || json.startsWith('{') ? 'truncated' : 'foreign';
    throw new StorageError(code, `The backup is not JSON: ${error.message}`);
  }
}

function assertKeysUnique(records) {
  for (const [name, getKey] of Object.entries(UNIQUE_KEYS)) {
    if (new Set(records[name].map(getKey)).size !== records[name].length) {
      throw new StorageError('corrupt', `${name} has two records for one measurement`);
    }
  }
}

// A change to evaluateDiagnosis therefore needs a new FORMAT_VERSION and a migration.
function assertResultsMatchReadings(records) {
  for (const diagnosis of buildDiagnosisViews(records)) {
    const expectedFields = Object.entries(evaluateDiagnosis(convertToDraft(diagnosis)));
    const mismatch = expectedFields.find(([name, value]) => diagnosis[name] !== value);
    if (mismatch) {
      const message = `${mismatch[0]} of diagnosis ${diagnosis.id} should be ${mismatch[1]}`;
      throw new StorageError('corrupt', message);
    }
  }
}

/**
 * Returns `{ createdAt, records }` once the whole of `text` is valid. Otherwise throws a
 * StorageError whose code is "truncated", "foreign", "newerVersion" or "corrupt".
 */
export function parseBackup(text) {
  const document = parseDocument(text);
  if (document?.format !== BACKUP_FORMAT) {
    throw new StorageError('foreign', `format is not "${BACKUP_FORMAT}"`);
  }
  const records = readVersionedRecords(document);
  if (!v.is(timestampField, document.createdAt)) {
    throw new StorageError('corrupt', 'createdAt is not an ISO timestamp');
  }
  assertKeysUnique(records);
  assertResultsMatchReadings(records);
  return { createdAt: document.createdAt, records };
}
