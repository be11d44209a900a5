import { createStore } from 'zustand/vanilla';
import { callFunction } from '../lib/firebase/callables';
import { createConnectionMonitor } from '../lib/sync/connectionMonitor';
import { createRetryingTask } from '../lib/sync/retryingTask';
import { createServerClock } from '../lib/sync/serverClock';

/** Whether the server is reachable, and its time. */
export function createConnectionStore(context) {
  const connectionMonitor = createConnectionMonitor(context, (isOnline) =>
    store.setState({ isOnline }),
  );
  const serverClock = createServerClock(context);
  const clockTasks = new Set();

  /** Probes continuously until every caller has called the returned function. */
  function startMonitoring() {
    const task = createRetryingTask({ ...context, connectionMonitor }, serverClock.refreshOffset);
    clockTasks.add(task);
    task.requestRun();
    connectionMonitor.setContinuousProbing(true);
    return () => {
      task.stopTask();
      clockTasks.delete(task);
      connectionMonitor.setContinuousProbing(clockTasks.size > 0);
    };
  }

  const store = createStore(() => ({
    isOnline: true,
    checkConnection: connectionMonitor.checkConnection,
    startMonitoring,
    getServerTimeMs: serverClock.getServerTimeMs,
    waitForServerClock: serverClock.waitForServerClock,
  }));

  function startConnection() {
    serverClock.loadOffset();
    return connectionMonitor.startMonitor();
  }

  /** While a live screen is monitoring, the server refuses a call that arrives after its timeout. */
  function callServer(name, input) {
    const { callableTimeoutMs } = context.timing;
    const deadlineMs = clockTasks.size > 0 ? serverClock.getDeadlineMs(callableTimeoutMs) : null;
    return connectionMonitor.watchRequest(
      callFunction(context.firebase, name, { ...input, deadlineMs }, callableTimeoutMs),
    );
  }

  return { store, connectionMonitor, callServer, startConnection };
}
