import { useLayoutEffect, useRef } from 'react';

/**
 * Returns the list props that scroll `listRef` to its end when an edit appends to `entries`. A
 * FlatList scrolls only as far as its measured rows, so the scroll repeats as more are measured.
 */
export function useScrollToAppended(listRef, entries) {
  const previousEntriesRef = useRef(entries);
  const contentHeightRef = useRef(0);
  const isScrollingRef = useRef(false);

  useLayoutEffect(() => {
    const lastEntry = entries.at(-1);
    isScrollingRef.current =
      lastEntry !== undefined && !previousEntriesRef.current.some(({ id }) => id === lastEntry.id);
    previousEntriesRef.current = entries;
    if (isScrollingRef.current) scrollToOffset(listRef, contentHeightRef.current);
  }, [entries, listRef]);

  function stopScrolling() {
    isScrollingRef.current = false;
  }

  return {
    onContentSizeChange(width, height) {
      contentHeightRef.current = height;
      if (isScrollingRef.current) scrollToOffset(listRef, height);
    },
    onEndReached: stopScrolling,
    onEndReachedThreshold: 0.01,
    onTouchStart: stopScrolling,
  };
}

function scrollToOffset(listRef, offset) {
  listRef.current.scrollToOffset({ offset, animated: false });
}
