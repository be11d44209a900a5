import { createStore } from 'zustand/vanilla';
import { displayNameSchema } from '../../functions/shared/bandSchema';
import { MAX_DISPLAY_NAME_LENGTH } from '../../functions/shared/limits';
import {
  createUser,
  reauthenticateUser,
  sendPasswordReset,
  signInUser,
} from '../lib/firebase/auth';
import { withTimeout } from '../lib/firebase/timeout';
import { createAccountLifecycle, LOADING_ACCOUNT } from './accountLifecycle';

/** Who is signed in, and which band they are in. */
export function createAccountStore(context, preferencesStore, scopes) {
  const { firebase, connectionMonitor, callServer, timing } = context;

  const getUser = () => store.getState().user;
  const awaitAuth = (request) =>
    connectionMonitor.watchRequest(withTimeout(request, timing.authTimeoutMs));

  /** Also stores the name if the account is created after `createAccount` has timed out. */
  async function registerUser({ displayName, email, password }) {
    const profilePatch = { displayName: displayNameSchema.parse(displayName) };
    await lifecycle.confirmUser(await createUser(firebase, { email, password }));
    preferencesStore.getState().updateProfile(profilePatch);
  }

  async function enterBand(functionName, input) {
    const user = getUser();
    const { profile, updateProfile } = preferencesStore.getState();
    // The profile has no name if the app was closed just as the account was created.
    const displayName =
      profile.displayName || user.email.split('@')[0].slice(0, MAX_DISPLAY_NAME_LENGTH);
    const { bandId } = await callServer(functionName, { ...input, displayName });
    if (getUser()?.id !== user.id) return;
    updateProfile({ defaultRole: input.instrument });
    await lifecycle.confirmMembership(user.id, bandId);
  }

  const store = createStore((setState) => ({
    ...LOADING_ACCOUNT,

    dismissNotice: () => setState({ notice: null }),

    async signIn(credentials) {
      await lifecycle.confirmUser(await awaitAuth(signInUser(firebase, credentials)));
    },

    createAccount: (fields) => awaitAuth(registerUser(fields)),

    resetPassword: (email, language) => awaitAuth(sendPasswordReset(firebase, email, language)),

    async signOut() {
      if (getUser()) await awaitAuth(lifecycle.endSession(getUser().id));
    },

    deleteAccount: ({ password, isBandDeletionConfirmed = false }) =>
      lifecycle.expectDeparture(async () => {
        const userId = getUser().id;
        await awaitAuth(reauthenticateUser(firebase, password));
        await callServer('deleteAccount', { isBandDeletionConfirmed });
        await lifecycle.endSession(userId);
      }),

    createBand: ({ name, instrument }) => enterBand('createBand', { name, instrument }),

    joinBand: ({ inviteCode, instrument }) => enterBand('joinBand', { inviteCode, instrument }),

    leaveBand: ({ isBandDeletionConfirmed = false } = {}) =>
      lifecycle.expectDeparture(async () => {
        const { user, bandId } = store.getState();
        await callServer('leaveBand', { bandId, isBandDeletionConfirmed });
        await lifecycle.confirmMembership(user.id, null);
      }),
  }));
  const lifecycle = createAccountLifecycle(context, store, scopes);

  return { store, startAccount: lifecycle.startLifecycle };
}
