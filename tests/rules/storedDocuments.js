import { buildSetlist, buildSong } from '../support/builders';

export const BAND_PATH = 'bands/band';
export const SONG_PATH = `${BAND_PATH}/songs/song`;
export const SETLIST_PATH = `${BAND_PATH}/setlists/setlist`;
export const LIVE_SETLIST_PATH = `${BAND_PATH}/setlists/liveSetlist`;
export const SESSION_PATH = `${BAND_PATH}/sessions/session`;
export const REQUEST_PATH = `${SESSION_PATH}/requests/request`;
export const POLL_PATH = `${SESSION_PATH}/polls/poll`;
export const VOTE_PATH = `${POLL_PATH}/votes/device`;
export const TIP_PATH = `${SESSION_PATH}/tips/tip`;
export const PROFILE_PATH = 'users/member';
export const PREFERENCE_PATH = `${PROFILE_PATH}/songPreferences/song`;

function buildMembership(bandId, userId, role) {
  return { bandId, userId, role, instrument: 'bass', displayName: userId, joinedAt: new Date() };
}

function buildVersionedDocument({ id, ...content }) {
  return {
    ...content,
    bandId: 'band',
    version: 1,
    updatedAt: new Date(),
    updatedBy: 'admin',
    recentMutationIds: [],
    deletedAt: null,
  };
}

function buildPlayingSession() {
  return {
    setlistId: 'liveSetlist',
    setlistName: 'Friday at the Pier',
    venue: 'The Pier',
    leaderId: 'leader',
    state: 'playing',
    currentItemId: 'item',
    currentSongId: 'song',
    breakStartedAt: null,
    breakDurationMs: 0,
    playedItems: [],
    activePollId: null,
    guestOpen: false,
    guestToken: 'token',
    guestOpenedAt: null,
    createdAt: new Date(),
    startedAt: new Date(),
    endedAt: null,
    version: 1,
    updatedAt: new Date(),
    lastMutationId: null,
    deadlineAt: null,
  };
}

/**
 * Returns the documents that every rules test starts from, by path. The users "admin", "leader"
 * and "member" are in the band; "outsider" is the admin of another band.
 */
export function buildStoredDocuments() {
  return {
    [PROFILE_PATH]: { authId: 'member', updatedAt: new Date() },
    [PREFERENCE_PATH]: { transpose: 0, updatedAt: new Date() },
    [BAND_PATH]: { name: 'Sample Band', tipsEnabled: false, activeSessionId: 'session' },
    [`${BAND_PATH}/memberships/admin`]: buildMembership('band', 'admin', 'admin'),
    [`${BAND_PATH}/memberships/leader`]: buildMembership('band', 'leader', 'member'),
    [`${BAND_PATH}/memberships/member`]: buildMembership('band', 'member', 'member'),
    'bands/otherBand/memberships/outsider': buildMembership('otherBand', 'outsider', 'admin'),
    [SONG_PATH]: buildVersionedDocument(buildSong()),
    [SETLIST_PATH]: buildVersionedDocument(buildSetlist()),
    [LIVE_SETLIST_PATH]: buildVersionedDocument(buildSetlist()),
    [SESSION_PATH]: buildPlayingSession(),
    [REQUEST_PATH]: { sessionId: 'session', songText: 'River Road', state: 'new' },
    [POLL_PATH]: { sessionId: 'session', question: 'Encore?', options: ['Yes', 'No'], open: false },
    [VOTE_PATH]: { pollId: 'poll', deviceHash: 'device', optionIndex: 0 },
    [TIP_PATH]: { sessionId: 'session', amountMinor: 500, currency: 'EUR', status: 'pending' },
    'inviteCodes/ABCDEF': { bandId: 'band' },
    'guestTokens/token': { bandId: 'band', sessionId: 'session' },
    'rateLimits/joinBand_admin': { failureCount: 1, expiresAt: new Date() },
  };
}
