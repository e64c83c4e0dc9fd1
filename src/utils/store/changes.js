import { DIAGNOSIS_CHILD_COLLECTION_NAMES } from './records';

// Pure functions from records to new records, for use with commitChange.

/** Replaces the record of `collectionName` that has `record.id`, or appends `record`. */
export function upsertRecord(records, collectionName, record) {
  const collection = records[collectionName];
  const isExisting = collection.some(({ id }) => id === record.id);
  return {
    ...records,
    [collectionName]: isExisting
      ? collection.map((item) => (item.id === record.id ? record : item))
      : [...collection, record],
  };
}

/** Removes one record that has no children. */
export function removeRecord(records, collectionName, recordId) {
  return {
    ...records,
    [collectionName]: records[collectionName].filter(({ id }) => id !== recordId),
  };
}

/** Replaces one diagnosis's records in each collection that `childrenByCollection` names. */
export function replaceDiagnosisChildren(records, diagnosisId, childrenByCollection) {
  const collections = Object.entries(childrenByCollection).map(([name, children]) => [
    name,
    [...records[name].filter((item) => item.diagnosisId !== diagnosisId), ...children],
  ]);
  return { ...records, ...Object.fromEntries(collections) };
}

export function removeDiagnoses(records, diagnosisIds) {
  const removedIds = new Set(diagnosisIds);
  const collections = DIAGNOSIS_CHILD_COLLECTION_NAMES.map((name) => [
    name,
    records[name].filter(({ diagnosisId }) => !removedIds.has(diagnosisId)),
  ]);
  return {
    ...records,
    ...Object.fromEntries(collections),
    diagnoses: records.diagnoses.filter(({ id }) => !removedIds.has(id)),
  };
}

export function removeProperty(records, propertyId) {
  const diagnosisIds = records.diagnoses
    .filter((diagnosis) => diagnosis.propertyId === propertyId)
    .map(({ id }) => id);
  return removeRecord(removeDiagnoses(records, diagnosisIds), 'properties', propertyId);
}

export function updateSettings(records, settings) {
  return { ...records, settings: { ...records.settings, ...settings } };
}
