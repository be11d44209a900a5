import {
  formatBreak,
  formatDateAndVenue,
  formatSetName,
  formatSongSummary,
  joinDetails,
} from '../formatting';
import { appendSegueMark } from './markup';

const NOTE_INDENT = '    ';
/** Tells a set from a numbered song: in Turkish, a set's name starts with its number too. */
const SET_PREFIX = '▸ ';

function formatSongLines(entry) {
  const { position, song, key, item } = entry;
  return [
    appendSegueMark(`${position}. ${song.title} (${key})`, entry),
    item.note?.replace(/^/gm, NOTE_INDENT),
  ];
}

function formatSetLines(set, t) {
  return [
    SET_PREFIX + joinDetails([formatSetName(set, t), formatSongSummary(set, t)]),
    set.item?.note,
    ...set.songEntries.flatMap(formatSongLines),
  ];
}

/** Returns `setlist` as a chat message. `runningOrder` is its `resolveSetlist` result. */
export function formatSetlistText({ setlist, runningOrder, language, t }) {
  const paragraphs = [
    [setlist.name, formatDateAndVenue(setlist, language), formatSongSummary(runningOrder, t)],
    [setlist.notes],
    ...runningOrder.entries
      .filter((entry) => entry.kind !== 'song')
      .map((entry) => (entry.kind === 'set' ? formatSetLines(entry, t) : [formatBreak(entry, t)])),
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
