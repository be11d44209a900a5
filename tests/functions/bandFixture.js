import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { Timestamp } from 'firebase-admin/firestore';
import { adminAuth, adminFirestore } from '../../dev/seed/adminClients';
import { seedBand } from '../../dev/seed/seedDocuments';
import { buildSetlist, buildSong } from '../support/builders';
import { seedLiveSession } from '../support/seedLiveSession';

export const NEW_MEMBER_FIELDS = { instrument: 'bass', displayName: 'Bassist' };

/**
 * Makes a test file seed its users without Auth accounts, the slowest part of a band. The callers
 * of `invokeCallable` never sign in.
 */
export function stubAuthAccounts() {
  jest.spyOn(adminAuth, 'createUser').mockImplementation(async () => ({ uid: randomUUID() }));
}

/**
 * Seeds a band with a song, a setlist and `memberCount` users: `admin`, then the plain members
 * `leader` and `member`.
 */
export async function seedTestBand({ memberCount = 3 } = {}) {
  const songs = [buildSong()];
  const setlist = buildSetlist({ songs });
  const band = await seedBand({ members: Array(memberCount).fill({}), songs, setlists: [setlist] });
  const [admin, leader, member] = band.members;
  return {
    ...band,
    admin,
    leader,
    member,
    setlistId: setlist.id,
    bandPath: `bands/${band.bandId}`,
  };
}

/** Seeds a test band whose `leader` leads a playing session with `sessionFields`. */
export async function seedLiveBand(sessionFields = {}) {
  const band = await seedTestBand();
  const session = await seedLiveSession(band, {
    leaderId: band.leader.userId,
    state: 'playing',
    ...sessionFields,
  });
  return { ...band, ...session, sessionPath: `${band.bandPath}/sessions/${session.sessionId}` };
}

export function seedJoinFailures(
  { userId },
  failureCount,
  expiresAt = dayjs().add(1, 'hour').toDate(),
) {
  return adminFirestore.doc(`rateLimits/joinBand_${userId}`).set({ failureCount, expiresAt });
}

/** Returns the data of the document at `path`, or null if it does not exist. */
export async function readDocument(path) {
  return (await adminFirestore.doc(path).get()).data() ?? null;
}

export async function readCollection(path) {
  return (await adminFirestore.collection(path).get()).docs.map((snapshot) => snapshot.data());
}

/** Returns "ok" if `call` resolves, and the reason of its error otherwise. */
export function getOutcome(call) {
  return call.then(
    () => 'ok',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}

/** @example getPastTimestamp(30, 'minutes') */
export function getPastTimestamp(amount, unit) {
  return Timestamp.fromDate(dayjs().subtract(amount, unit).toDate());
}
