import { formatSongDuration, getShapes, joinLines, readSections } from './exportFields';

function getEnglishTypeName(type) {
  return type[0].toUpperCase() + type.slice(1);
}

/** Writes the chords into their blanks, and shifts the rest where a chord has outgrown its blank. */
function formatChordOnlyLine({ text, chords }) {
  let row = text.slice(0, chords[0]?.offset);
  chords.forEach(({ offset, chord }, index) => {
    const segment = text.slice(offset, chords[index + 1]?.offset);
    const blankLength = segment.length - segment.trimStart().length;
    const rest = segment.slice(Math.min(blankLength, chord.length));
    row += chord + (/^[-| ,/.)]/.test(rest) ? rest : ` ${rest}`);
  });
  return [row];
}

/** Pads the lyrics where two chords would touch, so that each chord stays over its syllable. */
function formatLyricLine({ text, chords }) {
  let lyricRow = text.slice(0, chords[0]?.offset);
  let chordRow = '';
  chords.forEach(({ offset, chord }, index) => {
    lyricRow = lyricRow.padEnd(chordRow.length);
    chordRow = `${chordRow.padEnd(lyricRow.length)}${chord} `;
    lyricRow += text.slice(offset, chords[index + 1]?.offset);
  });
  return chords.length > 0 ? [chordRow, lyricRow] : [lyricRow];
}

function formatLine(line) {
  const rows = line.chordOnly ? formatChordOnlyLine(line) : formatLyricLine(line);
  return line.note ? [`(${joinLines(line.note)})`, ...rows] : rows;
}

function formatSection({ type, label, repeat, note, lines }, getTypeName) {
  const heading = [
    label !== '' && `[${label ?? getTypeName(type)}]`,
    note && `(${joinLines(note)})`,
    repeat > 1 && `x${repeat}`,
  ].filter(Boolean);
  const rows = lines.flatMap(formatLine);
  return heading.length > 0 ? [heading.join(' '), ...rows] : rows;
}

/**
 * Returns `song` as chords over lyrics, for a monospaced font. With a capo, the chords are the
 * shapes and the key is the sounding one. `getTypeName(type)` names a section that has no label.
 */
export function formatChartText(song, { getTypeName = getEnglishTypeName } = {}) {
  const { sections } = getShapes(song, readSections(song));
  const heading = [
    song.title,
    song.artist,
    `Key: ${song.key}`,
    song.capo && `Capo: ${song.capo}`,
    song.bpm && `Tempo: ${song.bpm}`,
    `Time: ${song.timeSig}`,
    song.durationSec && `Duration: ${formatSongDuration(song.durationSec)}`,
    ...(song.notes ?? '').split('\n').map((note) => note && `Note: ${note}`),
  ].filter(Boolean);
  const blocks = [heading, ...sections.map((section) => formatSection(section, getTypeName))];
  return `${blocks.map((rows) => rows.map((row) => row.trimEnd()).join('\n')).join('\n\n')}\n`;
}
