import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';

import { useCalibration } from '../../hooks/useCalibration';
import { useNavigation } from '../../hooks/useNavigation';
import { Button, ButtonRow } from '../common/Button';
import { DiscardDialog } from '../common/DiscardDialog';
import { ErrorNotice } from '../common/ErrorNotice';
import { Screen } from '../common/Screen';
import { EntryStep, ReadyStep, RunningStep, SavedStep } from './CalibrationSteps';

const STEP_COMPONENTS = {
  ready: ReadyStep,
  running: RunningStep,
  measured: EntryStep,
  saved: SavedStep,
};

function CalibrationActions({ calibration, onDone }) {
  const { phase, capture, faultCode, form, isSaving, errorMessage, startMeasuring } = calibration;
  switch (phase) {
    case 'running':
      return <Button label="Cancel" variant="secondary" onPress={capture.stopCapture} />;
    case 'measured':
      return (
        <>
          <ErrorNotice message={errorMessage} />
          <ButtonRow>
            <Button
              label="Retry"
              variant="secondary"
              isDisabled={isSaving}
              onPress={startMeasuring}
            />
            <Button label="Calibrate" isBusy={isSaving} onPress={form.submitForm} />
          </ButtonRow>
        </>
      );
    case 'saved':
      return <Button label="Done" onPress={onDone} />;
    default: {
      const hasFailed = Boolean(faultCode) || capture.status === 'interrupted';
      return <Button label={hasFailed ? 'Retry' : 'Start'} icon={Mic} onPress={startMeasuring} />;
    }
  }
}

export function CalibrationScreen() {
  const calibration = useCalibration();
  const { goBack } = useNavigation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasUnsavedText = calibration.phase === 'measured' && calibration.form.dirty;
  const Step = STEP_COMPONENTS[calibration.phase];
  return (
    <Screen
      title="Calibration"
      onBack={hasUnsavedText ? () => setIsConfirmingDiscard(true) : goBack}
      footer={<CalibrationActions calibration={calibration} onDone={goBack} />}
    >
      <Step calibration={calibration} />
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={goBack} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Screen>
  );
}
