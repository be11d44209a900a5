import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ConfirmationSheet } from '../../../components/overlays/ConfirmationSheet';
import {
  useAccountStore,
  useLibraryStore,
  usePreferencesStore,
} from '../../../contexts/StoresContext';

/** Confirms an action that clears the device's data, with a live count of the changes it would lose. */
export function DataLossSheet({ message, ...sheetProps }) {
  const warning = useUnsentChangesWarning();
  return (
    <ConfirmationSheet
      isDestructive
      message={
        <>
          {warning && <AppText variant="rowTitle" color="chordText">{`${warning}\n\n`}</AppText>}
          {message}
        </>
      }
      {...sheetProps}
    />
  );
}

function useUnsentChangesWarning() {
  const { t } = useTranslation();
  // pendingCount includes the edits in conflict, but a refused edit has left the queue.
  const libraryCount = useLibraryStore((state) => state.pendingCount + state.refusals.length);
  const preferenceCount = usePreferencesStore((state) => state.pendingCount);
  const isBandUnknown = useAccountStore((state) => state.status === 'checkingMembership');

  // After an expired session, a stored queue stays unread until the server names the band.
  if (isBandUnknown) return t('settings.unsentChanges.unknownCount');
  const count = libraryCount + preferenceCount;
  return count > 0 ? t('settings.unsentChanges.count', { count }) : null;
}
