// `items` is a setlist's items. In a planned break, `currentItemId` is the break's item and
// `currentSongId` is null. In an unplanned break, both still name the interrupted song.

export const isSongItem = (item) => item.kind === 'song';

/** Returns the items of a `resolveSetlist` result, which has none for a deleted song. */
export function getPlayableItems({ entries }) {
  return entries.flatMap(({ item }) => item ?? []);
}

export function findItemIndex(items, itemId) {
  return items.findIndex((item) => item.id === itemId);
}

export function isItemPlayed(session, item) {
  return session.playedItems.some(({ itemId }) => itemId === item.id);
}

export function isPlannedBreak(session) {
  return session.state === 'break' && session.currentSongId === null;
}

function listUnplayedItems(session, items) {
  const lastPlayed = session.playedItems.findLast(
    ({ itemId }) => findItemIndex(items, itemId) !== -1,
  );
  return items
    .slice(findItemIndex(items, lastPlayed?.itemId) + 1)
    .filter((item) => !isItemPlayed(session, item));
}

/**
 * Returns the song item after the current item, or null. Without a current item in `items`, as
 * before the start or after its removal, that is the first unplayed song after the last played
 * one, so that a song skipped earlier does not rewind the session.
 */
export function findNextSongItem(session, items) {
  const currentIndex = findItemIndex(items, session.currentItemId);
  const candidates =
    currentIndex === -1 ? listUnplayedItems(session, items) : items.slice(currentIndex + 1);
  return candidates.find(isSongItem) ?? null;
}

/** Returns the item that Next moves to: the next song, a planned break before it, or null. */
export function findNextItem(session, items) {
  const songItem = findNextSongItem(session, items);
  const currentIndex = findItemIndex(items, session.currentItemId);
  if (!songItem || currentIndex === -1) return songItem;
  const itemsBetween = items.slice(currentIndex + 1, items.indexOf(songItem));
  return itemsBetween.find((item) => item.kind === 'break') ?? songItem;
}

/**
 * Returns whether a device stays on its `localPosition` when `previous` becomes `session`. A move
 * brings everyone back, but a position chosen offline is what the band is playing, so a session
 * that is still behind it must not undo it.
 */
export function shouldKeepLocalPosition(localPosition, previous, session, items) {
  const hasMoved =
    session.currentItemId !== previous.currentItemId || session.state !== previous.state;
  const isAhead =
    findItemIndex(items, localPosition.itemId) > findItemIndex(items, session.currentItemId);
  return !hasMoved || (localPosition.isChosenOffline && isAhead);
}

/**
 * Returns `offlineItems`, the `{ itemId, startedAtMs }` of each song shown while offline, after a
 * move to `itemId`. A move back to one of them drops the later ones, which were only looked at.
 */
export function recordOfflineItem(offlineItems, itemId, startedAtMs) {
  const index = offlineItems.findIndex((offlineItem) => offlineItem.itemId === itemId);
  return index === -1
    ? [...offlineItems, { itemId, startedAtMs }]
    : offlineItems.slice(0, index + 1);
}
