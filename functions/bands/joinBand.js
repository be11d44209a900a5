import { getFirestore } from 'firebase-admin/firestore';
import { createCallableError, defineCallable } from '../callables/defineCallable.js';
import { inviteCodeSchema } from '../shared/bandSchema.js';
import { getInviteCodeReference } from './inviteCodes.js';
import { recordJoinFailure, requireJoinQuota } from './joinRateLimit.js';
import {
  createAlreadyInBandError,
  createMembership,
  lockCurrentBandId,
  newMemberSchema,
} from './memberships.js';

export const joinBand = defineCallable(
  newMemberSchema.extend({ inviteCode: inviteCodeSchema }),
  async ({ input, userId }) => {
    const bandId = await getFirestore().runTransaction((transaction) =>
      redeemInviteCode(transaction, { ...input, userId }),
    );
    // Thrown inside the transaction, this error would roll back the recorded failure.
    if (!bandId) {
      const message = `No band has inviteCode ${input.inviteCode}`;
      throw createCallableError('not-found', 'inviteCodeNotFound', message);
    }
    return { bandId };
  },
);

/** Returns the id of the joined band, or null if no band has `inviteCode`. */
async function redeemInviteCode(transaction, { inviteCode, userId, instrument, displayName }) {
  const rateLimit = await requireJoinQuota(transaction, userId);
  const inviteCodeSnapshot = await transaction.get(getInviteCodeReference(inviteCode));
  if (!inviteCodeSnapshot.exists) {
    recordJoinFailure(transaction, userId, rateLimit);
    return null;
  }

  const bandId = inviteCodeSnapshot.get('bandId');
  const currentBandId = await lockCurrentBandId(transaction, userId);
  if (!currentBandId) {
    createMembership(transaction, { bandId, userId, role: 'member', instrument, displayName });
  } else if (currentBandId !== bandId) {
    throw createAlreadyInBandError({ bandId: currentBandId, userId });
  }
  return bandId;
}
