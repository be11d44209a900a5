import { onSnapshot, query, Timestamp, where } from 'firebase/firestore';
import { advanceCursor, splitCursor } from './cursors';
import { readSnapshot } from './snapshots';

const MIN_RESUBSCRIBE_DELAY_MS = 1000;
const MAX_RESUBSCRIBE_DELAY_MS = 4000;

/** A listener never resumes after an error, and a lost network only sets `metadata.fromCache`. */
function subscribeWithRetry(target, onNext, onError) {
  let delayMs = MIN_RESUBSCRIBE_DELAY_MS;
  let timer;
  let removeListener;

  function handleSnapshot(snapshot) {
    if (!snapshot.metadata.fromCache) delayMs = MIN_RESUBSCRIBE_DELAY_MS;
    onNext(snapshot, { fromCache: snapshot.metadata.fromCache });
  }

  function handleError(error) {
    timer = setTimeout(addListener, delayMs);
    delayMs = Math.min(delayMs * 2, MAX_RESUBSCRIBE_DELAY_MS);
    onError?.(error);
  }

  function addListener() {
    const options = { includeMetadataChanges: true };
    removeListener = onSnapshot(target, options, handleSnapshot, handleError);
  }

  addListener();
  return () => {
    clearTimeout(timer);
    removeListener();
  };
}

/**
 * Calls `onDocument(document | null, { fromCache })` on each change of the data or of `fromCache`.
 * After an error it resubscribes. Returns the unsubscribe function.
 */
export function subscribeToDocument(reference, onDocument) {
  return subscribeWithRetry(reference, (snapshot, metadata) =>
    onDocument(readSnapshot(snapshot), metadata),
  );
}

/**
 * Like `subscribeToDocument`, with `onDocuments(documents, { fromCache })`. The optional `onError`
 * receives each error.
 */
export function subscribeToQuery(documentQuery, onDocuments, onError) {
  return subscribeWithRetry(
    documentQuery,
    (snapshot, metadata) => onDocuments(snapshot.docs.map(readSnapshot), metadata),
    onError,
  );
}

/**
 * Follows the documents of `collectionReference` that were updated after `cursorMicros`. Calls
 * `onChanges({ documents, cursorMicros })` with the changed ones and the cursor to resume from.
 */
export function subscribeToChanges(collectionReference, cursorMicros, onChanges) {
  const startTime = new Timestamp(...splitCursor(cursorMicros));
  let newestMicros = cursorMicros;
  return subscribeWithRetry(
    query(collectionReference, where('updatedAt', '>', startTime)),
    (snapshot, { fromCache }) => {
      const changedSnapshots = snapshot
        .docChanges()
        .filter((change) => change.type !== 'removed')
        .map((change) => change.doc);
      newestMicros = advanceCursor(newestMicros, changedSnapshots);
      onChanges({
        documents: changedSnapshots.map(readSnapshot),
        // A cached snapshot can lack documents that are older than its newest one.
        cursorMicros: fromCache ? cursorMicros : newestMicros,
      });
    },
  );
}
