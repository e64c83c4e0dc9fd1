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

/** What the grade rests on, what is missing from it, and the step that would help most. */
export function EvidenceNotices(props) {
  const { diagnosis, onRedoStep } = props;
  const action = getEvidenceAction(props);
  return (
    <>
      <Notice icon={Info} {...getEvidence(diagnosis)}>
        {action && <Button variant="raised" isCompact {...action} />}
      </Notice>
      {getCautions(diagnosis).map(({ id, title, message }) => (
        <Notice key={id} tone="warning" icon={TriangleAlert} title={title} message={message}>
          {id === 'roomEcho' && (
            <Button
              label="Knock again, closer"
              variant="raised"
              isCompact
              onPress={() => onRedoStep('knock')}
            />
          )}
        </Notice>
      ))}
    </>
  );
}
