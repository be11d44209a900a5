import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { TabHeader } from '../../components/TabHeader';
import { useLibraryStore } from '../../contexts/StoresContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SetlistDetail } from './SetlistDetail';
import { SetlistList } from './SetlistList';
import { useSetlist } from './useSetlist';

/** On a tablet, the route param `setlistId` selects the setlist shown beside the list. */
export function SetlistsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const hasSetlists = useLibraryStore((state) => state.setlists.length > 0);
  const selectedSetlist = useSetlist(route.params?.setlistId);
  const createSetlist = () => navigation.navigate('SetlistEdit', {});

  function openSetlist(setlistId) {
    if (isTablet) navigation.setParams({ setlistId });
    else navigation.navigate('Setlist', { setlistId });
  }

  const detail = selectedSetlist ? (
    <SetlistDetail key={selectedSetlist.id} setlist={selectedSetlist} hasBackButton={false} />
  ) : (
    <EmptyState
      icon="list-outline"
      title={t('setlists.list.noSelection.title')}
      message={t('setlists.list.noSelection.message')}
    />
  );

  return (
    <Screen>
      <SplitView detail={hasSetlists && detail}>
        <TabHeader title={t('common.tabs.setlists')}>
          <IconButton
            variant="primary"
            icon="add"
            iconSize={26}
            label={t('setlists.newSetlist')}
            onPress={createSetlist}
          />
        </TabHeader>
        {hasSetlists ? (
          <SetlistList
            selectedSetlistId={isTablet ? selectedSetlist?.id : null}
            onSelect={openSetlist}
          />
        ) : (
          <FirstSyncGate>
            <EmptyState
              icon="list-outline"
              title={t('setlists.list.empty.title')}
              message={t('setlists.list.empty.message')}
            >
              <Button icon="add" label={t('setlists.list.empty.action')} onPress={createSetlist} />
            </EmptyState>
          </FirstSyncGate>
        )}
      </SplitView>
    </Screen>
  );
}
