import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { GroupedList } from '../../../components/GroupedList';
import { ProgressBar } from '../../../components/ProgressBar';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatisticsCard } from '../../../components/StatisticsCard';
import { READABLE_WIDTH, SPACING } from '../../../constants/theme';
import { selectImportedSongs } from '../../../domain/transfer/selectImportedSongs';
import { ImportEntryRow } from './ImportEntryRow';

/** Entries that need the user's attention are listed first. */
const STATUS_ORDER = ['unreadable', 'duplicate', 'new'];

export function ImportPreview({ plan, importState, onPickFiles, onSave }) {
  const { t } = useTranslation();
  const [replacingIds, setReplacingIds] = useState(new Set());
  const entriesByStatus = useMemo(
    () => STATUS_ORDER.map((status) => plan.entries.filter((entry) => entry.status === status)),
    [plan],
  );
  const [unreadableEntries, duplicateEntries, newEntries] = entriesByStatus;
  const songs = selectImportedSongs(plan.entries, replacingIds, plan.getNewSongId);
  const isSaving = importState.step === 'saving';

  function toggleReplacement(entryId) {
    const nextIds = new Set(replacingIds);
    if (!nextIds.delete(entryId)) nextIds.add(entryId);
    setReplacingIds(nextIds);
  }

  const summary = (
    <View style={styles.summary}>
      <StatisticsCard
        statistics={[
          { label: t('library.import.statuses.new'), value: newEntries.length },
          { label: t('library.import.statuses.duplicate'), value: duplicateEntries.length },
          { label: t('library.import.statuses.unreadable'), value: unreadableEntries.length },
        ]}
      />
      {duplicateEntries.length > 0 && (
        <SegmentedControl
          label={t('library.import.statuses.duplicate')}
          options={[
            { value: 0, label: t('library.import.skipAll') },
            { value: duplicateEntries.length, label: t('library.import.replaceAll') },
          ]}
          value={replacingIds.size}
          onChange={(count) =>
            setReplacingIds(new Set(count === 0 ? [] : duplicateEntries.map(({ id }) => id)))
          }
        />
      )}
    </View>
  );

  return (
    <>
      <View style={styles.body}>
        {importState.errorMessage && (
          <Banner
            tone="error"
            icon="alert-circle"
            message={importState.errorMessage}
            style={styles.summary}
          />
        )}
        <GroupedList
          items={entriesByStatus.flat()}
          ListHeaderComponent={summary}
          contentContainerStyle={styles.list}
          renderRow={(entry) => (
            <ImportEntryRow
              entry={entry}
              isReplacing={replacingIds.has(entry.id)}
              onToggle={() => toggleReplacement(entry.id)}
            />
          )}
        />
      </View>
      {isSaving && (
        <ProgressBar
          label={t('library.import.title')}
          fraction={importState.doneCount / importState.totalCount}
        />
      )}
      <BottomBar style={styles.actions}>
        <Button
          variant="secondary"
          isIconOnly
          icon="folder-open-outline"
          label={t('library.import.chooseFiles')}
          disabled={isSaving}
          onPress={onPickFiles}
        />
        <Button
          label={t('library.import.submit', { count: songs.length })}
          disabled={songs.length === 0}
          isLoading={isSaving}
          style={styles.submitButton}
          onPress={() => onSave(songs)}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: SPACING.lg,
  },
  summary: { gap: SPACING.md, marginBottom: SPACING.md },
  list: { paddingBottom: SPACING.lg },
  actions: { justifyContent: 'center' },
  submitButton: { flex: 1, maxWidth: 548 },
});
