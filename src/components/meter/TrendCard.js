import ChartColumn from 'lucide-react-native/icons/chart-column';
import { StyleSheet } from 'react-native';

import { createLimitSeries } from '../../utils/charts/trendChart';
import { ChartLegend } from '../charts/ChartLegend';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { TrendChart } from './TrendChart';

export function TrendCard({ meter, onOpenDetails }) {
  const limitSeries = createLimitSeries(meter.period);
  return (
    <Card style={styles.card}>
      <Row gap={0} isWrapping style={styles.header}>
        <AppText variant="bodyStrong" role="heading">
          Last minute
        </AppText>
        <Button
          label="Details"
          icon={ChartColumn}
          variant="text"
          isCompact
          onPress={onOpenDetails}
          style={styles.detailsButton}
        />
      </Row>
      <TrendChart meter={meter} limitSeries={limitSeries} />
      <ChartLegend series={limitSeries} />
      <AppText variant="caption" color="textMuted">
        These limits are for outdoors. In a room, much less can disturb you.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, gap: 6 },
  header: { justifyContent: 'space-between', marginBottom: -8 },
  detailsButton: { paddingHorizontal: 0 },
});
