import { withTimeout } from '../lib/firebase/timeout';
import { DEFAULT_TIMING } from '../lib/sync/timing';

const FETCH_INTERVAL_MS = 1000;
/** A vote that commits after a newer one does not reach the listener. The second fetch finds it. */
const FETCHES_PER_CHANGE = 2;

/**
 * Calls `onCounts(voteCounts)` with the votes per option of `poll`, now and after new votes. The
 * server counts them, so the device's work does not grow with their number. After a failed fetch
 * it calls `onError` and retries. Returns the function that stops it.
 */
export function startVoteCounter(api, poll, { onCounts, onError }) {
  let dueFetchCount = 0;
  let isRunning = false;
  let isStopped = false;
  let timer;

  async function fetchCounts() {
    try {
      const request = api.fetchVoteCounts(poll);
      const voteCounts = await withTimeout(request, DEFAULT_TIMING.requestTimeoutMs);
      if (!isStopped) onCounts(voteCounts);
      dueFetchCount -= 1;
    } catch {
      if (!isStopped) onError();
    }
    isRunning = dueFetchCount > 0 && !isStopped;
    if (isRunning) timer = setTimeout(fetchCounts, FETCH_INTERVAL_MS);
  }

  const cancelSubscription = api.subscribeToNewestVote(poll.id, () => {
    dueFetchCount = FETCHES_PER_CHANGE;
    if (isRunning) return;
    isRunning = true;
    fetchCounts();
  });

  return () => {
    isStopped = true;
    clearTimeout(timer);
    cancelSubscription();
  };
}
