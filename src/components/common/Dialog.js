import { useEffect } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { SIZES } from '../../utils/theme';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';

/**
 * A modal sheet at the bottom of the screen. Render it only while it is open. Back or a tap outside
 * calls `onDismiss`, except while `isBusy`: a write cannot be cancelled, and its failure must be seen.
 */
export function Dialog({ title, message, isBusy = false, onDismiss, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const dismissDialog = () => !isBusy && onDismiss();
  useBackHandler(dismissDialog);
  // The keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  const insetStyle = {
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
      onRequestClose={dismissDialog}
    >
      <View
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
        onAccessibilityEscape={dismissDialog}
      >
        <FadeIn style={[styles.layout, insetStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={dismissDialog}
            style={StyleSheet.absoluteFill}
          />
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
        </FadeIn>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  layout: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: SIZES.gap,
  },
  sheet: { flexGrow: 0, width: '100%', maxWidth: SIZES.maxContentWidth, borderRadius: 28 },
  content: { padding: SIZES.screenMargin, paddingTop: 24, gap: 10 },
  message: { marginBottom: 8 },
});
