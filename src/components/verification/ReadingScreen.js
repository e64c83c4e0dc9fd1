import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { useCapture } from '../../hooks/useCapture';
import { LONG_READING_SEC, STANDARD_READING_SEC } from '../../utils/acoustics/verification';
import { createPositionAnalyzer } from '../../utils/dsp/positionAnalyzer';
import { describeStepFailure, STEP_TEXTS } from '../../utils/wording/diagnosisSteps';
import { describeReadingStep, formatReadingDuration } from '../../utils/wording/verificationSteps';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CaptureNotice } from '../common/CaptureNotice';
import { CaptureRing } from '../common/CaptureRing';
import { ChipGroup } from '../common/Chip';
import { PageHeading } from '../common/Headings';
import { Notice } from '../common/Notice';
import { RoomDrawing } from '../common/RoomDrawing';
import { Screen } from '../common/Screen';

const DURATION_OPTIONS = [STANDARD_READING_SEC, LONG_READING_SEC].map((durationSec) => ({
  value: durationSec,
  label: formatReadingDuration(durationSec),
}));

/** Takes the Before or After reading at `position`. An overloaded reading is refused. */
export function ReadingScreen({ phase, initialDurationSec, position, onComplete, onClose }) {
  const capture = useCapture(`verification:${phase}-${position}`);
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
          <Button label={hasFailed ? 'Retry' : 'Start'} onPress={startReading} />
        )
      }
    >
      <PageHeading title={title} message={isRunning ? undefined : message} />
      <CaptureNotice capture={capture} />
      {isOverloaded && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          {...describeStepFailure(position, 'overloaded')}
          isAnnounced
        />
      )}
      <RoomDrawing stepId={position} />
      {isRunning ? (
        <>
          <CaptureRing liveStore={capture.liveStore} />
          <AppText color="textMuted" isCentred>
            {STEP_TEXTS[position].hint}
          </AppText>
        </>
      ) : (
        <>
          <ChipGroup
            label="Length of the reading"
            options={DURATION_OPTIONS}
            selectedValue={durationSec}
            onSelect={setDurationSec}
          />
          <AppText variant="caption" color="textMuted">
            A short reading is enough for a steady sound. Traffic and voices need the long one.
          </AppText>
        </>
      )}
    </Screen>
  );
}
