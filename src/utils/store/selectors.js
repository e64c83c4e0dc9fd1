import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { buildDiagnosisViews, buildDraftView } from './diagnosisViews';

export const selectRecords = (state) => state.records.confirmed;
export const selectLoadStatus = (state) => state.records.loadStatus;
export const selectLoadErrorCode = (state) => state.records.loadErrorCode;
export const selectSettings = (state) => selectRecords(state).settings;
export const selectProperties = (state) => selectRecords(state).properties;
export const selectDraft = (state) => state.draft;
export const selectSortOrder = (state) => state.propertyList.sortOrder;
export const selectLockOwnerId = (state) => state.captureLock.ownerId;

// A cache of one entry, so that superseded records can be garbage-collected.
const createLatestSelector = (inputSelectors, computeResult) =>
  createSelector(inputSelectors, computeResult, { memoize: lruMemoize, argsMemoize: lruMemoize });

/** Every stored diagnosis with its property and child records, newest first. */
export const selectSavedDiagnoses = createLatestSelector([selectRecords], buildDiagnosisViews);

const selectDraftView = createLatestSelector(
  [selectDraft, selectSavedDiagnoses],
  (draft, savedDiagnoses) =>
    draft &&
    buildDraftView(
      draft,
      savedDiagnoses.find(({ id }) => id === draft.id),
    ),
);

/** The diagnosis with `diagnosisId`, including its unsaved changes, or undefined. */
export function selectDiagnosis(state, diagnosisId) {
  if (selectDraft(state)?.id === diagnosisId) return selectDraftView(state);
  return selectSavedDiagnoses(state).find(({ id }) => id === diagnosisId);
}

/** Every property as `{ property, diagnoses }`, its diagnoses newest first. */
export const selectPropertySummaries = createLatestSelector(
  [selectProperties, selectSavedDiagnoses],
  (properties, savedDiagnoses) => {
    const summaries = new Map(
      properties.map((property) => [property.id, { property, diagnoses: [] }]),
    );
    for (const diagnosis of savedDiagnoses)
      summaries.get(diagnosis.propertyId).diagnoses.push(diagnosis);
    return [...summaries.values()];
  },
);

export function selectPropertySummary(state, propertyId) {
  return selectPropertySummaries(state).find(({ property }) => property.id === propertyId);
}

/** The diagnoses chosen for Compare that still exist, in the order they were chosen. */
export const selectComparedDiagnoses = createLatestSelector(
  [(state) => state.propertyList.comparedIds, selectSavedDiagnoses],
  (comparedIds, savedDiagnoses) =>
    comparedIds.flatMap((comparedId) => savedDiagnoses.filter(({ id }) => id === comparedId)),
);
