import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import dayjs from 'dayjs';
import { serverTimestamp } from 'firebase/firestore';
import { buildLeaderWrite, buildVersionedWrite, setUpRulesEnvironment } from './environment';
import { LIVE_SETLIST_PATH, REQUEST_PATH, SESSION_PATH } from './storedDocuments';

const { clients, serverFirestore } = setUpRulesEnvironment('demo-rules-sessions');

const REQUEST_TIME = serverTimestamp();
const DEVICE_TIME = new Date();
const STORED_FIELDS_BY_STATE = {
  ready: { state: 'ready', startedAt: null },
  playing: { state: 'playing' },
  break: { state: 'break', breakStartedAt: new Date() },
  ended: { state: 'ended', endedAt: new Date() },
};

function storeSessionFields(fields) {
  return serverFirestore.doc(SESSION_PATH).update(fields);
}

function updateSession(changes, client = clients.leader) {
  return client.doc(SESSION_PATH).update(buildLeaderWrite(changes));
}

async function writeTransition(fromState, toState, changes) {
  await storeSessionFields(STORED_FIELDS_BY_STATE[fromState]);
  return updateSession({ state: toState, ...changes });
}

test.each([
  ['ready', 'ready', {}],
  ['ready', 'playing', { startedAt: REQUEST_TIME }],
  ['playing', 'playing', {}],
  ['playing', 'break', { breakStartedAt: REQUEST_TIME }],
  ['break', 'break', {}],
  ['break', 'playing', { breakStartedAt: null, breakDurationMs: 60_000 }],
])('the leader moves from %s to %s', (fromState, toState, changes) =>
  assertSucceeds(writeTransition(fromState, toState, changes)),
);

test.each([
  ['ready', 'break', { breakStartedAt: REQUEST_TIME }],
  ['ready', 'ended', {}],
  ['playing', 'ready', {}],
  ['playing', 'ended', {}],
  ['playing', 'paused', {}],
  ['break', 'ready', { breakStartedAt: null }],
  ['break', 'ended', { breakStartedAt: null }],
  ['ended', 'ready', {}],
  ['ended', 'playing', {}],
  ['ended', 'break', { breakStartedAt: REQUEST_TIME }],
  ['ended', 'ended', {}],
])('the leader cannot move from %s to %s', (fromState, toState, changes) =>
  assertFails(writeTransition(fromState, toState, changes)),
);

test.each([
  ['ready', 'ready', 'with startedAt', { startedAt: REQUEST_TIME }],
  ['ready', 'playing', 'without startedAt', {}],
  ['ready', 'playing', "with the device's time", { startedAt: DEVICE_TIME }],
  ['playing', 'playing', 'with a new startedAt', { startedAt: REQUEST_TIME }],
  ['playing', 'playing', 'with breakStartedAt', { breakStartedAt: REQUEST_TIME }],
  ['playing', 'break', 'without breakStartedAt', {}],
  ['playing', 'break', "with the device's time", { breakStartedAt: DEVICE_TIME }],
  ['break', 'break', 'with a new breakStartedAt', { breakStartedAt: REQUEST_TIME }],
  ['break', 'playing', 'without clearing breakStartedAt', {}],
])('a move from %s to %s %s is refused', (fromState, toState, _, changes) =>
  assertFails(writeTransition(fromState, toState, changes)),
);

test('the leader moves to another song', () =>
  assertSucceeds(
    updateSession({
      currentItemId: 'nextItem',
      currentSongId: 'nextSong',
      playedItems: Array(600).fill({ itemId: 'nextItem', songId: 'nextSong', startedAtMs: 1 }),
    }),
  ));

test.each(['admin', 'member', 'outsider', 'signedOut'])(
  'the %s client cannot control the session',
  (clientName) => assertFails(updateSession({}, clients[clientName])),
);

test('a write that arrives after its deadline is refused', () =>
  assertFails(updateSession({ deadlineAt: dayjs().subtract(1, 'second').toDate() })));

test('the leader continues after 11 idle hours', async () => {
  await storeSessionFields({ updatedAt: dayjs().subtract(11, 'hours').toDate() });
  await assertSucceeds(updateSession({}));
});

test('the leader cannot continue after 12 idle hours', async () => {
  await storeSessionFields({ updatedAt: dayjs().subtract(12, 'hours').toDate() });
  await assertFails(updateSession({}));
});

test.each([
  ['no deadline', { deadlineAt: null }],
  ['the stored version', { version: 1 }],
  ['a skipped version', { version: 3 }],
  ["the device's time as updatedAt", { updatedAt: DEVICE_TIME }],
  ['a lastMutationId of 65 characters', { lastMutationId: 'a'.repeat(65) }],
  ['a numeric currentItemId', { currentItemId: 1 }],
  ['a numeric currentSongId', { currentSongId: 1 }],
  ['a negative breakDurationMs', { breakDurationMs: -1 }],
  ['a fractional breakDurationMs', { breakDurationMs: 0.5 }],
  ['playedItems as a string', { playedItems: '[]' }],
  ['601 playedItems', { playedItems: Array(601).fill({ itemId: 'item' }) }],
])('a write with %s is refused', (_, changes) => assertFails(updateSession(changes)));

test.each([
  ['leaderId', 'member'],
  ['guestOpen', true],
  ['guestToken', 'otherToken'],
  ['guestOpenedAt', REQUEST_TIME],
  ['setlistId', 'setlist'],
  ['endedAt', REQUEST_TIME],
])('the leader cannot write %s', (field, value) => assertFails(updateSession({ [field]: value })));

test('the leader edits the setlist, the session and 250 requests in one transaction', async () => {
  const requestPaths = Array.from({ length: 250 }, (_, index) => `${REQUEST_PATH}${index}`);
  const batch = serverFirestore.batch();
  requestPaths.forEach((path) => batch.set(serverFirestore.doc(path), { state: 'new' }));
  await batch.commit();
  const { leader } = clients;

  await assertSucceeds(
    leader.runTransaction(async (transaction) => {
      transaction.update(
        leader.doc(LIVE_SETLIST_PATH),
        buildVersionedWrite({ updatedBy: 'leader' }),
      );
      transaction.update(leader.doc(SESSION_PATH), buildLeaderWrite());
      requestPaths.forEach((path) => transaction.update(leader.doc(path), { state: 'accepted' }));
    }),
  );
});

describe('a guest request', () => {
  test.each(['accepted', 'dismissed'])('is marked %s by the leader', (state) =>
    assertSucceeds(clients.leader.doc(REQUEST_PATH).update({ state })),
  );

  test.each(['admin', 'member', 'outsider'])('cannot be accepted by the %s', (userId) =>
    assertFails(clients[userId].doc(REQUEST_PATH).update({ state: 'accepted' })),
  );

  test.each([{ state: 'played' }, { songText: 'Other Song' }])('refuses the change %j', (changes) =>
    assertFails(clients.leader.doc(REQUEST_PATH).update(changes)),
  );

  test('cannot be accepted after the session ends', async () => {
    await storeSessionFields(STORED_FIELDS_BY_STATE.ended);
    await assertFails(clients.leader.doc(REQUEST_PATH).update({ state: 'accepted' }));
  });
});
