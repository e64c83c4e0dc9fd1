import { nanoid } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { diagnosisSchema, knockResultSchema, positionReadingSchema } from './schemas/diagnosis';
import { hotspotSchema } from './schemas/hotspot';
import { levelDifferenceTestSchema } from './schemas/levelDifferenceTest';
import { propertySchema } from './schemas/property';
import { DEFAULT_SETTINGS, settingsSchema } from './schemas/settings';
import { soundMapSchema } from './schemas/soundMap';
import { verificationSchema } from './schemas/verification';
import { StorageError } from './storageError';

const DIAGNOSIS_CHILD_SCHEMAS = {
  positionReadings: positionReadingSchema,
  knockResults: knockResultSchema,
  soundMaps: soundMapSchema,
  hotspots: hotspotSchema,
  levelDifferenceTests: levelDifferenceTestSchema,
  verifications: verificationSchema,
};

const COLLECTION_SCHEMAS = {
  properties: propertySchema,
  diagnoses: diagnosisSchema,
  ...DIAGNOSIS_CHILD_SCHEMAS,
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS);

// The collections whose records have a diagnosisId.
export const DIAGNOSIS_CHILD_COLLECTION_NAMES = Object.keys(DIAGNOSIS_CHILD_SCHEMAS);

export const EMPTY_RECORDS = {
  settings: DEFAULT_SETTINGS,
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []])),
};

// 72 random bits, enough for records from several phones to merge without a collision.
const RECORD_ID_LENGTH = 12;

export function createRecordId() {
  return nanoid(RECORD_ID_LENGTH);
}

function assertMatchesSchema(schema, value, name, index) {
  if (v.is(schema, value)) return;
  const [issue] = v.safeParse(schema, value).issues;
  const path = [name, index, v.getDotPath(issue)].filter(
    (part) => part !== undefined && part !== null,
  );
  throw new StorageError('corrupt', `${path.join('.')} is invalid: ${issue.message}`);
}

function assertCollectionValid(records, name, validRecords) {
  const collection = records[name];
  if (!Array.isArray(collection)) throw new StorageError('corrupt', `${name} is not an array`);
  if (collection === validRecords[name]) return;
  const validItems = new Set(validRecords[name]);
  collection.forEach((item, index) => {
    if (!validItems.has(item)) assertMatchesSchema(COLLECTION_SCHEMAS[name], item, name, index);
  });
  if (getIdSet(collection).size !== collection.length) {
    throw new StorageError('corrupt', `${name} contains a duplicate id`);
  }
}

function getIdSet(collection) {
  return new Set(collection.map(({ id }) => id));
}

function assertParentsExist(records, name, foreignKey, parentIds) {
  const orphan = records[name].find((item) => !parentIds.has(item[foreignKey]));
  if (orphan) {
    throw new StorageError('corrupt', `${name} ${orphan.id} has an unknown ${foreignKey}`);
  }
}

/**
 * Throws a "corrupt" StorageError unless `records` match the schemas, ids are unique and no
 * record is an orphan. Records that are also in `validRecords` skip their schema check.
 */
export function assertRecordsValid(records, validRecords = EMPTY_RECORDS) {
  assertMatchesSchema(settingsSchema, records?.settings, 'settings');
  COLLECTION_NAMES.forEach((name) => assertCollectionValid(records, name, validRecords));
  assertParentsExist(records, 'diagnoses', 'propertyId', getIdSet(records.properties));
  const diagnosisIds = getIdSet(records.diagnoses);
  DIAGNOSIS_CHILD_COLLECTION_NAMES.forEach((name) =>
    assertParentsExist(records, name, 'diagnosisId', diagnosisIds),
  );
}

/** Formats epoch milliseconds as the ISO timestamp that records store. */
export function formatTimestamp(epochMs) {
  return new Date(epochMs).toISOString();
}
