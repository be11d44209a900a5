import { createCallableError } from '../callables/defineCallable.js';
import { getSessionReference } from '../callables/references.js';
import { isSessionExpired } from '../shared/liveSession.js';
import { getIdleInterval } from './sessions.js';

/** Returns the session's snapshot, or throws `sessionNotFound`. */
export async function requireSession(transaction, { bandId, sessionId }) {
  const sessionSnapshot = await transaction.get(getSessionReference(bandId, sessionId));
  if (!sessionSnapshot.exists) {
    const message = `bandId ${bandId} has no sessionId ${sessionId}`;
    throw createCallableError('not-found', 'sessionNotFound', message);
  }
  return sessionSnapshot;
}

export function assertSessionActive(sessionSnapshot) {
  const isEnded = sessionSnapshot.get('state') === 'ended';
  if (isEnded || isSessionExpired(getIdleInterval(sessionSnapshot))) {
    const message = `sessionId ${sessionSnapshot.id} has ended or expired`;
    throw createCallableError('failed-precondition', 'sessionEnded', message);
  }
}

export function assertLeaderOrAdmin(sessionSnapshot, { userId, role }) {
  if (role !== 'admin' && sessionSnapshot.get('leaderId') !== userId) {
    const message = `userId ${userId} is neither an admin nor the leader of sessionId ${sessionSnapshot.id}`;
    throw createCallableError('permission-denied', 'notLeader', message);
  }
}
