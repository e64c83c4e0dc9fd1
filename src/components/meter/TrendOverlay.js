import { Circle, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { clampValue } from '../../utils/statistics';
import { FONT_FAMILIES } from '../../utils/theme';
import { formatDb, formatNumber } from '../../utils/wording/format';

const READOUT_SIZE = { width: 128, height: 24 };

function Readout({ layout: { plot, scaleX, scaleY }, point }) {
  const { colors } = useTheme();
  const [x, y] = [scaleX(point.x), scaleY(point.y)];
  const left = clampValue(x - READOUT_SIZE.width / 2, 0, plot.right - READOUT_SIZE.width);
  // The readout moves to the bottom of the plot where it would cover its own point.
  const top = y > READOUT_SIZE.height + 6 ? 0 : plot.bottom - READOUT_SIZE.height;
  return (
    <>
      <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.text} />
      <Circle cx={x} cy={y} r={5} fill={colors.surface} stroke={colors.text} strokeWidth={2} />
      <Rect x={left} y={top} {...READOUT_SIZE} rx={READOUT_SIZE.height / 2} fill={colors.text} />
      <SvgText
        x={left + READOUT_SIZE.width / 2}
        y={top + 16}
        textAnchor="middle"
        fill={colors.background}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={12}
      >
        {`${formatDb(point.y, 1)} · ${formatNumber(-point.x)} s ago`}
      </SvgText>
    </>
  );
}

/** The area under the last line of a LineChart's `layout`, its end point and the touched point. */
export function TrendOverlay({ layout, selectedPoint }) {
  const { colors } = useTheme();
  const { plot, scaleX, scaleY, lines } = layout;
  const { path, points } = lines[lines.length - 1];
  if (points.length === 0) return null;
  const latestLevelDb = points[points.length - 1].y;
  return (
    <>
      <Path
        d={`${path}V${plot.bottom}H${scaleX(points[0].x)}Z`}
        fill={colors.accent}
        fillOpacity={0.14}
      />
      <Circle cx={plot.right} cy={scaleY(latestLevelDb)} r={4.5} fill={colors.accent} />
      {selectedPoint && <Readout layout={layout} point={selectedPoint} />}
    </>
  );
}
