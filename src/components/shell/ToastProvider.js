import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { ToastContext } from '../../hooks/useToast';
import { SIZES } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { FadeIn } from '../common/FadeIn';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

const TOAST_DURATION_MS = 2500;

export function ToastProvider({ children }) {
  const { accessibility, clock } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    accessibility.announce(toast.message);
    const timeoutId = clock.setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clock.clearTimeout(timeoutId);
  }, [accessibility, clock, toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <FadeIn style={[styles.layer, { top: insets.top + 10 }]}>
          <Row gap={8} style={[styles.toast, { backgroundColor: colors.text }]}>
            <Icon icon={CircleCheck} color="background" size={18} />
            <AppText variant="bodyStrong" color="background">
              {toast.message}
            </AppText>
          </Row>
        </FadeIn>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SIZES.screenMargin,
    right: SIZES.screenMargin,
    pointerEvents: 'none',
  },
  toast: { minHeight: 48, paddingHorizontal: 18, paddingVertical: 10, borderRadius: 24 },
});
