import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createCallableError } from '../callables/defineCallable.js';
import { getMembershipReference } from '../callables/references.js';
import { displayNameSchema } from '../shared/bandSchema.js';
import { ROLES } from '../shared/roles.js';

/** The membership fields that a new member chooses. */
export const newMemberSchema = z.object({
  instrument: z.enum(ROLES),
  displayName: displayNameSchema,
});

/**
 * Returns the id of the band that `userId` is in, or null. Transactions are serializable, so of
 * two parallel calls that would each add a membership, the second sees the first one's.
 */
export async function findCurrentBandId(transaction, userId) {
  const query = getFirestore().collectionGroup('memberships').where('userId', '==', userId);
  const snapshot = await transaction.get(query);
  return snapshot.empty ? null : snapshot.docs[0].get('bandId');
}

export function createMembership(transaction, { bandId, userId, role, instrument, displayName }) {
  transaction.create(getMembershipReference(bandId, userId), {
    bandId,
    userId,
    role,
    instrument,
    displayName,
    joinedAt: FieldValue.serverTimestamp(),
  });
}

export function createAlreadyInBandError({ bandId, userId }) {
  const message = `userId ${userId} is already a member of bandId ${bandId}`;
  return createCallableError('failed-precondition', 'alreadyInBand', message, { bandId });
}
