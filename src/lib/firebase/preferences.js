import { collection, doc } from 'firebase/firestore';
import {
  doc as liteDoc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { readSnapshot } from './snapshots';
import { subscribeToChanges, subscribeToDocument } from './subscriptions';

export function subscribeToProfile({ firestore }, userId, onProfile) {
  return subscribeToDocument(doc(firestore, 'users', userId), onProfile);
}

export function subscribeToSongPreferences({ firestore }, userId, cursorMicros, onChanges) {
  const reference = collection(firestore, 'users', userId, 'songPreferences');
  return subscribeToChanges(reference, cursorMicros, onChanges);
}

async function mergeFields(reference, fields) {
  await setDoc(reference, { ...fields, updatedAt: serverTimestamp() }, { merge: true });
  return readSnapshot(await getDoc(reference));
}

/** Writes the fields of `patch` and resolves with the stored profile. */
export function writeProfile({ firestoreLite }, userId, patch) {
  return mergeFields(liteDoc(firestoreLite, 'users', userId), { ...patch, authId: userId });
}

/** Writes the fields of `patch` and resolves with the stored preferences of `songId`. */
export function writeSongPreferences({ firestoreLite }, userId, songId, patch) {
  return mergeFields(liteDoc(firestoreLite, 'users', userId, 'songPreferences', songId), patch);
}

/** Copies the profile fields that bandmates see, where the patch has them, to the membership. */
export async function writeMembership({ firestoreLite }, { userId, bandId }, profilePatch) {
  const { displayName, defaultRole } = profilePatch;
  if (!displayName && !defaultRole) return;
  await updateDoc(liteDoc(firestoreLite, 'bands', bandId, 'memberships', userId), {
    ...(displayName && { displayName }),
    ...(defaultRole && { instrument: defaultRole }),
  });
}
