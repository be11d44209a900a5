const REPLACEABLE_IDLE_MS = 30 * 60 * 1000;
/** firestore.rules repeats this duration. */
const EXPIRED_IDLE_MS = 12 * 60 * 60 * 1000;

/** Returns whether a session has been idle long enough for any member to replace it. */
export function isSessionReplaceable({ updatedAtMs, nowMs }) {
  return nowMs - updatedAtMs >= REPLACEABLE_IDLE_MS;
}

/** Returns whether a session has been idle long enough to count as ended, whatever its state. */
export function isSessionExpired({ updatedAtMs, nowMs }) {
  return nowMs - updatedAtMs >= EXPIRED_IDLE_MS;
}
