import { defineAdminCallable } from '../callables/bandCallables.js';
import { createCallableError } from '../callables/defineCallable.js';
import { getBandReference, getMembershipReference } from '../callables/references.js';
import { transferLeadership } from '../live/sessions.js';
import { bandNameSchema } from '../shared/bandSchema.js';
import { documentIdSchema } from '../shared/documentIdSchema.js';
import { findUnusedInviteCode, rotateInviteCode } from './inviteCodes.js';

export const renameBand = defineAdminCallable(
  { name: bandNameSchema },
  (transaction, { bandId, name }) => {
    transaction.update(getBandReference(bandId), { name });
  },
);

export const replaceInviteCode = defineAdminCallable({}, async (transaction, { bandId }) => {
  const bandSnapshot = await transaction.get(getBandReference(bandId));
  const inviteCode = await findUnusedInviteCode(transaction);
  rotateInviteCode(transaction, bandSnapshot, inviteCode);
});

export const promoteMember = defineAdminCallable(
  { userId: documentIdSchema },
  async (transaction, { bandId, userId }) => {
    const memberSnapshot = await requireTargetMember(transaction, { bandId, userId });
    transaction.update(memberSnapshot.ref, { role: 'admin' });
  },
);

export const removeMember = defineAdminCallable(
  { userId: documentIdSchema },
  async (transaction, { bandId, userId }, { userId: adminId }) => {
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
  },
);

async function requireTargetMember(transaction, { bandId, userId }) {
  const memberSnapshot = await transaction.get(getMembershipReference(bandId, userId));
  if (!memberSnapshot.exists) {
    const message = `bandId ${bandId} has no member with userId ${userId}`;
    throw createCallableError('not-found', 'memberNotFound', message);
  }
  return memberSnapshot;
}
