import { expandSectionReferences } from '../chart/expandSections';
import { isTablatureLine } from '../chart/tablature';
import { transposeSections } from '../chart/transposeSections';
import { getKeyShift, transposeKey } from '../chords/keys';

const TABLATURE_ROLES = ['guitar', 'bass'];

function resolveTranspose({ song, songPreferences, setItem }) {
  if (setItem) return setItem.key ? getKeyShift(song.key, setItem.key) : 0;
  return songPreferences?.transposeBaseKey === song.key ? (songPreferences.transpose ?? 0) : 0;
}

/**
 * Combines the band's key, the key of `setItem` and the member's `songPreferences` and `spelling`
 * setting. A personal transpose counts only outside a setlist, and only while the band's key is the
 * one that it was chosen in. The capo counts for guitar only.
 *
 * `transpose` leads from `songKey` to `soundingKey`, and `semitones` from `songKey` to `shapeKey`,
 * the key of the chords shown.
 *
 * @example // A song in G, for guitar, with a personal transpose of 2 and capo 2:
 * // { songKey: 'G', soundingKey: 'A', shapeKey: 'G', transpose: 2, capo: 2, semitones: 0, … }
 */
export function resolveChartDisplay({ song, role, songPreferences, spelling = 'auto', setItem }) {
  const transpose = resolveTranspose({ song, songPreferences, setItem });
  const capo = role === 'guitar' ? (songPreferences?.capo ?? song.capo) : 0;
  const songSpelling = songPreferences?.spelling ?? spelling;
  // Shifting from the set item's own key keeps its spelling and its mode.
  const [baseKey, baseShift] = setItem?.key ? [setItem.key, 0] : [song.key, transpose];
  return {
    songKey: song.key,
    soundingKey: transposeKey(baseKey, baseShift, songSpelling),
    shapeKey: transposeKey(baseKey, baseShift - capo, songSpelling),
    transpose,
    capo,
    semitones: transpose - capo,
    spelling: songSpelling,
  };
}

/** Drops the tablature of `section`. Its notes are cues for everyone, so the section takes them. */
function removeTablature(section) {
  const tablatureLines = section.lines.filter(isTablatureLine);
  if (tablatureLines.length === 0) return section;
  const notes = [section.note, ...tablatureLines.map((line) => line.note)].filter(Boolean);
  return {
    ...section,
    lines: section.lines.filter((line) => !isTablatureLine(line)),
    note: notes.join('\n') || undefined,
  };
}

/**
 * Returns `sections` as `role` reads them under `display`: references written out, chords
 * transposed, and tablature for guitar and bass only.
 */
export function prepareSections(sections, display, role) {
  const { songKey, semitones, spelling, shapeKey } = display;
  const displayedSections = expandSectionReferences(
    transposeSections(sections, { key: songKey, semitones, spelling, targetKey: shapeKey }),
  );
  return TABLATURE_ROLES.includes(role)
    ? displayedSections
    : displayedSections.map(removeTablature);
}

/** Returns whether `sections` show tablature, which is never transposed, outside the band's key. */
export function hasUntransposedTablature(sections, display) {
  return display.transpose !== 0 && sections.some(({ lines }) => lines.some(isTablatureLine));
}
