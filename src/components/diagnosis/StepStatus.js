import Check from 'lucide-react-native/icons/check';
import Ear from 'lucide-react-native/icons/ear';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLiveState } from '../../hooks/useCapture';
import { useDiagnosis } from '../../hooks/useDiagnosis';
import { useRingSize } from '../../hooks/useRingSize';
import { STEPS } from '../../utils/capture/diagnosisSteps';
import { selectSettings } from '../../utils/store/selectors';
import {
  describeHeardKnock,
  describeMeasuredLevel,
  describeStepFailure,
  STEP_TEXTS,
} from '../../utils/wording/diagnosisSteps';
import { formatNumber } from '../../utils/wording/format';
import { Badge } from '../common/Badge';
import { CaptureNotice } from '../common/CaptureNotice';
import { CaptureRing, ReadyRing, ValueRing } from '../common/CaptureRing';
import { FaultNotice } from '../common/FaultNotice';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { DecayCard } from './DecayCard';

const SHOWN_KNOCK_COUNT = 3;

function LiveHint({ stepId, liveStore }) {
  const { knocks = [], isClapHeard = false } = useLiveState(liveStore) ?? {};
  if (isClapHeard) return <Badge tone="success" icon={Check} label="Heard it. Keep still." />;
  if (knocks.length === 0)
    return <Badge tone="accent" icon={Ear} label={STEP_TEXTS[stepId].hint} />;
  return knocks
    .map((knock, index) => (
      <Badge
        key={index}
        tone={knock.valid ? 'success' : 'warning'}
        label={`${index + 1}. ${describeHeardKnock(knock)}`}
      />
    ))
    .slice(-SHOWN_KNOCK_COUNT);
}

function RingLayout({ ring, children }) {
  return (
    <View style={styles.ringLayout}>
      {ring}
      <Row gap={6} isWrapping style={styles.badges}>
        {children}
      </Row>
    </View>
  );
}

function MeasuredLevel({ stepId, laeqDb, ringSize }) {
  const { readings } = useDiagnosis();
  const { calibrationOffsetDb } = useSelector(selectSettings);
  const valueText = formatNumber(laeqDb + calibrationOffsetDb, 1);
  const label = `Measured ${valueText} decibels`;
  const badge = describeMeasuredLevel({ stepId, laeqDb, readings, calibrationOffsetDb });
  useAnnouncement(`${label}. ${badge.label}`);
  return (
    <RingLayout
      ring={
        <ValueRing
          label={label}
          progress={1}
          valueText={valueText}
          caption="dB measured"
          size={ringSize}
        />
      }
    >
      <Badge {...badge} />
    </RingLayout>
  );
}

/** What a step shows under its drawing in each `phase` of useDiagnosisStep. */
export function StepStatus({ stepId, step }) {
  const { phase, result, capture } = step;
  const { isImpulse, maxDurationSec } = STEPS[stepId];
  const ringSize = useRingSize();

  switch (phase) {
    case 'ready':
      return (
        <RingLayout ring={<ReadyRing durationSec={maxDurationSec} size={ringSize} />}>
          <Badge label="Start when you are in place" />
        </RingLayout>
      );
    case 'running':
      return (
        <RingLayout ring={<CaptureRing liveStore={capture.liveStore} size={ringSize} />}>
          <LiveHint stepId={stepId} liveStore={capture.liveStore} />
        </RingLayout>
      );
    case 'measured':
      return isImpulse ? (
        <DecayCard stepId={stepId} result={result} />
      ) : (
        <MeasuredLevel stepId={stepId} laeqDb={result.laeqDb} ringSize={ringSize} />
      );
    case 'disturbed':
      return (
        <Notice
          icon={MessageCircleQuestionMark}
          title="There was a louder sound. Was it in this room?"
          message="Talking or footsteps in here are left out. Traffic or a neighbour counts."
          isAnnounced
        />
      );
    case 'failed':
      return <FaultNotice {...describeStepFailure(stepId, result.errorCode)} />;
    default:
      return <CaptureNotice capture={capture} />;
  }
}

const styles = StyleSheet.create({
  ringLayout: { gap: 12 },
  badges: { justifyContent: 'center' },
});
