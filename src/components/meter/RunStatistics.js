import { StyleSheet } from 'react-native';

import { useMeterReading } from '../../hooks/useMeter';
import { describeStatistics, getRunStatistics } from '../../utils/wording/meter';
import { Card } from '../common/Card';
import { StatRow } from '../common/StatRow';
import { SpokenOnDemand } from './SpokenOnDemand';

export function RunStatistics({ meter }) {
  const statistics = getRunStatistics(useMeterReading(meter));
  return (
    <SpokenOnDemand
      name="Minimum, average and maximum"
      description={describeStatistics(statistics)}
      isLive={meter.isRunning}
    >
      <Card style={styles.card}>
        <StatRow stats={statistics} />
      </Card>
    </SpokenOnDemand>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
});
