import { Switch } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

export function Toggle({ label, ...switchProps }) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      trackColor={{ false: colors.textTertiary, true: colors.primary }}
      thumbColor={colors.onPrimary}
      ios_backgroundColor={colors.textTertiary}
      {...switchProps}
    />
  );
}
