import fc from 'fast-check';
import { buildLine } from '../../../tests/support/builders';
import { changeLyrics, startLyricsEdit } from './lyricEdits';

/** @example parseLines('Down the [D]road') // [buildLine('Down the road', { 9: 'D' })] */
function parseLines(markup) {
  return markup.split('\n').map((lineMarkup) => {
    const line = buildLine('');
    for (const [text, chord] of lineMarkup.matchAll(/\[(.*?)\]|[^[]+/g)) {
      if (chord) line.chords.push({ offset: line.text.length, chord });
      else line.text += text;
    }
    return line;
  });
}

const formatLyrics = (lines) => startLyricsEdit(lines).lyrics;

/** Returns `lines` after the field has held each of `texts` in turn. */
function replaceLyrics(lines, ...texts) {
  return texts.reduce(changeLyrics, startLyricsEdit(lines)).lines;
}

const CHORD_LINE = buildLine('|   |', { 2: 'G' }, { chordOnly: true });

test.each([
  ['a word is inserted before it', 'the [D]road', 'the long [D]road'],
  ['a word with its first letter is inserted', 'the [D]road', 'the rolling [D]road'],
  ['a word before it is removed', '[G]Down the long [D]road', '[G]Down the [D]road'],
  ['its word gets a prefix', 'she re[D]members', 'she misre[D]members'],
  ['its word is replaced', 'the [D]road we [C]ride', 'the [D]highway we [C]ride'],
  ['its word is removed', 'the [D]long [C]road', 'the [D][C]road'],
  ['the line is split', '[G]Down the [D]road', '[G]Down the \n[D]road'],
  ['the line is split in a word', 're[D]members', 're\n[D]members'],
  ['lines are joined', '[G]Down the\n[D]road', '[G]Down the [D]road'],
  ['lines are joined without a space', '[G]Down the\n[D]road', '[G]Down the[D]road'],
  ['one-word lines are joined', '[G]Down\n[D]town', '[G]Down[D]town'],
  ['a line is inserted above', '[G]Down the road', 'Headlights on\n[G]Down the road'],
  ['a line is moved', '[G]One\n[C]Two\n[D]Three', '[C]Two\n[D]Three\n[G]One'],
  ['two lines change', '[G]Down the [D]road\nwe [C]ride', 'Oh [G]Down the [D]road\nwe all [C]ride'],
  ['a repeated line changes', '[G]Carry me\n[C]Carry me', '[G]Carry me on\n[C]Carry me'],
  ['Turkish text is inserted', 'çınar [Am]altında', 'şu ılık çınar [Am]altında'],
])('a chord stays with its syllable when %s', (_, markup, expectedMarkup) => {
  const expectedLines = parseLines(expectedMarkup);
  expect(replaceLyrics(parseLines(markup), formatLyrics(expectedLines))).toEqual(expectedLines);
});

test.each([
  ['offsets are clamped to a shortened line', '[G]Down the [D]road', '[G]Down[D]'],
  ['an emptied line keeps its chords', 'One\n[G]Two [D]more\nEnd', 'One\n[G][D]\nEnd'],
  ['a deleted line takes its chords', '[G]One\n[C]Two\n[D]Three', '[G]One\n[D]Three'],
  ['a deleted line beside an edit takes its chords', '[G]First one\n[C]Last two', '[C]Last two!'],
  [
    'rewritten lines keep their chords by column',
    '[G]Down the [D]road\n[Em]Lights on [C]water',
    '[G]Over hill[D]s we go\n[Em]Under the [C]moon',
  ],
  ['a chord never lands inside an emoji', 'a[G]bc', '[G]🎸🎸'],
])('%s', (_, markup, expectedMarkup) => {
  const expectedLines = parseLines(expectedMarkup);
  expect(replaceLyrics(parseLines(markup), formatLyrics(expectedLines))).toEqual(expectedLines);
});

test('a line that is erased and retyped gets its chords back', () => {
  const lines = parseLines('[G]Down the [D]road');
  expect(replaceLyrics(lines, 'Down', '', 'Down a', 'Down a long road')).toEqual(
    parseLines('[G]Down a long [D]road'),
  );
});

test('lines that are cut and pasted keep their chords', () => {
  const lines = parseLines('[G]One\n[C]Two\n[D]End');
  expect(replaceLyrics(lines, 'End', 'End\n', 'End\nOne\nTwo')).toEqual(
    parseLines('[D]End\n[G]One\n[C]Two'),
  );
});

test('edits to two equal lines keep the chords of each', () => {
  const lines = parseLines('[G]Carry me home\n[C]Carry me home');
  expect(replaceLyrics(lines, 'Carry me\nCarry me home', 'Carry me\nCar home')).toEqual(
    parseLines('[G]Carry me\n[C]Car home'),
  );
});

test('the lyrics field leaves out chord-only lines', () => {
  expect(formatLyrics([buildLine('One'), CHORD_LINE, buildLine('Two')])).toBe('One\nTwo');
});

test('a chord-only line stays between the edited lines around it', () => {
  const lines = [buildLine('One'), CHORD_LINE, buildLine('Two')];
  expect(replaceLyrics(lines, 'One more\nTwo more')).toEqual([
    buildLine('One more'),
    CHORD_LINE,
    buildLine('Two more'),
  ]);
});

test('first lyrics go below a chord-only line', () => {
  expect(replaceLyrics([CHORD_LINE], 'One')).toEqual([CHORD_LINE, buildLine('One')]);
});

test('a no-break space becomes a space', () => {
  expect(replaceLyrics([], 'Carry\u00a0me')).toEqual([buildLine('Carry me')]);
});

test('an edited line keeps its note', () => {
  const [line] = replaceLyrics([buildLine('Carry me', {}, { note: 'x2' })], 'Oh carry me');
  expect(line.note).toBe('x2');
});

test('an unchanged line keeps its identity', () => {
  const lines = parseLines('[G]One\n[C]Two');
  expect(replaceLyrics(lines, 'One!\nTwo')[1]).toBe(lines[1]);
});

test('an edit within one line loses no chord and leaves every offset in range', () => {
  const lines = parseLines(
    '[G]Down the [D]road we ride[A]\n[Em]Down the [C]line\n\n[F]la la [B]la',
  );
  const lyrics = formatLyrics(lines);
  const insertedText = fc.string({ unit: fc.constantFrom('la', 'the', 'x', ' ', '\n') });
  fc.assert(
    fc.property(fc.nat(lyrics.length), fc.nat(8), insertedText, (start, deleteCount, text) => {
      const deletedLength = lyrics.slice(start, start + deleteCount).split('\n')[0].length;
      const newLyrics = lyrics.slice(0, start) + text + lyrics.slice(start + deletedLength);
      const validChords = replaceLyrics(lines, newLyrics).flatMap((line) =>
        line.chords.filter(({ offset }) => offset <= line.text.length),
      );
      expect(validChords).toHaveLength(7);
    }),
    { numRuns: 2000, seed: 1 },
  );
});
