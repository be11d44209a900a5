import { z } from 'zod';
import { keySchema } from '../../../functions/shared/keySchema';
import {
  MAX_BPM,
  MAX_CAPO,
  MAX_DURATION_SEC,
  MAX_NOTES_LENGTH,
  MAX_SECTION_REPEAT,
  MAX_SECTIONS_BYTES,
  MAX_TITLE_LENGTH,
  MIN_BPM,
} from '../../../functions/shared/limits';

export const DEFAULT_KEY = 'C';
export const DEFAULT_TIME_SIG = '4/4';
export const SECTION_TYPES = ['intro', 'verse', 'chorus', 'bridge', 'solo', 'outro', 'other'];

const lineSchema = z.object({
  text: z.string(),
  chordOnly: z.boolean(),
  /** Sorted by offset, a UTF-16 index from 0 to text.length. Equal offsets keep their order. */
  chords: z.array(z.object({ offset: z.int().min(0), chord: z.string().min(1) })),
  note: z.string().optional(),
});

const sectionSchema = z.object({
  id: z.string().min(1),
  type: z.enum(SECTION_TYPES),
  /** The heading as typed. With null, readers show the type's name; with "", no heading. */
  label: z.string().nullable(),
  repeat: z.int().min(1).max(MAX_SECTION_REPEAT),
  lines: z.array(lineSchema),
  note: z.string().optional(),
});

const sectionsSchema = z.array(sectionSchema);

/** The fields of a song that members edit. `sections` is a JSON string: see `parseSections`. */
export const songContentSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  artist: z.string().max(MAX_TITLE_LENGTH).nullable(),
  key: keySchema,
  bpm: z.int().min(MIN_BPM).max(MAX_BPM).nullable(),
  timeSig: z.string().regex(/^[1-9]\d?\/(1|2|4|8|16|32)$/),
  durationSec: z.int().min(1).max(MAX_DURATION_SEC).nullable(),
  capo: z.int().min(0).max(MAX_CAPO),
  notes: z.string().max(MAX_NOTES_LENGTH).nullable(),
  sections: z.string().refine(isWithinSectionsLimit, `exceeds ${MAX_SECTIONS_BYTES} bytes`),
});

function isWithinSectionsLimit(sectionsJson) {
  return new TextEncoder().encode(sectionsJson).length <= MAX_SECTIONS_BYTES;
}

/** Returns the sections stored in `sectionsJson`, or null if it holds no valid sections. */
export function parseSections(sectionsJson) {
  try {
    return sectionsSchema.parse(JSON.parse(sectionsJson));
  } catch {
    return null;
  }
}
