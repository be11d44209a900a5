import { z } from 'zod';
import { documentIdSchema } from './documentIdSchema.js';
import { keySchema } from './keySchema.js';
import {
  MAX_BREAK_MIN,
  MAX_ITEM_NOTE_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SETLIST_ITEM_COUNT,
  MAX_TITLE_LENGTH,
} from './limits.js';

const setItemSchema = z.object({
  id: z.string().min(1),
  kind: z.enum(['set', 'break', 'song']),
  // The guest function builds a document path from songId, so it must be one path segment.
  songId: documentIdSchema.nullable().default(null),
  /** A set's typed name. With null, readers number the set in their own language. */
  title: z.string().max(MAX_LABEL_LENGTH).nullable().default(null),
  note: z.string().max(MAX_ITEM_NOTE_LENGTH).nullable().default(null),
  breakMin: z.int().min(1).max(MAX_BREAK_MIN).nullable().default(null),
  /** Overrides Song.key in this setlist. */
  key: keySchema.nullable().default(null),
  /** The song runs into the next one without a pause. */
  hasSegue: z.boolean().default(false),
});

/** The fields of a setlist that members edit. */
export const setlistContentSchema = z.object({
  name: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  /** A calendar day, YYYY-MM-DD, with no time zone. */
  date: z.iso.date().nullable(),
  venue: z.string().max(MAX_TITLE_LENGTH).nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH).nullable(),
  items: z.array(setItemSchema).max(MAX_SETLIST_ITEM_COUNT),
});
