// Requests use Firestore Lite, which never queues a write for later. The listener needs the full SDK.
import * as fullSdk from 'firebase/firestore';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import { z } from 'zod';
import { keySchema } from '../../../functions/shared/keySchema';
import { readSnapshot } from './snapshots';
import { subscribeToQuery } from './subscriptions';

const playedItemSchema = z.object({
  itemId: z.string(),
  songId: z.string(),
  /** The item's key, which stays in force if the item is removed while it plays. */
  key: keySchema.nullable().default(null),
  startedAtMs: z.number(),
});
const playedItemsSchema = z.array(playedItemSchema.nullable().catch(null));

/** The rules cannot check list elements, so invalid entries of `playedItems` are dropped here. */
function parseSession(fields) {
  if (!fields) return null;
  const playedItems = playedItemsSchema.parse(fields.playedItems).filter(Boolean);
  return { ...fields, playedItems };
}

/** Returns the time fields that the rules require when `patch` is written to `session` at `time`. */
function getTimeFields(session, { state = session.state }, time) {
  if (state === session.state) return { updatedAt: time };
  return {
    updatedAt: time,
    breakStartedAt: state === 'break' ? time : null,
    ...(session.state === 'ready' && { startedAt: time }),
  };
}

/** Returns the server operations on the live sessions of `bandId`. */
export function createLiveSessionApi({ firestore, firestoreLite }, bandId) {
  const sessions = collection(firestoreLite, 'bands', bandId, 'sessions');
  const getSetlistReference = (id) => doc(firestoreLite, 'bands', bandId, 'setlists', id);

  return {
    /** Follows the newest session, ended or not. Creating one ends the one before it. */
    subscribeToLatestSession(onSession, onError) {
      const latestQuery = fullSdk.query(
        fullSdk.collection(firestore, sessions.path),
        fullSdk.orderBy('createdAt', 'desc'),
        fullSdk.limit(1),
      );
      const handleSessions = ([session], metadata) => onSession(parseSession(session), metadata);
      return subscribeToQuery(latestQuery, handleSessions, onError);
    },

    async fetchSession(sessionId) {
      return parseSession(readSnapshot(await getDoc(doc(sessions, sessionId))));
    },

    /** Resolves with up to `maxCount` sessions that were started, newest first. */
    async fetchStartedSessions(maxCount) {
      const { docs } = await getDocs(
        query(
          sessions,
          where('startedAt', '!=', null),
          orderBy('startedAt', 'desc'),
          limit(maxCount),
        ),
      );
      return docs.map((snapshot) => parseSession(readSnapshot(snapshot)));
    },

    /**
     * In one transaction, writes the next version of `session` with the fields that
     * `createPatch({ session, transaction, sessionReference, mutationId })` resolves with, unless
     * that is null. The rules refuse it if `session` is outdated, which saves the round trip of a
     * read. Resolves with the resulting session, in which `nowMs` estimates the new times.
     */
    updateSession({ session, mutationId, deadlineMs, nowMs }, createPatch) {
      const sessionReference = doc(sessions, session.id);
      async function writePatch(transaction) {
        const patch = await createPatch({ session, transaction, sessionReference, mutationId });
        if (!patch) return session;
        const fields = { ...patch, version: session.version + 1, lastMutationId: mutationId };
        transaction.update(sessionReference, {
          ...fields,
          ...getTimeFields(session, patch, serverTimestamp()),
          deadlineAt: Timestamp.fromMillis(deadlineMs),
        });
        return { ...session, ...fields, ...getTimeFields(session, patch, nowMs) };
      }
      return runTransaction(firestoreLite, writePatch, { maxAttempts: 1 });
    },

    /** Adds to `transaction` the replacement of a setlist by `getReplacement(setlist)`. */
    async replaceSetlist(transaction, setlistId, getReplacement) {
      const reference = getSetlistReference(setlistId);
      const { id, ...fields } = getReplacement(readSnapshot(await transaction.get(reference)));
      transaction.update(reference, { ...fields, updatedAt: serverTimestamp() });
      return fields;
    },
  };
}
