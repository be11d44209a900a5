import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

/**
 * A string in spaced capitals, upper-cased by the app's language. Text that a user typed keeps
 * its case: use `<AppText variant="label">` for it.
 */
export function Label({ children, color = 'textTertiary', ...textProps }) {
  const { i18n } = useTranslation();
  return (
    <AppText variant="label" color={color} {...textProps}>
      {children.toLocaleUpperCase(i18n.language)}
    </AppText>
  );
}
