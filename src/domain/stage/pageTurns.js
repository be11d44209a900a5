const DIRECTIONS_BY_KEY = {
  ArrowRight: 1,
  ArrowDown: 1,
  PageDown: 1,
  Space: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  PageUp: -1,
};

const MIN_SWIPE_DISTANCE = 30;
/** A swipe counts as if it went on for this long, so that a short flick turns the page too. */
const SWIPE_PROJECTION_SEC = 0.05;

/** Returns 1 (forward) or -1 (back) for a pedal's key, and null for any other key or a repeat. */
export function getKeyDirection({ key, repeat }) {
  return repeat ? null : (DIRECTIONS_BY_KEY[key] ?? null);
}

/** Returns 1 for a swipe left or up, -1 for one right or down, and null for a short movement. */
export function getSwipeDirection({ translationX, translationY, velocityX, velocityY }) {
  const distance =
    Math.abs(translationX) >= Math.abs(translationY)
      ? translationX + velocityX * SWIPE_PROJECTION_SEC
      : translationY + velocityY * SWIPE_PROJECTION_SEC;
  return Math.abs(distance) < MIN_SWIPE_DISTANCE ? null : -Math.sign(distance);
}

/**
 * Returns what a turn in `direction` does: "turnPage", "announce", "changeSong", "dismiss" or
 * "none". A turn past either end of the chart is first announced, so one stray turn never changes
 * the song. `announcedDirection` is the direction of the announcement on screen, or null.
 */
export function resolveTurn({
  direction,
  pageIndex,
  pageCount,
  announcedDirection,
  hasAdjacentSong,
}) {
  if (announcedDirection === -direction) return 'dismiss';
  const targetIndex = pageIndex + direction;
  if (targetIndex >= 0 && targetIndex < pageCount) return 'turnPage';
  if (!hasAdjacentSong) return 'none';
  return announcedDirection === direction ? 'changeSong' : 'announce';
}
