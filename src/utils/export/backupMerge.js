import { updateSettings } from '../store/changes';
import { encodeRecords } from '../store/persistEngine';
import { COLLECTION_NAMES, DIAGNOSIS_CHILD_COLLECTION_NAMES } from '../store/records';
import { DEFAULT_SETTINGS } from '../store/schemas/settings';
import { StorageError } from '../store/storageError';
import { getSurfaceKey } from './backupFile';

function isDeepEqual(first, second) {
  if (first === second) return true;
  if (![first, second].every((value) => value !== null && typeof value === 'object')) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isDeepEqual(first[key], second[key]))
  );
}

/** Returns, by collection, whether a backup's record with an unknown id may join `records`. */
function createAdditionRules(records) {
  const diagnosisIds = new Set(records.diagnoses.map(({ id }) => id));
  const mappedSurfaceKeys = new Set([...records.soundMaps, ...records.hotspots].map(getSurfaceKey));
  const isOfNewDiagnosis = ({ diagnosisId }) => !diagnosisIds.has(diagnosisId);
  const isOfUnmappedSurface = (record) => !mappedSurfaceKeys.has(getSurfaceKey(record));
  return {
    // A score is derived from the readings and the knock, so they arrive only together with it.
    positionReadings: isOfNewDiagnosis,
    knockResults: isOfNewDiagnosis,
    // Hotspots are located on their own map, so they arrive only together with it.
    soundMaps: isOfUnmappedSurface,
    hotspots: isOfUnmappedSurface,
  };
}

// Saving a diagnosis moves its property's updatedAt, which is no difference to report.
function isSameRecord(storedRecord, backupRecord) {
  const { updatedAt } = storedRecord;
  return isDeepEqual(storedRecord, updatedAt ? { ...backupRecord, updatedAt } : backupRecord);
}

/** Splits the backup's collection `name` into records to add, and records that conflict. */
function compareCollection(name, { records, backupRecords, canAdd = () => true }) {
  const storedById = new Map(records[name].map((record) => [record.id, record]));
  const additions = [];
  const conflicts = [];
  for (const record of backupRecords[name]) {
    const storedRecord = storedById.get(record.id);
    if (!storedRecord) {
      (canAdd(record) ? additions : conflicts).push(record);
    } else if (storedRecord.diagnosisId !== record.diagnosisId) {
      throw new StorageError('corrupt', `${name} ${record.id} belongs to another diagnosis`);
    } else if (!isSameRecord(storedRecord, record)) {
      conflicts.push(record);
    }
  }
  return { additions, conflicts };
}

function listConflictingProperties(records, comparisons) {
  const diagnosisIds = new Set([
    ...comparisons.diagnoses.conflicts.map(({ id }) => id),
    ...DIAGNOSIS_CHILD_COLLECTION_NAMES.flatMap((name) =>
      comparisons[name].conflicts.map(({ diagnosisId }) => diagnosisId),
    ),
  ]);
  const propertyIds = new Set([
    ...comparisons.properties.conflicts.map(({ id }) => id),
    ...records.diagnoses.filter(({ id }) => diagnosisIds.has(id)).map((item) => item.propertyId),
  ]);
  return records.properties.filter(({ id }) => propertyIds.has(id));
}

/** Returns the backup's day and night hours if only the backup has chosen any, or null. */
function getRestoredHours(settings, backupSettings) {
  const getHours = ({ dayStartHour, nightStartHour }) => ({ dayStartHour, nightStartHour });
  const hasDefaultHours = (value) => isDeepEqual(getHours(value), getHours(DEFAULT_SETTINGS));
  return hasDefaultHours(settings) && !hasDefaultHours(backupSettings)
    ? getHours(backupSettings)
    : null;
}

/**
 * Merges `backupRecords` into `records` by id. Every stored record and the calibration stay as
 * they are. Returns the merged `records`, the `addedCounts` by collection, the `restoredHours`,
 * `hasAdditions`, and the `conflictingProperties`, of which the backup has another version.
 */
export function mergeBackup(records, backupRecords) {
  const additionRules = createAdditionRules(records);
  const mapCollections = (getValue) =>
    Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)]));
  const comparisons = mapCollections((name) =>
    compareCollection(name, { records, backupRecords, canAdd: additionRules[name] }),
  );
  const addedCounts = mapCollections((name) => comparisons[name].additions.length);
  const restoredHours = getRestoredHours(records.settings, backupRecords.settings);
  return {
    records: {
      ...updateSettings(records, restoredHours),
      ...mapCollections((name) => [...records[name], ...comparisons[name].additions]),
    },
    addedCounts,
    restoredHours,
    hasAdditions: restoredHours !== null || Object.values(addedCounts).some(Boolean),
    conflictingProperties: listConflictingProperties(records, comparisons),
  };
}

/** Throws a "storageFull" StorageError if the store would refuse `records`. */
export function assertRecordsFit(records) {
  // Naming records as storedRecords skips a second check of their schemas.
  encodeRecords(records, { storedRecords: records, storedText: '' });
}
