import fc from 'fast-check';
import { parseSections } from '../song/songSchema';
import { listChords } from './capo';
import { convertChart } from './convertChart';

describe('a stated capo', () => {
  test.each([
    ['no key', ''],
    ['the key of the shapes', 'Key: G'],
    ['the sounding key', 'Key: Bb'],
  ])('with %s gives the sounding key', (_, keyLine) => {
    expect(convertChart(`${keyLine}\nCapo 3\nG C D G`)).toMatchObject({
      song: { key: 'Bb', capo: 3 },
      shapesKey: 'G',
    });
  });

  test('raises the chords to sounding pitch', () => {
    expect(listChords(convertChart('Capo 3\nG C D/F#').sections)).toEqual(['Bb', 'Eb', 'F/A']);
  });

  test('is ignored when isCapoApplied is false', () => {
    const { song } = convertChart('Key: Bb\nCapo 3\nG C D G', { isCapoApplied: false });
    expect(song).toMatchObject({ key: 'G', capo: 0 });
  });
});

test('a key that the text does not state is inferred', () => {
  expect(convertChart('Am Dm E Am')).toMatchObject({ song: { key: 'Am' }, isKeyInferred: true });
});

test('fileStem supplies the artist of a chart that states only its title', () => {
  const { song } = convertChart('{title: Home}', { fileStem: 'Owls - Home' });
  expect(song).toMatchObject({ title: 'Home', artist: 'Owls' });
});

test('a fileStem that does not name the stated title supplies no artist', () => {
  expect(convertChart('{title: Home}', { fileStem: 'Wedding - Saturday' }).song.artist).toBeNull();
});

test('each unparseable chord is reported once', () => {
  expect(convertChart('[Em]La [H7]la [H7]la [N.C.]la').unparseableChords).toEqual(['H7']);
});

test.each([
  ['empty', ' \n'],
  ['tooLong', 'a'.repeat(100_001)],
  ['tooLarge', 'G D\n'.repeat(5_000)],
  ['notesTooLong', `{comment: ${'a'.repeat(10_001)}}\nG`],
])('a chart is refused with reason %s', (reason, chartText) => {
  expect(() => convertChart(chartText)).toThrow(expect.objectContaining({ reason }));
});

const FRAGMENTS = [
  ...[
    '\n',
    '\n',
    '\n\n',
    '\r',
    '\t',
    ' ',
    '   ',
    '[',
    ']',
    '{',
    '}',
    ':',
    '|',
    '-',
    '(',
    ')',
    '\\',
  ],
  ...['G', 'Am', '[D/F#]', 'x2', 'x99', 'Chorus', 'Capo 3', 'Key: ', 'Tempo: ', '0', 'la', '#'],
  ...['{soc}', '{eoc}', '{chorus}', '{c: ', '{meta: ', '{x_next_line: note}', 'e|--3--|', '[/ch]'],
];

test('a word is kept whatever surrounds it', () => {
  const contexts = fc.array(fc.constantFrom(...FRAGMENTS)).map((parts) => parts.join(''));
  const property = fc.property(contexts, contexts, (prefix, suffix) => {
    const { song } = convertChart(`${prefix} lantern ${suffix}\n\nG`);
    expect(JSON.stringify(song)).toContain('lantern');
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('any text converts to valid sections whose chords are in order within their line', () => {
  const fragments = fc.oneof(
    { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 9 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 3 }), weight: 1 },
  );
  const property = fc.property(fc.array(fragments, { size: 'medium' }), (parts) => {
    const { song } = convertChart(`${parts.join('')}\n\nG`);
    for (const { text, chords } of parseSections(song.sections).flatMap(({ lines }) => lines)) {
      const offsets = [...chords.map(({ offset }) => offset), text.length];
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
