import { Pressable, StyleSheet } from 'react-native';

import { SIZES } from '../../utils/theme';

/** The base of every control: a role, a spoken `label`, a thumb-sized target and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
