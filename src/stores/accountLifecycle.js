import pLimit from 'p-limit';
import { signOutUser, subscribeToUser } from '../lib/firebase/auth';
import { subscribeToBandId } from '../lib/firebase/bands';
import {
  DEVICE_TABLES,
  getBandPrefix,
  getBandsPrefix,
  getUserPrefix,
} from '../lib/sync/storedFormats';

export const LOADING_ACCOUNT = { status: 'loading', user: null, bandId: null, notice: null };
const SIGNED_OUT_ACCOUNT = { ...LOADING_ACCOUNT, status: 'signedOut' };

/**
 * Moves the account `store` between its statuses, following device storage, Firebase Auth and the
 * user's membership. `scopes` loads the data of the device, a user and a band into the other stores.
 */
export function createAccountLifecycle({ firebase, database, connectionMonitor }, store, scopes) {
  const runTransition = pLimit(1);
  let closeUser = null;
  let closeBand = null;
  let stopAuthListener = null;
  let stopMembershipListener = null;
  let isSigningOut = false;
  let isDepartureExpected = false;

  const getBandId = () => store.getState().bandId;

  function publishAccount(patch) {
    const { user, bandId } = { ...store.getState(), ...patch };
    database.bufferSingleRecord(DEVICE_TABLES.account, user && { user, bandId });
    store.setState(patch);
  }

  function closeScopes() {
    stopMembershipListener?.();
    closeBand?.();
    closeUser?.();
    stopMembershipListener = null;
    closeBand = null;
    closeUser = null;
  }

  /** Applies the server's answer that `userId` is in `bandId`, or with null in no band. */
  async function applyMembership(userId, bandId) {
    const previous = store.getState();
    if (previous.user?.id !== userId) return;
    if (bandId !== previous.bandId) {
      closeBand?.();
      closeBand = bandId && scopes.openBand({ userId, bandId });
      const isRemoved = bandId === null && !isDepartureExpected;
      const notice = isRemoved ? 'removedFromBand' : null;
      publishAccount({ status: bandId ? 'ready' : 'noBand', bandId, notice });
    } else if (previous.status === 'checkingMembership') {
      publishAccount({ status: 'noBand' });
    }
    const keptPrefix = bandId && getBandPrefix({ userId, bandId });
    // Every launch confirms the membership, which repeats a removal that failed.
    await Promise.allSettled([database.clearPrefix(getBandsPrefix(userId), keptPrefix)]);
  }

  function watchMembership(userId) {
    stopMembershipListener?.();
    stopMembershipListener = subscribeToBandId(firebase, userId, (bandId, { fromCache }) => {
      if (fromCache) connectionMonitor.checkConnection();
      else runTransition(() => applyMembership(userId, bandId));
    });
  }

  async function enterUser(user, bandId = null) {
    if (store.getState().user?.id === user.id) return;
    closeScopes();
    closeUser = await scopes.openUser({ userId: user.id, getBandId });
    closeBand = bandId && scopes.openBand({ userId: user.id, bandId });
    publishAccount({ status: bandId ? 'ready' : 'checkingMembership', user, bandId, notice: null });
    watchMembership(user.id);
  }

  /** Keeps the user's data, so that unsent edits are sent after the next sign-in. */
  function expireSession() {
    if (!store.getState().user) return;
    closeScopes();
    publishAccount({ ...SIGNED_OUT_ACCOUNT, notice: 'sessionExpired' });
  }

  async function restoreAccount() {
    const [account] = await Promise.all([
      database.readRecord(DEVICE_TABLES.account),
      scopes.loadDevice(),
    ]);
    if (account) await enterUser(account.user, account.bandId);
    else store.setState(SIGNED_OUT_ACCOUNT);
    stopAuthListener = subscribeToUser(firebase, (user) => {
      if (!isSigningOut) runTransition(() => applyAuthUser(user));
    });
  }

  async function applyAuthUser(user) {
    if (!stopAuthListener) return;
    if (user) await enterUser(user);
    else expireSession();
  }

  function stopLifecycle() {
    stopAuthListener?.();
    stopAuthListener = null;
    closeScopes();
    store.setState(LOADING_ACCOUNT);
  }

  return {
    startLifecycle() {
      runTransition(restoreAccount);
      return () => runTransition(stopLifecycle);
    },

    confirmUser: (user) => runTransition(() => applyAuthUser(user)),

    /** Applies a callable's answer. A new listener cannot deliver an answer from before it. */
    confirmMembership: (userId, bandId) =>
      runTransition(async () => {
        if (store.getState().user?.id === userId) watchMembership(userId);
        await applyMembership(userId, bandId);
      }),

    /** Runs `leaveBand`, during which the end of the membership is not reported as a removal. */
    async expectDeparture(leaveBand) {
      isDepartureExpected = true;
      try {
        await leaveBand();
      } finally {
        isDepartureExpected = false;
      }
    },

    /** Signs out and removes the data of `userId`. The status changes without waiting for Auth. */
    async endSession(userId) {
      isSigningOut = true;
      const clearing = runTransition(() => {
        closeScopes();
        publishAccount(SIGNED_OUT_ACCOUNT);
        return database.clearPrefix(getUserPrefix(userId));
      });
      const signingOut = signOutUser(firebase).finally(() => {
        isSigningOut = false;
      });
      await Promise.all([clearing, signingOut]);
    },
  };
}
