import { STEP_IDS } from '../../utils/capture/diagnosisSteps';
import { formatRt60 } from '../../utils/wording/diagnosis';
import { formatDb } from '../../utils/wording/format';
import { POSITION_LABELS } from '../../utils/wording/locations';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SectionHeading } from '../common/Headings';
import { ListCard, ListRow } from '../common/ListRow';

const STEP_LABELS = { ...POSITION_LABELS, knock: 'Knock', clap: 'Clap' };

function describeStepValue(diagnosis, stepId) {
  const { readings, knock, rt60Sec, calibrationOffsetDb } = diagnosis;
  if (stepId === 'knock') return knock?.valid ? `Faded in ${Math.round(knock.decayMs)} ms` : null;
  if (stepId === 'clap') return rt60Sec === null ? null : `${formatRt60(diagnosis)} of echo`;
  return readings[stepId] ? formatDb(readings[stepId].laeqDb + calibrationOffsetDb, 1) : null;
}

/** Every step's value, each with the action that measures it again. */
export function StepList({ diagnosis, onRedoStep }) {
  return (
    <>
      <SectionHeading title="Readings" />
      <AppText variant="caption" color="textMuted">
        Each place is compared with the room centre. If the noise has changed since, redo the centre
        too.
      </AppText>
      <ListCard>
        {STEP_IDS.map((stepId) => {
          const valueText = describeStepValue(diagnosis, stepId);
          const actionLabel = valueText ? 'Redo' : 'Measure';
          return (
            <ListRow
              key={stepId}
              title={STEP_LABELS[stepId]}
              message={valueText ?? 'Not measured'}
              trailing={
                <Button
                  label={actionLabel}
                  spokenLabel={`${actionLabel}: ${STEP_LABELS[stepId]}`}
                  variant={valueText ? 'secondary' : 'tonal'}
                  isCompact
                  onPress={() => onRedoStep(stepId)}
                />
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
