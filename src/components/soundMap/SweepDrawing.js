import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { MAP_SCALE_COLORS } from '../../utils/soundMap/levelScale';
import { FONT_FAMILIES } from '../../utils/theme';

const FRAMES = {
  window: { x: 22, y: 34, width: 168, height: 116 },
  wall: { x: 14, y: 34, width: 180, height: 128 },
  door: { x: 62, y: 26, width: 84, height: 140 },
  other: { x: 40, y: 34, width: 132, height: 124 },
};

function FrontView({ surface, colors }) {
  const { x, y, width, height } = FRAMES[surface];
  const hopWidth = width / 3;
  const hopPath = `q${hopWidth / 2} -22 ${hopWidth} 0`;
  const outline = { stroke: colors.textMuted, strokeWidth: 3 };
  return (
    <G>
      <Rect x={x} y={y} width={width} height={height} rx={3} fill={colors.surface} {...outline} />
      {surface === 'window' && (
        <Line x1={x + width / 2} x2={x + width / 2} y1={y} y2={y + height} {...outline} />
      )}
      {surface === 'door' && (
        <Circle cx={x + 14} cy={y + height / 2} r={3.5} fill={colors.textMuted} />
      )}
      <Path
        d={`M${x} ${y}${hopPath}${hopPath}${hopPath}q22 ${height / 4} 0 ${height / 2}`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeDasharray="1 5"
        strokeLinecap="round"
      />
      {[0, 0, 1, 3].map((colorIndex, index) => (
        <Circle
          key={index}
          cx={x + index * hopWidth}
          cy={y}
          r={8}
          fill={MAP_SCALE_COLORS[colorIndex]}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
      <G transform={`translate(${x + width} ${y + height * 0.72})`}>
        <Circle r={22} fill={colors.accent} opacity={0.16} />
        <Rect x={-14} y={-52} width={28} height={52} rx={6} fill={colors.accent} />
        <Rect x={-11} y={-48} width={22} height={42} rx={3} fill={colors.accentMuted} />
        <Circle r={5} fill={colors.accent} stroke={colors.surface} strokeWidth={2} />
      </G>
    </G>
  );
}

function SideView({ colors }) {
  const label = { fontFamily: FONT_FAMILIES.bold, fontSize: 12, textAnchor: 'middle' };
  return (
    <G transform="translate(244 26)">
      <Rect width={10} height={112} rx={2} fill={colors.textMuted} />
      <Circle cx={40} cy={92} r={17} fill={colors.accent} opacity={0.16} />
      <Rect x={36} y={14} width={8} height={78} rx={4} fill={colors.accent} />
      <Circle cx={40} cy={92} r={5} fill={colors.accent} stroke={colors.surface} strokeWidth={2} />
      <Path
        d="M13 92h17M13 88v8M30 88v8"
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Text x={26} y={132} fill={colors.text} {...label}>
        5 cm
      </Text>
    </G>
  );
}

/** The path of a sweep over `surface`, and from the side, how close the microphone is held. */
export function SweepDrawing({ surface }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="The phone goes from spot to spot, upright, with its bottom edge 5 cm from the surface."
    >
      <Svg width="100%" height={190} viewBox="0 6 310 170" aria-hidden>
        <FrontView surface={surface} colors={colors} />
        <SideView colors={colors} />
      </Svg>
    </View>
  );
}
