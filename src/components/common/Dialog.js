import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { SIZES } from '../../utils/theme';
import { AppText } from './AppText';

/** A modal sheet at the bottom of the screen. Render it only while it is open; Back dismisses it. */
export function Dialog({ title, message, onDismiss, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useBackHandler(onDismiss);
  const scrimStyle = {
    backgroundColor: colors.scrim,
    paddingTop: insets.top + SIZES.gap,
    paddingBottom: insets.bottom + SIZES.gap,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onDismiss()}
    >
      <View style={[styles.scrim, scrimStyle]} onAccessibilityEscape={() => onDismiss()}>
        <ScrollView
          bounces={false}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.content}
        >
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {message && (
            <AppText color="textMuted" style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: SIZES.gap,
  },
  sheet: { flexGrow: 0, width: '100%', maxWidth: SIZES.maxContentWidth, borderRadius: 28 },
  content: { padding: SIZES.screenMargin, paddingTop: 24, gap: 10 },
  message: { marginBottom: 8 },
});
