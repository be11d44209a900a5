import { z } from 'zod';

/** A major or minor key, such as "G" or "Bbm". */
export const keySchema = z.string().regex(/^[A-G][#b]?m?$/);
