import { RADIUS, TOUCH_TARGET_SIZE } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round icon button. `variant` is "outlined", "primary" or "plain". */
export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = 'textPrimary',
  iconSize,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={variant === 'primary' ? 'onPrimary' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
}));
