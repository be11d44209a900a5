import { PROJECT_ID } from '../../dev/emulatorConfig';
// Points the Admin SDK at the emulators.
import '../../dev/seed/adminClients';
import * as cloudFunctions from '../../functions/index';

// The Cloud Functions runtime sets this variable, and `initializeApp()` reads it.
process.env.GCLOUD_PROJECT = PROJECT_ID;

/**
 * Runs the callable `name` in this process, against the Firestore and Auth emulators, because the
 * Functions emulator forks a process per function. `user` is `{ userId, signedInAtMs? }`, or null
 * for a signed-out caller. Returns the result, or rejects with the HttpsError.
 */
export async function invokeCallable(name, data, user) {
  return cloudFunctions[name].run({ data, auth: user ? buildAuth(user) : undefined });
}

function buildAuth({ userId, signedInAtMs = Date.now() }) {
  return { uid: userId, token: { auth_time: Math.floor(signedInAtMs / 1000) } };
}
