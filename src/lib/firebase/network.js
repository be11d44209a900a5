import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { collectionGroup, getCount, query, where } from 'firebase/firestore/lite';
import { isPermissionError } from './errors';

/** Resolves once Firestore answers. Unlike a document read, a count is never served from a cache. */
export async function probeServer({ auth, firestoreLite }) {
  const memberships = collectionGroup(firestoreLite, 'memberships');
  try {
    await getCount(query(memberships, where('userId', '==', auth.currentUser?.uid ?? null)));
  } catch (error) {
    // The denial that a signed-out user gets is an answer too.
    if (!isPermissionError(error)) throw error;
  }
}

/** Reconnects every listener now instead of after the SDK's backoff, which grows to a minute. */
export async function resetNetwork({ firestore }) {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
