import { useState } from 'react';

import { useNavigation } from '../../hooks/useNavigation';
import { useSave } from '../../hooks/useSave';
import { createRecordId } from '../../utils/store/records';
import { startVerification } from '../../utils/store/verificationActions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { getVerificationPath } from './verificationPath';

/** Starts a verification of the SimulationItem `item`, or opens the one that already waits. */
export function StartVerificationFooter({ diagnosis, item }) {
  const { replaceRoute } = useNavigation();
  const { runSave, isSaving, errorMessage } = useSave();
  const [verificationId] = useState(createRecordId);
  const waitingVerification = diagnosis.verifications.find(
    ({ countermeasureId, position, after }) =>
      countermeasureId === item.countermeasureId && position === item.position && !after,
  );

  async function saveAndOpenVerification() {
    if (!(await runSave(startVerification({ verificationId, diagnosis, item })))) return;
    replaceRoute(getVerificationPath({ id: verificationId, diagnosisId: diagnosis.id }));
  }

  if (waitingVerification && !isSaving) {
    return (
      <Button
        label="Continue verification"
        onPress={() => replaceRoute(getVerificationPath(waitingVerification))}
      />
    );
  }
  return (
    <>
      <ErrorNotice message={errorMessage} />
      {!diagnosis.isSaved && (
        <AppText variant="caption" color="textMuted" isCentred>
          Starting saves this diagnosis first.
        </AppText>
      )}
      <Button label="Start verification" isBusy={isSaving} onPress={saveAndOpenVerification} />
    </>
  );
}
