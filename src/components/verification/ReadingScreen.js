import Ear from 'lucide-react-native/icons/ear';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCapture } from '../../hooks/useCapture';
import { useRingSize } from '../../hooks/useRingSize';
import { LONG_READING_SEC, STANDARD_READING_SEC } from '../../utils/acoustics/verification';
import { createPositionAnalyzer } from '../../utils/dsp/positionAnalyzer';
import { describeStepFailure, STEP_TEXTS } from '../../utils/wording/diagnosisSteps';
import { describeReadingStep, formatReadingDuration } from '../../utils/wording/verificationSteps';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { CaptureNotice } from '../common/CaptureNotice';
import { CaptureRing } from '../common/CaptureRing';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { FaultNotice } from '../common/FaultNotice';
import { PageHeading } from '../common/Headings';
import { RoomDrawing } from '../common/RoomDrawing';
import { Screen } from '../common/Screen';

const DURATION_OPTIONS = [STANDARD_READING_SEC, LONG_READING_SEC].map((durationSec) => ({
  value: durationSec,
  label: formatReadingDuration(durationSec),
}));

/** Takes the Before or After reading at `position`. An overloaded reading is refused. */
export function ReadingScreen({ phase, initialDurationSec, position, onComplete, onClose }) {
  const capture = useCapture(`verification:${phase}-${position}`);
  const ringSize = useRingSize();
  const [durationSec, setDurationSec] = useState(initialDurationSec);
  const [isOverloaded, setIsOverloaded] = useState(false);
  const { title, message } = describeReadingStep(position, phase);
  const isRunning = capture.status === 'running';
  const hasFailed = isOverloaded || capture.status === 'interrupted';

  function startReading() {
    setIsOverloaded(false);
    capture.startCapture({
      createAnalyzer: (options) => createPositionAnalyzer({ ...options, durationSec }),
      onComplete: (result) => (result.isOverloaded ? setIsOverloaded(true) : onComplete(result)),
    });
  }

  return (
    <Screen
      title={phase === 'before' ? 'Before' : 'After'}
      closeLabel="Close"
      onBack={onClose}
      footer={
        isRunning ? (
          <Button label="Stop" variant="secondary" onPress={capture.stopCapture} />
        ) : (
          <Button
            label={hasFailed ? 'Retry' : 'Start'}
            icon={hasFailed ? RotateCcw : Mic}
            onPress={startReading}
          />
        )
      }
    >
      <PageHeading title={title} message={message} />
      <CaptureNotice capture={capture} />
      {isOverloaded && <FaultNotice {...describeStepFailure(position, 'overloaded')} />}
      <RoomDrawing stepId={position} />
      {isRunning ? (
        <>
          <CaptureRing liveStore={capture.liveStore} size={ringSize} />
          <Badge label={STEP_TEXTS[position].hint} icon={Ear} tone="accent" style={styles.hint} />
        </>
      ) : (
        <Card>
          <View>
            <AppText variant="bodyStrong">How long to listen</AppText>
            <AppText variant="caption" color="textMuted">
              Short is enough for a steady sound. Traffic and voices need the long one.
            </AppText>
          </View>
          <ChipGroup
            label="How long to listen"
            options={DURATION_OPTIONS}
            selectedValue={durationSec}
            onSelect={setDurationSec}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center' },
});
