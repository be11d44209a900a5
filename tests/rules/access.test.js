import { posix } from 'node:path';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildLeaderWrite, buildVersionedWrite, setUpRulesEnvironment } from './environment';
import {
  BAND_PATH,
  buildStoredDocuments,
  POLL_PATH,
  REQUEST_PATH,
  SESSION_PATH,
  SETLIST_PATH,
  SONG_PATH,
  TIP_PATH,
  VOTE_PATH,
} from './storedDocuments';

const { clients, serverFirestore } = setUpRulesEnvironment('demo-rules-access');

const SUBCOLLECTION_DOCUMENT_PATHS = [
  `${BAND_PATH}/memberships/admin`,
  SONG_PATH,
  SETLIST_PATH,
  SESSION_PATH,
  REQUEST_PATH,
  POLL_PATH,
  VOTE_PATH,
  TIP_PATH,
];
const SERVER_ONLY_PATHS = ['inviteCodes/ABCDEF', 'guestTokens/token', 'rateLimits/joinBand_admin'];

function removeLeader() {
  return serverFirestore.doc(`${BAND_PATH}/memberships/leader`).delete();
}

describe.each([BAND_PATH, ...SUBCOLLECTION_DOCUMENT_PATHS])('%s', (path) => {
  test('a member reads it', () => assertSucceeds(clients.member.doc(path).get()));

  test('an outsider cannot read it', () => assertFails(clients.outsider.doc(path).get()));

  test('a signed-out client cannot read it', () => assertFails(clients.signedOut.doc(path).get()));

  test('a removed leader cannot read it', async () => {
    await removeLeader();
    await assertFails(clients.leader.doc(path).get());
  });

  test('neither an admin nor the leader can delete it', async () => {
    await assertFails(clients.admin.doc(path).delete());
    await assertFails(clients.leader.doc(path).delete());
  });
});

test.each(SUBCOLLECTION_DOCUMENT_PATHS.map(posix.dirname))('a member lists %s', (collectionPath) =>
  assertSucceeds(clients.member.collection(collectionPath).get()),
);

test('a member cannot list all bands', () => assertFails(clients.member.collection('bands').get()));

test.each([
  [SONG_PATH, buildVersionedWrite({ updatedBy: 'leader' })],
  [SETLIST_PATH, buildVersionedWrite({ updatedBy: 'leader' })],
  [REQUEST_PATH, { state: 'accepted' }],
])('a removed leader cannot update %s', async (path, changes) => {
  await removeLeader();
  await assertFails(clients.leader.doc(path).update(changes));
});

test('a removed leader cannot control their session', async () => {
  await removeLeader();
  await assertFails(clients.leader.doc(SESSION_PATH).update(buildLeaderWrite()));
});

test.each([
  { name: 'Renamed' },
  { inviteCode: 'ZZZZZZ' },
  { tipsEnabled: true },
  { tipSettings: { currency: 'EUR' } },
  { activeSessionId: null },
])('an admin cannot write %j to the band', (changes) =>
  assertFails(clients.admin.doc(BAND_PATH).update(changes)),
);

describe.each(['admin', 'leader'])('the %s', (userId) => {
  test.each([BAND_PATH, SESSION_PATH, REQUEST_PATH, VOTE_PATH, TIP_PATH])(
    'cannot create a copy of %s',
    (path) => assertFails(clients[userId].doc(`${path}Copy`).set(buildStoredDocuments()[path])),
  );

  test('cannot mark a tip as paid', () =>
    assertFails(clients[userId].doc(TIP_PATH).update({ status: 'paid' })));

  test('cannot change a vote', () =>
    assertFails(clients[userId].doc(VOTE_PATH).update({ optionIndex: 1 })));
});

describe.each(SERVER_ONLY_PATHS)('%s', (path) => {
  test('an admin cannot read it', () => assertFails(clients.admin.doc(path).get()));

  test('an admin cannot write it', () =>
    assertFails(clients.admin.doc(path).set(buildStoredDocuments()[path])));
});
