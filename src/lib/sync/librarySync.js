import { createReasonError } from '../firebase/errors';
import { createLibraryApi } from '../firebase/libraryDocuments';
import { COLLECTION_NAMES } from './documents';
import { EMPTY_LIBRARY, updateLibraryView } from './libraryView';
import { loadMirror } from './mirror';
import { startMirrorUpdater } from './mirrorUpdater';
import { loadMutationQueue } from './mutationQueue';
import { getMutationStatus } from './mutations';
import { createMutationSender } from './mutationSender';
import { getBandTables } from './storedFormats';

/**
 * Loads the library of `scope` (`{ userId, bandId }`) from the device and keeps it in sync.
 * Calls `onView(view)` with each new result of `updateLibraryView`.
 */
export function startLibrarySync(appContext, scope, onView) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const context = {
    ...appContext,
    signal,
    userId: scope.userId,
    tables: getBandTables(scope),
    libraryApi: createLibraryApi(appContext.firebase, scope.bandId),
  };
  const changedIds = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Set()]));
  const mirrors = {};
  let view = EMPTY_LIBRARY;
  let publishTimer = null;
  let queue;
  let sender;
  let mirrorUpdater;

  function publishView() {
    clearTimeout(publishTimer);
    publishTimer = null;
    if (signal.aborted) return;
    view = updateLibraryView(view, changedIds, { mirrors, queue, userId: scope.userId });
    COLLECTION_NAMES.forEach((name) => changedIds[name].clear());
    onView(view);
  }

  function markChanged(collectionName, documentIds) {
    documentIds.forEach((id) => changedIds[collectionName].add(id));
    publishTimer ??= setTimeout(publishView, context.timing.publishIntervalMs);
  }

  /** The listener can deliver a write whose reply is late or lost. */
  function handleMirrorChange(collectionName, documentIds) {
    const mirror = mirrors[collectionName];
    const isApplied = (mutation) =>
      getMutationStatus(mutation, mirror.getDocument(mutation.documentId)) === 'applied';
    const mutations = documentIds.flatMap((id) => queue.getMutation(collectionName, id) ?? []);
    queue.acknowledgeMutations(mutations.filter(isApplied));
    markChanged(collectionName, documentIds);
  }

  function handleSyncStatus(status) {
    view = { ...view, ...status };
    publishView();
  }

  async function loadCollection(name) {
    mirrors[name] = await loadMirror(context, name, handleMirrorChange);
    changedIds[name] = new Set(mirrors[name].getDocumentIds());
  }

  async function loadLibrary() {
    [queue] = await Promise.all([
      loadMutationQueue(context, mirrors, markChanged),
      ...COLLECTION_NAMES.map(loadCollection),
    ]);
    if (signal.aborted) return;
    for (const { collectionName, documentId } of queue.getMutations()) {
      changedIds[collectionName].add(documentId);
    }
    mirrorUpdater = startMirrorUpdater(context, mirrors, handleSyncStatus);
    sender = createMutationSender(context, { mirrors, mirrorUpdater, queue });
    sender.requestRun();
    publishView();
  }

  const loading = loadLibrary();

  async function changeQueue(applyChange) {
    await loading;
    if (signal.aborted) throw createReasonError('notMember', `bandId ${scope.bandId} is closed`);
    await applyChange();
    publishView();
    sender.requestRun();
  }

  return {
    enqueueEdits: (edits) => changeQueue(() => queue.enqueueEdits(edits)),

    discardEdit: (collectionName, documentId) =>
      changeQueue(async () => {
        const mutation = queue.getMutation(collectionName, documentId);
        if (mutation) await queue.discardMutation(mutation);
      }),

    dismissRefusal: (id) => changeQueue(() => queue.dismissRefusal(id)),

    stopSync() {
      abortController.abort();
      clearTimeout(publishTimer);
      mirrorUpdater?.stopUpdater();
      sender?.stopTask();
    },
  };
}
