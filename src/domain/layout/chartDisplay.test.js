import { buildLine, buildSection, buildSetItem, buildSong } from '../../../tests/support/builders';
import { hasUntransposedTablature, prepareSections, resolveChartDisplay } from './chartDisplay';

const UP_TWO = { transpose: 2, transposeBaseKey: 'G' };

function resolveDisplay(options) {
  return resolveChartDisplay({ song: buildSong(), role: 'guitar', ...options });
}

test('transposing G by 2 with capo 2 sounds in A and shows G shapes', () => {
  const display = resolveDisplay({ songPreferences: { ...UP_TWO, capo: 2 } });
  expect(display).toMatchObject({ soundingKey: 'A', shapeKey: 'G', semitones: 0 });
});

test.each(['vocals', 'bass', 'keys', 'drums'])('a capo changes nothing for %s', (role) => {
  const display = resolveDisplay({ role, songPreferences: { capo: 3 } });
  expect(display).toMatchObject({ shapeKey: 'G', capo: 0, semitones: 0 });
});

test.each([
  [null, 2],
  [0, 0],
])("a personal capo of %s over the song's capo 2 gives %s", (capo, expectedCapo) => {
  const display = resolveDisplay({ song: buildSong({ capo: 2 }), songPreferences: { capo } });
  expect(display.capo).toBe(expectedCapo);
});

test("a personal transpose is ignored after the band's key changes", () => {
  const display = resolveDisplay({ song: buildSong({ key: 'C' }), songPreferences: UP_TWO });
  expect(display.soundingKey).toBe('C');
});

test.each([
  [null, 'G', 0],
  ['Bb', 'Bb', 3],
  ['Em', 'Em', 0],
])('a set item with key %s overrides the personal transpose', (key, soundingKey, semitones) => {
  const display = resolveDisplay({ songPreferences: UP_TWO, setItem: buildSetItem({ key }) });
  expect(display).toMatchObject({ soundingKey, semitones });
});

test.each([
  [null, 'A#'],
  ['flats', 'Bb'],
])('a song spelling of %s over the sharps setting shows %s', (spelling, expectedChord) => {
  const songPreferences = { transpose: 3, transposeBaseKey: 'G', spelling };
  const display = resolveDisplay({ spelling: 'sharps', songPreferences });
  const [section] = prepareSections([buildSection()], display, 'guitar');
  expect(section.lines[0].chords[0].chord).toBe(expectedChord);
});

test('a section reference is written out', () => {
  const sections = [
    buildSection({ label: 'Chorus' }),
    buildSection({ label: 'Chorus', lines: [] }),
  ];
  const [, reference] = prepareSections(sections, resolveDisplay(), 'guitar');
  expect(reference.lines[0].text).toBe('Down along the river road we ride');
});

test.each([
  ['guitar', 1],
  ['bass', 1],
  ['keys', 0],
  ['vocals', 0],
])('%s reads %s of 1 tablature lines', (role, expectedCount) => {
  const sections = [buildSection({ lines: [buildLine('e|--3--2--|')] })];
  const [section] = prepareSections(sections, resolveDisplay({ role }), role);
  expect(section.lines).toHaveLength(expectedCount);
});

test.each([
  ['a transpose', UP_TWO, true],
  ["the band's key", {}, false],
])('under %s, hasUntransposedTablature(%j) is %s', (_, songPreferences, expected) => {
  const sections = [buildSection({ lines: [buildLine('e|--3--2--|')] })];
  expect(hasUntransposedTablature(sections, resolveDisplay({ songPreferences }))).toBe(expected);
});
