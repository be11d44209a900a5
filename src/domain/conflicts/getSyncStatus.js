/** From this many changes at once, sending takes long enough to deserve a progress bar. */
const MIN_PROGRESS_COUNT = 20;

/**
 * Decides what the status bar says: "offline", "storageError", "issues", "progress", "sending", or
 * null for no bar. `peakCount` is the highest `queuedCount` since the queue was last empty, and
 * `isDelayed` says that it has not been empty for longer than an ordinary save takes.
 */
export function getSyncStatus({
  isOnline,
  hasStorageError,
  issueCount,
  queuedCount,
  peakCount,
  isDelayed,
}) {
  if (hasStorageError) return 'storageError';
  if (!isOnline) return 'offline';
  if (queuedCount > 0 && peakCount >= MIN_PROGRESS_COUNT) return 'progress';
  if (issueCount > 0) return 'issues';
  return queuedCount > 0 && isDelayed ? 'sending' : null;
}
