import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import { formatBreak } from '../../lib/formatting';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A break `entry` of `resolveSetlist`, between the optional controls `leading` and `trailing`. */
export function BreakRow({ entry, leading, trailing, isHighlighted = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isHighlighted ? 'accent' : 'textSecondary';
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {leading}
      <View style={styles.content}>
        <Icon name="cafe-outline" size={18} color={color} />
        <AppText variant="captionBold" color={color}>
          {formatBreak(entry, t)}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.textTertiary}66`,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
}));
