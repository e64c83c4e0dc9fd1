import { Screen } from '../common/Screen';
import { StepProgress } from '../common/StepProgress';

const STEP_COUNT = 3;

/** The header and progress bar that the steps of the guided test share. */
export function StepFrame({ stepIndex, footer, onClose, children }) {
  return (
    <Screen
      title={`Wall test · ${stepIndex + 1} of ${STEP_COUNT}`}
      closeLabel="Close"
      onBack={onClose}
      footer={footer}
    >
      <StepProgress stepCount={STEP_COUNT} stepIndex={stepIndex} />
      {children}
    </Screen>
  );
}
