import { buildSong } from '../../../tests/support/builders';
import { transposeSong } from './transposeSong';

test('transposeSong moves the key to its conventional spelling', () => {
  expect(transposeSong(buildSong({ key: 'G' }), 3).key).toBe('Bb');
});

test('transposeSong moves the stored chords and keeps their offsets', () => {
  const [section] = JSON.parse(transposeSong(buildSong({ key: 'G' }), 3).sections);
  expect(section.lines[0].chords).toEqual([
    { offset: 0, chord: 'Bb' },
    { offset: 21, chord: 'F/A' },
  ]);
});
