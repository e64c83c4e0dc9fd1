import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { TONE_COLOR_NAMES } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A label that cannot be pressed. `tone` is a key of TONE_COLOR_NAMES. */
export function Badge({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLOR_NAMES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} color={foreground} size={15} />}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
  },
});
