import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TONE_COLORS = {
  neutral: { fill: 'surfaceElevated', content: 'textSecondary' },
  info: { fill: 'accentTint', content: 'accent' },
  success: { fill: 'successTint', content: 'success' },
  warning: { fill: 'chordTint', content: 'chordText' },
  error: { fill: 'errorTint', content: 'error' },
};

/** A tinted message, such as a note or a connection state, with an optional action. */
export function Banner({
  message,
  tone = 'info',
  icon,
  actionLabel,
  onAction,
  numberOfLines,
  style,
}) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={20} color={content} />}
      <AppText
        role={tone === 'error' ? 'alert' : undefined}
        variant="captionBold"
        color={content}
        numberOfLines={numberOfLines}
        style={styles.message}
      >
        {message}
      </AppText>
      {actionLabel && (
        <Button
          variant="link"
          size="small"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
  },
  message: { flex: 1, marginVertical: SPACING.sm },
  action: { maxWidth: '50%', marginRight: -SPACING.md },
});
