import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RevealFieldContext } from '../../hooks/useFieldScroll';
import { useTheme } from '../../hooks/useTheme';
import { FONT_FAMILIES, SIZES } from '../../utils/theme';
import { AppText } from './AppText';

/**
 * A labelled input with its error beside it, scrolled into view while it has the focus or an
 * error. Other props go to the TextInput.
 */
export function TextField({ label, isOptional = false, errorMessage, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const revealField = useContext(RevealFieldContext);
  const fieldRef = useRef(null);
  useAnnouncement(errorMessage);

  useEffect(() => {
    if (!isFocused && !errorMessage) return undefined;
    return revealField(fieldRef.current);
  }, [errorMessage, isFocused, revealField]);

  const restingBorderColor = isFocused ? colors.accent : colors.border;
  const colorStyle = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: errorMessage ? colors.danger : restingBorderColor,
  };
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <AppText variant="captionStrong" aria-hidden>
        {label}
        {isOptional && (
          <AppText variant="caption" color="textMuted">
            {' · optional'}
          </AppText>
        )}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? (isOptional ? 'Optional' : undefined)}
        maxFontSizeMultiplier={2}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline, colorStyle]}
        {...inputProps}
      />
      {errorMessage && (
        <AppText variant="captionStrong" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: SIZES.buttonHeight,
    paddingHorizontal: SIZES.cardPadding,
    paddingVertical: 12,
    borderWidth: 1.5,
    borderRadius: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
  },
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
});
