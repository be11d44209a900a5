import { parseChart } from './parseChart';

function parseLines(chartText) {
  return parseChart(chartText).sections.flatMap((section) => section.lines);
}

describe('headers', () => {
  test.each([
    ['2. Kıta', 'verse', '2. Kıta', 1],
    ['ÖN NAKARAT:', 'other', 'ÖN NAKARAT', 1],
    ['Nak.', 'chorus', 'Nak.', 1],
    ['Ara', 'other', 'Ara', 1],
    ['Aranağme (2 kez)', 'other', 'Aranağme', 2],
    ['Final', 'outro', 'Final', 1],
    ['Final Chorus', 'chorus', 'Final Chorus', 1],
    ['V1:', 'verse', 'V1', 1],
    ['2.', 'verse', '2.', 1],
    ['Ch:', 'chorus', 'Ch', 1],
    ['Instr.', 'solo', 'Instr.', 1],
    ['Meyan', 'bridge', 'Meyan', 1],
    ['Repeat chorus and fade', 'chorus', 'Repeat chorus and fade', 1],
    ['**Bridge**', 'bridge', 'Bridge', 1],
    ['-- Solo --', 'solo', 'Solo', 1],
    ['(Nakarat x2)', 'chorus', 'Nakarat', 2],
    ['[Verse 1: Both]', 'verse', 'Verse 1: Both', 1],
    ['[Horn line]', 'other', 'Horn line', 1],
    ['{start_of_verse label="Second"}', 'verse', 'Second', 1],
    ['{c: Chorus}\n{soc}', 'chorus', 'Chorus', 1],
    ['{soc}', 'chorus', null, 1],
    ['{c: Intro} [G] [D]', 'intro', 'Intro', 1],
  ])('%j starts a section of type %s', (header, type, label, repeat) => {
    expect(parseChart(`${header}\n[G]La la`).sections).toMatchObject([{ type, label, repeat }]);
  });

  test('a repeat count above 8 is kept as a note', () => {
    expect(parseChart('[Solo] x16\nAm G').sections).toMatchObject([{ repeat: 1, note: 'x16' }]);
  });

  test('chords can follow a section name with no colon', () => {
    expect(parseChart('Intro Am F').sections).toMatchObject([
      { label: 'Intro', lines: [{ chords: [{ chord: 'Am' }, { chord: 'F' }] }] },
    ]);
  });

  test('blank lines separate unlabelled stanzas in a chart with no headers', () => {
    expect(parseChart('G\nOne\n\nD\nTwo').sections).toMatchObject([{ label: '' }, { label: '' }]);
  });

  test.each(['{soc}\n[G]One\n{eoc}\n{chorus}\n[D]Two', 'Nak.\n[G]One\n\nNakarat\n\n[D]Two'])(
    'the stanza after the chorus reference in %j is not its body',
    (chartText) => {
      expect(parseChart(chartText).sections.map(({ lines }) => lines.length)).toEqual([1, 0, 1]);
    },
  );
});

describe('stated fields', () => {
  test.each([
    ['Capo 2nd fret', { capo: 2 }],
    ['Capo on the third fret', { capo: 3 }],
    ['(Capo IV)', { capo: 4 }],
    ['Play with capo on 3rd fret', { capo: 3 }],
    ['Key: G (capo 2)', { key: 'G', capo: 2 }],
    ['Key:\nG\nCapo:\n2nd fret', { key: 'G', capo: 2 }],
    ['**Key:** G', { key: 'G' }],
    ['♩ = 96', { bpm: 96 }],
    ['Söyleyen: Örnek Grup', { artist: 'Örnek Grup' }],
    ['No capo', { capo: 0 }],
    ['Kapo: 3. perde', { capo: 3 }],
    ['{comment: Capo 5}', { capo: 5 }],
    ['Ton: Am', { key: 'Am' }],
    ['Ton: Si bemol minör', { key: 'Bbm' }],
    ['Key of F# minor', { key: 'F#m' }],
    ['Key: G | Tempo: 96 | Time: 6/8', { key: 'G', bpm: 96, timeSig: '6/8' }],
    ['120 BPM', { bpm: 120 }],
    ['Ölçü: 9/8', { timeSig: '9/8' }],
    ['{st: The Gutters}', { artist: 'The Gutters' }],
    ['Tin Roof Chords by The Gutters', { title: 'Tin Roof', artist: 'The Gutters' }],
  ])('%s is read', (statement, expected) => {
    expect(parseChart(`${statement}\n\nG\nLa la`).metadata).toEqual(expected);
  });

  test('the fields of a line that lost its separators are read', () => {
    const { metadata } = parseChart('Tuning: E A D G B EKey: ACapo: 2nd fret\n\nG\nLa');
    expect(metadata).toMatchObject({ key: 'A', capo: 2 });
  });

  test.each([
    'Tempo: 400',
    'Capo: 14',
    'Time: 4/5',
    'Original Key: G',
    'E A D G B E',
    'Cadd9  x32033',
    'D/F#: 2-0-0-2-3-2',
    'D D DU',
    'Chords used: G C D Em',
    'Söz - Müzik: Anonim',
    'Difficulty: easy\nLast edit on Mar 3, 2021',
  ])('%s is kept in the notes', (text) => {
    expect(parseChart(`${text}\n\nG\nLa la`).metadata).toEqual({ notes: text });
  });

  test('prose above a stated field is kept in the notes', () => {
    const { metadata } = parseChart('This is how we play it live.\nCapo 2\n\nG\nLa');
    expect(metadata).toEqual({ capo: 2, notes: 'This is how we play it live.' });
  });

  test('credits at the end of a chart of lyrics leave the lyrics in the song', () => {
    expect(parseLines('One\nTwo\n\nThree\nCCLI 1234')).toHaveLength(3);
  });
});

describe('lines', () => {
  test.each([
    'Time: it never waits for us',
    'Key of a door I lost',
    'Bridge (over the water) we go',
    'Chorus - of angels singing in the night',
    'Call 555123 tonight',
    'Band: hey hey',
    'Ara',
    '#1 with a bullet',
    'Ha ha [laughs]',
  ])('%s is lyrics', (text) => {
    expect(parseLines(`[Verse]\nG\n${text}\nLa la`)[0]).toEqual({
      text,
      chordOnly: false,
      chords: [{ offset: 0, chord: 'G' }],
    });
  });

  test.each([
    ['Am-G-F', ['Am', 'G', 'F']],
    ['C/// G...', ['C', 'G']],
    ['(Am, G)', ['Am', 'G']],
    ['|:Am |G:|', ['Am', 'G']],
    ['G↓  D↓', ['G', 'D']],
    ['C  G/b', ['C', 'G/B']],
    ['D(hold)', ['D']],
    ['G  (let it ring out)', ['G']],
    ['Em  H7', ['Em', 'H7']],
  ])('%s is a chord line', (text, expected) => {
    expect(parseLines(text)[0].chords.map(({ chord }) => chord)).toEqual(expected);
  });

  test('a chord-only line keeps its other marks in their columns', () => {
    expect(parseLines('| Am - G | x2')[0].text).toBe('|    -   | x2');
  });

  test('a bracketed bar line loses its brackets', () => {
    expect(parseLines('[G] [/] [|]')[0].text).toBe('  / |');
  });

  test.each([
    ['G  C  D  let ring\nLa la la la', 'let ring'],
    ['[G]One\n{c: drums in}\n[D]Two', 'drums in'],
    ['[G]One\nKey: A\n[A]Two', 'Key: A'],
    ['[G]One [*rit.]two', 'rit.'],
    ['[G]One\n(x2)', '(x2)'],
  ])('the cue in %j is the note of its line', (chartText, note) => {
    expect(parseLines(chartText).at(-1).note).toBe(note);
  });

  test.each([
    ['lone carriage returns', 'G   D\rOne two'],
    ['zero-width characters', '\u200bG \u200d  D\nOne\u2060 two'],
    ['page breaks', 'G   D\nOne two\nPAGE_BREAK'],
    ['underscores between chords', 'G___D\nOne two'],
    ['Unicode line separators', 'G   D\u2028One two'],
  ])('%s change nothing', (_, chartText) => {
    expect(parseChart(chartText)).toEqual(parseChart('G   D\nOne two'));
  });

  test('a chord never splits an emoji', () => {
    expect(parseLines(' G\n🎸 la')[0].chords).toEqual([{ offset: 0, chord: 'G' }]);
  });
});
