import { buildSetItem, buildSong } from '../../../tests/support/builders';
import { resolveSetlist } from './resolveSetlist';

const SONGS_BY_ID = {
  timed: buildSong({ key: 'G', durationSec: 200, deletedAt: null }),
  untimed: buildSong({ durationSec: null, deletedAt: null }),
  deleted: buildSong({ deletedAt: 1 }),
};

const buildHeading = () => buildSetItem({ kind: 'set' });
const buildBreak = () => buildSetItem({ kind: 'break', breakMin: 15 });
const buildSongItem = (songId = 'timed', fields = {}) => buildSetItem({ songId, ...fields });
const resolveItems = (...items) => resolveSetlist(items, SONGS_BY_ID);

test('positions restart in each set', () => {
  const { songEntries } = resolveItems(
    buildHeading(),
    buildSongItem(),
    buildSongItem(),
    buildHeading(),
    buildSongItem(),
  );
  expect(songEntries).toMatchObject([
    { setNumber: 1, position: 1, isLastInSet: false },
    { setNumber: 1, position: 2, isLastInSet: true },
    { setNumber: 2, position: 1, isLastInSet: true },
  ]);
});

test('songs without a heading form a set, at the start and after a break', () => {
  const { entries } = resolveItems(buildSongItem(), buildBreak(), buildSongItem());
  expect(entries.map(({ kind }) => kind)).toEqual(['set', 'song', 'break', 'set', 'song']);
});

test.each(['deleted', 'unknown', 'constructor', null])(
  'the item of songId %s is skipped',
  (songId) => {
    const { songEntries } = resolveItems(buildSongItem(songId), buildSongItem());
    expect(songEntries).toMatchObject([{ position: 1, item: { songId: 'timed' } }]);
  },
);

test('the key of an item replaces the key of its song', () => {
  const { songEntries } = resolveItems(buildSongItem('timed', { key: 'Bb' }), buildSongItem());
  expect(songEntries.map(({ key }) => key)).toEqual(['Bb', 'G']);
});

test('a break counts in the total but not in a set', () => {
  expect(resolveItems(buildSongItem(), buildSongItem(), buildBreak())).toMatchObject({
    durationSec: 1300,
    isEstimated: false,
    sets: [{ durationSec: 400 }],
  });
});

test('a song without a duration makes its set and the total an estimate', () => {
  expect(resolveItems(buildSongItem(), buildHeading(), buildSongItem('untimed'))).toMatchObject({
    durationSec: 440,
    isEstimated: true,
    sets: [{ isEstimated: false }, { durationSec: 240, isEstimated: true }],
  });
});
