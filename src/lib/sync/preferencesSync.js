import { assertCurrentUser } from '../firebase/auth';
import { isRejectedWrite } from '../firebase/errors';
import {
  subscribeToProfile,
  subscribeToSongPreferences,
  writeMembership,
  writeProfile,
  writeSongPreferences,
} from '../firebase/preferences';
import { withTimeout } from '../firebase/timeout';
import {
  acceptServerDocument,
  addPendingFields,
  EMPTY_RECORD,
  hasPendingFields,
  removeSentFields,
} from './preferenceRecords';
import { createRetryingTask } from './retryingTask';
import { getUserTables } from './storedFormats';

const TABLE_NAMES = ['profile', 'songPreferences'];

/**
 * Loads the preferences of `userId` from the device, then keeps them in sync. Calls
 * `onChange(tableName, [[id, fields], …], pendingCount)` with the documents that changed.
 */
export async function startPreferencesSync(context, { userId, getBandId }, onChange) {
  const { firebase, database, timing } = context;
  const tables = getUserTables(userId);
  const [profileTable, songTable, storedCursorMicros] = await Promise.all([
    database.readTable(tables.profile),
    database.readTable(tables.songPreferences),
    database.readRecord(tables.songPreferencesCursor),
  ]);
  const records = { profile: profileTable.records, songPreferences: songTable.records };
  let cursorMicros = storedCursorMicros ?? 0;
  let isStopped = false;

  function listPending() {
    return TABLE_NAMES.flatMap((tableName) =>
      [...records[tableName]]
        .filter(([, record]) => hasPendingFields(record))
        .map(([id]) => ({ tableName, id })),
    );
  }

  function reportRecords(tableName, entries) {
    const getFields = (record) => ({ ...record.serverFields, ...record.pendingFields });
    const fieldEntries = entries.map(([id, record]) => [id, getFields(record)]);
    onChange(tableName, fieldEntries, listPending().length);
  }

  const getRecord = (tableName, id) => records[tableName].get(id) ?? EMPTY_RECORD;

  function storeRecords(tableName, entries) {
    const changedEntries = entries.filter(([id, record]) => record !== getRecord(tableName, id));
    if (isStopped || changedEntries.length === 0) return;
    changedEntries.forEach(([id, record]) => records[tableName].set(id, record));
    database.bufferRecords(tables[tableName], changedEntries);
    reportRecords(tableName, changedEntries);
  }

  function acceptDocuments(tableName, documents) {
    const mergeDocument = (fields) => acceptServerDocument(getRecord(tableName, fields.id), fields);
    const entries = documents.map((fields) => [fields.id, mergeDocument(fields)]);
    storeRecords(tableName, entries);
  }

  /** Resolves with null if the server refuses the write, because a retry would be refused too. */
  async function sendWrite(writeDocument, input) {
    const abortController = new AbortController();
    try {
      const request = writeDocument(firebase, { ...input, userId, signal: abortController.signal });
      return await withTimeout(request, timing.requestTimeoutMs);
    } catch (error) {
      abortController.abort();
      if (!isRejectedWrite(error)) throw error;
      await assertCurrentUser(firebase, userId);
      return null;
    }
  }

  async function sendProfile(patch) {
    const bandId = getBandId();
    if (bandId) await sendWrite(writeMembership, { bandId, patch });
    return sendWrite(writeProfile, { patch });
  }

  async function sendPending() {
    for (const { tableName, id } of listPending()) {
      await assertCurrentUser(firebase, userId);
      if (isStopped) return;
      const patch = getRecord(tableName, id).pendingFields;
      const stored = await (tableName === 'profile'
        ? sendProfile(patch)
        : sendWrite(writeSongPreferences, { songId: id, patch }));
      const record = removeSentFields(getRecord(tableName, id), patch);
      storeRecords(tableName, [[id, stored ? acceptServerDocument(record, stored) : record]]);
    }
  }

  function handleSongChanges(changes) {
    acceptDocuments('songPreferences', changes.documents);
    if (changes.cursorMicros <= cursorMicros) return;
    cursorMicros = changes.cursorMicros;
    database.bufferSingleRecord(tables.songPreferencesCursor, cursorMicros);
  }

  TABLE_NAMES.forEach((tableName) => reportRecords(tableName, [...records[tableName]]));
  const sender = createRetryingTask(context, sendPending);
  const subscriptions = [
    subscribeToProfile(firebase, userId, (profile) => {
      if (profile) acceptDocuments('profile', [profile]);
    }),
    subscribeToSongPreferences(firebase, userId, cursorMicros, handleSongChanges),
  ];
  sender.requestRun();

  function updateFields(tableName, id, patch) {
    storeRecords(tableName, [[id, addPendingFields(getRecord(tableName, id), patch)]]);
    sender.requestRun();
  }

  return {
    updateProfile: (patch) => updateFields('profile', userId, patch),
    updateSongPreferences: (songId, patch) => updateFields('songPreferences', songId, patch),
    stopSync() {
      isStopped = true;
      sender.stopTask();
      subscriptions.forEach((cancelSubscription) => cancelSubscription());
    },
  };
}
