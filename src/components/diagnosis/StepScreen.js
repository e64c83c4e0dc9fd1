import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import { useLocation, useParams } from 'react-router-native';

import { useDiagnosis } from '../../hooks/useDiagnosis';
import { useDiagnosisStep } from '../../hooks/useDiagnosisStep';
import { useNavigation } from '../../hooks/useNavigation';
import { REQUIRED_STEP_COUNT, STEP_IDS, STEPS } from '../../utils/capture/diagnosisSteps';
import { recordStepResult } from '../../utils/store/diagnosisActions';
import { LARGE_FONT_SCALE } from '../../utils/theme';
import { STEP_TEXTS } from '../../utils/wording/diagnosisSteps';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { PageHeading } from '../common/Headings';
import { RoomDrawing } from '../common/RoomDrawing';
import { Screen } from '../common/Screen';
import { StepProgress } from '../common/StepProgress';
import { CancelDiagnosisDialog } from './CancelDiagnosisDialog';
import { StepActions } from './StepActions';
import { StepStatus } from './StepStatus';

function getTitle({ stepIndex, isRedo, diagnosis }) {
  if (isRedo) return diagnosis.property.name;
  return stepIndex < REQUIRED_STEP_COUNT
    ? `Step ${stepIndex + 1} of ${REQUIRED_STEP_COUNT}`
    : 'Optional step';
}

function Step({ stepId, isRedo }) {
  const dispatch = useDispatch();
  const diagnosis = useDiagnosis();
  const { goBack, replaceRoute } = useNavigation();
  const { fontScale } = useWindowDimensions();
  const step = useDiagnosisStep(stepId);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const stepIndex = STEP_IDS.indexOf(stepId);
  const nextStepId = STEP_IDS[stepIndex + 1];
  const { title, instruction } = STEP_TEXTS[stepId];
  const hasResult = step.phase === 'measured' || step.phase === 'disturbed';
  const hasRing =
    step.phase === 'running' || (step.phase === 'measured' && !STEPS[stepId].isImpulse);
  // The instruction keeps the ring in place, but in large text it would push it off the screen.
  const hasInstruction = step.phase === 'ready' || (hasRing && fontScale < LARGE_FONT_SCALE);
  const closeDialog = () => setIsConfirmingCancel(false);

  function leaveStep() {
    if (isRedo) goBack();
    else replaceRoute(`/diagnoses/${diagnosis.id}${nextStepId ? `/steps/${nextStepId}` : ''}`);
  }

  function acceptResult() {
    dispatch(recordStepResult({ diagnosisId: diagnosis.id, stepId, result: step.result }));
    leaveStep();
  }

  function requestCancel() {
    step.capture.stopCapture();
    setIsConfirmingCancel(true);
  }

  return (
    <Screen
      title={getTitle({ stepIndex, isRedo, diagnosis })}
      closeLabel={isRedo ? undefined : 'Cancel diagnosis'}
      onBack={isRedo && !hasResult ? goBack : requestCancel}
      footer={
        <StepActions
          step={step}
          isRedo={isRedo}
          acceptLabel={isRedo || !nextStepId ? 'See result' : 'Next'}
          onAccept={acceptResult}
          onSkip={leaveStep}
        />
      }
    >
      {!isRedo && (
        <StepProgress
          stepCount={REQUIRED_STEP_COUNT}
          stepIndex={stepIndex}
          isStepComplete={step.phase === 'measured'}
        />
      )}
      <PageHeading title={title} message={hasInstruction ? instruction : undefined} />
      <RoomDrawing stepId={stepId} />
      <StepStatus stepId={stepId} step={step} />
      {isConfirmingCancel && !isRedo && <CancelDiagnosisDialog onClose={closeDialog} />}
      {isConfirmingCancel && isRedo && (
        <ConfirmDialog
          title="Discard this reading?"
          message="The result will stay as it was."
          confirmLabel="Discard reading"
          cancelLabel="Stay here"
          onConfirm={goBack}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}

/** One step of the guided flow or, with `isRedo` in the location's state, a step on its own. */
export function StepScreen() {
  const { stepId } = useParams();
  const isRedo = useLocation().state?.isRedo === true;
  return <Step key={stepId} stepId={stepId} isRedo={isRedo} />;
}
