import { isSessionExpired } from '../../functions/shared/liveSession';
import { getBandTables } from '../lib/sync/storedFormats';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/**
 * Loads the band's newest session from the device and follows it on the server. Calls
 * `onSessions({ latestSession, liveSession })` and `onListening(isListening)`.
 */
export function startLiveSessionMirror(context, { api, scope, onSessions, onListening }) {
  const { database, connectionStore } = context;
  const table = getBandTables(scope).latestSession;
  let latestSession = null;
  let isStopped = false;
  let cancelSubscription;
  let expiryTimer;

  function publishSessions() {
    const nowMs = connectionStore.getState().getServerTimeMs();
    const isActive =
      latestSession !== null &&
      latestSession.state !== 'ended' &&
      !isSessionExpired({ updatedAtMs: latestSession.updatedAt, nowMs });
    onSessions({ latestSession, liveSession: isActive ? latestSession : null });
  }

  function storeSession(session) {
    latestSession = session;
    database.bufferSingleRecord(table, session);
    publishSessions();
  }

  const isSameSession = (session) => Boolean(session) && session.id === latestSession?.id;

  function handleSnapshot(session, { fromCache }) {
    // The reply to a write can arrive before the snapshots that precede it.
    const isOutdated = isSameSession(session) && session.version < latestSession.version;
    if (!fromCache && !isOutdated) storeSession(session);
    onListening(!fromCache);
  }

  async function loadSession() {
    latestSession = await database.readRecord(table);
    if (isStopped) return;
    publishSessions();
    expiryTimer = setInterval(publishSessions, EXPIRY_CHECK_INTERVAL_MS);
    cancelSubscription = api.subscribeToLatestSession(handleSnapshot, () => onListening(false));
  }

  loadSession();
  return {
    /** Stores a session that a request read or wrote, if the listener has yet to deliver it. */
    acceptSession(session) {
      const isNewer = isSameSession(session) && session.version > latestSession.version;
      if (isNewer && !isStopped) storeSession(session);
    },

    stopMirror() {
      isStopped = true;
      clearInterval(expiryTimer);
      cancelSubscription?.();
    },
  };
}
