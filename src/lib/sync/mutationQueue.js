import pLimit from 'p-limit';
import { rebaseMutation } from './mutations';

/** A version, a device id and a mutation's UUID must fit in the 64 characters that the rules allow. */
const DEVICE_ID_LENGTH = 12;

const getKey = ({ collectionName, documentId }) => `${collectionName}/${documentId}`;

/**
 * Loads the unsent mutations, at most one per document, and the refused ones.
 * `onChange(collectionName, documentIds)` follows each change.
 */
export async function loadMutationQueue({ database, tables, createId }, mirrors, onChange) {
  const [{ records: mutationsByKey }, { records: refusalsById }, storedDeviceId] =
    await Promise.all([
      database.readTable(tables.mutations),
      database.readTable(tables.refusals),
      database.readRecord(tables.deviceId),
    ]);
  let refusals = [...refusalsById.values()];
  let deviceId = storedDeviceId;
  // Without the lock, acknowledging a mutation could remove its successor while that is being stored.
  const runExclusively = pLimit(1);

  const isQueued = (mutation) => mutationsByKey.get(getKey(mutation))?.id === mutation.id;
  const reportChange = ({ collectionName, documentId }) => onChange(collectionName, [documentId]);

  function getDeviceId() {
    if (deviceId === null) {
      deviceId = createId().slice(-DEVICE_ID_LENGTH);
      database.bufferSingleRecord(tables.deviceId, deviceId);
    }
    return deviceId;
  }

  function createMutation(edit) {
    return rebaseMutation(
      { ...edit, id: createId(), deviceId: getDeviceId(), savedAt: Date.now() },
      mirrors[edit.collectionName].getDocument(edit.documentId),
    );
  }

  function evictMutation(mutation) {
    mutationsByKey.delete(getKey(mutation));
    reportChange(mutation);
  }

  return {
    isQueued,
    getMutation: (collectionName, documentId) =>
      mutationsByKey.get(getKey({ collectionName, documentId })) ?? null,
    getMutations: () => [...mutationsByKey.values()],
    getMutationCount: () => mutationsByKey.size,
    getRefusals: () => refusals,

    /** Persists, then queues, `{ collectionName, documentId, content, isDeleted, baseVersion }`s. */
    enqueueEdits: (edits) =>
      runExclusively(async () => {
        const records = edits.map((edit) => [getKey(edit), createMutation(edit)]);
        await database.writeRecords(tables.mutations, records);
        records.forEach(([key, mutation]) => mutationsByKey.set(key, mutation));
        edits.forEach(reportChange);
      }),

    /** Removes mutations that the server has. If one stays in storage, it is recognised again. */
    acknowledgeMutations: (mutations) =>
      runExclusively(() => {
        const queuedMutations = mutations.filter(isQueued);
        const records = queuedMutations.map((mutation) => [getKey(mutation), null]);
        database.bufferRecords(tables.mutations, records);
        queuedMutations.forEach(evictMutation);
      }),

    discardMutation: (mutation) =>
      runExclusively(async () => {
        if (!isQueued(mutation)) return;
        await database.writeRecords(tables.mutations, [[getKey(mutation), null]]);
        evictMutation(mutation);
      }),

    /** Moves the content of `mutation` from the queue to the refusals. */
    refuseMutation: (mutation) =>
      runExclusively(async () => {
        if (!isQueued(mutation)) return;
        const { id, collectionName, documentId, content } = mutation;
        const refusal = { id, collectionName, documentId, content };
        await database.writeRecords(tables.refusals, [[id, refusal]]);
        await database.writeRecords(tables.mutations, [[getKey(mutation), null]]);
        refusals = [...refusals.filter((other) => other.id !== id), refusal];
        evictMutation(mutation);
      }),

    dismissRefusal(id) {
      refusals = refusals.filter((refusal) => refusal.id !== id);
      database.bufferRecords(tables.refusals, [[id, null]]);
    },
  };
}
