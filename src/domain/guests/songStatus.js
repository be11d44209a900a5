import { findItemIndex, findNextSongItem } from '../live/position';

/**
 * Returns where the library song `songId` stands in `session`, whose setlist has `items`:
 * "playing", "next", "upcoming", "played" or "unlisted".
 */
export function getSongStatus(session, items, songId) {
  if (session.currentSongId === songId) return 'playing';
  const nextItem = findNextSongItem(session, items);
  if (nextItem?.songId === songId) return 'next';
  const laterItems = nextItem ? items.slice(findItemIndex(items, nextItem.id)) : [];
  if (laterItems.some((item) => item.songId === songId)) return 'upcoming';
  return session.playedItems.some((item) => item.songId === songId) ? 'played' : 'unlisted';
}

/** Returns whether `session` started the song `songId` at or after `timeMs`. */
export function hasSongStartedSince(session, songId, timeMs) {
  return session.playedItems.some((item) => item.songId === songId && item.startedAtMs >= timeMs);
}
