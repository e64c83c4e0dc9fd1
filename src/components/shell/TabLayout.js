import AudioLines from 'lucide-react-native/icons/audio-lines';
import Building from 'lucide-react-native/icons/building-complex';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Outlet, useLocation } from 'react-router-native';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useNavigation } from '../../hooks/useNavigation';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const TABS = [
  { path: '/', label: 'Properties', icon: Building },
  { path: '/meter', label: 'Meter', icon: AudioLines },
  { path: '/settings', label: 'Settings', icon: Settings },
];

function Tab({ label, icon, isSelected, onPress }) {
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        collapsable={false}
        style={[styles.indicator, isSelected && { backgroundColor: colors.accentMuted }]}
      >
        <Icon icon={icon} color={color} size={22} />
      </View>
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabLayout() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { pathname } = useLocation();
  const { replaceRoute } = useNavigation();
  // Back returns to the first tab, and from there the system leaves the app.
  useBackHandler(pathname === '/' ? null : () => replaceRoute('/'));
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={styles.layout}>
      <Outlet />
      <View role="tablist" style={[styles.bar, barStyle]}>
        {TABS.map(({ path, ...tab }) => (
          <Tab
            key={path}
            {...tab}
            isSelected={path === pathname}
            onPress={() => path !== pathname && replaceRoute(path)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: { flex: 1, maxWidth: 180, alignItems: 'center', gap: 1, paddingVertical: 6 },
  indicator: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: 14 },
});
