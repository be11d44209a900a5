import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collectionGroup, getCountFromServer, getDocs, query, where } from 'firebase/firestore';
import { setUpRulesEnvironment } from './environment';
import { BAND_PATH, buildStoredDocuments } from './storedDocuments';

const { clients, serverFirestore } = setUpRulesEnvironment('demo-rules-memberships');

const MEMBERSHIP_PATH = `${BAND_PATH}/memberships/member`;

function buildUserQuery(client, userId) {
  return query(collectionGroup(client, 'memberships'), where('userId', '==', userId));
}

test('a user finds their membership by userId', async () => {
  const { docs } = await getDocs(buildUserQuery(clients.member, 'member'));
  expect(docs.map(({ ref }) => ref.path)).toEqual(['bands/band/memberships/member']);
});

test('a user counts their memberships', async () => {
  const snapshot = await getCountFromServer(buildUserQuery(clients.member, 'member'));
  expect(snapshot.data().count).toBe(1);
});

test("a removed member's query succeeds and is empty", async () => {
  await serverFirestore.doc(MEMBERSHIP_PATH).delete();
  expect((await getDocs(buildUserQuery(clients.member, 'member'))).size).toBe(0);
});

test("a user cannot query another user's memberships", () =>
  assertFails(getDocs(buildUserQuery(clients.outsider, 'member'))));

test('a user cannot list the memberships of all bands', () =>
  assertFails(clients.member.collectionGroup('memberships').get()));

test("an outsider cannot list a band's memberships", () =>
  assertFails(clients.outsider.collection(`${BAND_PATH}/memberships`).get()));

test('a member changes their instrument and displayName', () =>
  assertSucceeds(
    clients.member.doc(MEMBERSHIP_PATH).update({ instrument: 'keys', displayName: 'Keyboardist' }),
  ));

test.each([
  { role: 'admin' },
  { userId: 'outsider' },
  { bandId: 'otherBand' },
  { instrument: 'tuba' },
  { displayName: '' },
  { displayName: 'a'.repeat(41) },
])('a member cannot write %j to their membership', (changes) =>
  assertFails(clients.member.doc(MEMBERSHIP_PATH).update(changes)),
);

test.each([{ role: 'admin' }, { instrument: 'keys' }])(
  "an admin cannot write %j to another user's membership",
  (changes) => assertFails(clients.admin.doc(MEMBERSHIP_PATH).update(changes)),
);

test('an outsider cannot create their own membership', () => {
  const membership = { ...buildStoredDocuments()[MEMBERSHIP_PATH], userId: 'outsider' };
  return assertFails(clients.outsider.doc(`${BAND_PATH}/memberships/outsider`).set(membership));
});
