import EarOff from 'lucide-react-native/icons/ear-off';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { StepFrame } from './StepFrame';

export function ConfirmSilenceStep({ flow, onClose }) {
  const footer = (
    <>
      <Button label="It is still playing" onPress={flow.acceptSilence} />
      <Button label="It had stopped" variant="secondary" onPress={flow.rejectSilence} />
    </>
  );
  return (
    <StepFrame stepIndex={2} onClose={onClose} footer={footer}>
      <EmptyState
        icon={EarOff}
        title="Nothing came through"
        message={`A very good ${flow.surface} does this, and so does a sound that has stopped. Go and check the second phone.`}
      />
    </StepFrame>
  );
}
