import { buildSong } from '../../../tests/support/builders';
import { sortSongs } from './sortSongs';

const songs = [
  buildSong({ title: 'Dere', artist: 'Örnek', key: 'Am', bpm: 120 }),
  buildSong({ title: 'Çam', artist: null, key: 'G', bpm: 96 }),
  buildSong({ title: 'Cuma', artist: 'Ozan', key: 'A', bpm: null }),
];

test.each([
  ['title', 'tr', ['Cuma', 'Çam', 'Dere']],
  ['title', 'en', ['Çam', 'Cuma', 'Dere']],
  ['artist', 'tr', ['Cuma', 'Dere', 'Çam']],
  ['artist', 'en', ['Dere', 'Cuma', 'Çam']],
  ['key', 'en', ['Cuma', 'Dere', 'Çam']],
  ['tempo', 'en', ['Çam', 'Dere', 'Cuma']],
])('sorting by %s in %s gives %j', (sortOrder, language, expected) => {
  expect(sortSongs(songs, sortOrder, language).map(({ title }) => title)).toEqual(expected);
});
