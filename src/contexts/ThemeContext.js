import { createContext, useContext } from 'react';
import { THEMES } from '../constants/theme';

export const ThemeContext = createContext(THEMES.dark);

/** Returns `{ colors, isDark }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
