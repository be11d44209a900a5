import {
  createSetItem,
  getItemIndex,
  insertItemsBefore,
  moveItemAfter,
  updateItem,
} from './editItems';

// `entries` come from `resolveSetlist(items, …)`. They omit the items of missing songs
// and include sets without an item, so an index in `entries` is not an index in `items`.

/** Returns the nearest index in the direction of travel at which a song lands inside a set. */
function findSongIndex(otherEntries, toIndex, isMovingUp) {
  const indexes = otherEntries.flatMap(({ kind }, index) => (kind === 'break' ? [] : [index + 1]));
  return isMovingUp
    ? (indexes.findLast((index) => index <= toIndex) ?? indexes[0])
    : (indexes.find((index) => index >= toIndex) ?? toIndex);
}

/** A set without an item has no heading to pass, so a break moving down passes its first song. */
function findBreakIndex(otherEntries, toIndex, isMovingUp) {
  return !isMovingUp && otherEntries[toIndex - 1].item === null ? toIndex + 1 : toIndex;
}

/** Returns `items` with the song or break `entryId` moved by `offset` rows of `entries`. */
export function moveEntry(items, entries, entryId, offset) {
  const fromIndex = getItemIndex(entries, entryId);
  const otherEntries = entries.filter(({ id }) => id !== entryId);
  const findTargetIndex = entries[fromIndex].kind === 'song' ? findSongIndex : findBreakIndex;
  const targetIndex = findTargetIndex(otherEntries, fromIndex + offset, offset < 0);
  const previousEntry = otherEntries.slice(0, targetIndex).findLast(({ item }) => item !== null);
  return moveItemAfter(items, entryId, previousEntry?.id ?? null);
}

/** Returns whether the song or break `entryId` can move by `offset`, which is -1 or 1. */
export function canMoveEntry(entries, entryId, offset) {
  const index = getItemIndex(entries, entryId);
  const isFirstSong = entries[index].setNumber === 1 && entries[index].position === 1;
  return entries[index + offset] !== undefined && !(isFirstSong && offset < 0);
}

/** Returns the id of the item of `entry`, or of the first song of a set without a heading. */
export function getFirstItemId(entry) {
  return (entry.item ?? entry.songEntries[0]).id;
}

/** Writes `fields` to the item of `entry`. A set without a heading gets one with `newItemId`. */
export function updateEntry(items, entry, fields, newItemId) {
  if (entry.item) return updateItem(items, entry.id, fields);
  const setItem = createSetItem({ id: newItemId, kind: 'set', ...fields });
  return insertItemsBefore(items, getFirstItemId(entry), [setItem]);
}

/** Returns the break entries between the set `setId` and the set before it. */
export function getBreaksBefore(entries, setId) {
  const earlierEntries = entries.slice(0, getItemIndex(entries, setId));
  return earlierEntries.slice(earlierEntries.findLastIndex(({ kind }) => kind !== 'break') + 1);
}

/** Joins the set `setId` to the one before it by removing its heading and the breaks between. */
export function mergeSet(items, entries, setId) {
  const removedIds = [setId, ...getBreaksBefore(entries, setId).map(({ id }) => id)];
  return items.filter(({ id }) => !removedIds.includes(id));
}
