import { adminAuth, adminFirestore } from '../../dev/seed/adminClients';
import { seedUser } from '../../dev/seed/seedDocuments';
import { invokeCallable } from '../support/callables';
import {
  getOutcome,
  getPastTimestamp,
  readCollection,
  readDocument,
  seedTestBand,
} from './bandFixture';

function deleteAccount(user, input = {}) {
  return invokeCallable('deleteAccount', input, user);
}

test('deleteAccount deletes the Auth user', async () => {
  const user = await seedUser();
  await deleteAccount(user);
  await expect(adminAuth.getUser(user.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('deleteAccount deletes the profile and its song preferences', async () => {
  const user = await seedUser();
  const preferencePath = `users/${user.userId}/songPreferences/song`;
  await adminFirestore.doc(preferencePath).set({ capo: 2 });
  await deleteAccount(user);
  expect(await readDocument(`users/${user.userId}`)).toBeNull();
  expect(await readDocument(preferencePath)).toBeNull();
});

test('deleteAccount deletes the membership while the band keeps its songs', async () => {
  const { bandPath, member } = await seedTestBand();
  await deleteAccount(member);
  expect(await readDocument(`${bandPath}/memberships/${member.userId}`)).toBeNull();
  expect(await readCollection(`${bandPath}/songs`)).toMatchObject([{ title: 'River Road' }]);
});

test('deleteAccount succeeds when it is retried', async () => {
  const user = await seedUser();
  await deleteAccount(user);
  expect(await getOutcome(deleteAccount(user))).toBe('ok');
});

test('deleteAccount refuses a sign-in that is 6 minutes old', async () => {
  const user = await seedUser();
  const signedInAtMs = getPastTimestamp(6, 'minutes').toMillis();
  expect(await getOutcome(deleteAccount({ ...user, signedInAtMs }))).toBe('recentSignInRequired');
});

test('deleteAccount refuses the last admin and keeps their profile', async () => {
  const { admin } = await seedTestBand();
  expect(await getOutcome(deleteAccount(admin))).toBe('lastAdmin');
  expect(await readDocument(`users/${admin.userId}`)).toMatchObject({ authId: admin.userId });
});

test("deleteAccount needs the last member to confirm the band's deletion", async () => {
  const { admin } = await seedTestBand({ memberCount: 1 });
  expect(await getOutcome(deleteAccount(admin))).toBe('lastMember');
});

test("deleteAccount deletes the last member's band after a confirmation", async () => {
  const { admin, bandPath } = await seedTestBand({ memberCount: 1 });
  await deleteAccount(admin, { isBandDeletionConfirmed: true });
  expect(await readDocument(bandPath)).toBeNull();
});
