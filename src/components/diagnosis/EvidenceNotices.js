import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { isKnockNearRoomEcho } from '../../utils/acoustics/wallClass';
import { describeScoreRange } from '../../utils/wording/diagnosis';
import { getEvidence } from '../../utils/wording/evidence';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** What the grade rests on, what is missing from it, and the step that would help most. */
export function EvidenceNotices({ diagnosis, onRedoStep }) {
  const { status, readings, knock, rt60Sec } = diagnosis;
  const scoreRangeText = describeScoreRange(diagnosis);
  return (
    <>
      <Notice icon={Info} {...getEvidence(diagnosis)}>
        {status === 'draft' && (
          <Button
            label={readings.centre ? 'Measure the neighbour wall' : 'Measure the room centre'}
            isCompact
            onPress={() => onRedoStep(readings.centre ? 'neighbour' : 'centre')}
          />
        )}
      </Notice>
      {scoreRangeText && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="This score is incomplete."
          message={scoreRangeText}
        />
      )}
      {isKnockNearRoomEcho({ knock, rt60Sec }) && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="The wall may be better than it sounded."
          message="The knock faded as slowly as the room’s own echo. Try again with the phone almost touching the wall."
        >
          <Button label="Knock again, closer" isCompact onPress={() => onRedoStep('knock')} />
        </Notice>
      )}
    </>
  );
}
