import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useAccountStore } from '../../../contexts/StoresContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';
import { DataLossSheet } from './DataLossSheet';
import { useDepartureConfirmation } from './useDepartureConfirmation';

export function usePrivacyPage() {
  const { i18n } = useTranslation();
  const { guestOrigin, openUrl } = useServices();
  return useAsyncAction(() => openUrl(`${guestOrigin}/privacy#${i18n.language}`));
}

export function useSignOut() {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const signOut = useAccountStore((state) => state.signOut);
  return useAsyncAction(async () => {
    const isConfirmed = await openSheet(DataLossSheet, {
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('common.signOut'),
    });
    if (isConfirmed) await signOut();
  });
}

export function useLeaveBand() {
  const { t } = useTranslation();
  const confirmDeparture = useDepartureConfirmation();
  const leaveBand = useAccountStore((state) => state.leaveBand);
  return useAsyncAction(async () => {
    const leaveOptions = await confirmDeparture({
      title: t('settings.leave.title'),
      message: t('settings.leave.message'),
      confirmLabel: t('settings.leave.action'),
      bandDeletionLabel: t('settings.leave.confirmWithBand'),
    });
    if (leaveOptions) await leaveBand(leaveOptions);
  });
}
