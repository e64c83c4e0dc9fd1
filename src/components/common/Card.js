import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { SIZES } from '../../utils/theme';
import { Touchable } from './Touchable';

/** A surface. With `onPress` and a spoken `label`, the whole card is one control. */
export function Card({ color = 'surface', style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, { backgroundColor: colors[color] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: SIZES.cardRadius, padding: SIZES.cardPadding, gap: 10 },
});
