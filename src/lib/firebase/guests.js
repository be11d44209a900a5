// Counts and the leader's transaction use Firestore Lite. The listeners need the full SDK.
import * as fullSdk from 'firebase/firestore';
import { collection, doc, getCount, query, serverTimestamp, where } from 'firebase/firestore/lite';
import { subscribeToQuery } from './subscriptions';

/** Returns the reads of one session's guest data. A failed listener calls `onError` and resumes. */
export function createGuestApi({ firestore, firestoreLite }, { bandId, sessionId }, onError) {
  const sessionPath = `bands/${bandId}/sessions/${sessionId}`;
  const getVotesPath = (pollId) => `${sessionPath}/polls/${pollId}/votes`;

  function subscribeToPath(path, constraints, onDocuments) {
    const pathQuery = fullSdk.query(fullSdk.collection(firestore, path), ...constraints);
    function handleDocuments(documents, { fromCache }) {
      // A cached snapshot can be empty or partial, which would read as "no requests".
      if (!fromCache) onDocuments(documents);
    }
    return subscribeToQuery(pathQuery, handleDocuments, onError);
  }

  async function fetchVoteCount(pollId, optionIndex) {
    const votes = collection(firestoreLite, getVotesPath(pollId));
    const snapshot = await getCount(query(votes, where('optionIndex', '==', optionIndex)));
    return snapshot.data().count;
  }

  return {
    /** Follows "requests", "polls" or "tips", oldest first. */
    subscribeToCollection(collectionName, onDocuments) {
      const constraints = [fullSdk.orderBy('createdAt')];
      return subscribeToPath(`${sessionPath}/${collectionName}`, constraints, onDocuments);
    },

    subscribeToNewestVote(pollId, onChange) {
      const constraints = [fullSdk.orderBy('createdAt', 'desc'), fullSdk.limit(1)];
      return subscribeToPath(getVotesPath(pollId), constraints, onChange);
    },

    fetchVoteCounts: ({ id, options }) =>
      Promise.all(options.map((_, optionIndex) => fetchVoteCount(id, optionIndex))),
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
