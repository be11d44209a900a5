// A draft is a song being edited: `{ fields, sections }`. Its typed fields hold text, and its `key`
// and `timeSig` are null until the user or a pasted chart sets them.
import { z } from 'zod';
import { listChords } from '../chart/capo';
import { transposeSections } from '../chart/transposeSections';
import { inferKey } from '../chords/inferKey';
import { getKeyShift } from '../chords/keys';
import {
  DEFAULT_KEY,
  DEFAULT_TIME_SIG,
  parseSections,
  songContentSchema,
} from '../song/songSchema';
import { formatSongDuration } from '../transfer/exportFields';

export const EMPTY_DRAFT = {
  fields: {
    title: '',
    artist: '',
    key: null,
    bpm: '',
    timeSig: null,
    duration: '',
    capo: 0,
    notes: '',
  },
  sections: [],
};

const storedDraftSchema = z.object({
  baseVersion: z.int().min(0),
  fields: z.object({
    title: z.string(),
    artist: z.string(),
    key: songContentSchema.shape.key.nullable(),
    bpm: z.string(),
    timeSig: songContentSchema.shape.timeSig.nullable(),
    duration: z.string(),
    capo: songContentSchema.shape.capo,
    notes: z.string(),
  }),
  sections: z.string().transform(parseSections).refine(Array.isArray),
});

/** Returns the draft of `song`. Damaged stored sections give a draft with none. */
export function createDraft(song) {
  return {
    fields: {
      title: song.title,
      artist: song.artist ?? '',
      key: song.key,
      bpm: String(song.bpm ?? ''),
      timeSig: song.timeSig,
      duration: song.durationSec ? formatSongDuration(song.durationSec) : '',
      capo: song.capo,
      notes: song.notes ?? '',
    },
    sections: parseSections(song.sections) ?? [],
  };
}

export function serializeDraft({ fields, sections }, baseVersion) {
  return { baseVersion, fields, sections: JSON.stringify(sections) };
}

/** Returns the `{ draft, baseVersion }` of `serializeDraft`, or null if `value` is invalid. */
export function parseStoredDraft(value) {
  const { data } = storedDraftSchema.safeParse(value);
  if (!data) return null;
  const { baseVersion, ...draft } = data;
  return { draft, baseVersion };
}

/** Returns the chosen key, or else the one that the chords suggest. */
export function resolveKey({ fields, sections }) {
  return fields.key ?? inferKey(listChords(sections)) ?? DEFAULT_KEY;
}

export function setField(draft, name, value) {
  return draft.fields[name] === value
    ? draft
    : { ...draft, fields: { ...draft.fields, [name]: value } };
}

/** Returns whether `transposeDraft(draft, key)` would change the pitch of any chord. */
export function canTransposeDraft(draft, key) {
  return listChords(draft.sections).length > 0 && getKeyShift(resolveKey(draft), key) !== 0;
}

/** Sets the key of `draft` to `targetKey` and moves its chords there. */
export function transposeDraft(draft, targetKey) {
  const key = resolveKey(draft);
  const semitones = getKeyShift(key, targetKey);
  return {
    fields: { ...draft.fields, key: targetKey },
    sections: transposeSections(draft.sections, { key, semitones, targetKey }),
  };
}

/**
 * Inserts the colon that a number pad lacks.
 *
 * @example maskDuration('340') // '3:40'
 */
export function maskDuration(text) {
  return text.replace(/\D/g, '').replace(/(\d)(\d\d)$/, '$1:$2');
}

function parseDuration(text) {
  const match = /^(\d+):([0-5]\d)$/.exec(text);
  return match ? Number(match[1]) * 60 + Number(match[2]) : NaN;
}

function parseBpm(text) {
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

/**
 * Returns `{ content, invalidFields }`: the song content of `draft`, or null and the names of the
 * content fields that `songContentSchema` refuses.
 */
export function validateDraft(draft) {
  const { title, artist, bpm, timeSig, duration, capo, notes } = draft.fields;
  const { data, error } = songContentSchema.safeParse({
    title,
    artist: artist.trim() || null,
    key: resolveKey(draft),
    bpm: bpm.trim() === '' ? null : parseBpm(bpm.trim()),
    timeSig: timeSig ?? DEFAULT_TIME_SIG,
    durationSec: duration === '' ? null : parseDuration(duration),
    capo,
    notes: notes.trim() || null,
    sections: JSON.stringify(draft.sections),
  });
  return { content: data ?? null, invalidFields: error?.issues.map(({ path }) => path[0]) ?? [] };
}
