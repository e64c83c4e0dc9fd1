import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { TEXT_STYLES } from '../../utils/theme';

// Large styles grow less than body text, as they do in both platforms' own type scales.
const MAX_FONT_SIZE_MULTIPLIERS = { display: 1, title: 1.4, heading: 1.6 };

/** All text. `variant` is a key of TEXT_STYLES and `color` is the name of a theme colour. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentred = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIERS[variant] ?? 2}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentred && styles.centred,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
