import { collection, doc } from 'firebase/firestore';
import { doc as liteDoc, getDoc, runTransaction, serverTimestamp } from 'firebase/firestore/lite';
import { readSnapshot } from './snapshots';
import { subscribeToChanges, subscribeToDocument } from './subscriptions';

export function subscribeToProfile({ firestore }, userId, onProfile) {
  return subscribeToDocument(doc(firestore, 'users', userId), onProfile);
}

export function subscribeToSongPreferences({ firestore }, userId, cursorMicros, onChanges) {
  const reference = collection(firestore, 'users', userId, 'songPreferences');
  return subscribeToChanges(reference, cursorMicros, onChanges);
}

/**
 * Merges `fields` into a document unless `signal` is aborted first. The transaction makes a commit
 * that arrives after its timeout fail, where a plain write would undo the changes made since.
 */
function mergeFields(reference, fields, signal) {
  async function readAndWrite(transaction) {
    await transaction.get(reference);
    if (!signal.aborted) transaction.set(reference, fields, { merge: true });
  }
  return runTransaction(reference.firestore, readAndWrite, { maxAttempts: 1 });
}

async function writeAndRead(reference, fields, signal) {
  await mergeFields(reference, { ...fields, updatedAt: serverTimestamp() }, signal);
  return readSnapshot(await getDoc(reference));
}

/** Writes the fields of `patch` and resolves with the stored profile. */
export function writeProfile({ firestoreLite }, { userId, patch, signal }) {
  const reference = liteDoc(firestoreLite, 'users', userId);
  return writeAndRead(reference, { ...patch, authId: userId }, signal);
}

/** Writes the fields of `patch` and resolves with the stored preferences of `songId`. */
export function writeSongPreferences({ firestoreLite }, { userId, songId, patch, signal }) {
  const reference = liteDoc(firestoreLite, 'users', userId, 'songPreferences', songId);
  return writeAndRead(reference, patch, signal);
}

/** Copies the fields of the profile `patch` that bandmates see to the membership. */
export async function writeMembership({ firestoreLite }, { userId, bandId, patch, signal }) {
  const { displayName, defaultRole } = patch;
  if (!displayName && !defaultRole) return;
  const fields = {
    ...(displayName && { displayName }),
    ...(defaultRole && { instrument: defaultRole }),
  };
  await mergeFields(liteDoc(firestoreLite, 'bands', bandId, 'memberships', userId), fields, signal);
}
