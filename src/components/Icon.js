import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../contexts/ThemeContext';

/** A decorative Ionicons glyph. `color` is the name of a theme color. */
export function Icon({ name, size = 22, color = 'textPrimary', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
