import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceElevated', content: 'textPrimary' },
  destructive: { fill: 'surfaceElevated', content: 'error' },
  link: { fill: null, content: 'accent' },
};

/** A text button. With `isIconOnly` it is square, and `label` is only its accessible name. */
export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  size = 'medium',
  isIconOnly = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill] },
        isIconOnly && styles.iconOnly,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={isIconOnly ? 24 : 20} color={content} />}
      {!isIconOnly && (
        <AppText
          variant="rowTitle"
          color={content}
          isCentered
          style={[styles.label, labelStyles[size]]}
        >
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={20} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  small: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
  },
  medium: { minHeight: 52, minWidth: 52 },
  large: { minHeight: 64, minWidth: 64 },
  iconOnly: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});

const labelStyles = StyleSheet.create({
  small: { fontSize: 15 },
  large: { fontSize: 19, lineHeight: 24 },
});
