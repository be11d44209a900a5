import { z } from 'zod';
import { INVITE_CODE_LENGTH, MAX_BAND_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH } from './limits.js';

/** Omits 0, 1, I, L and O, which are easily misread. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const bandNameSchema = z.string().trim().min(1).max(MAX_BAND_NAME_LENGTH);

export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

export const inviteCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`));
