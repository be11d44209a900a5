import { buildSong } from '../../../tests/support/builders';
import { findDuplicateSong } from './duplicateSongs';

const song = buildSong({ title: 'İskele', artist: 'Örnek Grup' });

test.each([
  ['other case and accents', { title: 'ISKELE ', artist: 'ornek grup' }],
  ['no artist', { title: 'İskele', artist: null }],
])('the same title with %s is a duplicate', (_, fields) => {
  expect(findDuplicateSong(fields, [song])).toBe(song);
});

test('the same title by another artist is not a duplicate', () => {
  expect(findDuplicateSong({ title: 'İskele', artist: 'Sample Band' }, [song])).toBeNull();
});

test('a song is not its own duplicate', () => {
  expect(findDuplicateSong(song, [song])).toBeNull();
});

test('a deleted song is not a duplicate', () => {
  expect(findDuplicateSong({ title: 'İskele' }, [{ ...song, deletedAt: 1 }])).toBeNull();
});
