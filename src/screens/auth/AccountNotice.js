import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAccountStore } from '../../contexts/StoresContext';

/** Explains a sign-out or a removal from the band that the user did not ask for. */
export function AccountNotice() {
  const { t } = useTranslation();
  const notice = useAccountStore((state) => state.notice);
  const dismissNotice = useAccountStore((state) => state.dismissNotice);
  if (!notice) return null;
  return (
    <Banner
      tone="warning"
      message={t(`auth.notices.${notice}`)}
      actionLabel={t('common.ok')}
      onAction={dismissNotice}
    />
  );
}
