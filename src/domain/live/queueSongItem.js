import { findItemIndex, findNextSongItem, isItemPlayed, isSongItem } from './position';

function findNextIndex(session, items) {
  const currentIndex = findItemIndex(items, session.currentItemId);
  if (currentIndex !== -1 && isSongItem(items[currentIndex])) return currentIndex + 1;
  const nextItem = findNextSongItem(session, items);
  return nextItem ? items.indexOf(nextItem) : items.length;
}

function findSetEndIndex(items) {
  const boundaryIndex = items.findIndex((item) => !isSongItem(item));
  return boundaryIndex === -1 ? items.length : boundaryIndex;
}

/**
 * Returns a copy of `items` with the song of `newItem` at `placement`, "next" or "endOfSet". If
 * the song is still to come, its item moves there with its key and note, and `newItem` is unused.
 * If it was played or skipped, `newItem` takes that item's key and note.
 */
export function queueSongItem(session, items, newItem, placement) {
  if (placement !== 'next' && placement !== 'endOfSet') {
    throw new RangeError(`placement ${placement} is neither "next" nor "endOfSet"`);
  }
  const nextIndex = findNextIndex(session, items);
  const laterItem = items
    .slice(nextIndex)
    .find((item) => item.songId === newItem.songId && !isItemPlayed(session, item));
  const otherItems = items.filter((item) => item !== laterItem);
  const offset = placement === 'next' ? 0 : findSetEndIndex(otherItems.slice(nextIndex));
  const index = nextIndex + offset;
  if (laterItem && items[index] === laterItem) return items;
  const { key, note } = items.findLast((item) => item.songId === newItem.songId) ?? newItem;
  // A segue led into the song that followed at the old index.
  const queuedItem = { ...(laterItem ?? { ...newItem, key, note }), hasSegue: false };
  return [...otherItems.slice(0, index), queuedItem, ...otherItems.slice(index)];
}
