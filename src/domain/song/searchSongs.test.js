import { buildSong } from '../../../tests/support/builders';
import { buildSearchIndex, searchSongs } from './searchSongs';

const searchIndex = buildSearchIndex([
  buildSong({ title: 'Şımarık', artist: null }),
  buildSong({ title: 'Imagine' }),
  buildSong({ title: 'İskele', artist: 'Örnek Grup' }),
  buildSong({ title: 'Don’t Wait' }),
]);

test.each([
  ['simarik', ['Şımarık']],
  ['imagine', ['Imagine']],
  ['ISKELE', ['İskele']],
  ['ornek isk', ['İskele']],
  ["don't", ['Don’t Wait']],
  ['null', []],
  [' ', ['Şımarık', 'Imagine', 'İskele', 'Don’t Wait']],
])('the query "%s" finds %j', (query, expected) => {
  expect(searchSongs(searchIndex, query).map(({ title }) => title)).toEqual(expected);
});
