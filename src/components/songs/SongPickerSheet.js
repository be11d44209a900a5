import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSongSearch } from '../../hooks/useSongSearch';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { SheetActions } from '../overlays/SheetActions';
import { SongResults } from './SongResults';
import { SongRow } from './SongRow';
import { SongSearchField } from './SongSearchField';

/**
 * Picks up to `maxCount` library songs and closes with their ids, in the order tapped. With a
 * `maxCount` of 1, the first tap closes it. `listedSongIds` are marked as already in the setlist.
 */
export function SongPickerSheet({ title, maxCount = 1, listedSongIds = [], closeSheet }) {
  const { t } = useTranslation();
  const search = useSongSearch();
  const [selectedIds, setSelectedIds] = useState([]);
  const isMultiple = maxCount > 1;
  const isFull = selectedIds.length >= maxCount;

  function toggleSong(songId) {
    setSelectedIds((ids) =>
      ids.includes(songId) ? ids.filter((id) => id !== songId) : [...ids, songId],
    );
  }

  function renderRow(song) {
    const listedProps = listedSongIds.includes(song.id) && {
      subtitle: t('library.picker.alreadyListed'),
      subtitleColor: 'accent',
    };
    if (!isMultiple) {
      return <SongRow song={song} onSelect={(songId) => closeSheet([songId])} {...listedProps} />;
    }
    const isSelected = selectedIds.includes(song.id);
    return (
      <SongRow
        song={song}
        role="checkbox"
        aria-checked={isSelected}
        disabled={isFull && !isSelected}
        leading={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'accent' : 'textTertiary'}
          />
        }
        onSelect={toggleSong}
        {...listedProps}
      />
    );
  }

  return (
    <Sheet
      isFullHeight
      title={title}
      hasUnsavedInput={selectedIds.length > 0}
      footer={
        isMultiple && (
          <SheetActions
            submitLabel={t('library.picker.add', { count: selectedIds.length })}
            isSubmitDisabled={selectedIds.length === 0}
            onSubmit={() => closeSheet(selectedIds)}
            onCancel={closeSheet}
          />
        )
      }
    >
      <SongSearchField value={search.query} onChangeText={search.setQuery} />
      <SongResults search={search} renderRow={renderRow} />
      {isFull && <Banner message={t('library.picker.limitReached', { maxCount })} />}
    </Sheet>
  );
}
