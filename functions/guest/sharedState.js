import { logger } from 'firebase-functions/logger';
import { documentIdSchema } from '../shared/documentIdSchema.js';
import { MAX_GUEST_NAME_LENGTH, MAX_REQUEST_SONG_LENGTH } from '../shared/limits.js';
import { setlistContentSchema } from '../shared/setlistSchema.js';
import { getTipOptions } from './guestTips.js';
import { findGuestWindow } from './guestWindow.js';
import { getVisiblePoll } from './polls.js';
import { getSongTitles } from './songTitles.js';

const CLOSED_STATE = { isOpen: false };

async function getSetlistItems({ bandReference, session }) {
  const snapshot = await bandReference.collection('setlists').doc(session.setlistId).get();
  const { data: items, error } = setlistContentSchema.shape.items.safeParse(snapshot.get('items'));
  if (error) {
    logger.warn(`items of ${snapshot.ref.path} is invalid`, error.issues[0]);
  }
  return items ?? [];
}

/** Returns the public fields of `item`, or null for a song that is absent from `songsById`. */
function formatSetlistItem(item, songsById, session) {
  const { id, kind } = item;
  const isCurrentItem = id === session.currentItemId;
  if (kind === 'set') {
    return { kind, title: item.title };
  }
  if (kind === 'break') {
    return { kind, isCurrent: isCurrentItem && session.state === 'break' };
  }
  const song = songsById.get(item.songId);
  if (!song) {
    return null;
  }
  const isCurrent = isCurrentItem && session.state === 'playing';
  const isPlayed = !isCurrent && session.playedItems.some((played) => played?.itemId === id);
  return { kind, ...song, isCurrent, isPlayed };
}

/** As in the app, a song that follows a break starts a set even if no heading says so. */
function addMissingSetHeadings(items) {
  return items.flatMap((item, index) => {
    const startsSet = item.kind === 'song' && (index === 0 || items[index - 1].kind === 'break');
    return startsSet ? [{ kind: 'set', title: null }, item] : item;
  });
}

async function getRunningOrder(guestWindow) {
  const { session } = guestWindow;
  const items = await getSetlistItems(guestWindow);
  // The current song stays on the page when its item is removed from the setlist.
  const songIds = [...items.map(({ songId }) => songId), session.currentSongId].filter(
    (songId) => documentIdSchema.safeParse(songId).success,
  );
  const songsById = await getSongTitles(guestWindow.bandReference, songIds);
  const currentSong = songsById.get(session.currentSongId) ?? null;
  const publicItems = items.map((item) => formatSetlistItem(item, songsById, session));
  return {
    currentSong: session.state === 'playing' ? currentSong : null,
    items: addMissingSetHeadings(publicItems.filter(Boolean)),
  };
}

/**
 * Returns the state that every guest of `guestToken` sees. It is public and the CDN caches it, so
 * each field is picked by name and no stored document is spread into it.
 */
export async function getSharedState(guestToken) {
  const guestWindow = await findGuestWindow(guestToken);
  if (!guestWindow) {
    return CLOSED_STATE;
  }
  const [bandSnapshot, runningOrder, poll] = await Promise.all([
    guestWindow.bandReference.get(),
    getRunningOrder(guestWindow),
    getVisiblePoll(guestWindow),
  ]);
  if (!bandSnapshot.exists) {
    return CLOSED_STATE;
  }
  return {
    isOpen: true,
    bandName: bandSnapshot.get('name'),
    venue: guestWindow.session.venue,
    sessionState: guestWindow.session.state,
    ...runningOrder,
    poll,
    tipOptions: getTipOptions(bandSnapshot.data()),
    limits: { maxSongLength: MAX_REQUEST_SONG_LENGTH, maxNameLength: MAX_GUEST_NAME_LENGTH },
  };
}
