// Pure decisions about a mutation, the unsent state of one song or setlist:
// { id, deviceId, collectionName, documentId, content, isDeleted, baseVersion, savedAt }.
import { MAX_RECENT_MUTATION_COUNT } from '../../../functions/shared/limits';
import { getContent } from './documents';

/** An entry of `recentMutationIds` is "version:deviceId:mutationId". */
function getEntryPrefix(version, deviceId) {
  return `${version}:${deviceId}:`;
}

/** Returns whether the mutation's device wrote every version after its `baseVersion`. */
function hasOnlyOwnChanges({ baseVersion, deviceId }, { version, recentMutationIds }) {
  for (let laterVersion = baseVersion + 1; laterVersion <= version; laterVersion += 1) {
    const prefix = getEntryPrefix(laterVersion, deviceId);
    if (!recentMutationIds.some((entry) => entry.startsWith(prefix))) return false;
  }
  return true;
}

function hasSameResult({ collectionName, content, isDeleted }, serverDocument) {
  return (
    isDeleted === (serverDocument.deletedAt !== null) &&
    JSON.stringify(content) === JSON.stringify(getContent(collectionName, serverDocument))
  );
}

/**
 * Compares `mutation` with `serverDocument` (null if there is none).
 *
 * @returns "applied" if the server has the edit, "pending" if it can be written, "conflict" if
 * another device changed the document, or "refused" if that change cannot be shown to the user.
 */
export function getMutationStatus(mutation, serverDocument) {
  if (!serverDocument) return 'pending';
  if (serverDocument.recentMutationIds.some((entry) => entry.endsWith(`:${mutation.id}`))) {
    return 'applied';
  }
  if (hasOnlyOwnChanges(mutation, serverDocument)) return 'pending';
  if (serverDocument.isInvalid) return 'refused';
  return hasSameResult(mutation, serverDocument) ? 'applied' : 'conflict';
}

/**
 * Moves `baseVersion` past the versions that this device wrote itself. `recentMutationIds` lists
 * only the latest, so a long run of saves would otherwise end in a false conflict.
 */
export function rebaseMutation(mutation, serverDocument) {
  if (!serverDocument || !hasOnlyOwnChanges(mutation, serverDocument)) return mutation;
  return { ...mutation, baseVersion: Math.max(mutation.baseVersion, serverDocument.version) };
}

/** Returns the document as `userId` sees it while `mutation` is unsent. */
export function previewMutation(mutation, userId) {
  return {
    id: mutation.documentId,
    ...mutation.content,
    version: mutation.baseVersion,
    updatedAt: mutation.savedAt,
    updatedBy: userId,
    deletedAt: mutation.isDeleted ? mutation.savedAt : null,
  };
}

/** Returns the next version of `serverDocument` (null if there is none), written by `userId`. */
export function applyMutation(mutation, serverDocument, userId) {
  const version = (serverDocument?.version ?? 0) + 1;
  const entries = [
    ...(serverDocument?.recentMutationIds ?? []),
    getEntryPrefix(version, mutation.deviceId) + mutation.id,
  ];
  return {
    ...previewMutation(mutation, userId),
    version,
    recentMutationIds: entries.slice(-MAX_RECENT_MUTATION_COUNT),
  };
}
