import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { createFileName } from '../domain/text/fileName';
import { exportLibrary } from '../domain/transfer/exportLibrary';
import { useAsyncAction } from './useAsyncAction';
import { useOverlays } from './useOverlays';

/** Returns `[shareLibrary, isPending]`. `shareLibrary` shares every song as a zip of ChordPro files. */
export function useLibraryExport() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showToast } = useOverlays();
  const stores = useStores();

  return useAsyncAction(async () => {
    const { songs, hasSynced } = stores.library.getState();
    if (!hasSynced) {
      showToast({ tone: 'error', message: t('library.export.notDownloaded') });
      return;
    }
    const { bytes, skippedSongs } = await exportLibrary(songs);
    const fileName = createFileName(stores.band.getState().band?.name ?? '', 'zip');
    await sharing.shareFile({ fileName, content: bytes, mimeType: 'application/zip' });
    if (skippedSongs.length > 0) {
      const titles = skippedSongs.map((song) => song.title).join(', ');
      showToast({ tone: 'error', message: t('library.export.skipped', { titles }) });
    }
  });
}
