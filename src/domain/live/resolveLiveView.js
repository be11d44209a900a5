import { createSetItem } from '../setlist/editItems';
import { findNextItem, findNextSongItem, getPlayableItems, isPlannedBreak } from './position';

/** Returns the entry of the session's song, which outlives its item, or null. */
function findCurrentEntry(session, runningOrder, songsById) {
  const { currentItemId: id, currentSongId: songId } = session;
  const entry = runningOrder.songEntries.find((songEntry) => songEntry.id === id);
  if (entry) return entry;
  if (!Object.hasOwn(songsById, songId)) return null;
  const song = songsById[songId];
  const key = session.playedItems.at(-1)?.key ?? null;
  return { id, item: createSetItem({ id, kind: 'song', songId, key }), song, key: key ?? song.key };
}

/**
 * Returns what a device shows of `session`, as entries of `runningOrder` (from `resolveSetlist`)
 * or null:
 * - `currentEntry`: the song that the session is on.
 * - `shownEntry`: the song of `localItemId` (then `isLocal`), or else the song being played.
 * - `previousEntry`, `nextEntry`: the songs around the shown song or the break.
 * - `breakEntry`: the planned break that is running, or that comes before `nextEntry`.
 */
export function resolveLiveView({ session, runningOrder, songsById, localItemId }) {
  const { entries, songEntries } = runningOrder;
  const items = getPlayableItems(runningOrder);
  const findEntry = (id) => entries.find((entry) => entry.id === id) ?? null;

  const currentEntry = findCurrentEntry(session, runningOrder, songsById);
  const localEntry = findEntry(localItemId);
  const shownEntry = localEntry ?? (session.state === 'playing' ? currentEntry : null);
  const position = localEntry ? { ...session, currentItemId: localEntry.id } : session;
  const shownIndex = songEntries.indexOf(shownEntry);
  const isInPlannedBreak = !localEntry && isPlannedBreak(session);
  const isInterrupted = !localEntry && session.state === 'break' && !isInPlannedBreak;
  const breakCandidate = findEntry(
    isInPlannedBreak ? session.currentItemId : findNextItem(position, items)?.id,
  );
  const lastPlayed = session.playedItems.findLast(({ itemId }) => itemId !== session.currentItemId);

  return {
    currentEntry,
    shownEntry,
    isLocal: localEntry !== null,
    previousEntry:
      shownIndex === -1 ? findEntry(lastPlayed?.itemId) : (songEntries[shownIndex - 1] ?? null),
    nextEntry: isInterrupted ? currentEntry : findEntry(findNextSongItem(position, items)?.id),
    breakEntry: breakCandidate?.kind === 'break' && !isInterrupted ? breakCandidate : null,
  };
}
