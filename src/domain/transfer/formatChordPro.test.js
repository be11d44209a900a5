import fc from 'fast-check';
import { buildLine, buildSection, buildSong } from '../../../tests/support/builders';
import { convertChart } from '../chart/convertChart';
import { SECTION_TYPES } from '../song/songSchema';
import { formatChordPro } from './formatChordPro';

test('a song with a capo is written as shapes beside {capo}', () => {
  const lines = [buildLine('Carry me home', { 0: 'A', 9: 'E/G#' })];
  const sections = [buildSection({ type: 'chorus', label: 'Chorus', repeat: 2, lines })];
  expect(formatChordPro(buildSong({ key: 'A', capo: 2, notes: 'Brushes', sections }))).toBe(
    `{title: River Road}
{artist: Sample Band}
{key: G}
{capo: 2}
{tempo: 96}
{time: 4/4}
{duration: 3:40}
{comment: Brushes}

{start_of_chorus: Chorus x2}
[G]Carry me [D/F#]home
{end_of_chorus}
`,
  );
});

/** Plain words, and text that has a meaning of its own in a chart. */
const WORDS = [
  ...['river', 'Şarkı', '🎸', 'Chorus', 'Intro:', 'A', 'Am', 'x2', 'Capo 2', 'Key: G', '|', '---'],
  ...['[G]', '[', ']', '{soc}', '}', '#', '\\', '"', '(', 'e|--3--|', 'label="x"', '[tab]'],
];
const phrases = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 4 })
  .map((words) => words.join(' '));

const lines = fc
  .record(
    {
      text: fc.oneof(phrases, fc.constantFrom('', '        ', '  la  ', '|    |    |')),
      chordOnly: fc.boolean(),
      chords: fc.array(
        fc.record({
          offset: fc.nat(12),
          chord: fc.constantFrom('G', 'A#', 'Bbm7', 'D/F#', 'Cb', '(E7)', 'N.C.', 'H7', 'riff'),
        }),
        { maxLength: 3 },
      ),
      note: phrases,
    },
    { requiredKeys: ['text', 'chordOnly', 'chords'] },
  )
  .map((line) => ({
    ...line,
    chords: line.chords
      .map(({ offset, chord }) => ({ offset: Math.min(offset, line.text.length), chord }))
      .sort((first, second) => first.offset - second.offset),
  }));

const sections = fc.record(
  {
    type: fc.constantFrom(...SECTION_TYPES),
    label: fc.oneof(fc.constantFrom(null, ''), phrases),
    repeat: fc.constantFrom(1, 1, 2, 8),
    lines: fc.array(lines, { maxLength: 3 }),
    note: phrases,
  },
  { requiredKeys: ['type', 'label', 'repeat', 'lines'] },
);

const songs = fc.record({
  title: phrases,
  artist: fc.option(phrases),
  key: fc.stringMatching(/^[A-G][#b]?m?$/),
  bpm: fc.option(fc.integer({ min: 20, max: 300 })),
  timeSig: fc.constantFrom('4/4', '9/8', '12/8'),
  durationSec: fc.option(fc.integer({ min: 1, max: 7200 })),
  capo: fc.nat(11),
  notes: fc.option(
    fc.oneof(
      phrases,
      phrases.map((phrase) => `${phrase}\n\n  ${phrase} `),
    ),
  ),
  sections: fc
    .array(sections, { maxLength: 4 })
    .map((list) => list.map((section, index) => ({ id: `section-${index + 1}`, ...section }))),
});

test('export and then import gives the same song', () => {
  const property = fc.property(songs, (song) => {
    const chartText = formatChordPro({ ...song, sections: JSON.stringify(song.sections) });
    const imported = convertChart(chartText);
    expect({ ...imported.song, sections: imported.sections }).toEqual(song);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
