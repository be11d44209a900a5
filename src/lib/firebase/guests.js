// The writes join the leader's Firestore Lite transaction. The listeners need the full SDK.
import { collection, orderBy, query } from 'firebase/firestore';
import { doc, serverTimestamp } from 'firebase/firestore/lite';
import { subscribeToQuery } from './subscriptions';

/** Returns the listeners of one session's guest data. Each calls `onError` and resubscribes. */
export function createGuestListeners({ firestore }, { bandId, sessionId }, onError) {
  const getCollection = (...segments) =>
    collection(firestore, 'bands', bandId, 'sessions', sessionId, ...segments);

  return {
    /** Follows "requests", "polls" or "tips", oldest first. */
    subscribeToCollection(collectionName, onDocuments) {
      const orderedQuery = query(getCollection(collectionName), orderBy('createdAt'));
      return subscribeToQuery(orderedQuery, onDocuments, onError);
    },

    subscribeToVotes: (pollId, onVotes) =>
      subscribeToQuery(getCollection('polls', pollId, 'votes'), onVotes, onError),
  };
}

export function writeRequestState({ transaction, sessionReference }, requestId, state) {
  transaction.update(doc(sessionReference, 'requests', requestId), { state });
}

export function writeNewPoll({ transaction, sessionReference }, pollId, { question, options }) {
  transaction.set(doc(sessionReference, 'polls', pollId), {
    sessionId: sessionReference.id,
    question,
    options,
    open: true,
    createdAt: serverTimestamp(),
  });
}

export function writeClosedPoll({ transaction, sessionReference }, pollId) {
  transaction.update(doc(sessionReference, 'polls', pollId), { open: false });
}
