import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { ScrollContent } from '../../components/ScrollContent';
import { useBandStore, useConnectionStore } from '../../contexts/StoresContext';

/** Withholds `children` until the device has the band's document and its members. */
export function BandGate({ children }) {
  const { t } = useTranslation();
  const isLoaded = useBandStore((state) => Boolean(state.band) && state.members.length > 0);
  const isOnline = useConnectionStore((state) => state.isOnline);

  if (isLoaded) return children;
  return isOnline ? (
    <ScrollContent>
      <ListSkeleton rowCount={4} />
    </ScrollContent>
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('settings.band.notLoadedTitle')}
      message={t('settings.band.notLoadedMessage')}
    />
  );
}
