import { StyleSheet, View } from 'react-native';
import { ProgressCircle } from 'react-native-progress/Circle';

import { useTheme } from '../../hooks/useTheme';

/** A ring filled to `progress` (0 to 1), with `children` centred in it. */
export function ProgressRing({
  progress,
  size,
  thickness,
  color = 'accent',
  style,
  children,
  ...viewProps
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, { width: size, height: size }, style]} {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <ProgressCircle
          progress={progress}
          size={size}
          thickness={thickness}
          borderWidth={0}
          strokeCap={progress > 0 ? 'round' : 'butt'}
          color={colors[color]}
          unfilledColor={colors.border}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
