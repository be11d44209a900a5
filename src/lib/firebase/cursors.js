// A cursor is an `updatedAt` in epoch microseconds, the precision of Firestore. A cursor in
// milliseconds would match the newest documents again at every launch.

const MICROS_PER_SECOND = 1_000_000;
const NANOS_PER_MICRO = 1000;

/** Returns the later of `cursorMicros` and the newest `updatedAt` in `snapshots`. */
export function advanceCursor(cursorMicros, snapshots) {
  return snapshots.reduce((newestMicros, snapshot) => {
    const { seconds, nanoseconds } = snapshot.get('updatedAt');
    return Math.max(newestMicros, seconds * MICROS_PER_SECOND + nanoseconds / NANOS_PER_MICRO);
  }, cursorMicros);
}

/** Returns `[seconds, nanoseconds]`, the arguments of the Timestamp constructor. */
export function splitCursor(cursorMicros) {
  return [
    Math.floor(cursorMicros / MICROS_PER_SECOND),
    (cursorMicros % MICROS_PER_SECOND) * NANOS_PER_MICRO,
  ];
}
