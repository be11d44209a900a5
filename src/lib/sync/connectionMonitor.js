import { isConnectionError } from '../firebase/errors';
import { probeServer, resetNetwork } from '../firebase/network';
import { withTimeout } from '../firebase/timeout';

/** Decides by probing whether the server is reachable, and calls `onChange(isOnline)`. */
export function createConnectionMonitor({ firebase, appState, timing }, onChange) {
  const recoveryListeners = new Set();
  let isStarted = false;
  let isOnline = true;
  let isContinuous = false;
  let probeCount = 0;
  let newestSettledProbe = 0;
  let probeTimer = null;

  /** Probes overlap, so one that waits for its timeout does not delay noticing a recovery. */
  function updateProbeTimer() {
    if (isStarted && (isContinuous || !isOnline)) {
      probeTimer ??= setInterval(checkConnection, timing.probeIntervalMs);
    } else {
      clearInterval(probeTimer);
      probeTimer = null;
    }
  }

  function setOnline(isReachable) {
    if (isReachable === isOnline) return;
    isOnline = isReachable;
    updateProbeTimer();
    onChange(isOnline);
    if (isOnline) {
      resetNetwork(firebase);
      recoveryListeners.forEach((onRecovery) => onRecovery());
    }
  }

  /** Probes the server once and resolves with `isOnline`. Never rejects. */
  async function checkConnection() {
    if (!isStarted) return isOnline;
    probeCount += 1;
    const probeNumber = probeCount;
    const isReachable = await withTimeout(probeServer(firebase), timing.probeTimeoutMs).then(
      () => true,
      () => false,
    );
    if (isStarted && probeNumber > newestSettledProbe) {
      newestSettledProbe = probeNumber;
      setOnline(isReachable);
    }
    return isOnline;
  }

  function reportFailure(error) {
    if (isOnline && isConnectionError(error)) checkConnection();
  }

  return {
    checkConnection,
    reportFailure,

    /** Settles like the promise `request`, and probes if it got no answer. */
    async watchRequest(request) {
      try {
        return await request;
      } catch (error) {
        reportFailure(error);
        throw error;
      }
    },

    /** While `isEnabled`, probes even though no request has failed. */
    setContinuousProbing(isEnabled) {
      isContinuous = isEnabled;
      updateProbeTimer();
    },

    subscribeToRecovery(onRecovery) {
      recoveryListeners.add(onRecovery);
      return () => recoveryListeners.delete(onRecovery);
    },

    startMonitor() {
      isStarted = true;
      updateProbeTimer();
      const unsubscribeFromForeground = appState.subscribeToForeground(checkConnection);
      return () => {
        isStarted = false;
        updateProbeTimer();
        unsubscribeFromForeground();
      };
    },
  };
}
