import { DOWNLOAD_PAGE_SIZE } from '../firebase/libraryDocuments';
import { withTimeout } from '../firebase/timeout';
import { COLLECTION_NAMES, parseServerDocument } from './documents';
import { createRetryingTask } from './retryingTask';

/** `updatedAt` is the time of the request, so a slow commit can appear behind the cursor. */
const CURSOR_OVERLAP_MICROS = 5 * 60 * 1_000_000;
/** Further corrupt entries are restored by the paged download. */
const MAX_SINGLE_READ_COUNT = 20;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/**
 * Keeps `mirrors` current: downloads what they lack, then listens from their cursors. Versions only
 * grow and documents are never removed, so a mirror is complete exactly when its sum of versions
 * reaches the server's. Calls `onStatus` with `{ downloadProgress: { loadedCount, totalCount } | null }`
 * or `{ hasSyncedSinceLaunch: true }`.
 */
export function startMirrorUpdater(context, mirrors, onStatus) {
  const { libraryApi, timing, signal } = context;
  const task = createRetryingTask(context, updateMirrors);
  const subscriptions = new Map();
  const pausedNames = new Set();

  const getLoadedCount = () =>
    sumValues(COLLECTION_NAMES.map((name) => mirrors[name].getDocumentCount()));

  /** Rejects after a stop, so that a late response writes nothing to cleared storage. */
  async function awaitResponse(request, timeoutMs) {
    const response = await withTimeout(request, timeoutMs);
    if (signal.aborted) throw new Error('The library was closed during a request');
    return response;
  }

  function acceptChanges(collectionName, { documents, cursorMicros }) {
    const parsedDocuments = documents.map((fields) => parseServerDocument(collectionName, fields));
    mirrors[collectionName].acceptChanges(parsedDocuments, cursorMicros);
  }

  async function restoreCorruptEntries(collectionName) {
    const ids = mirrors[collectionName].getCorruptIds().slice(0, MAX_SINGLE_READ_COUNT);
    const requests = ids.map((id) => libraryApi.fetchDocument(collectionName, id));
    const documents = await awaitResponse(Promise.all(requests), timing.bulkTimeoutMs);
    mirrors[collectionName].acceptDocuments(
      documents.filter(Boolean).map((fields) => parseServerDocument(collectionName, fields)),
    );
  }

  async function downloadSince(collectionName, cursorMicros, onPage) {
    let pageToken = null;
    do {
      const request = libraryApi.fetchPage(collectionName, cursorMicros, pageToken);
      const page = await awaitResponse(request, timing.bulkTimeoutMs);
      acceptChanges(collectionName, page);
      onPage();
      pageToken = page.nextPageToken;
    } while (pageToken);
  }

  /** Downloads ever wider ranges until the mirror reaches `versionSum`. */
  async function downloadMissing({ collectionName, versionSum }, onPage) {
    const mirror = mirrors[collectionName];
    const { cursorMicros } = mirror.getCheckpoint();
    const overlapMicros = Math.max(cursorMicros - CURSOR_OVERLAP_MICROS, 0);
    await restoreCorruptEntries(collectionName);
    for (const startMicros of new Set([cursorMicros, overlapMicros, 0])) {
      if (mirror.getVersionSum() >= versionSum) break;
      await downloadSince(collectionName, startMicros, onPage);
    }
    mirror.markSynced();
  }

  async function fetchSummary(collectionName) {
    const mirroredSum = mirrors[collectionName].getVersionSum();
    const request = libraryApi.fetchSummary(collectionName);
    const summary = await awaitResponse(request, timing.requestTimeoutMs);
    if (mirroredSum === summary.versionSum) {
      // Moves the cursor past this device's own writes, which the listener may not have delivered.
      mirrors[collectionName].acceptChanges([], summary.cursorMicros);
    }
    return { ...summary, collectionName, mirroredSum };
  }

  function subscribeToCollection(collectionName) {
    if (subscriptions.has(collectionName) || pausedNames.has(collectionName)) return;
    const { cursorMicros } = mirrors[collectionName].getCheckpoint();
    const handleChanges = (changes) => acceptChanges(collectionName, changes);
    subscriptions.set(
      collectionName,
      libraryApi.subscribeToCollection(collectionName, cursorMicros, handleChanges),
    );
  }

  async function updateMirrors() {
    const summaries = await Promise.all(COLLECTION_NAMES.map(fetchSummary));
    const totalCount = sumValues(summaries.map(({ documentCount }) => documentCount));
    const hasSynced = COLLECTION_NAMES.every((name) => mirrors[name].getCheckpoint().hasSynced);
    const isProgressShown = totalCount - getLoadedCount() > (hasSynced ? DOWNLOAD_PAGE_SIZE : 0);

    function reportProgress() {
      const loadedCount = Math.min(getLoadedCount(), totalCount);
      if (isProgressShown) onStatus({ downloadProgress: { loadedCount, totalCount } });
    }

    reportProgress();
    try {
      for (const summary of summaries) await downloadMissing(summary, reportProgress);
    } finally {
      onStatus({ downloadProgress: null });
    }
    if (signal.aborted) return;
    COLLECTION_NAMES.forEach(subscribeToCollection);
    onStatus({ hasSyncedSinceLaunch: true });

    const hasChanged = summaries.some(
      ({ collectionName, mirroredSum }) => mirrors[collectionName].getVersionSum() !== mirroredSum,
    );
    if (hasChanged) task.scheduleRun(timing.verifyDelayMs);
  }

  task.requestRun();
  return {
    /** Stops listening to `collectionName` until the returned function is called, then catches up. */
    pauseListener(collectionName) {
      subscriptions.get(collectionName)?.();
      subscriptions.delete(collectionName);
      pausedNames.add(collectionName);
      return () => {
        pausedNames.delete(collectionName);
        task.requestRun();
      };
    },

    stopUpdater() {
      task.stopTask();
      subscriptions.forEach((cancelSubscription) => cancelSubscription());
    },
  };
}
