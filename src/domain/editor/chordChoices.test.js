import { buildLine, buildSection, buildSong } from '../../../tests/support/builders';
import {
  normalizeTypedChord,
  setChordNote,
  suggestChords,
  toggleAccidental,
  toggleSuffix,
} from './chordChoices';
import { createDraft } from './songDraft';

function suggestForChords(chordsText) {
  const lines = chordsText.split(' ').map((chord) => buildLine('la', { 0: chord }));
  return suggestChords(createDraft(buildSong({ sections: [buildSection({ lines })] }))).join(' ');
}

test('suggestions are the chords of the key, then the other parseable chords of the song', () => {
  expect(suggestForChords('D/F# G Hm7 B7')).toBe('G Am Bm C D Em F#dim B7 D/F#');
});

test('beyond 12 suggestions, the unused chords of the key go first', () => {
  expect(suggestForChords('A7 B7 C7 D7 E7 F7 G7 A9 B9 Em')).toBe(
    'G Am Em A7 A9 B7 B9 C7 D7 E7 F7 G7',
  );
});

test.each([
  ['', 'root', 'D', 'D'],
  ['F#m7/A', 'root', 'B', 'Bm7/A'],
  ['D', 'bass', 'A', 'D/A'],
  ['D/A', 'bass', null, 'D'],
])('setChordNote("%s", %s, %s) is %s', (chord, part, note, expectedChord) => {
  expect(setChordNote(chord, part, note)).toBe(expectedChord);
});

test.each([
  ['Bm', 'root', 'b', 'Bbm'],
  ['Bbm', 'root', 'b', 'Bm'],
  ['D/F', 'bass', '#', 'D/F#'],
  ['D', 'bass', '#', 'D'],
])('toggleAccidental(%s, %s, %s) is %s', (chord, part, accidental, expectedChord) => {
  expect(toggleAccidental(chord, part, accidental)).toBe(expectedChord);
});

test.each([
  ['Am/G', 'm7', 'Am7/G'],
  ['Am', 'm', 'A'],
])('toggleSuffix(%s, %s) is %s', (chord, suffix, expectedChord) => {
  expect(toggleSuffix(chord, suffix)).toBe(expectedChord);
});

test.each([
  [' f♯m/a ', 'F#m/A'],
  ['bb', 'Bb'],
  ['break', 'break'],
])('normalizeTypedChord("%s") is %s', (text, expectedChord) => {
  expect(normalizeTypedChord(text)).toBe(expectedChord);
});
