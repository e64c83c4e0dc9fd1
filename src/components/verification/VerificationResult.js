import Timer from 'lucide-react-native/icons/timer';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  getRecommendedDurationSec,
  getVerdict,
  needsLongerAfter,
} from '../../utils/acoustics/verification';
import { POSITION_LABELS } from '../../utils/wording/locations';
import {
  describeUncertainty,
  describeVerification,
  formatVerdictCaption,
  formatVerificationFigures,
  getInconclusiveAdvice,
} from '../../utils/wording/verification';
import { describeReading } from '../../utils/wording/verificationSteps';
import { AppText } from '../common/AppText';
import { Button, ButtonRow } from '../common/Button';
import { Card } from '../common/Card';
import { ConclusionCard } from '../common/ConclusionCard';
import { Disclaimer } from '../common/Disclaimer';
import { ListCard, ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { StatRow } from '../common/StatRow';
import { BeforeAfterChart } from './BeforeAfterChart';

/** A verification that has both readings. */
export function VerificationResult({ flow: { verification } }) {
  const { before, after } = verification;
  const conclusion = describeVerification(verification);
  const { actual, predicted, difference } = formatVerificationFigures(verification);
  const isImproved = getVerdict(verification) === 'improved';
  const advice = getInconclusiveAdvice(verification);
  useAnnouncement(conclusion.title);
  return (
    <>
      <ConclusionCard
        caption={formatVerdictCaption(verification)}
        {...conclusion}
        isPositive={isImproved}
      />
      <Card>
        <StatRow
          stats={[
            { label: 'Actual', valueText: actual, color: isImproved ? 'accent' : 'text' },
            { label: 'Predicted', valueText: predicted },
            { label: 'Difference', valueText: difference },
          ]}
        />
        <AppText variant="caption" color="textMuted" isCentred>
          {describeUncertainty(verification)}
        </AppText>
      </Card>
      {advice && <Notice icon={Timer} {...advice} />}
      <BeforeAfterChart
        locationLabel={POSITION_LABELS[verification.position]}
        beforeBands={before.bands}
        afterBands={after.bands}
        afterLabel="After"
        calibrationOffsetDb={before.calibrationOffsetDb}
      />
      <ListCard>
        <ListRow {...describeReading(verification, 'before')} />
        <ListRow {...describeReading(verification, 'after')} />
      </ListCard>
      <Disclaimer />
    </>
  );
}

export function ResultActions({ flow, onDone }) {
  const { verification } = flow;
  const durationSec = getRecommendedDurationSec([verification.before, verification.after]);
  return (
    <ButtonRow>
      <Button
        label={needsLongerAfter(verification) ? 'Measure longer' : 'Redo After'}
        variant="secondary"
        isDisabled={flow.isSaving}
        onPress={() => flow.openRecording('after', durationSec)}
      />
      {flow.hasUnsavedReading ? (
        <Button label="Save" isBusy={flow.isSaving} onPress={flow.saveReading} />
      ) : (
        <Button label="Done" onPress={onDone} />
      )}
    </ButtonRow>
  );
}
