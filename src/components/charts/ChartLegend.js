import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

/** Names each of a LineChart's `series` beside a sample of its colour and dash pattern. */
export function ChartLegend({ series }) {
  const { colors } = useTheme();
  return (
    <Row aria-hidden isWrapping style={styles.legend}>
      {series.map(({ label, color, dashPattern }, index) => (
        <Row key={index} gap={6} style={styles.entry}>
          <Svg width={24} height={6} style={styles.sample}>
            <Line
              x1={2}
              x2={22}
              y1={3}
              y2={3}
              stroke={colors[color]}
              strokeWidth={2.5}
              strokeDasharray={dashPattern}
              strokeLinecap="round"
            />
          </Svg>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: 14, rowGap: 4 },
  entry: { maxWidth: '100%' },
  sample: { flexShrink: 0 },
});
