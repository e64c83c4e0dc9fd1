import Hourglass from 'lucide-react-native/icons/hourglass';

import { useNavigation } from '../../hooks/useNavigation';
import { useServices } from '../../hooks/useServices';
import { getCountermeasure } from '../../utils/acoustics/countermeasures';
import { getVerdict } from '../../utils/acoustics/verification';
import { compareNewestFirst } from '../../utils/store/diagnosisViews';
import { describeVerificationRow } from '../../utils/wording/verification';
import { SectionHeading } from '../common/Headings';
import { ListCard, ListRow } from '../common/ListRow';
import { getCountermeasureIcon } from '../simulator/countermeasureIcons';
import { getVerificationPath } from './verificationPath';

function getTileProps(verification) {
  if (!verification.after) return { icon: Hourglass, tone: 'warning' };
  return {
    icon: getCountermeasureIcon(getCountermeasure(verification.countermeasureId)),
    tone: getVerdict(verification) === 'improved' ? 'accent' : 'neutral',
  };
}

function compareWaitingFirst(first, second) {
  return Number(!second.after) - Number(!first.after) || compareNewestFirst(first, second);
}

/** The verifications of `diagnoses`, for a property's page. Renders nothing without any. */
export function VerificationList({ diagnoses }) {
  const { pushRoute } = useNavigation();
  const { clock } = useServices();
  const verifications = diagnoses
    .flatMap((diagnosis) => diagnosis.verifications)
    .sort(compareWaitingFirst);
  if (verifications.length === 0) return null;

  return (
    <>
      <SectionHeading title="Verifications" />
      <ListCard>
        {verifications.map((verification) => (
          <ListRow
            key={verification.id}
            {...getTileProps(verification)}
            {...describeVerificationRow(verification, clock.now())}
            onPress={() => pushRoute(getVerificationPath(verification))}
          />
        ))}
      </ListCard>
    </>
  );
}
