import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

export function BusyIndicator({ label, style }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors.accent} style={style} />;
}
