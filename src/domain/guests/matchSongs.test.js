import { buildSong } from '../../../tests/support/builders';
import { createSongMatcher } from './matchSongs';

const findSong = createSongMatcher([
  buildSong({ id: 'riverRoad', title: 'River Road', artist: 'Sample Band' }),
  buildSong({ id: 'cinar', title: 'Çınar Altında', artist: null }),
  buildSong({ id: 'downByThePier', title: 'Down by the Pier' }),
  buildSong({ id: 'dontWait', title: 'Don’t Wait - Part 2' }),
  buildSong({ id: 'homeByTrio', title: 'Home', artist: 'Sample Trio' }),
  buildSong({ id: 'homeByQuartet', title: 'Home', artist: 'Sample Quartet' }),
  buildSong({ id: 'questionMark', title: '?' }),
]);

test.each([
  ['river road', 'riverRoad'],
  ['“RIVER ROAD”!! 🎸', 'riverRoad'],
  ['River Road ❤️', 'riverRoad'],
  ['River Road - Sample Band', 'riverRoad'],
  ['Sample Band – River Road', 'riverRoad'],
  ['river road by sample band', 'riverRoad'],
  ['River Road (Sample Band)', 'riverRoad'],
  ['CINAR ALTINDA', 'cinar'],
  ['Çınar Altında - Örnek Grup', 'cinar'],
  ['down by the pier', 'downByThePier'],
  ['dont wait part 2', 'dontWait'],
  ['Home - Sample Quartet', 'homeByQuartet'],
  ['?', 'questionMark'],
])('findSong matches %j to %s', (text, expectedId) => {
  expect(findSong(text)?.id).toBe(expectedId);
});

test.each([
  ['a part of a title', 'River'],
  ['a longer title', 'River Road Blues'],
  ['the same title by another artist', 'River Road - Sample Trio'],
  ['an artist alone', 'Sample Band'],
  ['a title that two artists share', 'Home'],
  ['other symbols than a title of symbols', '!!!'],
  ['the name of an Object property', 'constructor'],
])('findSong does not match %s', (_, text) => {
  expect(findSong(text)).toBeNull();
});

test('findSong matches the first of two copies of a song', () => {
  const findCopy = createSongMatcher([buildSong({ id: 'first' }), buildSong({ id: 'second' })]);
  expect(findCopy('River Road').id).toBe('first');
});
