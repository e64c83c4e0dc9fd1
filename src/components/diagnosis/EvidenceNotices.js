import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getCautions } from '../../utils/wording/cautions';
import { getEvidence } from '../../utils/wording/evidence';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

function getEvidenceAction({ diagnosis, onRedoStep, onRunWallTest }) {
  const { readings, levelDifferenceTests } = diagnosis;
  if (!readings.centre)
    return { label: 'Measure the room centre', onPress: () => onRedoStep('centre') };
  if (!readings.neighbour)
    return { label: 'Measure the neighbour wall', onPress: () => onRedoStep('neighbour') };
  if (levelDifferenceTests.some(({ surface }) => surface === 'wall')) return null;
  return { label: 'Test the wall', onPress: onRunWallTest };
}

function getCautionAction(cautionId, { diagnosis, onRedoStep }) {
  if (cautionId === 'roomEcho')
    return { label: 'Knock again, closer', onPress: () => onRedoStep('knock') };
  if (cautionId !== 'scoreRange') return null;
  const stepId = diagnosis.wallClass === 'unmeasured' ? 'knock' : 'clap';
  return { label: `Measure the ${stepId}`, onPress: () => onRedoStep(stepId) };
}

function ActionNotice({ action, ...noticeProps }) {
  return (
    <Notice {...noticeProps}>{action && <Button variant="raised" isCompact {...action} />}</Notice>
  );
}

/** The reasons to doubt the grade, then what it rests on, each with the step that would help most. */
export function EvidenceNotices(props) {
  const { diagnosis } = props;
  return (
    <>
      {getCautions(diagnosis).map(({ id, ...texts }) => (
        <ActionNotice
          key={id}
          tone="warning"
          icon={TriangleAlert}
          action={getCautionAction(id, props)}
          {...texts}
        />
      ))}
      <ActionNotice icon={Info} action={getEvidenceAction(props)} {...getEvidence(diagnosis)} />
    </>
  );
}
