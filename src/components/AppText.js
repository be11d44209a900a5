import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

/** Text in a `TYPOGRAPHY` variant. `color` is the name of a theme color. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isTabular = false,
  isCentered = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
