import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useTheme } from '../../hooks/useTheme';
import { buildGaugePath, GAUGE_SIZE, GAUGE_THICKNESS } from '../../utils/charts/scoreGauge';
import { getGradeColorName } from '../../utils/theme';
import { AppText } from '../common/AppText';

export function ScoreGauge({ score, grade }) {
  const { colors } = useTheme();
  const shownScore = useAnimatedNumber(score ?? 0, { initialValue: 0 });
  const color = getGradeColorName(grade);
  const strokeProps = { fill: 'none', strokeWidth: GAUGE_THICKNESS, strokeLinecap: 'round' };
  return (
    <View
      accessible
      role="img"
      aria-label={grade ? `Grade ${grade}, ${score} out of 100` : 'No score yet'}
      style={styles.gauge}
    >
      <Svg width={GAUGE_SIZE} height={GAUGE_SIZE} style={StyleSheet.absoluteFill}>
        <Path {...strokeProps} stroke={colors.border} d={buildGaugePath(100)} />
        {shownScore > 0 && (
          <Path {...strokeProps} stroke={colors[color]} d={buildGaugePath(shownScore)} />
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
  gauge: { width: GAUGE_SIZE, height: GAUGE_SIZE - 8, alignItems: 'center', paddingTop: 30 },
  score: { marginTop: 2, fontSize: 14 },
});
