import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useSelector } from 'react-redux';

import { selectSettings } from '../../utils/store/selectors';
import { describeLimits, PERIOD_LABELS } from '../../utils/wording/meter';
import { formatCalibration } from '../../utils/wording/settings';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { CaptureNotice } from '../common/CaptureNotice';
import { TabScreen } from '../common/TabScreen';
import { LevelGauge } from './LevelGauge';
import { MeterControls } from './MeterControls';
import { MeterNotices } from './MeterNotices';
import { RunStatistics } from './RunStatistics';
import { SourceCard } from './SourceCard';
import { TrendCard } from './TrendCard';

export function MeterOverview({ meter, onOpenDetails }) {
  const settings = useSelector(selectSettings);
  return (
    <TabScreen
      title="Meter"
      headerAction={
        <Badge
          icon={meter.period === 'day' ? Sun : Moon}
          label={`${PERIOD_LABELS[meter.period]} · ${formatCalibration(settings)}`}
        />
      }
      footer={<MeterControls meter={meter} />}
    >
      <CaptureNotice capture={meter.capture} />
      <LevelGauge meter={meter} />
      <MeterNotices meter={meter} />
      <RunStatistics meter={meter} />
      <SourceCard meter={meter} />
      <TrendCard meter={meter} onOpenDetails={onOpenDetails} />
      <AppText variant="caption" color="textMuted">
        {describeLimits(meter.period)}
      </AppText>
    </TabScreen>
  );
}
