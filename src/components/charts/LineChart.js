import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { useElementWidth } from '../../hooks/useElementWidth';
import { useTheme } from '../../hooks/useTheme';
import { CHART_LABEL_FONT_SIZE, layOutLineChart } from '../../utils/charts/lineChart';
import { FONT_FAMILIES } from '../../utils/theme';

/**
 * Draws layOutLineChart's axes and series, spoken as `summary`. A series is `{ label, color,
 * points, dashPattern, strokeWidth }`, with `color` the name of a theme colour.
 * `renderOverlay(layout)` may return more SVG elements to draw on top.
 */
export function LineChart({ summary, height = 150, xAxis, yAxis, series, renderOverlay }) {
  const { colors } = useTheme();
  const { width, onLayout } = useElementWidth();
  const layout = layOutLineChart({ width, height, xAxis, yAxis, series });
  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      <Svg width={width} height={height}>
        <Path d={layout.gridPath} stroke={colors.border} strokeWidth={1} fill="none" />
        {[...layout.yLabels, ...layout.xLabels].map(({ label, anchor, x, y }, index) => (
          <SvgText
            key={index}
            x={x}
            y={y}
            textAnchor={anchor}
            fill={colors.textMuted}
            fontFamily={FONT_FAMILIES.medium}
            fontSize={CHART_LABEL_FONT_SIZE}
          >
            {label}
          </SvgText>
        ))}
        {layout.lines.map(({ path, color, dashPattern, strokeWidth = 2.5 }, index) => (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={colors[color]}
            strokeWidth={strokeWidth}
            strokeDasharray={dashPattern}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {renderOverlay?.(layout)}
      </Svg>
    </View>
  );
}
