import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { BreakRow } from '../../components/setlist/BreakRow';
import { SetHeading } from '../../components/setlist/SetHeading';
import { SetlistSongRow } from '../../components/setlist/SetlistSongRow';
import { FIXED_SCROLL_OFFSET } from '../../constants/lists';
import { SPACING } from '../../constants/theme';
import { useLiveStore } from '../../contexts/StoresContext';
import { findItemIndex, isItemPlayed } from '../../domain/live/position';
import { LeaderRow } from './LeaderRow';
import { useSetlistActions } from './useSetlistActions';

const PRECEDING_ROW_COUNT = 2;

/** The running order. `onShowChart` follows the choice of a song to show on this device. */
export function LiveSetlist({ view, onShowChart }) {
  const { t } = useTranslation();
  const { session, runningOrder, isLeader } = view;
  const setLocalItem = useLiveStore((state) => state.setLocalItem);
  const { openSongMenu, pickNextSong } = useSetlistActions(view, { onViewSong: viewSong });
  const scrollProps = useScrollToCurrentItem(view);

  function viewSong(entry) {
    setLocalItem(entry.id);
    onShowChart?.();
  }

  function renderEntry({ item: entry }) {
    const isCurrent = entry.id === session.currentItemId;
    if (entry.kind === 'set') return <SetHeading set={entry} />;
    if (entry.kind === 'break') return <BreakRow entry={entry} isHighlighted={isCurrent} />;
    return (
      <SetlistSongRow
        entry={entry}
        isHighlighted={isCurrent}
        isPlayed={isItemPlayed(session, entry.item)}
        onPress={() => (isLeader ? openSongMenu(entry) : viewSong(entry))}
      />
    );
  }

  return (
    <>
      <View style={styles.toolbar}>
        {isLeader ? <EditChips view={view} onPickSong={pickNextSong} /> : <LeaderRow view={view} />}
      </View>
      <FlashList
        data={runningOrder.entries}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.kind}
        {...scrollProps}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        renderItem={renderEntry}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="textSecondary">{t('setlists.view.empty.title')}</AppText>
        }
      />
    </>
  );
}

/** Returns the list props that keep the current item near the top as the session moves. */
function useScrollToCurrentItem({ session, runningOrder }) {
  const ref = useRef(null);
  const currentIndex = findItemIndex(runningOrder.entries, session.currentItemId);
  const index = Math.max(0, currentIndex - PRECEDING_ROW_COUNT);
  const [initialScrollIndex] = useState(index);
  const scrolledIndexRef = useRef(index);

  useEffect(() => {
    if (index !== scrolledIndexRef.current) ref.current.scrollToIndex({ index, animated: true });
    scrolledIndexRef.current = index;
  }, [index]);

  return { ref, initialScrollIndex };
}

function EditChips({ view, onPickSong }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Chip
        icon="add"
        label={t('live.setlist.addSong')}
        disabled={view.isReconnecting}
        onPress={() => onPickSong()}
      />
      <Chip
        icon="create-outline"
        label={t('setlists.editSetlist')}
        disabled={view.isReconnecting}
        onPress={() => navigation.navigate('SetlistEdit', { setlistId: view.session.setlistId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
