import { buildLine, buildSection } from '../../../tests/support/builders';
import {
  addSection,
  duplicateSection,
  insertChordLine,
  isSectionReference,
  moveSection,
  removeLine,
  removeSection,
  replaceLine,
} from './sectionEdits';

const SECTIONS = [
  buildSection({ id: 'verse', lines: [buildLine('One'), buildLine('Two')] }),
  buildSection({ id: 'solo', type: 'solo', label: null }),
];
const SECOND_LINE = { sectionId: 'verse', lineIndex: 1 };
const CHORD_LINE = buildLine('', {}, { chordOnly: true });

const listIds = (sections) => sections.map(({ id }) => id);

test.each([
  ['a first intro starts with a chord-only line', 'intro', [CHORD_LINE]],
  ['a second solo stays a reference to the first', 'solo', []],
  ['a chorus starts with no lines', 'chorus', []],
])('addSection: %s', (_, type, expectedLines) => {
  const sections = addSection(SECTIONS, { id: 'new', type, label: null, repeat: 1 });
  expect(sections[2].lines).toEqual(expectedLines);
});

test.each([
  ['verse', 1, ['solo', 'verse']],
  ['solo', -1, ['solo', 'verse']],
  ['verse', -1, ['verse', 'solo']],
])('moveSection of %s by %i gives %j', (sectionId, direction, expectedIds) => {
  expect(listIds(moveSection(SECTIONS, sectionId, direction))).toEqual(expectedIds);
});

test.each([
  ['Verse 1', [], true],
  ['Verse 2', [], false],
  ['Verse 1', [CHORD_LINE], false],
])('isSectionReference of a later "%s" with the lines %j is %s', (label, lines, expected) => {
  const sections = [...SECTIONS, buildSection({ id: 'new', label, lines })];
  expect(isSectionReference(sections, 'new')).toBe(expected);
});

test('duplicateSection puts the copy after the original', () => {
  expect(listIds(duplicateSection(SECTIONS, 'verse', 'copy'))).toEqual(['verse', 'copy', 'solo']);
});

test('removeSection leaves the other sections', () => {
  expect(listIds(removeSection(SECTIONS, 'verse'))).toEqual(['solo']);
});

test('replaceLine keeps the identity of the other lines', () => {
  const [verse] = replaceLine(SECTIONS, SECOND_LINE, buildLine('New'));
  expect(verse.lines[0]).toBe(SECTIONS[0].lines[0]);
});

test('insertChordLine inserts before the addressed line', () => {
  const [verse] = insertChordLine(SECTIONS, SECOND_LINE);
  expect(verse.lines).toEqual([buildLine('One'), CHORD_LINE, buildLine('Two')]);
});

test('removeLine removes the addressed line', () => {
  expect(removeLine(SECTIONS, SECOND_LINE)[0].lines).toEqual([buildLine('One')]);
});
