import { buildLine, buildSection, buildSong } from '../../../tests/support/builders';
import { formatChartText } from './formatChartText';

function formatBody(sectionFields, options) {
  const song = buildSong({ sections: [buildSection({ label: '', ...sectionFields })] });
  return formatChartText(song, options).split('\n\n')[1];
}

test('a song is written as its fields and then chords over lyrics', () => {
  expect(formatChartText(buildSong())).toBe(`River Road
Sample Band
Key: G
Tempo: 96
Time: 4/4
Duration: 3:40

[Verse 1]
G                    D/F#
Down along the river road we ride
`);
});

test('lyrics are padded where two chords would touch', () => {
  const lines = [buildLine('I go', { 0: 'Cmaj7', 2: 'D' })];
  expect(formatBody({ lines })).toBe('Cmaj7 D\nI     go\n');
});

test('a chord that outgrew its blank overwrites no bar line', () => {
  const lines = [buildLine('| | |', { 1: 'Bbm', 3: 'F#' }, { chordOnly: true })];
  expect(formatBody({ lines })).toBe('|Bbm|F#|\n');
});

test('a section with no label is named by getTypeName', () => {
  expect(formatBody({ label: null, lines: [] }, { getTypeName: () => 'Kıta' })).toBe('[Kıta]\n');
});
