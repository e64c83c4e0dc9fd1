import { createDiagnosisRecord } from './draft';
import { DIAGNOSIS_CHILD_COLLECTION_NAMES } from './records';

export function compareNewestFirst(first, second) {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Returns every stored diagnosis joined with its property and child records, newest first. */
export function buildDiagnosisViews(records) {
  const propertiesById = new Map(records.properties.map((property) => [property.id, property]));
  const childrenById = new Map(
    records.diagnoses.map(({ id }) => [
      id,
      Object.fromEntries(DIAGNOSIS_CHILD_COLLECTION_NAMES.map((name) => [name, []])),
    ]),
  );
  for (const name of DIAGNOSIS_CHILD_COLLECTION_NAMES) {
    for (const child of records[name]) childrenById.get(child.diagnosisId)[name].push(child);
  }
  return records.diagnoses
    .map((diagnosis) => {
      const { positionReadings, knockResults, ...children } = childrenById.get(diagnosis.id);
      return {
        ...diagnosis,
        ...children,
        property: propertiesById.get(diagnosis.propertyId),
        readings: Object.fromEntries(positionReadings.map((item) => [item.position, item])),
        knock: knockResults[0] ?? null,
        isSaved: true,
        hasSavedVersion: true,
      };
    })
    .reverse()
    .sort(compareNewestFirst);
}

/** Returns the draft in the shape of a stored diagnosis. `savedView` is its stored version. */
export function buildDraftView(draft, savedView) {
  const { property, readings, knock, soundMaps, hotspots, levelDifferenceTests } = draft;
  return {
    ...createDiagnosisRecord(draft),
    property,
    readings,
    knock,
    soundMaps,
    hotspots,
    levelDifferenceTests,
    verifications: savedView?.verifications ?? [],
    isSaved: false,
    hasSavedVersion: savedView !== undefined,
  };
}
