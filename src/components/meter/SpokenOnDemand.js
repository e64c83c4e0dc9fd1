import { View } from 'react-native';

import { useServices } from '../../hooks/useServices';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * One screen-reader element for changing figures. A screen reader speaks a focused label again
 * when it changes, and the microphone would measure that. So while `isLive`, the label is the
 * constant `name`, and activating the element speaks `description` once.
 */
export function SpokenOnDemand({ name, description, isLive, children }) {
  const { accessibility } = useServices();
  return (
    <View
      accessible
      role="group"
      aria-label={isLive ? name : description}
      accessibilityHint={isLive ? 'Double-tap to hear it' : undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => accessibility.announce(description)}
    >
      <View importantForAccessibility="no-hide-descendants">{children}</View>
    </View>
  );
}
