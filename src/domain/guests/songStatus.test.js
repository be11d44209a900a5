import { buildSetItem } from '../../../tests/support/builders';
import { getSongStatus, hasSongStartedSince } from './songStatus';

const ITEMS = ['first', 'skipped', 'third', 'fourth', 'fifth'].map((songId) =>
  buildSetItem({ id: `${songId}Item`, songId }),
);
const SESSION = {
  currentItemId: 'thirdItem',
  currentSongId: 'third',
  playedItems: [
    { itemId: 'firstItem', songId: 'first', startedAtMs: 1000 },
    { itemId: 'thirdItem', songId: 'third', startedAtMs: 3000 },
  ],
};

test.each([
  ['first', 'played'],
  ['skipped', 'unlisted'],
  ['third', 'playing'],
  ['fourth', 'next'],
  ['fifth', 'upcoming'],
  ['other', 'unlisted'],
])('during the third song, the %s song is %s', (songId, expectedStatus) => {
  expect(getSongStatus(SESSION, ITEMS, songId)).toBe(expectedStatus);
});

test('before the start, the first song is next', () => {
  const readySession = { currentItemId: null, currentSongId: null, playedItems: [] };
  expect(getSongStatus(readySession, ITEMS, 'first')).toBe('next');
});

test.each([
  ['started earlier', false, 'first'],
  ['started later', true, 'third'],
  ['has not started', false, 'fourth'],
])('hasSongStartedSince for a song that %s is %s', (_, expected, songId) => {
  expect(hasSongStartedSince(SESSION, songId, 2000)).toBe(expected);
});
