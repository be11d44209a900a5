import { FieldValue } from 'firebase-admin/firestore';
import { defineMemberCallable } from '../callables/bandCallables.js';
import { createCallableError } from '../callables/defineCallable.js';
import { getBandReference } from '../callables/references.js';
import { documentIdSchema } from '../shared/documentIdSchema.js';
import { isSessionExpired, isSessionReplaceable } from '../shared/liveSession.js';
import { createGuestToken } from './guestTokens.js';
import { endSession, findActiveSession, getIdleInterval } from './sessions.js';

export const createLiveSession = defineMemberCallable(
  { setlistId: documentIdSchema, replacedSessionId: documentIdSchema.nullish() },
  async (transaction, { bandId, setlistId, replacedSessionId }, { userId }) => {
    const setlistSnapshot = await requireSetlist(transaction, { bandId, setlistId });
    const bandSnapshot = await transaction.get(getBandReference(bandId));
    const activeSnapshot = await findActiveSession(transaction, bandSnapshot);

    if (activeSnapshot) {
      if (isRetryOf(activeSnapshot, { userId, setlistId })) {
        return { sessionId: activeSnapshot.id };
      }
      assertReplacementAllowed(activeSnapshot, replacedSessionId);
      await endSession(transaction, activeSnapshot);
    }
    const sessionId = createSession(transaction, { bandId, setlistSnapshot, leaderId: userId });
    transaction.update(bandSnapshot.ref, { activeSessionId: sessionId });
    return { sessionId };
  },
);

async function requireSetlist(transaction, { bandId, setlistId }) {
  const setlistReference = getBandReference(bandId).collection('setlists').doc(setlistId);
  const setlistSnapshot = await transaction.get(setlistReference);
  if (!setlistSnapshot.exists || setlistSnapshot.get('deletedAt')) {
    const message = `setlistId ${setlistId} is missing or deleted`;
    throw createCallableError('not-found', 'setlistNotFound', message);
  }
  return setlistSnapshot;
}

/** Returns whether the same call created the session, and its reply was lost. */
function isRetryOf(sessionSnapshot, { userId, setlistId }) {
  const session = sessionSnapshot.data();
  return (
    session.state === 'ready' &&
    session.leaderId === userId &&
    session.setlistId === setlistId &&
    !isSessionReplaceable(getIdleInterval(sessionSnapshot))
  );
}

function assertReplacementAllowed(sessionSnapshot, replacedSessionId) {
  const sessionId = sessionSnapshot.id;
  const idleInterval = getIdleInterval(sessionSnapshot);
  const isReplaceable = isSessionReplaceable(idleInterval);
  const isConfirmed = isReplaceable && replacedSessionId === sessionId;
  if (!isConfirmed && !isSessionExpired(idleInterval)) {
    const message = `sessionId ${sessionId} is still active`;
    const details = { sessionId, isReplaceable };
    throw createCallableError('failed-precondition', 'liveSessionActive', message, details);
  }
}

function createSession(transaction, { bandId, setlistSnapshot, leaderId }) {
  const sessionReference = getBandReference(bandId).collection('sessions').doc();
  const sessionId = sessionReference.id;
  const guestToken = createGuestToken(transaction, { bandId, sessionId });
  transaction.create(sessionReference, {
    setlistId: setlistSnapshot.id,
    setlistName: setlistSnapshot.get('name'),
    venue: setlistSnapshot.get('venue'),
    leaderId,
    state: 'ready',
    currentItemId: null,
    currentSongId: null,
    breakStartedAt: null,
    breakDurationMs: 0,
    playedItems: [],
    activePollId: null,
    guestOpen: false,
    guestToken,
    guestOpenedAt: null,
    createdAt: FieldValue.serverTimestamp(),
    startedAt: null,
    endedAt: null,
    version: 1,
    updatedAt: FieldValue.serverTimestamp(),
    lastMutationId: null,
    deadlineAt: null,
  });
  return sessionId;
}
