import { COLLECTION_NAMES } from './documents';
import { getMutationStatus, previewMutation } from './mutations';

export const EMPTY_LIBRARY = {
  isLoaded: false,
  hasSynced: false,
  hasSyncedSinceLaunch: false,
  downloadProgress: null,
  songsById: {},
  setlistsById: {},
  songs: [],
  setlists: [],
  pendingCount: 0,
  conflicts: [],
  refusals: [],
  invalidDocuments: [],
};

function presentServerDocument({ recentMutationIds, ...fields }) {
  return { ...fields, syncState: 'synced' };
}

/** Replaces the entries about `changedIds` with `newEntries`. An unchanged list keeps its identity. */
function replaceEntries(entries, collectionName, changedIds, newEntries) {
  const keptEntries = entries.filter(
    (entry) => entry.collectionName !== collectionName || !changedIds.has(entry.documentId),
  );
  const isUnchanged = keptEntries.length === entries.length && newEntries.length === 0;
  return isUnchanged ? entries : [...keptEntries, ...newEntries];
}

function updateCollection(view, collectionName, changedIds, { mirrors, queue, userId }) {
  const documentsById = { ...view[`${collectionName}ById`] };
  const conflicts = [];
  const invalidDocuments = [];

  for (const documentId of changedIds) {
    const serverDocument = mirrors[collectionName].getDocument(documentId);
    const mutation = queue.getMutation(collectionName, documentId);
    if (mutation && getMutationStatus(mutation, serverDocument) === 'conflict') {
      const mine = { ...previewMutation(mutation, userId), syncState: 'conflict' };
      const theirs = presentServerDocument(serverDocument);
      conflicts.push({ collectionName, documentId, mine, theirs });
      documentsById[documentId] = mine;
    } else if (mutation) {
      documentsById[documentId] = { ...previewMutation(mutation, userId), syncState: 'pending' };
    } else if (serverDocument && !serverDocument.isInvalid) {
      documentsById[documentId] = presentServerDocument(serverDocument);
    } else {
      delete documentsById[documentId];
      if (serverDocument) invalidDocuments.push({ collectionName, documentId });
    }
  }

  const mergeEntries = (entries, newEntries) =>
    replaceEntries(entries, collectionName, changedIds, newEntries);
  return {
    ...view,
    [`${collectionName}ById`]: documentsById,
    [collectionName]: Object.values(documentsById).filter(({ deletedAt }) => deletedAt === null),
    conflicts: mergeEntries(view.conflicts, conflicts),
    invalidDocuments: mergeEntries(view.invalidDocuments, invalidDocuments),
  };
}

/**
 * Returns the library that screens see: the mirrors overlaid with the queue. Only the documents in
 * `changedIds`, a Set per collection name, are rebuilt; the rest keep their identity from `view`.
 */
export function updateLibraryView(view, changedIds, sources) {
  const { mirrors, queue } = sources;
  const nextView = COLLECTION_NAMES.filter((name) => changedIds[name].size > 0).reduce(
    (partialView, name) => updateCollection(partialView, name, changedIds[name], sources),
    view,
  );
  return {
    ...nextView,
    isLoaded: true,
    hasSynced: COLLECTION_NAMES.every((name) => mirrors[name].getCheckpoint().hasSynced),
    pendingCount: queue.getMutationCount(),
    refusals: queue.getRefusals(),
  };
}
