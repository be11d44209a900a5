import { parseSectionName } from './sectionNames';

/**
 * Returns `sections` with each reference written out. A reference is a section with no lines that
 * names an earlier one, and it gets the lines of the latest section with that name. A name with no
 * number also matches a numbered one, so "Chorus" finds "Chorus 1".
 */
export function expandSectionReferences(sections) {
  if (sections.every((section) => section.lines.length > 0)) {
    return sections;
  }
  const linesByFullName = new Map();
  const linesByName = new Map();

  return sections.map((section) => {
    if (section.label === '') {
      return section;
    }
    const { name, number } = parseSectionName(section.label ?? section.type);
    const fullName = `${name} ${number}`;
    if (section.lines.length > 0) {
      linesByFullName.set(fullName, section.lines);
      linesByName.set(name, section.lines);
      return section;
    }
    // "Chorus 2" is the chorus played again, whereas "Verse 2" has lyrics of its own.
    const canIgnoreNumber = number === '' || name.endsWith('chorus');
    const lines = linesByFullName.get(fullName) ?? (canIgnoreNumber && linesByName.get(name));
    return lines ? { ...section, lines } : section;
  });
}
