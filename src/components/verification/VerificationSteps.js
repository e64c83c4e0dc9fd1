import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { useNavigation } from '../../hooks/useNavigation';
import { getCountermeasure } from '../../utils/acoustics/countermeasures';
import {
  getBeforeDurationSec,
  getRecommendedDurationSec,
  needsLongerBefore,
} from '../../utils/acoustics/verification';
import { describeWaitingSteps } from '../../utils/wording/verificationSteps';
import { Button, ButtonRow } from '../common/Button';
import { PageHeading } from '../common/Headings';
import { ListCard, ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RoomDrawing } from '../common/RoomDrawing';
import { getCountermeasureIcon } from '../simulator/countermeasureIcons';

/** A verification that still waits for its After. */
export function VerificationSteps({ flow: { verification, hasUnsavedReading }, readings }) {
  const { pushRoute } = useNavigation();
  const isBeforeNeeded = needsLongerBefore(verification, readings);
  const { heading, before, fitting, after } = describeWaitingSteps(verification, isBeforeNeeded);
  return (
    <>
      <PageHeading {...heading} />
      {isBeforeNeeded ? (
        <Notice
          tone="warning"
          icon={Activity}
          title="The noise here comes and goes"
          message="Ten seconds cannot tell a fix from a quiet spell. Record a 2-minute Before while nothing is fitted yet."
        />
      ) : (
        <RoomDrawing stepId={verification.position} />
      )}
      <ListCard>
        <ListRow icon={verification.before ? Check : Mic} {...before} />
        <ListRow
          icon={getCountermeasureIcon(getCountermeasure(verification.countermeasureId))}
          tone="neutral"
          {...fitting}
        />
        <ListRow icon={Mic} tone="neutral" {...after} />
      </ListCard>
      {!hasUnsavedReading && (
        <ListCard>
          <ListRow
            icon={Volume2}
            title="Surest with the test sound"
            message="Play it from a second phone on the other side, at the same volume for a new Before and for the After."
            onPress={() => pushRoute('/test-sound')}
          />
        </ListCard>
      )}
    </>
  );
}

export function WaitingActions({ flow, readings }) {
  const { verification, openRecording } = flow;
  const openBefore = () => openRecording('before', getBeforeDurationSec(verification, readings));
  const openAfter = () => openRecording('after', getRecommendedDurationSec([verification.before]));

  if (flow.hasUnsavedReading) {
    return <Button label="Save" isBusy={flow.isSaving} onPress={flow.saveReading} />;
  }
  if (!verification.before) return <Button label="Record Before" onPress={openBefore} />;

  const isBeforeNeeded = needsLongerBefore(verification, readings);
  return (
    <ButtonRow>
      <Button
        label="New Before"
        spokenLabel="Record new Before"
        variant={isBeforeNeeded ? 'primary' : 'secondary'}
        onPress={openBefore}
      />
      <Button
        label="Record After"
        variant={isBeforeNeeded ? 'secondary' : 'primary'}
        onPress={openAfter}
      />
    </ButtonRow>
  );
}
