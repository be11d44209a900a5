import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      {...fieldProps}
    />
  );
}
