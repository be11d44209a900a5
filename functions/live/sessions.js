import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { getSessionReference } from '../callables/references.js';
import { isSessionReplaceable } from '../shared/liveSession.js';
import { deleteGuestToken } from './guestTokens.js';

/** Returns the argument of `isSessionReplaceable` and `isSessionExpired`. */
export function getIdleInterval(sessionSnapshot) {
  return { updatedAtMs: sessionSnapshot.get('updatedAt').toMillis(), nowMs: Date.now() };
}

/** Returns the snapshot that the band's activeSessionId names, expired or not, or null. */
export async function findActiveSession(transaction, bandSnapshot) {
  const sessionId = bandSnapshot.get('activeSessionId');
  return sessionId ? transaction.get(getSessionReference(bandSnapshot.id, sessionId)) : null;
}

async function hasTips(transaction, sessionSnapshot) {
  const tips = await transaction.get(sessionSnapshot.ref.collection('tips').limit(1));
  return !tips.empty;
}

/**
 * Ends a session, its guest window and its open poll. An abandoned session ends at its last
 * activity, so that idle hours do not count as playing time. The caller sets activeSessionId.
 * It reads and then writes: call it before the transaction's other writes.
 */
export async function endSession(transaction, sessionSnapshot) {
  const { activePollId, breakDurationMs, breakStartedAt, guestToken, updatedAt, version } =
    sessionSnapshot.data();
  const isAbandoned = isSessionReplaceable(getIdleInterval(sessionSnapshot));
  const endedAt = isAbandoned ? updatedAt : Timestamp.now();
  const runningBreakMs = breakStartedAt ? endedAt.toMillis() - breakStartedAt.toMillis() : 0;
  // The app lists only started sessions, and admins must reach tips that came before the start.
  const startedAt =
    sessionSnapshot.get('startedAt') ??
    ((await hasTips(transaction, sessionSnapshot)) ? endedAt : null);

  transaction.update(sessionSnapshot.ref, {
    state: 'ended',
    startedAt,
    endedAt,
    breakStartedAt: null,
    breakDurationMs: breakDurationMs + runningBreakMs,
    activePollId: null,
    guestOpen: false,
    guestOpenedAt: null,
    guestToken: null,
    version: version + 1,
    updatedAt: FieldValue.serverTimestamp(),
  });
  deleteGuestToken(transaction, guestToken);
  if (activePollId) {
    transaction.update(sessionSnapshot.ref.collection('polls').doc(activePollId), { open: false });
  }
}

/**
 * Makes `successorId` the leader if `userId` leads the band's active session. It keeps updatedAt,
 * so an abandoned session stays abandoned. It reads and then writes: call it after the
 * transaction's other reads and before its other writes.
 */
export async function transferLeadership(transaction, bandSnapshot, { userId, successorId }) {
  const sessionSnapshot = await findActiveSession(transaction, bandSnapshot);
  if (sessionSnapshot?.get('leaderId') === userId) {
    transaction.update(sessionSnapshot.ref, {
      leaderId: successorId,
      version: sessionSnapshot.get('version') + 1,
    });
  }
}
