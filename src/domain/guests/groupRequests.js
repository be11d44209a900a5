import { createSongMatcher, getNameKey, splitSongText } from './matchSongs';

/** A group has the first of these states that one of its requests has. */
const STATES_BY_PRIORITY = ['accepted', 'new', 'dismissed'];

/** Guests write both "title - artist" and "artist - title", so either side can be the title. */
function listPossibleSongs({ songText }) {
  const parts = splitSongText(songText);
  if (!parts) return [];
  return [
    { title: parts[0], artist: parts[1] },
    { title: parts[1], artist: parts[0] },
  ];
}

function createGroup(id, { song, requests }) {
  return {
    id,
    song,
    title: song?.title ?? requests[0].songText,
    state: STATES_BY_PRIORITY.find((state) => requests.some((request) => request.state === state)),
    requestIds: requests.map((request) => request.id),
    guestNames: [...new Set(requests.map((request) => request.guestName).filter(Boolean))],
  };
}

/**
 * Merges the `requests` (oldest first) for the same song into groups
 * `{ id, song, title, state, requestIds, guestNames }`, the most requested first and then the
 * oldest. `song` is the result of `findLibrarySong(songText)`.
 */
export function groupRequests(requests, findLibrarySong) {
  const findRequestedSong = createSongMatcher(requests.flatMap(listPossibleSongs));
  const entriesById = new Map();
  for (const request of requests) {
    const { songText } = request;
    const song = findLibrarySong(songText);
    const id = song?.id ?? getNameKey(findRequestedSong(songText) ?? { title: songText });
    if (!entriesById.has(id)) entriesById.set(id, { song, requests: [] });
    entriesById.get(id).requests.push(request);
  }
  return [...entriesById]
    .map(([id, entry]) => createGroup(id, entry))
    .sort((first, second) => second.requestIds.length - first.requestIds.length);
}
