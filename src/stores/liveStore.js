import { createStore } from 'zustand/vanilla';
import {
  recordOfflineItem,
  getPlayableItems,
  shouldKeepLocalPosition,
} from '../domain/live/position';
import { reduceSession } from '../domain/live/reduceSession';
import { resolveSetlist } from '../domain/setlist/resolveSetlist';
import { createReasonError } from '../lib/firebase/errors';
import { createLiveSessionApi } from '../lib/firebase/liveSessions';
import { withTimeout } from '../lib/firebase/timeout';
import { startLiveSessionMirror } from './liveSessionMirror';
import { createLiveSetlistEdits } from './liveSetlistEdits';
import { createLiveWriter } from './liveWriter';
import { waitForState } from './waitForState';

/** A second action this soon after the first is part of a double tap. */
const DEFAULT_DOUBLE_TAP_MS = 600;

const EMPTY_LIVE = {
  /** The device's copy of the session has been read. */
  isLoaded: false,
  /** The band's active, unexpired session. */
  liveSession: null,
  /** The band's newest session, also after it has ended. */
  latestSession: null,
  /** The listener has the server's current session. */
  isListening: false,
  /** `dispatchAction` ignores calls for now. */
  isDispatching: false,
  /** `{ itemId, isChosenOffline, offlineItems }` while this device shows its own song. */
  localPosition: null,
  /** The result of `loadStartedSessions`. */
  startedSessions: null,
};

/** The band's live session. No action is queued: each needs the server and rejects without it. */
export function createLiveStore(context) {
  const { firebase, callServer, connectionMonitor, connectionStore, libraryStore } = context;
  const { requestTimeoutMs, doubleTapMs = DEFAULT_DOUBLE_TAP_MS } = context.timing;
  let openScope = null;

  function getScope() {
    if (!openScope) throw createReasonError('notMember', 'No band is open');
    return openScope;
  }

  function getItems({ setlistId }) {
    const { setlistsById, songsById } = libraryStore.getState();
    return getPlayableItems(resolveSetlist(setlistsById[setlistId]?.items ?? [], songsById));
  }

  function handleSessions({ latestSession, liveSession }) {
    const { liveSession: previous, localPosition } = store.getState();
    const isKept =
      localPosition &&
      liveSession &&
      liveSession.id === previous?.id &&
      shouldKeepLocalPosition(localPosition, previous, liveSession, getItems(liveSession));
    store.setState({
      isLoaded: true,
      latestSession,
      liveSession,
      localPosition: isKept ? localPosition : null,
    });
  }

  /** Sends an action of `reduceSession`, unless one is in flight or has just been sent. */
  async function dispatchAction(action) {
    if (store.getState().isDispatching) return;
    store.setState({ isDispatching: true });
    const doubleTapEnd = new Promise((resolve) => setTimeout(resolve, doubleTapMs));
    try {
      await getScope().writeSession(({ session }) => {
        const nowMs = connectionStore.getState().getServerTimeMs();
        const offlineItems = store.getState().localPosition?.offlineItems;
        return reduceSession(
          session,
          { ...action, offlineItems },
          { items: getItems(session), nowMs },
        );
      });
      store.setState({ localPosition: null });
      await doubleTapEnd;
    } finally {
      store.setState({ isDispatching: false });
    }
  }

  /** Shows the song item `itemId` on this device only, or with null the session's position. */
  function setLocalItem(itemId) {
    const { liveSession, isListening, localPosition } = store.getState();
    const { isOnline, getServerTimeMs } = connectionStore.getState();
    const isChosenOffline = !isListening || !isOnline || Boolean(localPosition?.isChosenOffline);
    const offlineItems = isChosenOffline
      ? recordOfflineItem(localPosition?.offlineItems ?? [], itemId, getServerTimeMs())
      : [];
    const isLive =
      itemId === null || (liveSession?.state === 'playing' && itemId === liveSession.currentItemId);
    store.setState({ localPosition: isLive ? null : { itemId, isChosenOffline, offlineItems } });
  }

  async function createLiveSession({ setlistId, replacedSessionId = null }) {
    const input = { bandId: getScope().bandId, setlistId, replacedSessionId };
    const { sessionId } = await callServer('createLiveSession', input);
    await waitForState(store, (state) => state.latestSession?.id === sessionId, requestTimeoutMs);
  }

  async function loadStartedSessions(maxCount) {
    const scope = getScope();
    const request = withTimeout(scope.api.fetchStartedSessions(maxCount), requestTimeoutMs);
    const startedSessions = await connectionMonitor.watchRequest(request);
    if (scope === openScope) store.setState({ startedSessions });
  }

  const callSessionFunction = async (name, sessionId) =>
    callServer(name, { bandId: getScope().bandId, sessionId });

  /** A leader who has moved on offline first records those songs, so that the summary has them. */
  async function endLiveSession(sessionId) {
    const { liveSession, localPosition } = store.getState();
    if (localPosition?.isChosenOffline && liveSession.state !== 'ready') {
      await dispatchAction({ type: 'jump', itemId: localPosition.itemId });
    }
    await callSessionFunction('endLiveSession', sessionId);
  }

  const store = createStore(() => ({
    ...EMPTY_LIVE,
    dispatchAction,
    setLocalItem,
    createLiveSession,
    loadStartedSessions,
    takeOverLiveSession: (sessionId) => callSessionFunction('takeOverLiveSession', sessionId),
    endLiveSession,

    /**
     * The leader's write. `createPatch({ session, transaction, sessionReference })` returns the
     * session's new fields, or null to write nothing, and can add writes to the Firestore Lite
     * `transaction`. It can run twice.
     */
    writeLiveSession: async (createPatch) => getScope().writeSession(createPatch),
    /** `placement` is "next" or "endOfSet". */
    queueSong: async (songId, placement) => getScope().queueSong(songId, placement),
    editLiveItems: async (getNewItems) => getScope().editLiveItems(getNewItems),
    /** Rejects with the reason "conflict" unless the server's setlist is at `edit.baseVersion`. */
    saveLiveSetlist: async (edit) => getScope().saveLiveSetlist(edit),
  }));

  function openBand(scope) {
    const { userId, bandId } = scope;
    const api = createLiveSessionApi(firebase, bandId);
    const mirror = startLiveSessionMirror(context, {
      api,
      scope,
      onSessions: handleSessions,
      onListening: (isListening) => store.setState({ isListening }),
    });
    const writeSession = createLiveWriter(context, {
      api,
      userId,
      getSession: () => store.getState().liveSession,
      onSession: mirror.acceptSession,
    });
    const setlistEdits = createLiveSetlistEdits(context, { api, userId, writeSession });
    openScope = { bandId, api, writeSession, ...setlistEdits };
    return () => {
      mirror.stopMirror();
      openScope = null;
      store.setState(EMPTY_LIVE);
    };
  }

  return { store, openBand };
}
