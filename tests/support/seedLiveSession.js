import { randomBytes, randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';

/**
 * Makes a session the active one of `band`, a `seedBand` result. The session plays the first
 * setlist, is led by the first member, and is "ready" with the guest window closed unless
 * `overrides` says otherwise. Returns `{ sessionId, guestToken }`.
 */
export async function seedLiveSession({ bandId, members, setlists }, overrides = {}) {
  const sessionId = randomUUID();
  const serverTime = FieldValue.serverTimestamp();
  const [setlist] = setlists;
  const { state = 'ready', guestOpen = false } = overrides;
  const session = {
    setlistId: setlist.id,
    setlistName: setlist.name,
    venue: setlist.venue,
    leaderId: members[0].userId,
    state,
    currentItemId: null,
    currentSongId: null,
    breakStartedAt: state === 'break' ? serverTime : null,
    breakDurationMs: 0,
    playedItems: [],
    activePollId: null,
    guestOpen,
    guestToken: randomBytes(16).toString('base64url'),
    guestOpenedAt: guestOpen ? serverTime : null,
    createdAt: serverTime,
    startedAt: state === 'ready' ? null : serverTime,
    endedAt: state === 'ended' ? serverTime : null,
    version: 1,
    updatedAt: serverTime,
    lastMutationId: null,
    deadlineAt: null,
    ...overrides,
  };
  await adminFirestore
    .batch()
    .set(adminFirestore.doc(`bands/${bandId}/sessions/${sessionId}`), session)
    .set(adminFirestore.doc(`guestTokens/${session.guestToken}`), { bandId, sessionId })
    .update(adminFirestore.doc(`bands/${bandId}`), { activeSessionId: sessionId })
    .commit();
  return { sessionId, guestToken: session.guestToken };
}
