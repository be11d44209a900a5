import { useTranslation } from 'react-i18next';
import { useLibraryStore, usePreferencesStore } from '../../contexts/StoresContext';
import { hasUntransposedTablature } from '../../domain/layout/chartDisplay';
import { transposeSong } from '../../domain/song/transposeSong';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';

/** Returns whether `chart` has a personal transpose, and the functions that change or share it. */
export function useTranspose({ song, setItem, display, sections }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useOverlays();
  const saveDocuments = useLibraryStore((state) => state.saveDocuments);
  const updateSongPreferences = usePreferencesStore((state) => state.updateSongPreferences);

  const setTranspose = (transpose) =>
    updateSongPreferences(song.id, { transpose, transposeBaseKey: song.key });
  const resetTranspose = () => setTranspose(0);

  const [saveForBand] = useAsyncAction(async () => {
    const content = transposeSong(song, display.transpose);
    const keys = { oldKey: song.key, newKey: content.key };
    const isConfirmed = await requestConfirmation({
      title: t('song.saveForBand.title', keys),
      message: hasUntransposedTablature(sections, display)
        ? t('song.saveForBand.tablatureMessage', keys)
        : t('song.saveForBand.message', keys),
      confirmLabel: t('song.saveForBand.confirm'),
    });
    if (!isConfirmed) return;
    await saveDocuments([
      { collectionName: 'songs', id: song.id, content, baseVersion: song.version },
    ]);
    resetTranspose();
    showToast({ message: t('song.saveForBand.saved', keys) });
  });

  const isPersonal = !setItem && display.transpose !== 0;
  return { isPersonal, setTranspose, resetTranspose, saveForBand };
}
