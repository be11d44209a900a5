// Pure operations on a preference record, `{ serverFields, updatedAt, pendingFields }`: the last
// known server document, its time, and the fields that this device has changed but not yet sent.
import { z } from 'zod';
import { displayNameSchema } from '../../../functions/shared/bandSchema';
import { keySchema } from '../../../functions/shared/keySchema';
import { MAX_CAPO, MAX_NOTES_LENGTH, MAX_TRANSPOSE } from '../../../functions/shared/limits';
import { ROLES } from '../../../functions/shared/roles';

export const PATCH_SCHEMAS = {
  profile: z
    .object({
      displayName: displayNameSchema,
      language: z.enum(['en', 'tr']).nullable(),
      defaultRole: z.enum(ROLES),
      spelling: z.enum(['auto', 'sharps', 'flats']),
      theme: z.enum(['dark', 'light', 'system']),
    })
    .partial(),
  songPreferences: z
    .object({
      transpose: z.int().min(-MAX_TRANSPOSE).max(MAX_TRANSPOSE),
      transposeBaseKey: keySchema.nullable(),
      capo: z.int().min(0).max(MAX_CAPO).nullable(),
      spelling: z.enum(['sharps', 'flats']).nullable(),
      privateNote: z.string().max(MAX_NOTES_LENGTH).nullable(),
    })
    .partial(),
};

export const EMPTY_RECORD = { serverFields: {}, updatedAt: 0, pendingFields: {} };

export function hasPendingFields(record) {
  return Object.keys(record.pendingFields).length > 0;
}

export function addPendingFields(record, patch) {
  // Firestore rejects undefined and stores -0 as a float. JSON has neither.
  const storableFields = JSON.parse(JSON.stringify(patch));
  return { ...record, pendingFields: { ...record.pendingFields, ...storableFields } };
}

/** A field that changed again while `sentFields` was being sent stays pending. */
export function removeSentFields(record, sentFields) {
  const unsentEntries = Object.entries(record.pendingFields).filter(
    ([name, value]) => sentFields[name] !== value,
  );
  return { ...record, pendingFields: Object.fromEntries(unsentEntries) };
}

/** Returns `record` itself unless the server document is newer than the one that it holds. */
export function acceptServerDocument(record, { id, authId, updatedAt, ...serverFields }) {
  return updatedAt > record.updatedAt ? { ...record, serverFields, updatedAt } : record;
}
