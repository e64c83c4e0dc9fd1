import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** A decorative Lucide icon in a theme colour. */
export function Icon({ icon: LucideIcon, color = 'text', size = 20 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <LucideIcon color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}
