import { randomInt, randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { INVITE_CODE_ALPHABET } from '../../functions/shared/bandSchema';
import { INVITE_CODE_LENGTH } from '../../functions/shared/limits';
import { TEST_PASSWORD } from '../testLogins';
import { adminAuth, adminFirestore } from './adminClients';

/** Creates an Auth user and their profile. Returns `{ userId, email, password, displayName, instrument }`. */
export async function seedUser({
  email = `player-${randomUUID().slice(-12)}@tutti.test`,
  displayName = 'Guitarist',
  instrument = 'guitar',
  profile = {},
} = {}) {
  const { uid } = await adminAuth.createUser({ email, password: TEST_PASSWORD, displayName });
  await adminFirestore.doc(`users/${uid}`).set({
    authId: uid,
    displayName,
    language: null,
    defaultRole: instrument,
    spelling: 'auto',
    theme: 'dark',
    updatedAt: FieldValue.serverTimestamp(),
    ...profile,
  });
  return { userId: uid, email, password: TEST_PASSWORD, displayName, instrument };
}

/**
 * Creates a band with its users and library. `members` holds `seedUser` options, and the first
 * member is the admin. Returns `{ bandId, inviteCode, members, songs, setlists }`.
 */
export async function seedBand({
  name = 'Sample Band',
  members = [{}],
  songs = [],
  setlists = [],
  bandFields = {},
} = {}) {
  const users = await Promise.all(members.map((member) => seedUser(member)));
  const bandId = randomUUID();
  const inviteCode = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  const bandReference = adminFirestore.doc(`bands/${bandId}`);
  const serverTime = FieldValue.serverTimestamp();
  const adminId = users[0].userId;
  const batch = adminFirestore.batch();

  batch.set(bandReference, {
    name,
    inviteCode,
    createdBy: adminId,
    createdAt: serverTime,
    tipsEnabled: false,
    tipSettings: null,
    activeSessionId: null,
    ...bandFields,
  });
  batch.set(adminFirestore.doc(`inviteCodes/${inviteCode}`), { bandId });
  for (const { userId, displayName, instrument } of users) {
    const role = userId === adminId ? 'admin' : 'member';
    const membership = { bandId, userId, role, instrument, displayName, joinedAt: serverTime };
    batch.set(bandReference.collection('memberships').doc(userId), membership);
  }
  const syncFields = {
    bandId,
    version: 1,
    updatedAt: serverTime,
    updatedBy: adminId,
    recentMutationIds: [],
    deletedAt: null,
  };
  for (const [collectionName, documents] of Object.entries({ songs, setlists })) {
    for (const { id, ...content } of documents) {
      batch.set(bandReference.collection(collectionName).doc(id), { ...syncFields, ...content });
    }
  }
  await batch.commit();
  return { bandId, inviteCode, members: users, songs, setlists };
}
