import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorReason } from '../lib/firebase/errors';

/** Returns `formatError(error)`, which gives the translated message for the error's reason. */
export function useErrorFormatter() {
  const { t } = useTranslation();
  return useCallback((error) => t([`errors.${getErrorReason(error)}`, 'errors.unknown']), [t]);
}
