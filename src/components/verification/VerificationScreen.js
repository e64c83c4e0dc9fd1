import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useParams } from 'react-router-native';

import { useDiagnosis } from '../../hooks/useDiagnosis';
import { useNavigation } from '../../hooks/useNavigation';
import { useVerificationFlow } from '../../hooks/useVerificationFlow';
import { getCountermeasure } from '../../utils/acoustics/countermeasures';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ErrorNotice } from '../common/ErrorNotice';
import { GoBack } from '../common/GoBack';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { DeleteVerificationDialog } from './DeleteVerificationDialog';
import { ReadingScreen } from './ReadingScreen';
import { ResultActions, VerificationResult } from './VerificationResult';
import { VerificationSteps, WaitingActions } from './VerificationSteps';

function VerificationFlow({ storedVerification, readings }) {
  const { goBack } = useNavigation();
  const flow = useVerificationFlow(storedVerification);
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const { verification, recording } = flow;

  if (recording) {
    return (
      <ReadingScreen
        phase={recording.phase}
        initialDurationSec={recording.durationSec}
        position={verification.position}
        onComplete={flow.completeRecording}
        onClose={flow.closeRecording}
      />
    );
  }

  const Content = verification.after ? VerificationResult : VerificationSteps;
  const Actions = verification.after ? ResultActions : WaitingActions;
  return (
    <Screen
      title={getCountermeasure(verification.countermeasureId).name}
      onBack={flow.hasUnsavedReading ? () => setOpenDialog('discard') : goBack}
      headerAction={
        <IconButton
          label="Delete verification"
          icon={Trash}
          onPress={() => setOpenDialog('delete')}
        />
      }
      footer={
        <>
          <ErrorNotice message={flow.errorMessage} />
          <Actions flow={flow} readings={readings} onDone={goBack} />
        </>
      }
    >
      <Content flow={flow} readings={readings} />
      {openDialog === 'delete' && (
        <DeleteVerificationDialog verification={verification} onClose={closeDialog} />
      )}
      {openDialog === 'discard' && (
        <ConfirmDialog
          title="Discard this reading?"
          message="It has not been saved. The rest of the verification stays as it was."
          confirmLabel="Discard"
          onConfirm={goBack}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}

export function VerificationScreen() {
  const { verifications, readings } = useDiagnosis();
  const { verificationId } = useParams();
  const storedVerification = verifications.find(({ id }) => id === verificationId);
  if (!storedVerification) return <GoBack />;
  return <VerificationFlow storedVerification={storedVerification} readings={readings} />;
}
