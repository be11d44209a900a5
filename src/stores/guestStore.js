import { createStore } from 'zustand/vanilla';
import { createGuestApi } from '../lib/firebase/guests';
import { startVoteCounter } from './guestVoteCounter';

/** A burst of requests or tips renders at most once in this interval. */
const PUBLISH_INTERVAL_MS = 100;
const COLLECTION_NAMES = ['requests', 'polls', 'tips'];

const EMPTY_GUEST_DATA = {
  /** Each collection is oldest first, and null until the server has sent it. */
  requests: null,
  polls: null,
  tips: null,
  /** The votes per option of each poll that `subscribeToVotes` has followed. */
  voteCountsByPollId: {},
  /** A read has failed and is being retried. */
  hasReadError: false,
};

/** The requests, polls and tips of the session `scope` (`{ bandId, sessionId }`). */
export function createGuestStore(firebase, scope) {
  const handleError = () => scheduleUpdate({ hasReadError: true });
  const api = createGuestApi(firebase, scope, handleError);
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

  function subscribeToCollection(collectionName) {
    return api.subscribeToCollection(collectionName, (documents) =>
      scheduleUpdate({ [collectionName]: documents, hasReadError: false }),
    );
  }

  function subscribeToVotes(poll) {
    function handleCounts(voteCounts) {
      const voteCountsByPollId = { ...guestData.voteCountsByPollId, [poll.id]: voteCounts };
      scheduleUpdate({ voteCountsByPollId, hasReadError: false });
    }
    return startVoteCounter(api, poll, { onCounts: handleCounts, onError: handleError });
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
