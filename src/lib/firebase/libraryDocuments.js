// Songs and setlists. Requests use Firestore Lite, which downloads a large library over 20 times
// faster than the full SDK and never queues a write of its own. Only the listener needs the full SDK.
import { collection as listenerCollection } from 'firebase/firestore';
import {
  collection,
  count,
  doc,
  getAggregate,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  sum,
  Timestamp,
  writeBatch,
} from 'firebase/firestore/lite';
import { advanceCursor, splitCursor } from './cursors';
import { readSnapshot } from './snapshots';
import { subscribeToChanges } from './subscriptions';

export const DOWNLOAD_PAGE_SIZE = 200;

/** Returns the server operations on the library of `bandId`. */
export function createLibraryApi({ firestore, firestoreLite }, bandId) {
  const getCollection = (collectionName) =>
    collection(firestoreLite, 'bands', bandId, collectionName);
  const getReference = (collectionName, id) => doc(getCollection(collectionName), id);

  /** Adds a document to `writer`, a transaction or a batch, with the server's time in its times. */
  function setDocument(writer, collectionName, { id, ...fields }) {
    writer.set(getReference(collectionName, id), {
      ...fields,
      bandId,
      updatedAt: serverTimestamp(),
      deletedAt: fields.deletedAt === null ? null : serverTimestamp(),
    });
  }

  return {
    /**
     * Resolves with `{ documentCount, versionSum, cursorMicros }`. The sum includes every write up
     * to the cursor. Costs one read, plus one per 1,000 documents.
     */
    async fetchSummary(collectionName) {
      const reference = getCollection(collectionName);
      const newest = await getDocs(query(reference, orderBy('updatedAt', 'desc'), limit(1)));
      const fields = { documentCount: count(), versionSum: sum('version') };
      const totals = await getAggregate(reference, fields);
      return { ...totals.data(), cursorMicros: advanceCursor(0, newest.docs) };
    },

    async fetchDocument(collectionName, id) {
      return readSnapshot(await getDoc(getReference(collectionName, id)));
    },

    /** Resolves with the page after `pageToken`, or without one the first after `cursorMicros`. */
    async fetchPage(collectionName, cursorMicros, pageToken) {
      const { docs } = await getDocs(
        query(
          getCollection(collectionName),
          orderBy('updatedAt'),
          startAfter(pageToken ?? new Timestamp(...splitCursor(cursorMicros))),
          limit(DOWNLOAD_PAGE_SIZE),
        ),
      );
      return {
        documents: docs.map(readSnapshot),
        cursorMicros: advanceCursor(cursorMicros, docs),
        nextPageToken: docs.length === DOWNLOAD_PAGE_SIZE ? docs.at(-1) : null,
      };
    },

    subscribeToCollection(collectionName, cursorMicros, onChanges) {
      const reference = listenerCollection(firestore, 'bands', bandId, collectionName);
      return subscribeToChanges(reference, cursorMicros, onChanges);
    },

    /**
     * In one transaction, reads a document and writes `getReplacement(document | null)` unless that
     * is null. Resolves with the document that the server then holds.
     */
    replaceDocument(collectionName, id, getReplacement) {
      async function readAndWrite(transaction) {
        const current = readSnapshot(await transaction.get(getReference(collectionName, id)));
        const replacement = getReplacement(current);
        if (replacement) setDocument(transaction, collectionName, replacement);
        return replacement ?? current;
      }
      return runTransaction(firestoreLite, readAndWrite, { maxAttempts: 1 });
    },

    /** Writes `documents`, each at version 1, at once. The rules deny all of them if one exists. */
    createDocuments(collectionName, documents) {
      const batch = writeBatch(firestoreLite);
      documents.forEach((newDocument) => setDocument(batch, collectionName, newDocument));
      return batch.commit();
    },
  };
}
