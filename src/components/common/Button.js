import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { SIZES } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLOR_NAMES = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  tonal: { foreground: 'accent', background: 'accentMuted' },
  raised: { foreground: 'accent', background: 'surface' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
  text: { foreground: 'accent' },
};

/** A pill button. `spokenLabel` replaces a `label` that is unclear out of context. */
export function Button({
  label,
  spokenLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLOR_NAMES[variant];
  return (
    <Touchable
      label={spokenLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} size={isCompact ? 17 : 20} />}
      <AppText variant="bodyStrong" color={foreground} isCentred style={!isCompact && styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons side by side, which stack when large text no longer fits. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {[children].flat().map(
        (child, index) =>
          child && (
            <View key={index} style={styles.rowItem}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: SIZES.buttonHeight / 2,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 16, gap: 6 },
  label: { fontSize: 16, lineHeight: 22 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  rowItem: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});
