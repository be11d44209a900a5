import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useSheetLifecycle } from '../../../components/overlays/useSheetLifecycle';
import { Screen } from '../../../components/Screen';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useBandStore, useLiveStore, useOverlayStore } from '../../../contexts/StoresContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { GuestQrCode } from './GuestQrCode';
import { useGuestLink } from './useGuestLink';

/** The QR code over the whole screen, opened with `openSheet`. It closes when the session ends. */
export function QrCodeOverlay({ closeSheet }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const guestLink = useGuestLink();
  const [shareLink] = useAsyncAction(() => sharing.shareText(guestLink));
  useOverlayDismissal(closeSheet, { isObsolete: !guestLink });
  const isLandscape = width > height;

  return (
    <Screen>
      <View
        role="dialog"
        aria-label={t('guests.code.label')}
        style={[styles.dialog, isLandscape && styles.landscape, { marginBottom: insets.bottom }]}
        onAccessibilityEscape={closeSheet}
      >
        {!isLandscape && <Invitation />}
        <FittedQrCode guestLink={guestLink} />
        <View style={[styles.actions, isLandscape && styles.sideColumn]}>
          {isLandscape && <Invitation />}
          <Button icon="share-outline" label={t('guests.code.share')} onPress={shareLink} />
          <Button variant="secondary" label={t('common.close')} onPress={() => closeSheet()} />
        </View>
      </View>
    </Screen>
  );
}

/** Without `Sheet` and its exit animation, the overlay handles Back and removes itself. */
function useOverlayDismissal(closeSheet, { isObsolete }) {
  const { id, isClosing } = useSheetLifecycle({ isDismissible: true });
  const removeSheet = useOverlayStore((state) => state.removeSheet);

  useEffect(() => {
    if (isClosing) removeSheet(id);
    else if (isObsolete) closeSheet();
  }, [closeSheet, id, isClosing, isObsolete, removeSheet]);
}

function Invitation() {
  const { t } = useTranslation();
  const bandName = useBandStore((state) => state.band?.name);
  const isOpen = useLiveStore((state) => state.liveSession?.guestOpen);
  return (
    <View style={styles.invitation}>
      <AppText role="heading" variant="title" isCentered numberOfLines={2}>
        {bandName}
      </AppText>
      {isOpen ? (
        <AppText color="textSecondary" isCentered>
          {t('guests.code.invitation')}
        </AppText>
      ) : (
        <Banner tone="warning" icon="lock-closed-outline" message={t('guests.code.closed')} />
      )}
    </View>
  );
}

function FittedQrCode({ guestLink }) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View style={styles.codeArea} onLayout={handleLayout}>
      {size && guestLink && (
        <GuestQrCode guestLink={guestLink} size={Math.min(size.width, size.height)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1, gap: SPACING.lg, padding: SPACING.lg },
  landscape: { flexDirection: 'row' },
  invitation: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  codeArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  actions: { gap: SPACING.sm },
  sideColumn: { width: 280, justifyContent: 'center' },
});
