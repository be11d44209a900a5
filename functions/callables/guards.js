import { z } from 'zod';
import { createCallableError } from './defineCallable.js';
import { getMembershipReference } from './references.js';

/** One path segment, so that an id cannot address a document in another collection. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/**
 * Returns the membership of `userId` in `bandId`, or throws `notMember`. The read is part of
 * `transaction`, so the membership still holds when the transaction commits.
 */
export async function requireMembership(transaction, { bandId, userId }) {
  const snapshot = await transaction.get(getMembershipReference(bandId, userId));
  if (!snapshot.exists) {
    const message = `userId ${userId} is not a member of bandId ${bandId}`;
    throw createCallableError('permission-denied', 'notMember', message);
  }
  return snapshot.data();
}

/** Like `requireMembership`, and throws `notAdmin` for a member without the admin role. */
export async function requireAdmin(transaction, { bandId, userId }) {
  const membership = await requireMembership(transaction, { bandId, userId });
  if (membership.role !== 'admin') {
    const message = `userId ${userId} is not an admin of bandId ${bandId}`;
    throw createCallableError('permission-denied', 'notAdmin', message);
  }
  return membership;
}
