import { View } from 'react-native';
import { SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A row with a title, an optional subtitle, and `leading` and `trailing` elements. With `onPress`
 * the whole row is one control, so `trailing` must then hold no control of its own.
 */
export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  icon,
  leading,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isHighlighted = false,
  style,
  ...containerProps
}) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, isHighlighted && styles.highlighted, style]} {...containerProps}>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />}
      {leading}
      <View style={styles.texts}>
        <AppText
          variant="rowTitle"
          color={isDestructive ? 'error' : 'textPrimary'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textTertiary" />}
    </Container>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  highlighted: { backgroundColor: colors.accentTint },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
}));
