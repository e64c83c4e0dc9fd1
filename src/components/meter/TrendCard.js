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
      <Row gap={4} style={styles.header}>
        <Row gap={8} isWrapping style={styles.legend}>
          <AppText variant="caption" color="textMuted">
            Outdoor limits
          </AppText>
          <ChartLegend series={limitSeries} />
        </Row>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 8, gap: 0 },
  header: { marginBottom: -4 },
  legend: { flex: 1, rowGap: 0, paddingVertical: 8 },
  detailsButton: { paddingHorizontal: 0 },
});
