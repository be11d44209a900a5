import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { resolveWithDeletedSongs } from '../../domain/conflicts/diffSetItems';
import { parseSections } from '../../domain/song/songSchema';
import { formatChartText } from '../../domain/transfer/formatChartText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { formatSetlistText } from '../../lib/print/setlistText';

/** Returns `formatContent()`, which gives a song or setlist as text, and `copyContent()`. */
export function useContentCopy(collectionName, content, { onCopied } = {}) {
  const { t, i18n } = useTranslation();
  const { clipboard } = useServices();
  const { library } = useStores();
  const { showToast } = useOverlays();

  function formatContent() {
    if (collectionName === 'setlists') {
      const runningOrder = resolveWithDeletedSongs(content.items, library.getState().songsById);
      return formatSetlistText({ setlist: content, runningOrder, language: i18n.language, t });
    }
    // The fields of a song with a damaged chart are still worth copying.
    const song = parseSections(content.sections) ? content : { ...content, sections: '[]' };
    return formatChartText(song, { getTypeName: (type) => t(`chart.sectionTypes.${type}`) });
  }

  const [copyContent] = useAsyncAction(async () => {
    await clipboard.writeText(formatContent());
    showToast({ message: t('sync.copied') });
    onCopied?.();
  });

  return { formatContent, copyContent };
}
