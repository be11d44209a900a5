import { buildSetItem, buildSong } from './builders';

const SONG_TITLES = {
  a: 'Amber Avenue',
  b: 'Borrowed Coat',
  c: 'Çınar Altında',
  d: 'Dokuz Basamak',
  x: 'Kitchen Waltz',
};

/** The songs "song-a" to "song-d", and "song-x", which is in no setlist. */
export const LIVE_SONGS = Object.entries(SONG_TITLES).map(([itemId, title]) =>
  buildSong({ id: `song-${itemId}`, title }),
);

/** @example buildItems('set1 a break1') // a set, the song "song-a" as item "a", and a break */
export function buildItems(itemIds = 'set1 a b break1 set2 c d') {
  return itemIds.split(' ').map((id) => {
    if (id.startsWith('set')) return buildSetItem({ id, kind: 'set' });
    if (id.startsWith('break')) return buildSetItem({ id, kind: 'break', breakMin: 15 });
    return buildSetItem({ id, songId: `song-${id}` });
  });
}

export const formatItemIds = (items) => items.map(({ id }) => id).join(' ');

export const READY_POSITION = {
  state: 'ready',
  currentItemId: null,
  currentSongId: null,
  playedItems: [],
  breakDurationMs: 0,
};

/** Returns the fields of a session that has played `itemIds` and is playing the last of them. */
export function buildPosition(itemIds, overrides) {
  const playedItems = itemIds
    .split(' ')
    .map((itemId) => ({ itemId, songId: `song-${itemId}`, key: null, startedAtMs: 0 }));
  const { itemId: currentItemId, songId: currentSongId } = playedItems.at(-1);
  return {
    ...READY_POSITION,
    state: 'playing',
    currentItemId,
    currentSongId,
    playedItems,
    ...overrides,
  };
}

export const UNPLANNED_BREAK = buildPosition('a', { state: 'break', breakStartedAt: 1000 });

export const PLANNED_BREAK = buildPosition('a b', {
  state: 'break',
  breakStartedAt: 1000,
  currentItemId: 'break1',
  currentSongId: null,
});
