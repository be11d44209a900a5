import { createStore } from 'zustand/vanilla';
import { createGuestApi } from '../lib/firebase/guests';
import { startVoteCounter } from './guestVoteCounter';

/** A change renders at once, and the rest of its burst once in each such interval. */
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
  const handleError = () => updateData({ hasReadError: true });
  const api = createGuestApi(firebase, scope, handleError);
  let guestData = EMPTY_GUEST_DATA;
  let throttleTimer = null;
  let referenceCount = 0;
  let subscriptions = [];

  function publishData() {
    const publishedData = guestData;
    throttleTimer = setTimeout(() => {
      throttleTimer = null;
      if (guestData !== publishedData) publishData();
    }, PUBLISH_INTERVAL_MS);
    store.setState(publishedData);
  }

  function updateData(changes) {
    guestData = { ...guestData, ...changes };
    if (throttleTimer === null) publishData();
  }

  function subscribeToCollection(collectionName) {
    return api.subscribeToCollection(collectionName, (documents) =>
      updateData({ [collectionName]: documents, hasReadError: false }),
    );
  }

  function subscribeToVotes(poll) {
    function handleCounts(voteCounts) {
      const voteCountsByPollId = { ...guestData.voteCountsByPollId, [poll.id]: voteCounts };
      updateData({ voteCountsByPollId, hasReadError: false });
    }
    return startVoteCounter(api, poll, { onCounts: handleCounts, onError: handleError });
  }

  function releaseListeners() {
    referenceCount -= 1;
    if (referenceCount > 0) return;
    subscriptions.forEach((cancelSubscription) => cancelSubscription());
    clearTimeout(throttleTimer);
    throttleTimer = null;
    guestData = EMPTY_GUEST_DATA;
    store.setState(guestData);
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
