import { StyleSheet, View } from 'react-native';

/** Lays its children out side by side, centred vertically. */
export function Row({ gap = 12, isWrapping = false, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { columnGap: gap, rowGap: gap }, isWrapping && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

/** Stacks its children and takes the free width of a Row. */
export function Column({ gap = 2, style, ...viewProps }) {
  return <View style={[styles.column, { gap }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  column: { flex: 1 },
});
