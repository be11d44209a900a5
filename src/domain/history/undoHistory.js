const MAX_UNDO_COUNT = 100;

export function createHistory(present) {
  return { past: [], present, future: [], mergeKey: null };
}

/**
 * Returns `history` with `present` as its current value. Consecutive edits with the same
 * `mergeKey`, such as keystrokes in one field, are undone as one step.
 */
export function recordEdit(history, present, mergeKey = null) {
  if (present === history.present) return history;
  const isMerged = mergeKey !== null && mergeKey === history.mergeKey;
  const past = isMerged ? history.past : [...history.past, history.present].slice(-MAX_UNDO_COUNT);
  return { past, present, future: [], mergeKey };
}

export function undoEdit(history) {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return {
    past: past.slice(0, -1),
    present: past.at(-1),
    future: [present, ...future],
    mergeKey: null,
  };
}

export function redoEdit(history) {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1), mergeKey: null };
}
