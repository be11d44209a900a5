import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

/** A slim row of controls between the chart and the toolbar. */
export function AccessoryBar({ children, style }) {
  const styles = useStyles();
  return <View style={[styles.bar, style]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
