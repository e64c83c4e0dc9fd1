import X from 'lucide-react-native/icons/x';

import { useMeterReading } from '../../hooks/useMeter';
import { describeStatistics, getDetailStatistics } from '../../utils/wording/meter';
import { CaptureNotice } from '../common/CaptureNotice';
import { Card } from '../common/Card';
import { Disclaimer } from '../common/Disclaimer';
import { IconButton } from '../common/IconButton';
import { ListCard, ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { TabScreen } from '../common/TabScreen';
import { TextPair } from '../common/TextPair';
import { LiveBandChart } from './LiveBandChart';
import { MeterControls } from './MeterControls';
import { MeterNotices } from './MeterNotices';
import { SpokenOnDemand } from './SpokenOnDemand';

function DetailStatistics({ meter }) {
  const statistics = getDetailStatistics(useMeterReading(meter));
  return (
    <SpokenOnDemand
      name="Figures since the start"
      description={describeStatistics(statistics)}
      isLive={meter.isRunning}
    >
      <ListCard>
        {statistics.map(({ label, ...row }) => (
          <ListRow key={label} title={label} {...row} />
        ))}
      </ListCard>
    </SpokenOnDemand>
  );
}

export function MeterDetails({ meter, onClose }) {
  return (
    <TabScreen
      title="Details"
      onBack={onClose}
      headerAction={<IconButton label="Close details" icon={X} onPress={onClose} />}
      footer={<MeterControls meter={meter} />}
    >
      <CaptureNotice capture={meter.capture} />
      <Card>
        <Row>
          <TextPair title="dB(A) by pitch (Hz)" detail="The last second, from deep to high" />
        </Row>
        <LiveBandChart meter={meter} />
      </Card>
      <MeterNotices meter={meter} />
      <DetailStatistics meter={meter} />
      <Disclaimer />
    </TabScreen>
  );
}
