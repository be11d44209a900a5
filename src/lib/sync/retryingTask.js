/**
 * Runs the async `runAttempt` in the background, one run at a time: on `requestRun`, when the
 * connection recovers, and with exponential backoff after a failure.
 */
export function createRetryingTask({ connectionMonitor, timing }, runAttempt) {
  let isRunning = false;
  let isRunRequested = false;
  let isStopped = false;
  let retryDelayMs = timing.minRetryDelayMs;
  let timer;

  function scheduleRun(delayMs) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(requestRun, delayMs);
  }

  async function requestRun() {
    isRunRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      clearTimeout(timer);
      try {
        await runAttempt();
        retryDelayMs = timing.minRetryDelayMs;
      } catch (error) {
        connectionMonitor.reportFailure(error);
        scheduleRun(retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, timing.maxRetryDelayMs);
      }
    }
    isRunning = false;
  }

  const unsubscribeFromRecovery = connectionMonitor.subscribeToRecovery(requestRun);

  function stopTask() {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeFromRecovery();
  }

  return { requestRun, scheduleRun, stopTask };
}
