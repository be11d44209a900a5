import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { SPACING } from '../../../constants/theme';
import { useBandStore, useConnectionStore } from '../../../contexts/StoresContext';
import { useGuestStore } from './useGuestStore';

const hasAllCollections = ({ requests, polls, tips }) => Boolean(requests && polls && tips);
const hasBandAndMembers = ({ band, members }) => band !== null && members.length > 0;

/**
 * Renders `children` once the requests, polls and tips of `sessionId` have arrived, and the band
 * and its members, which decide the tip controls.
 */
export function GuestDataGate({ sessionId, children }) {
  const { t } = useTranslation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isBandLoaded = useBandStore(hasBandAndMembers);
  const isLoaded = useGuestStore(sessionId, hasAllCollections) && isBandLoaded;
  const hasReadError = useGuestStore(sessionId, (state) => state.hasReadError);

  if (!isLoaded && !isOnline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message={t('guests.offline')}
        style={styles.status}
      />
    );
  }
  return (
    <>
      {hasReadError && isOnline && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('guests.loadFailed')}
          style={styles.status}
        />
      )}
      {isLoaded ? children : <ListSkeleton rowCount={3} style={styles.status} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: SPACING.lg },
});
