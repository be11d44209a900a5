import { buildLine, buildSection, buildSong } from './builders';

/** Returns a song of one section whose lines start with "Line 1 ", "Line 2 " and so on. */
export function buildNumberedSong(lineCount) {
  const lines = Array.from({ length: lineCount }, (_, index) =>
    buildLine(`Line ${index + 1} remembers every river`, { 0: 'G', 10: 'D/F#' }),
  );
  return buildSong({ sections: [buildSection({ lines })] });
}
