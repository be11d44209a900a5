import { findNextItem, findNextSongItem, isPlannedBreak, isSongItem } from './position';

/** firestore.rules repeats this limit. */
const MAX_PLAYED_ITEM_COUNT = 600;

/** Plays the last of `playedItems`, which ends a running break. */
function enterPlaying(session, playedItems, nowMs) {
  const { itemId, songId } = playedItems.at(-1);
  const runningBreakMs = session.state === 'break' ? nowMs - session.breakStartedAt : 0;
  return {
    state: 'playing',
    currentItemId: itemId,
    currentSongId: songId,
    playedItems: playedItems.slice(-MAX_PLAYED_ITEM_COUNT),
    breakDurationMs: session.breakDurationMs + Math.max(0, runningBreakMs),
  };
}

function enterItem(session, item, nowMs) {
  if (!item) return null;
  if (item.kind === 'break') return { state: 'break', currentItemId: item.id, currentSongId: null };
  const { playedItems } = session;
  const isContinued = playedItems.at(-1)?.itemId === item.id;
  const entry = { itemId: item.id, songId: item.songId, key: item.key ?? null, startedAtMs: nowMs };
  return enterPlaying(session, isContinued ? playedItems : [...playedItems, entry], nowMs);
}

function enterNextItem(session, { items, nowMs }) {
  return enterItem(session, findNextItem(session, items), nowMs);
}

/** `offlineItems` are the songs that the leader played on the way, from `recordOfflineItem`. */
function jumpToItem(session, { items, nowMs, itemId, offlineItems = [] }) {
  const findSongItem = (id) => items.find((item) => item.id === id && isSongItem(item));
  const isCurrent = session.state === 'playing' && itemId === session.currentItemId;
  if (isCurrent || !findSongItem(itemId)) return null;

  let patch = null;
  for (const step of [...offlineItems, { itemId, startedAtMs: nowMs }]) {
    patch =
      enterItem({ ...session, ...patch }, findSongItem(step.itemId), step.startedAtMs) ?? patch;
  }
  return patch;
}

/** At the end of a set, Break means the break that is planned there. */
function startBreak(session, { items, nowMs }) {
  const nextItem = findNextItem(session, items);
  return nextItem?.kind === 'break' ? enterItem(session, nextItem, nowMs) : { state: 'break' };
}

function resumePlaying(session, { items, nowMs }) {
  const songItem = isPlannedBreak(session)
    ? findNextSongItem(session, items)
    : { id: session.currentItemId, songId: session.currentSongId };
  return enterItem(session, songItem, nowMs);
}

function undoSong(session, { items, nowMs }) {
  const playedItems = session.playedItems.slice(0, -1);
  if (playedItems.length === 0) return null;
  const previous = enterPlaying(session, playedItems, nowMs);
  const followingItem = findNextItem(previous, items);
  const isAfterBreak =
    followingItem?.kind === 'break' &&
    findNextSongItem(previous, items).id === session.currentItemId;
  return isAfterBreak ? { ...enterItem(session, followingItem, nowMs), playedItems } : previous;
}

function undoBreak(session, { nowMs }) {
  return session.playedItems.length > 0 ? enterPlaying(session, session.playedItems, nowMs) : null;
}

/** No transition leads to "ended": the endLiveSession callable writes that state. */
const TRANSITIONS = {
  ready: { start: enterNextItem, jump: jumpToItem },
  playing: { next: enterNextItem, previous: undoSong, jump: jumpToItem, break: startBreak },
  break: { resume: resumePlaying, previous: undoBreak, jump: jumpToItem },
  ended: {},
};

/**
 * Returns the fields of `session` that `action` (`{ type, itemId? }`) changes, or null if the
 * action is not possible. The server sets `startedAt` and `breakStartedAt`.
 *
 * @example reduceSession(playingSession, { type: 'break' }, { items, nowMs }) // { state: 'break' }
 */
export function reduceSession(session, { type, ...parameters }, { items, nowMs }) {
  return TRANSITIONS[session.state][type]?.(session, { items, nowMs, ...parameters }) ?? null;
}
