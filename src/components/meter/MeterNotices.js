import Speaker from 'lucide-react-native/icons/speaker';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useLiveState } from '../../hooks/useCapture';
import { Notice } from '../common/Notice';

export function MeterNotices({ meter: { liveStore } }) {
  const wasOverloaded = useLiveState(liveStore, (state) => Boolean(state?.wasOverloaded));
  const hasBassNotice = useLiveState(liveStore, (state) => Boolean(state?.hasBassNotice));
  return (
    <>
      {wasOverloaded && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title="The microphone overloaded"
          message="Figures with a plus sign may be too low. Move away from the sound, then reset."
        />
      )}
      {hasBassNotice && (
        <Notice
          tone="warning"
          icon={Speaker}
          title="Strong bass"
          message="This level hardly counts deep sound, so it can feel much louder than it reads."
        />
      )}
    </>
  );
}
