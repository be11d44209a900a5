import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../contexts/ThemeContext';

/** A `ListRow` that shows a spinner in place of `trailing` while its action `isPending`. */
export function ActionRow({ isPending, trailing, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      aria-busy={isPending}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : trailing}
      {...rowProps}
    />
  );
}
