/** Returns a copy of `fields` with each top-level Timestamp as whole epoch milliseconds. */
function convertTimestamps(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value?.toMillis === 'function' ? Math.floor(value.toMillis()) : value,
    ]),
  );
}

/** Returns `{ id, ...fields }` with times in epoch milliseconds, or null for a missing document. */
export function readSnapshot(snapshot) {
  return snapshot.exists() ? { ...convertTimestamps(snapshot.data()), id: snapshot.id } : null;
}
