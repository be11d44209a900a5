import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Touchable } from '../../../components/Touchable';
import { useLiveStore } from '../../../contexts/StoresContext';
import { useOverlays } from '../../../hooks/useOverlays';
import { AsyncToggle } from './AsyncToggle';
import { GuestQrCode } from './GuestQrCode';
import { QrCodeOverlay } from './QrCodeOverlay';
import { useGuestAccess } from './useGuestAccess';
import { useGuestActions } from './useGuestActions';
import { useGuestLink } from './useGuestLink';

const THUMBNAIL_SIZE = 60;

export function GuestWindowCard({ sessionId }) {
  const { t } = useTranslation();
  const { openSheet, requestConfirmation } = useOverlays();
  const { isLeader, isAdmin } = useGuestAccess();
  const { setGuestWindow } = useGuestActions();
  const guestLink = useGuestLink();
  const isOpen = useLiveStore((state) => Boolean(state.liveSession?.guestOpen));

  const confirmClosing = () =>
    requestConfirmation({
      title: t('guests.window.confirmTitle'),
      message: t('guests.window.confirmMessage'),
      confirmLabel: t('guests.window.confirmClose'),
      isDestructive: true,
    });

  async function changeWindow(shouldOpen) {
    if (shouldOpen || (await confirmClosing())) await setGuestWindow(sessionId, shouldOpen);
  }

  return (
    <RowGroup>
      <ListRow
        title={isOpen ? t('guests.window.open') : t('guests.window.closed')}
        subtitle={isOpen ? t('guests.window.openHint') : t('guests.window.closedHint')}
        leading={
          <Touchable aria-label={t('guests.code.enlarge')} onPress={() => openSheet(QrCodeOverlay)}>
            <GuestQrCode guestLink={guestLink} size={THUMBNAIL_SIZE} />
          </Touchable>
        }
        trailing={
          (isLeader || isAdmin) && (
            <AsyncToggle label={t('guests.window.label')} value={isOpen} onChange={changeWindow} />
          )
        }
        style={styles.row}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
});
