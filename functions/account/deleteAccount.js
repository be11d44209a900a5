import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { endMembership, leaveOptionsSchema } from '../bands/leaveBand.js';
import { findCurrentBandId } from '../bands/memberships.js';
import { createCallableError, defineCallable } from '../callables/defineCallable.js';
import { getProfileReference } from '../callables/references.js';

const MAX_SIGN_IN_AGE_SEC = 5 * 60;

// The Auth user is deleted last, so that they can repeat the call after a failure in any step.
export const deleteAccount = defineCallable(leaveOptionsSchema, async ({ input, userId, auth }) => {
  assertRecentSignIn(auth.token.auth_time);
  const bandId = await findCurrentBandId(userId);
  if (bandId) {
    await endMembership({ ...input, bandId, userId });
  }
  await getFirestore().recursiveDelete(getProfileReference(userId));
  await deleteAuthUser(userId);
});

function assertRecentSignIn(authTimeSec) {
  const isRecent = Date.now() / 1000 - authTimeSec <= MAX_SIGN_IN_AGE_SEC;
  if (!isRecent) {
    const message = `auth_time ${authTimeSec} is more than ${MAX_SIGN_IN_AGE_SEC} s old`;
    throw createCallableError('failed-precondition', 'recentSignInRequired', message);
  }
}

async function deleteAuthUser(userId) {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    // A call that is repeated after a lost reply finds the user already deleted.
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}
