import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useLibraryStore, useStores } from '../../contexts/StoresContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';

export function DeleteSongButton({ songId, closeEditor }) {
  const { t } = useTranslation();
  const { library } = useStores();
  const { requestConfirmation, showToast } = useOverlays();
  const isInLibrary = useLibraryStore((state) => state.songsById[songId]?.deletedAt === null);
  // Setlists download after songs, and a deletion must count and change all of them.
  const hasSynced = useLibraryStore((state) => state.hasSynced);

  const [restoreSong] = useAsyncAction(async (setlists) => {
    const { restoreDocument, saveDocuments } = library.getState();
    await restoreDocument('songs', songId);
    await saveDocuments(
      setlists.map((setlist) => ({
        collectionName: 'setlists',
        id: setlist.id,
        content: setlist,
        baseVersion: setlist.version,
      })),
    );
  });

  function findSetlists() {
    const { setlists } = library.getState();
    return setlists.filter(({ items }) => items.some((item) => item.songId === songId));
  }

  const [deleteSong] = useAsyncAction(async () => {
    const { title } = library.getState().songsById[songId];
    const count = findSetlists().length;
    const isConfirmed = await requestConfirmation({
      title: t('editor.delete.title', { title }),
      message: count > 0 ? t('editor.delete.inSetlists', { count }) : t('editor.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const setlists = findSetlists();
    await library.getState().deleteSong(songId);
    showToast({
      message: t('editor.delete.done', { title }),
      actionLabel: t('common.undo'),
      onAction: () => restoreSong(setlists),
    });
    await closeEditor(StackActions.popTo('Tabs'));
  });

  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={t('editor.delete.action')}
      disabled={!isInLibrary || !hasSynced}
      onPress={() => deleteSong()}
    />
  );
}
