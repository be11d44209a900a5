import { buildSetItem, buildSong } from '../../../tests/support/builders';
import { diffSetItems } from './diffSetItems';

const SONGS_BY_ID = Object.fromEntries(
  [...'abcd'].map((id) => [id, buildSong({ id, deletedAt: null })]),
);

const buildItems = (songIds) => [...songIds].map((songId) => buildSetItem({ songId }));
const listChanged = (entries) =>
  entries.filter(({ isChanged }) => isChanged).map(({ position, song }) => [position, song.id]);

test('items that differ only in their ids have no differences', () => {
  expect(diffSetItems(buildItems('ab'), buildItems('ab'), SONGS_BY_ID)).toEqual([]);
});

test('a moved song is marked at its position on each side', () => {
  const [{ mine, theirs }] = diffSetItems(buildItems('abcd'), buildItems('bcad'), SONGS_BY_ID);

  expect(listChanged(mine)).toEqual([[1, 'a']]);
  expect(listChanged(theirs)).toEqual([[3, 'a']]);
});

test.each([{ key: 'A' }, { note: 'Slow intro' }, { hasSegue: true }])(
  'an item changed to %j is a difference',
  (patch) => {
    const theirItems = [buildSetItem({ songId: 'a', ...patch })];

    expect(diffSetItems(buildItems('a'), theirItems, SONGS_BY_ID)).toMatchObject([
      { set: { setNumber: 1 }, theirs: [{ isChanged: true, item: patch }] },
    ]);
  },
);

test('a deleted song still shows in the version that lists it', () => {
  const songsById = { ...SONGS_BY_ID, b: buildSong({ id: 'b', deletedAt: 1000 }) };

  const [{ theirs }] = diffSetItems(buildItems('a'), buildItems('ab'), songsById);

  expect(listChanged(theirs)).toEqual([[2, 'b']]);
});
