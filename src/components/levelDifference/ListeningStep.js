import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';

import { useCapture } from '../../hooks/useCapture';
import { useRingSize } from '../../hooks/useRingSize';
import { createTestSignalAnalyzer, SIDE_DURATION_SEC } from '../../utils/dsp/testSignalAnalyzer';
import {
  describeListeningFault,
  describeListeningStep,
} from '../../utils/wording/levelDifferenceSteps';
import { Badge } from '../common/Badge';
import { Button, ButtonRow } from '../common/Button';
import { CaptureNotice } from '../common/CaptureNotice';
import { CaptureRing, ReadyRing } from '../common/CaptureRing';
import { FaultNotice } from '../common/FaultNotice';
import { PageHeading } from '../common/Headings';
import { PartitionDrawing } from './PartitionDrawing';
import { StepFrame } from './StepFrame';

function StepFooter({ flow, capture, hasFailed }) {
  function startListening() {
    flow.clearError();
    capture.startCapture({
      createAnalyzer: (options) => createTestSignalAnalyzer({ ...options, side: flow.step }),
      onComplete: flow.completeSide,
    });
  }

  if (capture.status === 'running') {
    return <Button label="Stop" variant="secondary" onPress={capture.stopCapture} />;
  }
  if (!hasFailed) {
    return <Button label="Start" icon={Mic} onPress={startListening} />;
  }
  return (
    <ButtonRow>
      <Button label="Start again" variant="secondary" onPress={flow.restartTest} />
      <Button label="Retry" icon={RotateCcw} onPress={startListening} />
    </ButtonRow>
  );
}

function ListeningStatus({ side, capture }) {
  const ringSize = useRingSize();
  if (capture.status === 'running') {
    return (
      <>
        <CaptureRing liveStore={capture.liveStore} size={ringSize} />
        <Badge
          label="Move slowly and stay quiet"
          icon={Footprints}
          tone="accent"
          style={styles.hint}
        />
      </>
    );
  }
  return (
    <>
      <ReadyRing durationSec={SIDE_DURATION_SEC} size={ringSize} />
      {side === 'source' ? (
        <Badge label="Start when you are in place" style={styles.hint} />
      ) : (
        <Badge label="Loud side measured" icon={Check} tone="success" style={styles.hint} />
      )}
    </>
  );
}

/** Listens on the side that `flow.step` names. */
export function ListeningStep({ flow, onClose }) {
  const { step: side, surface, errorCode } = flow;
  const capture = useCapture(`levelDifference:${side}`);
  const hasFailed = errorCode !== null || capture.status === 'interrupted';

  function requestClose() {
    capture.stopCapture();
    onClose();
  }

  return (
    <StepFrame
      stepIndex={side === 'source' ? 1 : 2}
      onBack={side === 'source' ? flow.restartTest : undefined}
      onClose={requestClose}
      footer={<StepFooter flow={flow} capture={capture} hasFailed={hasFailed} />}
    >
      <PageHeading {...describeListeningStep(side, surface)} />
      <CaptureNotice capture={capture} />
      {errorCode && <FaultNotice {...describeListeningFault(errorCode, side)} />}
      <PartitionDrawing surface={surface} side={side} />
      {!hasFailed && capture.status !== 'denied' && (
        <ListeningStatus side={side} capture={capture} />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center' },
});
