import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { ToastMessageContext } from '../../hooks/useToast';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';

/** The message of useToast, while there is one. Touches pass through it. */
export function Toast() {
  const { colors } = useTheme();
  const message = useContext(ToastMessageContext);
  if (!message) return null;
  return (
    <FadeIn style={[styles.toast, { backgroundColor: colors.text }]}>
      <Icon icon={CircleCheck} color="background" size={18} />
      <AppText variant="bodyStrong" color="background">
        {message}
      </AppText>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 10,
    borderRadius: 16,
    pointerEvents: 'none',
  },
});
