import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BreakRow } from '../../components/setlist/BreakRow';
import { SetHeading } from '../../components/setlist/SetHeading';
import { SetlistSongRow } from '../../components/setlist/SetlistSongRow';
import { FIXED_SCROLL_OFFSET } from '../../constants/lists';
import { SPACING } from '../../constants/theme';
import { formatEstimateNote } from '../../lib/formatting';

/** The read-only sets, songs and breaks of `runningOrder`, or `emptyState` if it has no songs. */
export function RunningOrderList({ runningOrder, header, emptyState, onSelectSong }) {
  const { t } = useTranslation();
  const estimateNote = formatEstimateNote(runningOrder, t);

  function renderEntry({ item: entry }) {
    if (entry.kind === 'set') return <SetHeading set={entry} />;
    if (entry.kind === 'break') return <BreakRow entry={entry} />;
    return <SetlistSongRow entry={entry} onPress={() => onSelectSong(entry)} />;
  }

  return (
    <FlashList
      data={runningOrder.songEntries.length > 0 ? runningOrder.entries : []}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.kind}
      renderItem={renderEntry}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        estimateNote && (
          <AppText variant="caption" color="textTertiary" style={styles.footnote}>
            {estimateNote}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  footnote: { marginTop: SPACING.md },
});
