import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { Card } from '../common/Card';

export function CalibrationDrawing() {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label="The phone and a sound level meter side by side, both pointing at a speaker"
      >
        <Svg width="100%" height={112} viewBox="0 0 280 112">
          <G stroke={colors.textMuted} strokeWidth={2} fill={colors.surfaceMuted}>
            <Rect x={14} y={14} width={54} height={84} rx={10} />
            <Circle cx={41} cy={68} r={16} fill={colors.surface} />
            <Circle cx={41} cy={68} r={5} />
            <Circle cx={41} cy={34} r={7} fill={colors.surface} />
            <Path d="M198 76h-20v8h20" />
            <Rect x={158} y={71} width={22} height={18} rx={9} fill={colors.textMuted} />
            <Rect x={196} y={62} width={70} height={36} rx={9} />
            <Rect x={206} y={70} width={28} height={20} rx={4} fill={colors.surface} />
            <Path d="M244 75h12M244 85h12" strokeLinecap="round" />
          </G>
          <G stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" fill="none">
            <Path d="M84 42a26 26 0 0 1 0 28" />
            <Path d="M102 33a44 44 0 0 1 0 46" strokeOpacity={0.65} />
            <Path d="M120 24a62 62 0 0 1 0 64" strokeOpacity={0.35} />
            <Rect x={160} y={10} width={84} height={42} rx={9} fill={colors.accentMuted} />
            <Path d="M168 25v12M190 28v6M198 23v16M206 19v24M214 25v12M222 28v6" />
          </G>
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
});
