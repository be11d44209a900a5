import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createCallableError } from '../callables/defineCallable.js';
import { getMembershipReference, getProfileReference } from '../callables/references.js';
import { displayNameSchema } from '../shared/bandSchema.js';
import { ROLES } from '../shared/roles.js';

/** The membership fields that a new member chooses. */
export const newMemberSchema = z.object({
  instrument: z.enum(ROLES),
  displayName: displayNameSchema,
});

/** Returns the id of the band that `userId` is in, or null. */
export async function findCurrentBandId(userId) {
  const query = getFirestore().collectionGroup('memberships').where('userId', '==', userId);
  const snapshot = await query.get();
  return snapshot.empty ? null : snapshot.docs[0].get('bandId');
}

/**
 * Like `findCurrentBandId`, after locking the user's profile, which `createMembership` writes. So
 * of two parallel calls that would each add a membership, one is retried and finds the other's.
 * Locking one document instead of the query keeps other users' calls from contending.
 */
export async function lockCurrentBandId(transaction, userId) {
  await transaction.get(getProfileReference(userId));
  return findCurrentBandId(userId);
}

/** Creates the membership and copies the member's choices to their profile. */
export function createMembership(transaction, { bandId, userId, role, instrument, displayName }) {
  transaction.create(getMembershipReference(bandId, userId), {
    bandId,
    userId,
    role,
    instrument,
    displayName,
    joinedAt: FieldValue.serverTimestamp(),
  });
  transaction.set(
    getProfileReference(userId),
    {
      authId: userId,
      displayName,
      defaultRole: instrument,
      updatedAt: FieldValue.serverTimestamp(),
    },
    { merge: true },
  );
}

export function createAlreadyInBandError({ bandId, userId }) {
  const message = `userId ${userId} is already a member of bandId ${bandId}`;
  return createCallableError('failed-precondition', 'alreadyInBand', message, { bandId });
}
