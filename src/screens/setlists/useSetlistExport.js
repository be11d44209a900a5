import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { createFileName } from '../../domain/text/fileName';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { createSetlistDocument } from '../../lib/print/setlistDocument';
import { formatSetlistText } from '../../lib/print/setlistText';
import { PrintLayoutSheet } from './PrintLayoutSheet';

/** Returns the handlers and pending flags of a setlist's Share and Print buttons. */
export function useSetlistExport(setlist, runningOrder) {
  const { t, i18n } = useTranslation();
  const { printer, sharing, getDeviceLocale } = useServices();
  const { openMenu, openSheet } = useOverlays();
  const stores = useStores();
  const textOptions = { setlist, runningOrder, language: i18n.language, t };

  function createDocument({ layout, role }) {
    const { profile, songPreferencesById } = stores.preferences.getState();
    return createSetlistDocument(layout, {
      ...textOptions,
      regionCode: getDeviceLocale().regionCode,
      role,
      spelling: profile.spelling,
      songPreferencesById,
    });
  }

  const [shareText] = useAsyncAction(() => sharing.shareText(formatSetlistText(textOptions)));
  const [sharePdf, isSharing] = useAsyncAction((choice) =>
    printer.sharePdf(createDocument(choice), createFileName(setlist.name, 'pdf')),
  );
  const [showPreview, isPrinting] = useAsyncAction((choice) =>
    printer.showPrintPreview(createDocument(choice)),
  );

  async function openPrintSheet() {
    const choice = await openSheet(PrintLayoutSheet, {
      title: t('setlists.print.title'),
      submitLabel: t('setlists.print.preview'),
      submitIcon: 'print-outline',
    });
    if (choice) showPreview(choice);
  }

  async function openPdfSheet() {
    const choice = await openSheet(PrintLayoutSheet, {
      title: t('setlists.share.pdf'),
      submitLabel: t('common.share'),
      submitIcon: 'share-outline',
    });
    if (choice) sharePdf(choice);
  }

  function openShareMenu() {
    openMenu({
      title: t('setlists.share.title'),
      items: [
        {
          icon: 'chatbubble-outline',
          label: t('setlists.share.text'),
          description: t('setlists.share.textDescription'),
          onPress: shareText,
        },
        {
          icon: 'document-outline',
          label: t('setlists.share.pdf'),
          description: t('setlists.share.pdfDescription'),
          onPress: openPdfSheet,
        },
      ],
    });
  }

  return { openShareMenu, isSharing, openPrintSheet, isPrinting };
}
