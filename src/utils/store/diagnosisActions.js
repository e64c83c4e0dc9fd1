import { removeDiagnoses, replaceDiagnosisChildren } from './changes';
import {
  applyStepResult,
  convertToDraft,
  createEmptyDraft,
  createPropertyRecord,
  storeDraft,
} from './draft';
import { draftDiscarded, draftReplaced } from './draftSlice';
import { commitChange } from './persistence';
import { formatTimestamp } from './records';
import { selectDiagnosis, selectDraft, selectSettings } from './selectors';

/** Starts a draft for the stored `property`, or for new `propertyValues`. Returns its id. */
export function startDraft({ property, propertyValues }) {
  return (dispatch, getState, { clock }) => {
    const createdAt = formatTimestamp(clock.now());
    const draft = createEmptyDraft({
      property: property ?? createPropertyRecord(propertyValues, createdAt),
      createdAt,
      calibrationOffsetDb: selectSettings(getState()).calibrationOffsetDb,
    });
    dispatch(draftReplaced(draft));
    return draft.id;
  };
}

/** Puts a step's result in the draft. A stored diagnosis stays as it is until `saveDraft`. */
export function recordStepResult({ diagnosisId, stepId, result }) {
  return (dispatch, getState) => {
    const draft = convertToDraft(selectDiagnosis(getState(), diagnosisId));
    const { calibrationOffsetDb } = selectSettings(getState());
    dispatch(draftReplaced(applyStepResult(draft, { stepId, result, calibrationOffsetDb })));
  };
}

/** Stores the draft, if there is one. After a failed write the draft stays in memory. */
export function saveDraft() {
  return async (dispatch, getState, { clock }) => {
    const draft = selectDraft(getState());
    if (!draft) return;
    await dispatch(
      commitChange((records) => storeDraft(records, draft, formatTimestamp(clock.now()))),
    );
    // A draft that changed during the write still has unsaved changes.
    if (selectDraft(getState()) === draft) dispatch(draftDiscarded());
  };
}

/**
 * Replaces a diagnosis's soundMaps, hotspots or levelDifferenceTests with the arrays in
 * `childrenByCollection`: in its draft if it has unsaved changes, and otherwise in storage.
 */
export function saveDiagnosisChildren(diagnosisId, childrenByCollection) {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (draft?.id === diagnosisId) {
      dispatch(draftReplaced({ ...draft, ...childrenByCollection }));
      return;
    }
    await dispatch(
      commitChange((records) =>
        replaceDiagnosisChildren(records, diagnosisId, childrenByCollection),
      ),
    );
  };
}

export function deleteDiagnosis(diagnosisId) {
  return commitChange((records) => removeDiagnoses(records, [diagnosisId]));
}
