import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { FONTS, MAX_FONT_SCALE, SPACING } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { createStylesHook } from '../hooks/createStylesHook';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { createInputFrameStyle } from './inputFrame';
import { Label } from './Label';

/** A text input with its label above and its `error`, or else its `hint`, below. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Label aria-hidden>{label}</Label>}
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="textTertiary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.accent}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textTertiary'}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  frame: createInputFrameStyle(colors),
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: 14, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    color: colors.textPrimary,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: {
    minHeight: 96,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
}));
