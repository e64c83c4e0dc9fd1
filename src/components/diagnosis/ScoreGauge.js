import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useTheme } from '../../hooks/useTheme';
import { buildArcPath } from '../../utils/charts/arc';
import { AppText } from '../common/AppText';

const SIZE = 128;
const THICKNESS = 11;
const ARC = { centre: SIZE / 2, radius: (SIZE - THICKNESS) / 2, startAngleDeg: -130 };
const FULL_SWEEP_DEG = 260;

export function ScoreGauge({ score, grade }) {
  const { colors } = useTheme();
  const shownScore = useAnimatedNumber(score ?? 0, { initialValue: 0 });
  const color = grade ? `grade${grade}` : 'textMuted';
  const strokeProps = { fill: 'none', strokeWidth: THICKNESS, strokeLinecap: 'round' };
  return (
    <View
      accessible
      role="img"
      aria-label={grade ? `Grade ${grade}, ${score} out of 100` : 'No score yet'}
      style={styles.gauge}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path
          {...strokeProps}
          stroke={colors.border}
          d={buildArcPath({ ...ARC, sweepAngleDeg: FULL_SWEEP_DEG })}
        />
        {shownScore > 0 && (
          <Path
            {...strokeProps}
            stroke={colors[color]}
            d={buildArcPath({ ...ARC, sweepAngleDeg: (FULL_SWEEP_DEG * shownScore) / 100 })}
          />
        )}
      </Svg>
      <AppText variant="display" color={color}>
        {grade ?? '–'}
      </AppText>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1} style={styles.score}>
        {grade ? `${score} / 100` : 'No score'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: SIZE, height: SIZE - 8, alignItems: 'center', paddingTop: 30 },
  score: { marginTop: 4 },
});
