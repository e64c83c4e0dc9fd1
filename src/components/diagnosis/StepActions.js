import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { Button, ButtonRow } from '../common/Button';

/**
 * The footer of a step: the actions that fit the `phase` of useDiagnosisStep. Skipping a redone
 * step keeps its earlier value, so it reads "Cancel" and never "not measured".
 */
export function StepActions({ step, isRedo, acceptLabel, onAccept, onSkip }) {
  const { phase, canMarkUnmeasured, startAttempt, answerDisturbance } = step;
  const skipButton = (
    <Button label={isRedo ? 'Cancel' : 'Skip'} variant="secondary" onPress={onSkip} />
  );
  const renderRetryButton = (variant) => (
    <Button label="Retry" icon={RotateCcw} variant={variant} onPress={startAttempt} />
  );

  switch (phase) {
    case 'ready':
      return (
        <ButtonRow>
          {skipButton}
          <Button label="Start" icon={Mic} onPress={startAttempt} />
        </ButtonRow>
      );
    case 'running':
      return (
        <ButtonRow>
          {skipButton}
          {renderRetryButton('secondary')}
        </ButtonRow>
      );
    case 'measured':
      return (
        <ButtonRow>
          {renderRetryButton('secondary')}
          <Button label={acceptLabel} onPress={onAccept} />
        </ButtonRow>
      );
    case 'disturbed':
      return (
        <>
          <Button
            label="Yes, it was in this room"
            variant="tonal"
            onPress={() => answerDisturbance({ wasInRoom: true })}
          />
          <Button
            label="No, it came from outside"
            variant="tonal"
            onPress={() => answerDisturbance({ wasInRoom: false })}
          />
          <Button label="Not sure, retry" variant="text" isCompact onPress={startAttempt} />
        </>
      );
    default:
      return (
        <ButtonRow>
          {canMarkUnmeasured && !isRedo ? (
            <Button label="Mark as not measured" variant="secondary" onPress={onSkip} />
          ) : (
            skipButton
          )}
          {renderRetryButton('primary')}
        </ButtonRow>
      );
  }
}
