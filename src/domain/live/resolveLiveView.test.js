import {
  buildItems,
  buildPosition,
  LIVE_SONGS,
  PLANNED_BREAK,
  READY_POSITION,
  UNPLANNED_BREAK,
} from '../../../tests/support/liveBuilders';
import { resolveSetlist } from '../setlist/resolveSetlist';
import { resolveLiveView } from './resolveLiveView';

const songsById = Object.fromEntries(LIVE_SONGS.map((song) => [song.id, song]));
const runningOrder = resolveSetlist(buildItems(), songsById);

const resolveView = (session, localItemId) =>
  resolveLiveView({ session, runningOrder, songsById, localItemId });

test.each([
  ['before the start', READY_POSITION, null, [null, null, null, 'a']],
  ['on the first song', buildPosition('a'), null, [null, 'a', null, 'b']],
  ['before a planned break', buildPosition('a b'), null, ['a', 'b', 'break1', 'c']],
  ['in a planned break', PLANNED_BREAK, null, ['b', null, 'break1', 'c']],
  ['in an unplanned break', UNPLANNED_BREAK, null, [null, null, null, 'a']],
  ['on the last song', buildPosition('d'), null, ['c', 'd', null, null]],
  ['on a removed item', buildPosition('a x'), null, ['a', 'x', null, 'b']],
  ['on a song that has not synced', buildPosition('a z'), null, ['a', null, null, 'b']],
  ['on a local song', buildPosition('a'), 'c', ['b', 'c', null, 'd']],
  ['on a local song in a break', PLANNED_BREAK, 'c', ['b', 'c', null, 'd']],
  ['on a local item that was removed', buildPosition('a'), 'x', [null, 'a', null, 'b']],
])(
  'resolves the previous, shown, break and next entry %s',
  (title, session, localItemId, expectedIds) => {
    const { previousEntry, shownEntry, breakEntry, nextEntry } = resolveView(session, localItemId);

    expect(
      [previousEntry, shownEntry, breakEntry, nextEntry].map((entry) => entry && entry.id),
    ).toEqual(expectedIds);
  },
);

test('a removed item stays in the key that it started in', () => {
  const playedItems = [{ itemId: 'x', songId: 'song-x', key: 'Bb', startedAtMs: 0 }];

  expect(resolveView(buildPosition('x', { playedItems })).shownEntry).toMatchObject({
    key: 'Bb',
    item: { key: 'Bb' },
  });
});
