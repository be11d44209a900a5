import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createCallableError, defineCallable } from '../callables/defineCallable.js';
import { documentIdSchema, requireAdmin } from '../callables/guards.js';
import { getBandReference, getMembershipReference } from '../callables/references.js';
import { transferLeadership } from '../live/sessions.js';
import { bandNameSchema } from '../shared/bandSchema.js';
import { findUnusedInviteCode, rotateInviteCode } from './inviteCodes.js';

const bandInputSchema = z.object({ bandId: documentIdSchema });
const memberInputSchema = bandInputSchema.extend({ userId: documentIdSchema });

export const renameBand = defineCallable(
  bandInputSchema.extend({ name: bandNameSchema }),
  ({ input: { bandId, name }, userId }) =>
    getFirestore().runTransaction(async (transaction) => {
      await requireAdmin(transaction, { bandId, userId });
      transaction.update(getBandReference(bandId), { name });
    }),
);

export const replaceInviteCode = defineCallable(bandInputSchema, ({ input: { bandId }, userId }) =>
  getFirestore().runTransaction(async (transaction) => {
    await requireAdmin(transaction, { bandId, userId });
    const bandSnapshot = await transaction.get(getBandReference(bandId));
    const inviteCode = await findUnusedInviteCode(transaction);
    rotateInviteCode(transaction, bandSnapshot, inviteCode);
  }),
);

export const promoteMember = defineCallable(
  memberInputSchema,
  ({ input: { bandId, userId }, userId: adminId }) =>
    getFirestore().runTransaction(async (transaction) => {
      await requireAdmin(transaction, { bandId, userId: adminId });
      const memberSnapshot = await requireTargetMember(transaction, { bandId, userId });
      transaction.update(memberSnapshot.ref, { role: 'admin' });
    }),
);

export const removeMember = defineCallable(
  memberInputSchema,
  ({ input: { bandId, userId }, userId: adminId }) =>
    getFirestore().runTransaction(async (transaction) => {
      await requireAdmin(transaction, { bandId, userId: adminId });
      if (userId === adminId) {
        const message = `userId ${userId} is the caller, who must call leaveBand`;
        throw createCallableError('failed-precondition', 'cannotRemoveSelf', message);
      }
      const memberSnapshot = await requireTargetMember(transaction, { bandId, userId });
      const bandSnapshot = await transaction.get(getBandReference(bandId));
      const inviteCode = await findUnusedInviteCode(transaction);

      await transferLeadership(transaction, bandSnapshot, { userId, successorId: adminId });
      transaction.delete(memberSnapshot.ref);
      // The removed member knows the current code and could rejoin with it.
      rotateInviteCode(transaction, bandSnapshot, inviteCode);
    }),
);

async function requireTargetMember(transaction, { bandId, userId }) {
  const memberSnapshot = await transaction.get(getMembershipReference(bandId, userId));
  if (!memberSnapshot.exists) {
    const message = `bandId ${bandId} has no member with userId ${userId}`;
    throw createCallableError('not-found', 'memberNotFound', message);
  }
  return memberSnapshot;
}
