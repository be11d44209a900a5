import { listChords } from './capo';
import { parseChart } from './parseChart';

const CHART_LINES = [
  'Verse',
  'Am    G',
  'Rain falls',
  'Dm    E7',
  'All night',
  '',
  'Chorus',
  'F   C',
  'Let it pour',
];
const CHART_TEXT = CHART_LINES.join('\n');
const EXPECTED_SECTIONS = [
  {
    type: 'verse',
    lines: [
      {
        text: 'Rain falls',
        chords: [
          { offset: 0, chord: 'Am' },
          { offset: 6, chord: 'G' },
        ],
      },
      {
        text: 'All night',
        chords: [
          { offset: 0, chord: 'Dm' },
          { offset: 6, chord: 'E7' },
        ],
      },
    ],
  },
  { type: 'chorus', lines: [{ text: 'Let it pour' }] },
];

function parseChords(chartText) {
  return listChords(parseChart(chartText).sections);
}

function prefixHeaders(prefix) {
  return CHART_TEXT.replace(/Verse|Chorus/g, `${prefix}$&`);
}

test.each([
  ['WhatsApp on iOS', prefixHeaders('[09/01/2027, 21:14:03] Bass: ')],
  ['WhatsApp on the web', prefixHeaders('[9:14 PM, 1/9/2027] Bass: ')],
  ['a WhatsApp export', prefixHeaders('9.01.2027 21:14 - Bass: ')],
  ['a monospaced message', `\`\`\`${CHART_TEXT}\`\`\``],
  ['a Markdown code block', `\`\`\`\n${CHART_TEXT}\n\`\`\``],
  ['a message with bold chords', CHART_TEXT.replace('Am    G', '*Am*    *G*')],
  ['a quoted email', CHART_LINES.map((line) => `> ${line}`).join('\n')],
  ['a double-spaced document', CHART_LINES.join('\n\n')],
  ['a message with lower-case chords', CHART_TEXT.replace('Am    G', 'am    g')],
  ['a site with solfège chords', CHART_TEXT.replace('Am    G', 'Lam   Sol')],
  [
    'a songbook with chords in parentheses',
    'Verse\n(Am)Rain f(G)alls\n(Dm)All ni(E7)ght\nChorus\nLet it pour',
  ],
])('a chart from %s keeps its sections and columns', (_, chartText) => {
  expect(parseChart(chartText).sections).toMatchObject(EXPECTED_SECTIONS);
});

test.each([
  'Do Re Mi',
  'La    La    La',
  'Do    re    mi',
  'Fa La La   La La',
  'DO DO DO   LA LA LA',
  'a b c',
  'I am',
  'Plan (A) or plan (B) then',
])('the lyric "%s" has no chords', (text) => {
  expect(parseChords(text)).toEqual([]);
});

test('a chord line above a blank line stays chord-only in a short chart', () => {
  expect(parseChart('G D\n\nRain falls').sections[0].lines).toMatchObject([{ chordOnly: true }]);
});

test('AM is minor in a chart typed with caps lock on', () => {
  expect(parseChords('AM    DM7\nVAPUR KALKTI')).toEqual(['Am', 'Dm7']);
});

test('a solfège chart has chords in its short lines too', () => {
  expect(parseChords('Lam   Rem\nVapur kalktı\nMi\nLa La La\nSol Do\nGel')).toEqual([
    'Am',
    'Dm',
    'E',
    'G',
    'C',
  ]);
});

test.each([
  ['Kapo: 2\n40 yıl geçti aradan\n\nNakarat\nG\nGel', '40 yıl geçti aradan'],
  ['Hey hey hey\nOh oh oh\n\n[Verse 1]\nG\nRain falls', 'Hey hey hey'],
  ['V: where have you been\nM: out in the rain', 'V: where have you been'],
])('%j keeps its first lyric', (chartText, expectedText) => {
  expect(parseChart(chartText).sections[0].lines[0].text).toBe(expectedText);
});

test('AM is kept in a chart with lower-case letters', () => {
  expect(parseChords('AM    DM\nRain falls')).toEqual(['AM', 'DM']);
});

describe('the heading', () => {
  const NAME = { title: 'Tin Roof', artist: 'The Gutters' };

  test.each([
    ['Tin Roof - The Gutters', NAME],
    ['*Tin Roof*\n_The Gutters_', NAME],
    ['# Tin Roof\n## The Gutters', NAME],
    ['The Gutters - Tin Roof\nArtist: The Gutters', NAME],
    ['Tin Roof (capo 2)\nThe Gutters', { ...NAME, capo: 2 }],
    ['TIN ROOF\t\tKey of G', { title: 'TIN ROOF', key: 'G' }],
    ['North - South\nThe Gutters', { title: 'North - South', artist: 'The Gutters' }],
    ['Title: North - South', { title: 'North - South' }],
    ['Vapur saati - Örnek Grup', { title: 'Vapur saati', artist: 'Örnek Grup' }],
    ['Vapur saati\n\nGiriş: Am E', { title: 'Vapur saati' }],
  ])('%j is read', (heading, expected) => {
    expect(parseChart(`${heading}\n\nG\nLa la`).metadata).toMatchObject(expected);
  });

  test('of a chart with no chords is read', () => {
    expect(parseChart('Tin Roof\n\nRain falls all night').metadata).toEqual({ title: 'Tin Roof' });
  });

  test.each(['Rain falls\n\nChorus\nG\nLa la', 'RAIN FALLS\n\nALL NIGHT'])(
    'is not taken from the lyrics of %j',
    (chartText) => {
      expect(parseChart(chartText).metadata).toEqual({});
    },
  );
});
