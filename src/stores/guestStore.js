import { createStore } from 'zustand/vanilla';
import { countVotes } from '../domain/guests/polls';
import { createGuestListeners } from '../lib/firebase/guests';

/** A burst of votes or requests renders at most once in this interval. */
const PUBLISH_INTERVAL_MS = 100;
const COLLECTION_NAMES = ['requests', 'polls', 'tips'];

const EMPTY_GUEST_DATA = {
  /** Each collection is oldest first, and null until the server has sent it. */
  requests: null,
  polls: null,
  tips: null,
  /** The `countVotes` result of each poll that `subscribeToVotes` has followed. */
  voteCountsByPollId: {},
  /** A listener has failed and is about to resubscribe. */
  hasListenerError: false,
};

/** The requests, polls and tips of the session `scope` (`{ bandId, sessionId }`). */
export function createGuestStore(firebase, scope) {
  const listeners = createGuestListeners(firebase, scope, () =>
    scheduleUpdate({ hasListenerError: true }),
  );
  let guestData = EMPTY_GUEST_DATA;
  let publishTimer = null;
  let referenceCount = 0;
  let subscriptions = [];

  function publishData() {
    clearTimeout(publishTimer);
    publishTimer = null;
    store.setState(guestData);
  }

  function scheduleUpdate(changes) {
    guestData = { ...guestData, ...changes };
    publishTimer ??= setTimeout(publishData, PUBLISH_INTERVAL_MS);
  }

  function createSnapshotHandler(getChanges) {
    return (documents, { fromCache }) => {
      // A cached snapshot can be empty or partial, which would read as "no requests".
      if (!fromCache) scheduleUpdate({ ...getChanges(documents), hasListenerError: false });
    };
  }

  function subscribeToCollection(collectionName) {
    const handleDocuments = createSnapshotHandler((documents) => ({ [collectionName]: documents }));
    return listeners.subscribeToCollection(collectionName, handleDocuments);
  }

  function subscribeToVotes(pollId) {
    const handleVotes = createSnapshotHandler((votes) => ({
      voteCountsByPollId: { ...guestData.voteCountsByPollId, [pollId]: countVotes(votes) },
    }));
    return listeners.subscribeToVotes(pollId, handleVotes);
  }

  function releaseListeners() {
    referenceCount -= 1;
    if (referenceCount > 0) return;
    subscriptions.forEach((cancelSubscription) => cancelSubscription());
    guestData = EMPTY_GUEST_DATA;
    publishData();
  }

  /** Follows the three collections until every caller has called the returned function. */
  function retainListeners() {
    if (referenceCount === 0) subscriptions = COLLECTION_NAMES.map(subscribeToCollection);
    referenceCount += 1;
    return releaseListeners;
  }

  const store = createStore(() => ({ ...EMPTY_GUEST_DATA, retainListeners, subscribeToVotes }));
  return store;
}
