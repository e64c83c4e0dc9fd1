import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { createLevelDifferenceChartData } from '../../utils/charts/levelDifferenceChart';
import { CHART_LABEL_FONT_SIZE } from '../../utils/charts/lineChart';
import { FONT_FAMILIES } from '../../utils/theme';
import { formatBandDifference } from '../../utils/wording/levelDifference';
import { ChartLegend } from '../charts/ChartLegend';
import { LineChart } from '../charts/LineChart';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

// Hides a grid line behind a curve's name, up to the chart's right edge.
const LABEL_BACKING_WIDTH = 80;

/** The level difference in each band over the D curves around `gradeDb`. */
export function DifferenceChart({ bandDifferences, gradeDb }) {
  const { colors } = useTheme();
  const { xAxis, yAxis, curves, measured } = createLevelDifferenceChartData(
    bandDifferences,
    gradeDb,
  );
  const bandTexts = bandDifferences.map(
    (band) => `${formatBandDifference(band)} at ${band.centreHz} Hz`,
  );

  const renderOverlay = ({ scaleX, scaleY }) => (
    <>
      {curves.map(({ label, points }) => (
        <G
          key={label}
          transform={`translate(${scaleX(points.at(-1).x) + 9} ${scaleY(points.at(-1).y)})`}
        >
          <Rect y={-7} width={LABEL_BACKING_WIDTH} height={14} fill={colors.surface} />
          <SvgText
            x={2}
            y={4}
            fill={colors.textMuted}
            fontFamily={FONT_FAMILIES.bold}
            fontSize={CHART_LABEL_FONT_SIZE}
          >
            {label}
          </SvgText>
        </G>
      ))}
      {measured.points.map(({ x, y, isLowerBound }) => (
        <G
          key={x}
          transform={`translate(${scaleX(x)} ${scaleY(y)})`}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        >
          {isLowerBound ? (
            <Path d="M0-7l6 10h-12z" fill={colors.surface} />
          ) : (
            <Circle r={3.5} fill={colors.accent} />
          )}
        </G>
      ))}
    </>
  );

  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        dB stopped, by pitch (Hz)
      </AppText>
      <LineChart
        summary={`Sound stopped: ${bandTexts.join(', ')}.`}
        height={180}
        xAxis={xAxis}
        yAxis={yAxis}
        series={[...curves, measured]}
        renderOverlay={renderOverlay}
      />
      <ChartLegend series={[measured, { ...curves[0], label: 'Grades; higher is better' }]} />
      {bandDifferences.some((band) => band.isLowerBound) && (
        <AppText variant="caption" color="textMuted">
          A triangle means “at least”: that pitch was lost in the room’s own noise.
        </AppText>
      )}
    </Card>
  );
}
