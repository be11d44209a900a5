import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { createCallableError } from '../callables/defineCallable.js';

const MAX_FAILURE_COUNT = 10;
const WINDOW_MS = 10 * 60 * 1000;

function getJoinRateLimitReference(userId) {
  return getFirestore().collection('rateLimits').doc(`joinBand_${userId}`);
}

/**
 * Returns `{ failureCount, expiresAt }` for the current window of `userId`, or throws
 * `tooManyAttempts` when it is used up. TTL deletion can lag by a day, so expiry is checked here.
 */
export async function requireJoinQuota(transaction, userId) {
  const rateLimit = (await transaction.get(getJoinRateLimitReference(userId))).data();
  const nowMs = Date.now();
  if (!rateLimit || rateLimit.expiresAt.toMillis() <= nowMs) {
    return { failureCount: 0, expiresAt: Timestamp.fromMillis(nowMs + WINDOW_MS) };
  }
  if (rateLimit.failureCount >= MAX_FAILURE_COUNT) {
    const message = `userId ${userId} sent ${MAX_FAILURE_COUNT} unknown invite codes`;
    const retryAfterSec = Math.ceil((rateLimit.expiresAt.toMillis() - nowMs) / 1000);
    throw createCallableError('resource-exhausted', 'tooManyAttempts', message, { retryAfterSec });
  }
  return rateLimit;
}

export function recordJoinFailure(transaction, userId, { failureCount, expiresAt }) {
  transaction.set(getJoinRateLimitReference(userId), { failureCount: failureCount + 1, expiresAt });
}
