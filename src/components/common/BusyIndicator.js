import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** A centred spinner. The View carries the `label`, which a native ActivityIndicator ignores. */
export function BusyIndicator({ label, size, style }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.frame, style]}>
      <View aria-hidden>
        <ActivityIndicator size={size} color={colors.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
