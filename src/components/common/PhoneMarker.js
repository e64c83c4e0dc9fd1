import { Ellipse, G, Line, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

/** The listening phone in an SVG drawing, held above the floor point `x`, `y`. */
export function PhoneMarker({ x, y }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={28} ry={14} fill={colors.accent} opacity={0.14} />
      <Ellipse rx={17} ry={8.5} fill={colors.accent} opacity={0.24} />
      <Ellipse rx={7} ry={3.5} fill={colors.accent} />
      <Line y1={0} y2={-16} stroke={colors.accent} strokeWidth={2} />
      <Rect x={-9} y={-46} width={18} height={31} rx={4.5} fill={colors.accent} />
      <Rect x={-6.5} y={-43} width={13} height={23} rx={2} fill={colors.accentMuted} />
    </G>
  );
}
