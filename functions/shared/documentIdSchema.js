import { z } from 'zod';

/**
 * One path segment, so that an id cannot address a document in another collection. Firestore
 * reserves ids of the form __name__.
 */
export const documentIdSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,128}$/);
