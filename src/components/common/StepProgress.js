import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Row } from './Row';

/** One segment for each step of a flow. The screen's title speaks the position. */
export function StepProgress({ stepCount, stepIndex, isStepComplete = false }) {
  const { colors } = useTheme();
  const getFillPercent = (index) => {
    if (index === stepIndex) return isStepComplete ? 100 : 35;
    return index < stepIndex ? 100 : 0;
  };
  return (
    <Row aria-hidden gap={5}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors.border }]}>
          <View
            style={[
              styles.fill,
              { width: `${getFillPercent(index)}%`, backgroundColor: colors.accent },
            ]}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 5, borderRadius: 3 },
  fill: { height: 5, borderRadius: 3 },
});
