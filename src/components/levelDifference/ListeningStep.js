import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { SIDE_DURATION_SEC } from '../../utils/dsp/testSignalAnalyzer';
import {
  describeListeningFault,
  describeListeningStep,
} from '../../utils/wording/levelDifferenceSteps';
import { Badge } from '../common/Badge';
import { Button, ButtonRow } from '../common/Button';
import { CaptureNotice } from '../common/CaptureNotice';
import { CaptureRing } from '../common/CaptureRing';
import { PageHeading } from '../common/Headings';
import { Notice } from '../common/Notice';
import { PartitionDrawing } from './PartitionDrawing';
import { StepFrame } from './StepFrame';

function StepFooter({ flow, hasFailed }) {
  const { capture, startListening, restartTest } = flow;
  if (capture.status === 'running') {
    return <Button label="Stop" variant="secondary" onPress={capture.stopCapture} />;
  }
  if (!hasFailed) {
    return <Button label={`Listen for ${SIDE_DURATION_SEC} seconds`} onPress={startListening} />;
  }
  return (
    <ButtonRow>
      <Button label="Start again" variant="secondary" onPress={restartTest} />
      <Button label="Retry" icon={RotateCcw} onPress={startListening} />
    </ButtonRow>
  );
}

/** Listens on the side that `flow.step` names. */
export function ListeningStep({ flow, onClose }) {
  const { step: side, surface, capture, errorCode } = flow;
  const isRunning = capture.status === 'running';
  const hasFailed = errorCode !== null || capture.status === 'interrupted';
  const isReadyToCross = side === 'receiver' && capture.status === 'idle' && !hasFailed;
  return (
    <StepFrame
      stepIndex={side === 'source' ? 1 : 2}
      onClose={onClose}
      footer={<StepFooter flow={flow} hasFailed={hasFailed} />}
    >
      <PageHeading {...describeListeningStep(side, surface)} />
      <CaptureNotice capture={capture} />
      {errorCode && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          isAnnounced
          {...describeListeningFault(errorCode, side)}
        />
      )}
      {isRunning && (
        <>
          <CaptureRing liveStore={capture.liveStore} />
          <Badge
            label="Move slowly and stay quiet"
            icon={Footprints}
            tone="accent"
            style={styles.hint}
          />
        </>
      )}
      <PartitionDrawing surface={surface} side={side} height={isRunning ? 170 : 230} />
      {isReadyToCross && (
        <Notice
          icon={CircleCheck}
          title="The loud side is measured"
          message="Do not move the second phone or change its volume."
        />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center' },
});
