import { createChordTransposer } from '../chords/createChordTransposer';

/**
 * Returns a copy of `sections` with every chord transposed and every offset unchanged. `options`
 * are those of `createChordTransposer`.
 */
export function transposeSections(sections, options) {
  const transposeChord = createChordTransposer(options);
  return sections.map((section) => ({
    ...section,
    lines: section.lines.map((line) => ({
      ...line,
      chords: line.chords.map(({ offset, chord }) => ({ offset, chord: transposeChord(chord) })),
    })),
  }));
}
