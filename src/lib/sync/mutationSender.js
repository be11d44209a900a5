import pLimit from 'p-limit';
import { assertCurrentUser } from '../firebase/auth';
import { isConnectionError, isPermissionError, isRejectedWrite } from '../firebase/errors';
import { withTimeout } from '../firebase/timeout';
import { COLLECTION_NAMES, parseServerDocument } from './documents';
import { applyMutation, getMutationStatus } from './mutations';
import { createRetryingTask } from './retryingTask';
import { splitIntoChunks } from './splitIntoChunks';

const MAX_CONCURRENT_REQUEST_COUNT = 5;
/** The rules may look up 20 documents per batch, and they look up the membership for each write. */
const CREATION_BATCH_SIZE = 20;
/** An upload of this many songs pauses the listener, which would download each of them again. */
const MIN_BULK_SONG_COUNT = 100;

/** Returns the retrying task that sends the pending mutations of `queue`. */
export function createMutationSender(context, { mirrors, mirrorUpdater, queue }) {
  const { firebase, libraryApi, userId, timing, signal } = context;

  const getMirrored = ({ collectionName, documentId }) =>
    mirrors[collectionName].getDocument(documentId);
  const isCreation = (mutation) => mutation.baseVersion === 0 && !getMirrored(mutation);
  const isCurrent = (mutation) => !signal.aborted && queue.isQueued(mutation);

  /** The version rule also denies a concurrent save, so only a new read tells what a denial means. */
  async function readAfterRejection({ collectionName, documentId }) {
    const fields = await libraryApi.fetchDocument(collectionName, documentId).catch((error) => {
      if (!isPermissionError(error)) throw error;
      return null;
    });
    await assertCurrentUser(firebase, userId);
    return fields;
  }

  /** Writes `mutation` if it is pending, and resolves with the document that the server holds. */
  async function commitMutation(mutation) {
    const { collectionName, documentId } = mutation;
    let readVersion = 0;
    try {
      return await libraryApi.replaceDocument(collectionName, documentId, (fields) => {
        const serverDocument = fields && parseServerDocument(collectionName, fields);
        readVersion = fields?.version ?? 0;
        // A read that outlived its timeout must not write over a later edit from this device.
        const isWritable =
          isCurrent(mutation) && getMutationStatus(mutation, serverDocument) === 'pending';
        return isWritable ? applyMutation(mutation, serverDocument, userId) : null;
      });
    } catch (error) {
      if (!isRejectedWrite(error)) throw error;
      const fields = await readAfterRejection(mutation);
      // The concurrent save can be a late commit from this device, which is no conflict.
      return fields?.version > readVersion ? commitMutation(mutation) : fields;
    }
  }

  async function sendMutation(mutation) {
    const fields = await withTimeout(commitMutation(mutation), timing.requestTimeoutMs);
    if (signal.aborted) return;

    const serverDocument = fields && parseServerDocument(mutation.collectionName, fields);
    if (serverDocument) mirrors[mutation.collectionName].acceptDocuments([serverDocument]);
    const status = getMutationStatus(mutation, serverDocument);
    if (status === 'applied') await queue.acknowledgeMutations([mutation]);
    else if (status !== 'conflict') await queue.refuseMutation(mutation);
  }

  async function sendCreations(mutations) {
    const { collectionName } = mutations[0];
    const documents = mutations.map((mutation) => applyMutation(mutation, null, userId));
    try {
      const request = libraryApi.createDocuments(collectionName, documents);
      await withTimeout(request, timing.bulkTimeoutMs);
    } catch (error) {
      if (!isRejectedWrite(error)) throw error;
      await Promise.all(mutations.filter(isCurrent).map(sendMutation));
      return;
    }
    if (signal.aborted) return;
    mirrors[collectionName].acceptDocuments(documents);
    await queue.acknowledgeMutations(mutations);
  }

  /** Returns the sendable mutations of a collection, grouped by request. */
  function planBatches(collectionName) {
    const mutations = queue
      .getMutations()
      .filter((mutation) => mutation.collectionName === collectionName)
      .filter((mutation) => getMutationStatus(mutation, getMirrored(mutation)) !== 'conflict');
    return [
      ...mutations.filter((mutation) => !isCreation(mutation)).map((mutation) => [mutation]),
      ...splitIntoChunks(mutations.filter(isCreation), CREATION_BATCH_SIZE),
    ];
  }

  async function sendBatch(batch) {
    await assertCurrentUser(firebase, userId);
    const mutations = batch.filter(isCurrent);
    if (mutations.length === 1) await sendMutation(mutations[0]);
    if (mutations.length > 1) await sendCreations(mutations);
  }

  /** A failed batch holds back the others only if the connection is the cause. */
  async function sendQueue() {
    const errors = [];
    const batches = COLLECTION_NAMES.flatMap(planBatches);
    const songCount = batches
      .flat()
      .filter(({ collectionName }) => collectionName === 'songs').length;
    const resumeListener =
      songCount >= MIN_BULK_SONG_COUNT ? mirrorUpdater.pauseListener('songs') : null;
    await pLimit(MAX_CONCURRENT_REQUEST_COUNT).map(batches, async (batch) => {
      if (errors.some(isConnectionError)) return;
      await sendBatch(batch).catch((error) => errors.push(error));
    });
    resumeListener?.();
    if (errors.length > 0) throw errors.find(isConnectionError) ?? errors[0];
  }

  return createRetryingTask(context, sendQueue);
}
