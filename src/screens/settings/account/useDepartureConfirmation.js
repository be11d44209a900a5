import { useTranslation } from 'react-i18next';
import { useStores } from '../../../contexts/StoresContext';
import { findDepartureBlocker } from '../../../domain/band/members';
import { useOverlays } from '../../../hooks/useOverlays';
import { AdminTransferSheet } from './AdminTransferSheet';
import { DataLossSheet } from './DataLossSheet';
import { ExportOfferSheet } from './ExportOfferSheet';

/**
 * Returns `confirmDeparture`, the steps before a user leaves their band or deletes their account.
 * The last admin first promotes a member; the last member is offered an export and confirms the
 * band's deletion. It resolves with `{ isBandDeletionConfirmed }`, or with null if the user cancels.
 */
export function useDepartureConfirmation() {
  const { t } = useTranslation();
  const { openSheet, requestConfirmation } = useOverlays();
  const stores = useStores();

  async function confirmBandDeletion(confirmLabel) {
    const { songs, hasSynced } = stores.library.getState();
    const isLibraryEmpty = hasSynced && songs.length === 0;
    if (!isLibraryEmpty && !(await openSheet(ExportOfferSheet))) return false;
    return requestConfirmation({
      title: t('settings.bandDeletion.title'),
      message: t('settings.bandDeletion.message'),
      confirmLabel,
      isDestructive: true,
    });
  }

  return async function confirmDeparture({ bandDeletionLabel, ...confirmation }) {
    const { members } = stores.band.getState();
    const blocker = findDepartureBlocker(members, stores.account.getState().user.id);
    if (blocker === 'lastAdmin' && !(await openSheet(AdminTransferSheet))) return null;
    const isLastMember = blocker === 'lastMember';
    const isConfirmed = isLastMember
      ? await confirmBandDeletion(bandDeletionLabel)
      : await openSheet(DataLossSheet, confirmation);
    return isConfirmed ? { isBandDeletionConfirmed: isLastMember } : null;
  };
}
