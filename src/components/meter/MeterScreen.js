import { useLocation } from 'react-router-native';

import { useMeter } from '../../hooks/useMeter';
import { useNavigation } from '../../hooks/useNavigation';
import { MeterDetails } from './MeterDetails';
import { MeterOverview } from './MeterOverview';

/** The details are a history entry of this same route, because another route would end the run. */
export function MeterScreen() {
  const meter = useMeter();
  const { pathname, state } = useLocation();
  const { pushRoute, goBack } = useNavigation();
  if (state?.isShowingDetails) return <MeterDetails meter={meter} onClose={goBack} />;
  return (
    <MeterOverview
      meter={meter}
      onOpenDetails={() => pushRoute(pathname, { isShowingDetails: true })}
    />
  );
}
