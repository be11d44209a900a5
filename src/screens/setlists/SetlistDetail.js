import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import { formatDateAndVenue } from '../../lib/formatting';
import { RunningOrderList } from './RunningOrderList';
import { SetlistActionBar } from './SetlistActionBar';
import { SetlistMenuButton } from './SetlistMenuButton';
import { SetlistSummary } from './SetlistSummary';
import { useRunningOrder } from './useRunningOrder';

/** The read-only view of `setlist`: a screen's content, or the detail pane on a tablet. */
export function SetlistDetail({ setlist, hasBackButton, onDeleted }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const runningOrder = useRunningOrder(setlist.items);
  const openEditor = () => navigation.navigate('SetlistEdit', { setlistId: setlist.id });

  function openSong(routeName, { id, song }) {
    navigation.navigate(routeName, { songId: song.id, setlistId: setlist.id, itemId: id });
  }

  return (
    <>
      <StackHeader
        title={setlist.name}
        subtitle={formatDateAndVenue(setlist, i18n.language)}
        hasBackButton={hasBackButton}
      >
        <IconButton icon="create-outline" label={t('common.edit')} onPress={openEditor} />
        <SetlistMenuButton
          variant="outlined"
          color="textPrimary"
          setlist={setlist}
          onDeleted={onDeleted}
        />
      </StackHeader>
      <RunningOrderList
        runningOrder={runningOrder}
        header={<SetlistSummary setlist={setlist} runningOrder={runningOrder} />}
        emptyState={
          <EmptyState
            icon="musical-notes-outline"
            title={t('setlists.view.empty.title')}
            message={t('setlists.view.empty.message')}
          >
            <Button icon="add" label={t('setlists.addSongs')} onPress={openEditor} />
          </EmptyState>
        }
        onSelectSong={(entry) => openSong('Song', entry)}
      />
      <SetlistActionBar
        setlist={setlist}
        runningOrder={runningOrder}
        onOpenStage={() => openSong('Stage', runningOrder.songEntries[0])}
      />
    </>
  );
}
