import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { SPACING } from '../../../constants/theme';
import { useConnectionStore } from '../../../contexts/StoresContext';
import { useGuestStore } from './useGuestStore';

const hasAllCollections = ({ requests, polls, tips }) => Boolean(requests && polls && tips);

/** Renders `children` once the requests, polls and tips of `sessionId` have arrived. */
export function GuestDataGate({ sessionId, children }) {
  const { t } = useTranslation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isLoaded = useGuestStore(sessionId, hasAllCollections);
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
