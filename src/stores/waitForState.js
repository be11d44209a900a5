import { withTimeout } from '../lib/firebase/timeout';

/** Resolves once `isExpected(state)` holds for `store`, or rejects with the reason "timeout". */
export async function waitForState(store, isExpected, timeoutMs) {
  if (isExpected(store.getState())) return;
  let cancelSubscription;
  const change = new Promise((resolve) => {
    cancelSubscription = store.subscribe((state) => {
      if (isExpected(state)) resolve();
    });
  });
  await withTimeout(change, timeoutMs).finally(cancelSubscription);
}
