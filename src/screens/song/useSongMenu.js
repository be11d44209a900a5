import { useTranslation } from 'react-i18next';
import { MAX_NOTES_LENGTH } from '../../../functions/shared/limits';
import { usePreferencesStore } from '../../contexts/StoresContext';
import { useOverlays } from '../../hooks/useOverlays';
import { TextSizeSheet } from './TextSizeSheet';
import { useSongExport } from './useSongExport';

/** Returns the function that opens the menu of `chart`. `transpose` is from `useTranspose`. */
export function useSongMenu({ chart, transpose, onStartAutoscroll }) {
  const { t } = useTranslation();
  const { openMenu, openSheet, requestText } = useOverlays();
  const { printChart, exportChordPro, exportText } = useSongExport(chart);
  const updateSongPreferences = usePreferencesStore((state) => state.updateSongPreferences);
  const { song, songPreferences, display, isDamaged } = chart;

  function editPrivateNote() {
    requestText({
      title: t('song.privateNote.title'),
      subtitle: t('song.privateNote.subtitle'),
      initialText: songPreferences.privateNote,
      maxLength: MAX_NOTES_LENGTH,
      multiline: true,
      onSubmit: (text) => updateSongPreferences(song.id, { privateNote: text || null }),
    });
  }

  function getTransposeItems() {
    return [
      {
        icon: 'people-outline',
        label: t('song.saveForBand.label'),
        description: t('song.saveForBand.description', { key: display.soundingKey }),
        disabled: isDamaged,
        onPress: transpose.saveForBand,
      },
      {
        icon: 'refresh-outline',
        label: t('song.transpose.resetMenuItem'),
        onPress: transpose.resetTranspose,
      },
    ];
  }

  function getReadingItems() {
    return [
      { icon: 'lock-closed-outline', label: t('song.privateNote.title'), onPress: editPrivateNote },
      { icon: 'text', label: t('chart.textSize.title'), onPress: () => openSheet(TextSizeSheet) },
      { icon: 'play-outline', label: t('song.autoscroll.title'), onPress: onStartAutoscroll },
    ];
  }

  function getExportItems() {
    const description = display.transpose !== 0 && t('song.export.bandKey', { key: song.key });
    return [
      { icon: 'print-outline', label: t('common.print'), onPress: printChart },
      {
        icon: 'share-outline',
        label: t('song.export.chordPro'),
        description,
        onPress: exportChordPro,
      },
      {
        icon: 'document-text-outline',
        label: t('song.export.text'),
        description,
        onPress: exportText,
      },
    ];
  }

  return function openSongMenu() {
    const items = [
      ...(transpose.isPersonal ? getTransposeItems() : []),
      ...getReadingItems(),
      ...(isDamaged ? [] : getExportItems()),
    ];
    openMenu({ title: song.title, items });
  };
}
