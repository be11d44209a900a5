import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.html5Email }));
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH);
