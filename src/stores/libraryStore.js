import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createReasonError } from '../lib/firebase/errors';
import { getContent, parseContent } from '../lib/sync/documents';
import { startLibrarySync } from '../lib/sync/librarySync';
import { EMPTY_LIBRARY } from '../lib/sync/libraryView';
import { waitForState } from './waitForState';

function parseEdit({ collectionName, id, content, baseVersion }) {
  if (!Number.isInteger(baseVersion) || baseVersion < 0) {
    throw new RangeError(`baseVersion ${baseVersion} is not a non-negative integer`);
  }
  if (typeof id !== 'string' || !/^[\w-]+$/.test(id)) {
    throw new RangeError(`id ${id} is not a document id`);
  }
  return {
    collectionName,
    documentId: id,
    content: parseContent(collectionName, content),
    isDeleted: false,
    baseVersion,
  };
}

/** Returns the edit that writes `libraryDocument` as it is, apart from `overrides`. */
function createEdit(collectionName, libraryDocument, overrides) {
  return {
    collectionName,
    documentId: libraryDocument.id,
    content: getContent(collectionName, libraryDocument),
    isDeleted: libraryDocument.deletedAt !== null,
    baseVersion: libraryDocument.version,
    ...overrides,
  };
}

/** Returns the edit for "keep mine". A deletion takes their content, so a restore brings that back. */
function createOverwriteEdit({ collectionName, mine, theirs }) {
  return mine.deletedAt !== null && theirs.deletedAt === null
    ? createEdit(collectionName, theirs, { isDeleted: true })
    : createEdit(collectionName, mine, { baseVersion: theirs.version });
}

/** The band's songs and setlists. An action resolves once its edit is stored on the device. */
export function createLibraryStore(context) {
  const runInOrder = pLimit(1);
  let librarySync = null;

  function getSync() {
    if (!librarySync) throw createReasonError('notMember', 'No band is open');
    return librarySync;
  }

  const findDocument = (collectionName, id) => store.getState()[`${collectionName}ById`][id];

  function createDeletionEdit(collectionName, id, isDeleted) {
    const libraryDocument = findDocument(collectionName, id);
    if (!libraryDocument) throw new RangeError(`id ${id} is not in ${collectionName}`);
    return createEdit(collectionName, libraryDocument, { isDeleted });
  }

  function setDeleted(collectionName, id, isDeleted) {
    return getSync().enqueueEdits([createDeletionEdit(collectionName, id, isDeleted)]);
  }

  async function deleteSong(id) {
    const setlistEdits = store
      .getState()
      .setlists.filter(({ items }) => items.some(({ songId }) => songId === id))
      .map((setlist) => {
        const items = setlist.items.filter(({ songId }) => songId !== id);
        return createEdit('setlists', { ...setlist, items });
      });
    await getSync().enqueueEdits([createDeletionEdit('songs', id, true), ...setlistEdits]);
  }

  async function resolveConflict(collectionName, documentId, choice) {
    if (choice !== 'mine' && choice !== 'theirs') {
      throw new RangeError(`choice ${choice} is neither "mine" nor "theirs"`);
    }
    const conflict = store
      .getState()
      .conflicts.find(
        (entry) => entry.collectionName === collectionName && entry.documentId === documentId,
      );
    if (!conflict) return;
    if (choice === 'theirs') await getSync().discardEdit(collectionName, documentId);
    else await getSync().enqueueEdits([createOverwriteEdit(conflict)]);
  }

  /** Rejects with the reason "timeout", "conflict" or "permissionDenied" if the edit stays unsent. */
  async function waitUntilSent(collectionName, id) {
    const earlierRefusals = store.getState().refusals;
    const getSyncState = () => findDocument(collectionName, id)?.syncState;
    await waitForState(store, () => getSyncState() !== 'pending', context.timing.requestTimeoutMs);
    if (getSyncState() === 'conflict') {
      throw createReasonError('conflict', `id ${id} in ${collectionName} has a conflict`);
    }
    const isNewRefusal = (refusal) =>
      refusal.documentId === id && !earlierRefusals.includes(refusal);
    if (store.getState().refusals.some(isNewRefusal)) {
      throw createReasonError('permissionDenied', `id ${id} in ${collectionName} was refused`);
    }
  }

  /** An action reads the result of the one before it, also if the caller did not wait for that. */
  function serializeAction(runAction) {
    return (...parameters) => runInOrder(runAction, ...parameters);
  }

  const store = createStore(() => ({
    ...EMPTY_LIBRARY,
    /** The mirror or a preference could not be stored, so an offline restart would lack it. */
    hasStorageError: false,
    saveDocuments: serializeAction((documents) => getSync().enqueueEdits(documents.map(parseEdit))),
    deleteSong: serializeAction(deleteSong),
    deleteSetlist: serializeAction((id) => setDeleted('setlists', id, true)),
    restoreDocument: serializeAction((collectionName, id) => setDeleted(collectionName, id, false)),
    resolveConflict: serializeAction(resolveConflict),
    dismissRefusal: serializeAction((id) => getSync().dismissRefusal(id)),
    waitUntilSent,
  }));

  function setStorageError(hasStorageError) {
    if (hasStorageError !== store.getState().hasStorageError) store.setState({ hasStorageError });
  }

  function openBand(scope) {
    librarySync = startLibrarySync(context, scope, (view) => store.setState(view));
    return () => {
      librarySync.stopSync();
      librarySync = null;
      store.setState(EMPTY_LIBRARY);
    };
  }

  return { store, openBand, setStorageError };
}
