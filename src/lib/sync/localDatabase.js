import pLimit from 'p-limit';
import { createReasonError } from '../firebase/errors';
import { splitIntoChunks } from './splitIntoChunks';
import { decodeRecord, encodeRecord, SINGLE_RECORD_ID } from './storedFormats';

/** AsyncStorage's multiGet takes time quadratic in the number of keys. */
const READ_CHUNK_SIZE = 500;
const READ_RETRY_DELAY_MS = 500;

/**
 * Reads and writes the tables of storedFormats.js in `storage` (AsyncStorage). Writes run in call
 * order and reject with the reason "storageFailed". Reads wait for earlier writes, but not for each
 * other. In `records`, an array of `[id, value]`, a null value removes the record.
 * `onFlush({ hasFailed })` follows each background write.
 */
export function createLocalDatabase(storage, onFlush) {
  const runInOrder = pLimit(1);
  const bufferedValues = new Map();
  let isFlushQueued = false;
  let pendingKeys = null;

  const waitForWrites = () => runInOrder(() => null);

  function runWrite(operation) {
    return runInOrder(operation).catch((error) => {
      throw createReasonError('storageFailed', `Device storage failed: ${error.message}`, error);
    });
  }

  /** Retries until `readValue` succeeds: to go on without the stored queue would overwrite edits. */
  async function runRead(readValue) {
    try {
      await waitForWrites();
      return await readValue();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, READ_RETRY_DELAY_MS));
      return runRead(readValue);
    }
  }

  /** Tables that are read together share one listing, which is long in a large library. */
  async function listKeys(prefix) {
    pendingKeys ??= storage.getAllKeys().finally(() => {
      pendingKeys = null;
    });
    return (await pendingKeys).filter((key) => key.startsWith(prefix));
  }

  async function storeEntries(entries) {
    const pairs = entries
      .filter(([, value]) => value !== null)
      .map(([key, value]) => [key, encodeRecord(value)]);
    const removedKeys = entries.filter(([, value]) => value === null).map(([key]) => key);
    if (pairs.length > 0) await storage.multiSet(pairs);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    pendingKeys = null;
  }

  async function flushBuffer() {
    isFlushQueued = false;
    const entries = [...bufferedValues];
    try {
      await storeEntries(entries);
    } catch {
      // The entries stay in the buffer, so the next flush retries them.
      onFlush({ hasFailed: true });
      return;
    }
    for (const [key, value] of entries) {
      if (bufferedValues.get(key) === value) bufferedValues.delete(key);
    }
    onFlush({ hasFailed: false });
  }

  /** Writes in the background, for data that the app can work without or download again. */
  function bufferRecords(table, records) {
    records.forEach(([id, value]) => bufferedValues.set(table.prefix + id, value));
    if (isFlushQueued || records.length === 0) return;
    isFlushQueued = true;
    runInOrder(flushBuffer);
  }

  return {
    /** Resolves with a record's value, or with null if it is missing or corrupt. */
    readRecord: (table, id = SINGLE_RECORD_ID) =>
      runRead(async () => decodeRecord(table, await storage.getItem(table.prefix + id))),

    /** Resolves with `{ records, corruptIds }`, where `records` is a Map by record id. */
    readTable: (table) =>
      runRead(async () => {
        const records = new Map();
        const corruptIds = [];
        for (const keys of splitIntoChunks(await listKeys(table.prefix), READ_CHUNK_SIZE)) {
          for (const [key, text] of await storage.multiGet(keys)) {
            const id = key.slice(table.prefix.length);
            const value = decodeRecord(table, text);
            if (value === null) corruptIds.push(id);
            else records.set(id, value);
          }
        }
        return { records, corruptIds };
      }),

    /** Resolves once `records` are stored. */
    writeRecords: (table, records) =>
      runWrite(async () => {
        const entries = records.map(([id, value]) => [table.prefix + id, value]);
        await storeEntries(entries);
        entries.forEach(([key]) => bufferedValues.delete(key));
      }),

    bufferRecords,

    bufferSingleRecord: (table, value) => bufferRecords(table, [[SINGLE_RECORD_ID, value]]),

    /** Removes the keys that start with `prefix`, except those that start with `keptPrefix`. */
    clearPrefix(prefix, keptPrefix = null) {
      const isCleared = (key) =>
        key.startsWith(prefix) && !(keptPrefix && key.startsWith(keptPrefix));
      [...bufferedValues.keys()].filter(isCleared).forEach((key) => bufferedValues.delete(key));
      return runWrite(async () => {
        const keys = (await storage.getAllKeys()).filter(isCleared);
        await storeEntries(keys.map((key) => [key, null]));
      });
    },
  };
}
