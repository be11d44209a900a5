import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { useConnectionStore, useLibraryStore } from '../contexts/StoresContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './ListSkeleton';

/** Withholds `children`, an empty state, until the device has downloaded the band's library. */
export function FirstSyncGate({ children }) {
  const { t } = useTranslation();
  const isLoaded = useLibraryStore((state) => state.isLoaded);
  const hasSynced = useLibraryStore((state) => state.hasSynced);
  const isOnline = useConnectionStore((state) => state.isOnline);
  const [checkConnection, isChecking] = useAsyncAction(
    useConnectionStore((state) => state.checkConnection),
  );

  if (isLoaded && hasSynced) return children;
  if (!isLoaded || isOnline) return <ListSkeleton style={styles.skeleton} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('library.notDownloaded.title')}
      message={t('library.notDownloaded.message')}
    >
      <Button
        icon="refresh"
        label={t('common.retry')}
        isLoading={isChecking}
        onPress={() => checkConnection()}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: SPACING.lg },
});
