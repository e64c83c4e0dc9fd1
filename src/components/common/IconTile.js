import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { TONE_COLOR_NAMES } from '../../utils/theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'accent', size = 40 }) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLOR_NAMES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
