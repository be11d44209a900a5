import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { GroupedList } from '../GroupedList';

/** By default, FlashList fills its first screenful two rows at a time, with a layout after each. */
const LIST_OVERRIDE_PROPS = { initialDrawBatchSize: 16 };

/** The songs that match a `useSongSearch`, or the no-results state. */
export function SongResults({ search, sortOrder, ...listProps }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const { query, setQuery, matchingSongs } = search;
  const resultsKey = `${sortOrder}:${query}`;
  const scrolledKeyRef = useRef(resultsKey);

  // A list starts at its top, so the first render needs no scroll command.
  useEffect(() => {
    if (scrolledKeyRef.current === resultsKey) return;
    scrolledKeyRef.current = resultsKey;
    listRef.current?.scrollToTop();
  }, [resultsKey]);

  if (matchingSongs.length > 0) {
    return (
      <GroupedList
        ref={listRef}
        items={matchingSongs}
        overrideProps={LIST_OVERRIDE_PROPS}
        {...listProps}
      />
    );
  }
  if (query === '') {
    return (
      <EmptyState
        icon="musical-notes-outline"
        title={t('library.empty.title')}
        message={t('library.picker.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t('library.noResults.title')}
      message={t('library.noResults.message', { query })}
    >
      <Button
        variant="secondary"
        label={t('library.noResults.showAll')}
        onPress={() => setQuery('')}
      />
    </EmptyState>
  );
}
