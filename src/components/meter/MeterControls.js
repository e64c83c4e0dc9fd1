import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';

import { useLiveState } from '../../hooks/useCapture';
import { Button, ButtonRow } from '../common/Button';

export function MeterControls({ meter }) {
  const { capture, liveStore, isRunning, startMeter, stopMeter, resetMeter } = meter;
  const hasFigures = useLiveState(liveStore, (state) => state !== null);
  const startLabel = capture.status === 'interrupted' ? 'Retry' : 'Start';
  return (
    <ButtonRow>
      <Button
        label="Reset"
        icon={RotateCcw}
        variant="secondary"
        isDisabled={!isRunning && !hasFigures}
        onPress={resetMeter}
      />
      <Button
        label={isRunning ? 'Stop' : startLabel}
        icon={isRunning ? Square : Play}
        onPress={isRunning ? stopMeter : startMeter}
      />
    </ButtonRow>
  );
}
