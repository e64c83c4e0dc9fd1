import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useTheme } from '../../hooks/useTheme';
import { SIZES } from '../../utils/theme';
import { EdgeSwipeBack } from './EdgeSwipeBack';

/**
 * The background of a screen, which keeps its content clear of system bars and the keyboard.
 * Android's Back, the iOS edge swipe and VoiceOver's escape gesture call `onBack`.
 */
export function ScreenFrame({ hasBottomInset = true, onBack, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useBackHandler(onBack);
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <EdgeSwipeBack onBack={onBack}>
      <View
        style={[styles.fill, insetStyle, { backgroundColor: colors.background }]}
        onAccessibilityEscape={onBack}
      >
        {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms pad. */}
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.column]}>
          {children}
        </KeyboardAvoidingView>
      </View>
    </EdgeSwipeBack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
});
