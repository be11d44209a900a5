import { parseSections } from '../song/songSchema';
import { diffEntries } from './diffEntries';

/** Returns an entry for each heading (`line` is null) and line. Section ids are not compared. */
function listEntries(sections) {
  return sections.flatMap((section) => {
    const { type, label, repeat, note, lines } = section;
    const signature = JSON.stringify({ type, label, repeat, note: note ?? '' });
    return [
      { section, line: null, signature, isHunkStart: true },
      ...lines.map((line) => ({
        section,
        line,
        signature: JSON.stringify({ ...line, note: line.note ?? '' }),
      })),
    ];
  });
}

/** Rebuilds sections from consecutive entries. Lines before the first heading have none. */
function createExcerpt(entries) {
  const sections = [];
  for (const { section, line } of entries) {
    if (!line) sections.push({ ...section, hasHeading: true, lines: [] });
    else if (sections.length > 0) sections.at(-1).lines.push(line);
    else sections.push({ type: section.type, hasHeading: false, lines: [line] });
  }
  return sections;
}

/**
 * Returns the differences between two stored charts: `{ kind: 'chart', section, mine, theirs }`,
 * where each side is an array of partial sections, and `section` is the one in which they start, or
 * null if they start with a heading. If a chart cannot be read, returns one
 * `{ kind: 'damagedChart', mine, theirs }` whose sides say whether they are damaged.
 */
export function diffCharts(myJson, theirJson) {
  if (myJson === theirJson) return [];
  const [mySections, theirSections] = [myJson, theirJson].map(parseSections);
  if (!mySections || !theirSections) {
    return [{ kind: 'damagedChart', mine: !mySections, theirs: !theirSections }];
  }
  return diffEntries(listEntries(mySections), listEntries(theirSections)).map(
    ({ mine, theirs }) => ({
      kind: 'chart',
      section: [mine[0], theirs[0]].find((entry) => entry?.line)?.section ?? null,
      mine: createExcerpt(mine),
      theirs: createExcerpt(theirs),
    }),
  );
}
