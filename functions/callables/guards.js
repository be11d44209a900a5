import { createCallableError } from './defineCallable.js';
import { getMembershipReference } from './references.js';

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

export function assertAdmin({ bandId, userId, role }) {
  if (role !== 'admin') {
    const message = `userId ${userId} is not an admin of bandId ${bandId}`;
    throw createCallableError('permission-denied', 'notAdmin', message);
  }
}
