import { Screen } from '../common/Screen';
import { StepProgress } from '../common/StepProgress';

const STEP_COUNT = 3;

/** The header and progress bar that the steps of the guided test share. `onBack` replaces Close. */
export function StepFrame({ stepIndex, footer, onBack, onClose, children }) {
  return (
    <Screen
      title={`Wall test · ${stepIndex + 1} of ${STEP_COUNT}`}
      closeLabel={onBack ? undefined : 'Close'}
      onBack={onBack ?? onClose}
      footer={footer}
    >
      <StepProgress stepCount={STEP_COUNT} stepIndex={stepIndex} />
      {children}
    </Screen>
  );
}
