import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import { SIZES } from '../../utils/theme';

/** The background of a screen, which keeps its content clear of system bars and the keyboard. */
export function ScreenFrame({ hasBottomInset = true, onBack, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      style={[styles.fill, insetStyle, { backgroundColor: colors.background }]}
      onAccessibilityEscape={onBack}
    >
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.column]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
});
