import { setlistContentSchema } from '../../../functions/shared/setlistSchema';
import { songContentSchema } from '../../domain/song/songSchema';
import { createReasonError } from '../firebase/errors';

const CONTENT_SCHEMAS = { songs: songContentSchema, setlists: setlistContentSchema };

export const COLLECTION_NAMES = Object.keys(CONTENT_SCHEMAS);

/** Returns the fields of a song or setlist that members edit, in the order of their schema. */
export function getContent(collectionName, libraryDocument) {
  const fieldNames = Object.keys(CONTENT_SCHEMAS[collectionName].shape);
  return Object.fromEntries(fieldNames.map((name) => [name, libraryDocument[name]]));
}

/** Returns `content` without unknown fields, or throws with the reason "invalidInput". */
export function parseContent(collectionName, content) {
  const { data, error } = CONTENT_SCHEMAS[collectionName].safeParse(content);
  if (error) {
    const message = `content is not valid in ${collectionName}: ${error.message}`;
    throw createReasonError('invalidInput', message, error);
  }
  return data;
}

/**
 * Returns the mirrored form of a server document. The rules cannot check list elements, so the
 * content can be invalid: then `isInvalid` replaces it.
 */
export function parseServerDocument(collectionName, fields) {
  const { id, version, updatedAt, updatedBy, deletedAt } = fields;
  const recentMutationIds = fields.recentMutationIds.filter((entry) => typeof entry === 'string');
  const content = CONTENT_SCHEMAS[collectionName].safeParse(fields).data ?? { isInvalid: true };
  return { id, ...content, version, updatedAt, updatedBy, deletedAt, recentMutationIds };
}
