import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { documentIdSchema } from '../shared/documentIdSchema.js';
import { defineCallable } from './defineCallable.js';
import { assertAdmin, requireMembership } from './guards.js';

/**
 * Defines a callable for the members of a band. Its input is `bandId` and the fields of
 * `inputShape`. `handleCall(transaction, input, membership)` receives the caller's membership.
 */
export function defineMemberCallable(inputShape, handleCall) {
  const inputSchema = z.object({ bandId: documentIdSchema, ...inputShape });
  return defineCallable(inputSchema, ({ input, userId }) =>
    getFirestore().runTransaction(async (transaction) => {
      const membership = await requireMembership(transaction, { bandId: input.bandId, userId });
      return handleCall(transaction, input, membership);
    }),
  );
}

/** Like `defineMemberCallable`, and refuses a member without the admin role. */
export function defineAdminCallable(inputShape, handleCall) {
  return defineMemberCallable(inputShape, (transaction, input, membership) => {
    assertAdmin(membership);
    return handleCall(transaction, input, membership);
  });
}
