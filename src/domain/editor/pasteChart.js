// `conversion` is a result of `convertChart`.
import { listChords } from '../chart/capo';
import { getKeyShift } from '../chords/keys';
import { foldText } from '../text/foldText';
import { createDraft } from './songDraft';

/** The parser makes a title and notes of the text above the chart, and none of it may be lost. */
function mergeNotes(fields, { song, statedFields }) {
  const { notes } = fields;
  const isUnused = (name) =>
    statedFields[name] &&
    fields[name].trim() !== '' &&
    foldText(fields[name]) !== foldText(song[name]);
  const heading =
    ['title', 'artist'].some(isUnused) &&
    [statedFields.title, song.artist].filter(Boolean).join(' - ');
  const newNotes = [heading, song.notes].filter((text) => text && !notes.includes(text));
  return [notes, ...newNotes].filter(Boolean).join('\n');
}

function fillEmptyFields(fields, conversion) {
  const { song, statedFields } = conversion;
  const pastedFields = createDraft(song).fields;
  return {
    title: fields.title.trim() || (statedFields.title ? song.title : ''),
    artist: fields.artist.trim() || pastedFields.artist,
    key: fields.key ?? (statedFields.key ? song.key : null),
    bpm: fields.bpm || pastedFields.bpm,
    timeSig: fields.timeSig ?? statedFields.timeSig ?? null,
    duration: fields.duration || pastedFields.duration,
    capo: fields.capo || song.capo,
    notes: mergeNotes(fields, conversion),
  };
}

/** Returns whether the pasted chords are in another key than the one chosen in `fields`. */
export function hasKeyMismatch(fields, { song, sections }) {
  return (
    fields.key !== null &&
    listChords(sections).length > 0 &&
    getKeyShift(fields.key, song.key) !== 0
  );
}

/** Adds the pasted sections after those of `draft`, and fills its empty fields. */
export function appendChart(draft, conversion, createId) {
  const pastedSections = conversion.sections.map((section) => ({ ...section, id: createId() }));
  return {
    fields: fillEmptyFields(draft.fields, conversion),
    sections: [...draft.sections, ...pastedSections],
  };
}

/** Replaces the sections of `draft`. The key, capo and meter describe the chart, so they follow. */
export function replaceChart({ fields }, conversion, createId) {
  const { song, statedFields } = conversion;
  const timeSig = statedFields.timeSig ?? fields.timeSig;
  const chartFields = hasKeyMismatch(fields, conversion)
    ? { key: song.key, capo: song.capo }
    : { capo: song.capo || fields.capo };
  return appendChart(
    { fields: { ...fields, ...chartFields, timeSig }, sections: [] },
    conversion,
    createId,
  );
}
