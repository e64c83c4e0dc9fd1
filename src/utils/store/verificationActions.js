import { createVerificationFields } from '../acoustics/verification';
import { removeRecord, upsertRecord } from './changes';
import { saveDraft } from './diagnosisActions';
import { commitChange } from './persistence';
import { formatTimestamp } from './records';

export function saveVerification(verification) {
  return commitChange((records) => upsertRecord(records, 'verifications', verification));
}

/** Stores a waiting verification of the SimulationItem `item`, saving `diagnosis` first. */
export function startVerification({ verificationId, diagnosis, item }) {
  return async (dispatch, getState, { clock }) => {
    if (!diagnosis.isSaved) await dispatch(saveDraft());
    await dispatch(
      saveVerification({
        id: verificationId,
        diagnosisId: diagnosis.id,
        createdAt: formatTimestamp(clock.now()),
        ...createVerificationFields(item, diagnosis.readings),
      }),
    );
  };
}

export function deleteVerification(verificationId) {
  return commitChange((records) => removeRecord(records, 'verifications', verificationId));
}
