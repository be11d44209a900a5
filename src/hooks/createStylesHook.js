import { StyleSheet } from 'react-native';
import { THEMES } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

/**
 * Returns a hook that gives the style sheet for the current theme.
 *
 * @example const useStyles = createStylesHook((colors) => ({ card: { color: colors.accent } }));
 */
export function createStylesHook(createStyles) {
  const darkStyles = StyleSheet.create(createStyles(THEMES.dark.colors));
  const lightStyles = StyleSheet.create(createStyles(THEMES.light.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
