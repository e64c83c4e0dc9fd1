import { useState } from 'react';

import { useDiagnosis } from '../../hooks/useDiagnosis';
import { useLevelDifferenceTest } from '../../hooks/useLevelDifferenceTest';
import { useNavigation } from '../../hooks/useNavigation';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ConfirmSilenceStep } from './ConfirmSilenceStep';
import { ListeningStep } from './ListeningStep';
import { ResultStep } from './ResultStep';
import { SetupStep } from './SetupStep';

const STEP_COMPONENTS = {
  setup: SetupStep,
  source: ListeningStep,
  receiver: ListeningStep,
  confirmSilence: ConfirmSilenceStep,
  result: ResultStep,
};

/** The guided wall test. Closing it asks first once a side has been measured. */
export function LevelDifferenceScreen() {
  const diagnosis = useDiagnosis();
  const flow = useLevelDifferenceTest(diagnosis.id);
  const { goBack } = useNavigation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const Step = STEP_COMPONENTS[flow.step];
  const requestClose = () => (flow.step === 'setup' ? goBack() : setIsConfirmingClose(true));

  return (
    <>
      <Step key={flow.step} flow={flow} diagnosis={diagnosis} onClose={requestClose} />
      {isConfirmingClose && (
        <ConfirmDialog
          title="Discard this test?"
          message="What you have measured in this test will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep going"
          onConfirm={goBack}
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </>
  );
}
