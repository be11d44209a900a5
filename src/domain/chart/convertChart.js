import { MAX_CHART_LENGTH, MAX_TITLE_LENGTH } from '../../../functions/shared/limits';
import { isChordToken } from '../chords/parseChord';
import { parseSongName } from '../song/songName';
import { DEFAULT_TIME_SIG, songContentSchema } from '../song/songSchema';
import { convertToSoundingPitch, listChords } from './capo';
import { ConversionError } from './ConversionError';
import { parseChart } from './parseChart';

const DEFAULT_TITLE = 'Untitled';
const DEFAULT_FIELDS = {
  bpm: null,
  timeSig: DEFAULT_TIME_SIG,
  durationSec: null,
  notes: null,
};

/** The parser checks each stated field, so only the size of the notes or the sections can fail. */
function validateSong(song) {
  const { data, error } = songContentSchema.safeParse(song);
  if (error) {
    const [{ path, message }] = error.issues;
    const reason = path[0] === 'notes' ? 'notesTooLong' : 'tooLarge';
    throw new ConversionError(reason, `song.${path[0]} is invalid: ${message}`, { cause: error });
  }
  return data;
}

/** Returns the title and the artist, taking from `fileStem` what `metadata` lacks. */
function resolveName(metadata, fileStem) {
  const fileFields = parseSongName(fileStem.trim().slice(0, MAX_TITLE_LENGTH).trim(), metadata);
  const { title, isNameOrderAssumed = false } = metadata.title ? metadata : fileFields;
  const artist = metadata.artist ?? fileFields.artist ?? null;
  return { title: title || DEFAULT_TITLE, artist, isNameOrderAssumed };
}

/**
 * Converts pasted or imported text into a song. With `isCapoApplied` false, a stated capo is
 * ignored and the chords are stored as written. `fileStem`, a file name without its extension, is
 * the fallback for the title and the artist. Returns:
 * - `song`: content that satisfies `songContentSchema`, at sounding pitch;
 * - `sections`: `song.sections` as an array;
 * - `statedFields`: only the fields that the text states, as written;
 * - `isKeyInferred`, and `shapesKey`, the key of the chords as written;
 * - `isNameOrderAssumed`: the title and artist come from "A - B", and could be the other way round;
 * - `unparseableChords`: the distinct chords that will never be transposed.
 *
 * @throws {ConversionError} with reason "empty", "tooLong", "tooLarge" or "notesTooLong".
 */
export function convertChart(chartText, { isCapoApplied = true, fileStem = '' } = {}) {
  if (chartText.length > MAX_CHART_LENGTH) {
    const message = `chartText.length ${chartText.length} exceeds ${MAX_CHART_LENGTH}`;
    throw new ConversionError('tooLong', message);
  }
  const { metadata, sections: writtenSections } = parseChart(chartText);
  if (writtenSections.length === 0 && !metadata.title) {
    throw new ConversionError('empty', 'chartText has no title, lyrics or chords');
  }
  const { displayCapo = 0, isNameOrderAssumed, ...statedFields } = metadata;
  const name = resolveName(metadata, fileStem);
  const statedCapo = statedFields.capo ?? 0;
  const { shapesKey, ...sounding } = convertToSoundingPitch(
    writtenSections,
    metadata.key,
    statedCapo,
  );
  const { key, sections, capo } = isCapoApplied
    ? { ...sounding, capo: statedCapo }
    : { key: shapesKey, sections: writtenSections, capo: 0 };
  const song = validateSong({
    ...DEFAULT_FIELDS,
    ...statedFields,
    title: name.title,
    artist: name.artist,
    key,
    capo: capo || displayCapo,
    sections: JSON.stringify(sections),
  });
  return {
    song,
    sections,
    statedFields,
    isKeyInferred: !statedFields.key,
    shapesKey,
    isNameOrderAssumed: name.isNameOrderAssumed,
    unparseableChords: [...new Set(listChords(sections))].filter((chord) => !isChordToken(chord)),
  };
}
