import { createHash } from 'node:crypto';
import { FieldValue, getFirestore, GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { GuestError } from './guestError.js';

const RATE_WINDOW_MS = 10 * 60 * 1000;
const MAX_COMMIT_ATTEMPT_COUNT = 10;
const WRITE_CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/** Returns a SHA-256 digest of `clientId` that is unrelated to its digest in another `scope`. */
export function hashClientId(scope, clientId) {
  return createHash('sha256').update(`${scope}:${clientId}`).digest('hex');
}

export async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

/** Throws if `query` matches `maxCount` documents. Parallel calls can overshoot the limit. */
export async function assertCapacity(query, maxCount) {
  if ((await countDocuments(query.limit(maxCount))) >= maxCount) {
    throw new GuestError('capacityReached');
  }
}

function getRateLimitReference({ deviceHash }, quota) {
  return getFirestore().doc(`rateLimits/${quota.collectionName}_${deviceHash}`);
}

function getRateUsage(rateLimitSnapshot, quota, nowMs) {
  const writeTimesMs = (rateLimitSnapshot.get('writeTimesMs') ?? []).filter(
    (writeTimeMs) => writeTimeMs > nowMs - RATE_WINDOW_MS,
  );
  const isExhausted = writeTimesMs.length >= quota.maxCountPerDevice;
  const retryAfterMs = isExhausted ? writeTimesMs[0] + RATE_WINDOW_MS - nowMs : 0;
  return { writeTimesMs, retryAfterSec: Math.ceil(retryAfterMs / 1000) };
}

/** Returns the seconds until `guest` may write under `quota` again, or 0 if it may now. */
export async function getRetryAfterSec(guest, quota) {
  const rateLimitSnapshot = await getRateLimitReference(guest, quota).get();
  return getRateUsage(rateLimitSnapshot, quota, Date.now()).retryAfterSec;
}

async function commitWithinQuota({ guest, quota, reference, fields }) {
  const firestore = getFirestore();
  const { session, sessionReference, deviceHash } = guest;
  const rateLimitReference = getRateLimitReference(guest, quota);
  const [snapshot, rateLimitSnapshot] = await firestore.getAll(reference, rateLimitReference);
  if (snapshot.exists) {
    return;
  }
  const nowMs = Date.now();
  const { writeTimesMs, retryAfterSec } = getRateUsage(rateLimitSnapshot, quota, nowMs);
  if (retryAfterSec > 0) {
    throw new GuestError('rateLimited', { retryAfterSec });
  }
  await assertCapacity(
    reference.parent.where('createdAt', '>=', session.guestOpenedAt),
    quota.maxCountPerOpening,
  );

  const rateLimit = {
    writeTimesMs: [...writeTimesMs, nowMs],
    expiresAt: Timestamp.fromMillis(nowMs + RATE_WINDOW_MS),
  };
  const batch = firestore.batch();
  if (rateLimitSnapshot.exists) {
    batch.update(rateLimitReference, rateLimit, { lastUpdateTime: rateLimitSnapshot.updateTime });
  } else {
    batch.create(rateLimitReference, rateLimit);
  }
  const createdAt = FieldValue.serverTimestamp();
  batch.create(reference, { ...fields, sessionId: sessionReference.id, deviceHash, createdAt });
  await batch.commit();
}

/**
 * Creates the document `documentId` with `fields` in the session's `quota.collectionName`, unless
 * it exists. Throws a GuestError beyond `quota.maxCountPerDevice` documents in RATE_WINDOW_MS or
 * `quota.maxCountPerOpening` since the guest window opened.
 *
 * The rate-limit document's precondition lets one of a device's parallel calls commit at a time;
 * the others read it again.
 */
export async function createWithinQuota({ guest, quota, documentId, fields }) {
  const reference = guest.sessionReference.collection(quota.collectionName).doc(documentId);
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await commitWithinQuota({ guest, quota, reference, fields });
    } catch (error) {
      if (!WRITE_CONFLICT_CODES.includes(error.code) || attemptCount === MAX_COMMIT_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

/** Returns the documents that `guest` created under `quota`, newest first, each with its id. */
export async function listDeviceDocuments({ sessionReference, deviceHash }, quota) {
  const { docs } = await sessionReference
    .collection(quota.collectionName)
    .where('deviceHash', '==', deviceHash)
    .get();
  // Sorting in the query would need a composite index.
  return docs
    .map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }))
    .sort((first, second) => second.createdAt.toMillis() - first.createdAt.toMillis());
}
