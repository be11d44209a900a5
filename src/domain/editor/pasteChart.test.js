import { randomUUID } from 'node:crypto';
import { buildSong } from '../../../tests/support/builders';
import { listChords } from '../chart/capo';
import { convertChart } from '../chart/convertChart';
import { appendChart, replaceChart } from './pasteChart';
import { createDraft, EMPTY_DRAFT } from './songDraft';

const CHART = '[Verse]\nA    D    E   A\nFold the morning paper';
const HEADER = 'Title: Paper Boats\nArtist: The Tides\nKey: A\nTempo: 104\nTime: 7/8\n\n';
const DRAFT = createDraft(buildSong());

test('stated fields fill the empty ones', () => {
  expect(appendChart(EMPTY_DRAFT, convertChart(HEADER + CHART), randomUUID).fields).toMatchObject({
    title: 'Paper Boats',
    artist: 'The Tides',
    key: 'A',
    bpm: '104',
    timeSig: '7/8',
  });
});

test('appending leaves filled fields alone', () => {
  const { fields } = appendChart(DRAFT, convertChart(HEADER + CHART), randomUUID);
  expect(fields).toEqual({ ...DRAFT.fields, notes: 'Paper Boats - The Tides' });
});

test.each([
  ['another title goes into the notes', 'Paper Boats', 'Paper Boats'],
  ['another artist goes into the notes', 'River Road\nArtist: Owls', 'River Road - Owls'],
  ['the same title adds no note', 'RIVER ROAD', ''],
])('pasting %s', (_, title, expectedNotes) => {
  const conversion = convertChart(`Title: ${title}\n\n${CHART}`);
  expect(appendChart(DRAFT, conversion, randomUUID).fields.notes).toBe(expectedNotes);
});

test('a chart that states nothing fills nothing', () => {
  const { fields } = appendChart(EMPTY_DRAFT, convertChart(CHART), randomUUID);
  expect(fields).toEqual(EMPTY_DRAFT.fields);
});

test('appended sections follow the existing ones, with new ids', () => {
  const { sections } = appendChart(DRAFT, convertChart(CHART), () => 'new');
  expect(sections.map(({ id }) => id)).toEqual([DRAFT.sections[0].id, 'new']);
});

test('replacing leaves only the pasted chords', () => {
  const { sections } = replaceChart(DRAFT, convertChart(CHART), randomUUID);
  expect(listChords(sections)).toEqual(['A', 'D', 'E', 'A']);
});

test('replacing takes the sounding key and the capo of the pasted chart', () => {
  const { fields } = replaceChart(DRAFT, convertChart(`Capo 2\n\n${CHART}`), randomUUID);
  expect(fields).toMatchObject({ key: 'B', capo: 2 });
});

test('replacing takes a stated time signature', () => {
  expect(replaceChart(DRAFT, convertChart(HEADER + CHART), randomUUID).fields.timeSig).toBe('7/8');
});
