import { expandSectionReferences } from '../chart/expandSections';
import { EMPTY_CHORD_LINE } from './chordOnlyLine';

const INSTRUMENTAL_TYPES = ['intro', 'solo', 'outro'];

export function findSection(sections, sectionId) {
  return sections.find(({ id }) => id === sectionId);
}

/** Returns whether the section has no lines, its own or those of a section that it references. */
export function isSectionEmpty(sections, sectionId) {
  return findSection(expandSectionReferences(sections), sectionId).lines.length === 0;
}

/** Returns whether the section has no lines of its own and repeats those of an earlier one. */
export function isSectionReference(sections, sectionId) {
  return (
    findSection(sections, sectionId).lines.length === 0 && !isSectionEmpty(sections, sectionId)
  );
}

/** Appends a section with `properties`. A first intro, solo or outro gets a chord-only line. */
export function addSection(sections, properties) {
  const { id, type } = properties;
  const newSections = [...sections, { ...properties, lines: [] }];
  return INSTRUMENTAL_TYPES.includes(type) && isSectionEmpty(newSections, id)
    ? insertChordLine(newSections, { sectionId: id, lineIndex: 0 })
    : newSections;
}

/** Merges `changes` into one section. The other sections keep their identity. */
export function updateSection(sections, sectionId, changes) {
  return sections.map((section) =>
    section.id === sectionId ? { ...section, ...changes } : section,
  );
}

/** Swaps a section with its neighbour. `direction` is -1 for up and 1 for down. */
export function moveSection(sections, sectionId, direction) {
  const index = sections.findIndex(({ id }) => id === sectionId);
  if (!sections[index + direction]) return sections;
  const movedSections = removeSection(sections, sectionId);
  movedSections.splice(index + direction, 0, sections[index]);
  return movedSections;
}

export function duplicateSection(sections, sectionId, copyId) {
  return sections.flatMap((section) =>
    section.id === sectionId ? [section, { ...section, id: copyId }] : section,
  );
}

export function removeSection(sections, sectionId) {
  return sections.filter(({ id }) => id !== sectionId);
}

/** A line's address is `{ sectionId, lineIndex }`. */
export function findLine(sections, { sectionId, lineIndex }) {
  return findSection(sections, sectionId).lines[lineIndex];
}

function spliceLines(sections, { sectionId, lineIndex }, deleteCount, newLines) {
  const lines = [...findSection(sections, sectionId).lines];
  lines.splice(lineIndex, deleteCount, ...newLines);
  return updateSection(sections, sectionId, { lines });
}

/** The other lines keep their identity, so that only `line` is drawn again. */
export function replaceLine(sections, address, line) {
  return findLine(sections, address) === line
    ? sections
    : spliceLines(sections, address, 1, [line]);
}

export function insertChordLine(sections, address) {
  return spliceLines(sections, address, 0, [EMPTY_CHORD_LINE]);
}

export function removeLine(sections, address) {
  return spliceLines(sections, address, 1, []);
}
