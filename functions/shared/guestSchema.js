import { z } from 'zod';
import { documentIdSchema } from './documentIdSchema.js';
import {
  MAX_GUEST_NAME_LENGTH,
  MAX_REQUEST_SONG_LENGTH,
  MAX_TIP_AMOUNT,
  MIN_TIP_AMOUNT,
} from './limits.js';

/** A random id that the guest's browser generates. */
const clientIdSchema = z.string().regex(/^[\w-]{16,64}$/);

/** One line of text without control characters or unpaired surrogates. */
const singleLineTextSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .regex(/^[^\p{Cc}\p{Cs}]*$/u);

export const deviceSchema = z.object({ deviceId: clientIdSchema });

export const songRequestSchema = z.object({
  idempotencyKey: clientIdSchema,
  songText: singleLineTextSchema.min(1).max(MAX_REQUEST_SONG_LENGTH),
  guestName: singleLineTextSchema
    .max(MAX_GUEST_NAME_LENGTH)
    .nullish()
    .transform((guestName) => guestName || null),
});

export const voteSchema = z.object({ pollId: documentIdSchema, optionIndex: z.int().min(0) });

export const guestTipSchema = z.object({
  idempotencyKey: clientIdSchema,
  amount: z.int().min(MIN_TIP_AMOUNT).max(MAX_TIP_AMOUNT),
});

export const tipFailureSchema = z.object({ tipId: documentIdSchema });
