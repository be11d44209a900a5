import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { createFileName } from '../../domain/text/fileName';
import { formatChartText } from '../../domain/transfer/formatChartText';
import { formatChordPro } from '../../domain/transfer/formatChordPro';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { CHART_CSS, renderChartHtml } from '../../lib/print/chartHtml';
import { createPrintDocument } from '../../lib/print/printDocument';

/** Returns the functions that print `chart` as displayed, and share its song in the band's key. */
export function useSongExport({ song, sections, display, role }) {
  const { t, i18n } = useTranslation();
  const { printer, sharing, getDeviceLocale } = useServices();

  const [printChart] = useAsyncAction(() =>
    printer.showPrintPreview(
      createPrintDocument({
        title: song.title,
        bodyHtml: renderChartHtml({ song, sections, display, role, t }),
        css: CHART_CSS,
        language: i18n.language,
        regionCode: getDeviceLocale().regionCode,
      }),
    ),
  );

  function shareTextFile(extension, content) {
    const fileName = createFileName(song.title, extension);
    return sharing.shareFile({ fileName, content, mimeType: 'text/plain' });
  }

  const getTypeName = (type) => t(`chart.sectionTypes.${type}`);
  const [exportChordPro] = useAsyncAction(() => shareTextFile('cho', formatChordPro(song)));
  const [exportText] = useAsyncAction(() =>
    shareTextFile('txt', formatChartText(song, { getTypeName })),
  );
  return { printChart, exportChordPro, exportText };
}
