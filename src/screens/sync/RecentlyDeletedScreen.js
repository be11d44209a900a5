import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { SyncMark } from '../../components/SyncMark';
import { SPACING } from '../../constants/theme';
import { useLibraryStore } from '../../contexts/StoresContext';
import { listDeletedDocuments } from '../../domain/conflicts/listDeletedDocuments';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { formatDateTime, joinDetails } from '../../lib/formatting';
import { COLLECTION_ICONS, getDocumentName } from './documentLabels';
import { ReadableList } from './ReadableList';
import { useAuthorFormatter } from './useAuthorFormatter';

export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const songsById = useLibraryStore((state) => state.songsById);
  const setlistsById = useLibraryStore((state) => state.setlistsById);
  const deletedDocuments = useMemo(
    () => listDeletedDocuments({ songsById, setlistsById }),
    [songsById, setlistsById],
  );

  return (
    <Screen>
      <StackHeader title={t('sync.deleted.title')} />
      {deletedDocuments.length > 0 ? (
        <ReadableList
          List={GroupedList}
          items={deletedDocuments}
          ListHeaderComponent={
            <AppText variant="caption" color="textSecondary" style={styles.hint}>
              {t('sync.deleted.hint')}
            </AppText>
          }
          renderRow={(item) => <DeletedRow {...item} />}
        />
      ) : (
        <FirstSyncGate>
          <EmptyState
            icon="trash-outline"
            title={t('sync.deleted.emptyTitle')}
            message={t('sync.deleted.emptyMessage')}
          />
        </FirstSyncGate>
      )}
    </Screen>
  );
}

function DeletedRow({ collectionName, libraryDocument }) {
  const { id, updatedBy, deletedAt, syncState } = libraryDocument;
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const formatAuthor = useAuthorFormatter(t('sync.authors.you'));
  const restoreDocument = useLibraryStore((state) => state.restoreDocument);
  const name = getDocumentName(libraryDocument);

  const [handleRestore] = useAsyncAction(async () => {
    await restoreDocument(collectionName, id);
    showToast({ message: t('sync.deleted.restored', { name }) });
  });
  const openConflict = () =>
    navigation.navigate('SyncConflict', { collectionName, documentId: id });

  return (
    <ListRow
      icon={COLLECTION_ICONS[collectionName]}
      title={name}
      subtitle={joinDetails([formatAuthor(updatedBy), formatDateTime(deletedAt, i18n.language)])}
      trailing={
        <>
          <SyncMark syncState={syncState} />
          <Button
            variant="secondary"
            size="small"
            label={t('sync.deleted.restore')}
            aria-label={t('sync.deleted.restoreNamed', { name })}
            onPress={syncState === 'conflict' ? openConflict : handleRestore}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: SPACING.md },
});
