import { buildLine, buildSection } from '../../../tests/support/builders';
import { diffCharts } from './diffCharts';

const FIRST_LINE = buildLine('Down the road', { 0: 'G' });
const SECOND_LINE = buildLine('Side by side', { 0: 'C' });

const buildVerse = (overrides) => buildSection({ lines: [FIRST_LINE, SECOND_LINE], ...overrides });
const diffSections = (mine, theirs) => diffCharts(JSON.stringify(mine), JSON.stringify(theirs));

test('charts that differ only in section ids have no differences', () => {
  expect(diffSections([buildVerse({ id: 'a' })], [buildVerse({ id: 'b' })])).toEqual([]);
});

test.each([
  ['word', buildLine('Side by tide', { 0: 'C' })],
  ['chord', buildLine('Side by side', { 0: 'Am' })],
  ['chord offset', buildLine('Side by side', { 5: 'C' })],
  ['note', buildLine('Side by side', { 0: 'C' }, { note: 'let ring' })],
])('a changed %s yields only its line, located in its section', (_, theirLine) => {
  const theirVerse = buildVerse({ lines: [FIRST_LINE, theirLine] });

  expect(diffSections([buildVerse()], [theirVerse])).toMatchObject([
    {
      section: { label: 'Verse 1' },
      mine: [{ hasHeading: false, lines: [SECOND_LINE] }],
      theirs: [{ hasHeading: false, lines: [theirLine] }],
    },
  ]);
});

test.each([{ repeat: 2 }, { label: 'Verse 2' }, { type: 'chorus' }, { note: 'drums in' }])(
  'a section changed to %j yields only its heading',
  (patch) => {
    expect(diffSections([buildVerse()], [buildVerse(patch)])).toMatchObject([
      { section: null, theirs: [{ ...patch, hasHeading: true, lines: [] }] },
    ]);
  },
);

test('each added section is a difference of its own', () => {
  const addedSections = ['Bridge', 'Outro'].map((label) => buildSection({ label }));

  expect(diffSections([buildVerse()], [buildVerse(), ...addedSections])).toMatchObject([
    { mine: [], theirs: [{ label: 'Bridge' }] },
    { mine: [], theirs: [{ label: 'Outro' }] },
  ]);
});

test('a damaged chart is reported on its side', () => {
  expect(diffCharts('[]', '{')).toEqual([{ kind: 'damagedChart', mine: false, theirs: true }]);
});
