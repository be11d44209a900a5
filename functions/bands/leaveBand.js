import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createCallableError, defineCallable } from '../callables/defineCallable.js';
import { requireMembership } from '../callables/guards.js';
import { getBandReference, getMembershipReference } from '../callables/references.js';
import { endSession, findActiveSession, transferLeadership } from '../live/sessions.js';
import { documentIdSchema } from '../shared/documentIdSchema.js';
import { getInviteCodeReference } from './inviteCodes.js';

const CONTENT_COLLECTION_NAMES = ['songs', 'setlists', 'sessions'];

export const leaveOptionsSchema = z.object({ isBandDeletionConfirmed: z.boolean().default(false) });

export const leaveBand = defineCallable(
  leaveOptionsSchema.extend({ bandId: documentIdSchema }),
  ({ input, userId }) => endMembership({ ...input, userId }),
);

/**
 * Removes `userId` from the band, and deletes the band if they are its last member. Throws
 * `lastAdmin` if members would remain without an admin, and `lastMember` if the band's deletion
 * is not confirmed.
 */
export async function endMembership({ bandId, userId, isBandDeletionConfirmed }) {
  const isLastMember = await getFirestore().runTransaction(async (transaction) => {
    await requireMembership(transaction, { bandId, userId });
    const bandSnapshot = await transaction.get(getBandReference(bandId));
    const otherMembers = await listOtherMembers(transaction, { bandId, userId });
    if (otherMembers.length > 0) {
      const successorId = requireRemainingAdmin(otherMembers).userId;
      await transferLeadership(transaction, bandSnapshot, { userId, successorId });
      transaction.delete(getMembershipReference(bandId, userId));
      return false;
    }

    if (!isBandDeletionConfirmed) {
      const message = `The last member of bandId ${bandId} must set isBandDeletionConfirmed`;
      throw createCallableError('failed-precondition', 'lastMember', message);
    }
    await revokeBandAccess(transaction, bandSnapshot);
    return true;
  });
  if (isLastMember) {
    await deleteBand({ bandId, userId });
  }
}

/** Returns the band's other memberships and locks them, so two admins cannot both leave. */
async function listOtherMembers(transaction, { bandId, userId }) {
  const references = await getBandReference(bandId).collection('memberships').listDocuments();
  const snapshots = await transaction.getAll(...references);
  return snapshots
    .filter((snapshot) => snapshot.exists && snapshot.id !== userId)
    .map((snapshot) => snapshot.data());
}

function requireRemainingAdmin(otherMembers) {
  const admin = otherMembers.find(({ role }) => role === 'admin');
  if (!admin) {
    const message = `None of the ${otherMembers.length} remaining members is an admin`;
    throw createCallableError('failed-precondition', 'lastAdmin', message);
  }
  return admin;
}

/** Revokes the invite code and the guest token, so that nobody joins or writes during deletion. */
async function revokeBandAccess(transaction, bandSnapshot) {
  const sessionSnapshot = await findActiveSession(transaction, bandSnapshot);
  if (sessionSnapshot) {
    await endSession(transaction, sessionSnapshot);
    transaction.update(bandSnapshot.ref, { activeSessionId: null });
  }
  transaction.delete(getInviteCodeReference(bandSnapshot.get('inviteCode')));
}

/**
 * A band is too large for one transaction. The membership outlasts the content, so that its user
 * can repeat the call after a failure.
 */
async function deleteBand({ bandId, userId }) {
  const firestore = getFirestore();
  const bandReference = getBandReference(bandId);
  for (const collectionName of CONTENT_COLLECTION_NAMES) {
    await firestore.recursiveDelete(bandReference.collection(collectionName));
  }
  await getMembershipReference(bandId, userId).delete();
  await firestore.recursiveDelete(bandReference);
}
