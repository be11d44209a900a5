// The tests run concurrently, because each waits seconds for a transaction's lock to time out.
import { seedUser } from '../../dev/seed/seedDocuments';
import { invokeCallable } from '../support/callables';
import {
  getOutcome,
  NEW_MEMBER_FIELDS,
  readCollection,
  seedJoinFailures,
  seedTestBand,
  stubAuthAccounts,
} from './bandFixture';

stubAuthAccounts();

async function getSortedOutcomes(calls) {
  return (await Promise.all(calls.map(getOutcome))).sort();
}

function createBand(name, user) {
  return invokeCallable('createBand', { ...NEW_MEMBER_FIELDS, name }, user);
}

function joinBand(inviteCode, user) {
  return invokeCallable('joinBand', { ...NEW_MEMBER_FIELDS, inviteCode }, user);
}

async function seedBandWithTwoAdmins() {
  const { bandId, bandPath, admin, member } = await seedTestBand();
  await invokeCallable('promoteMember', { bandId, userId: member.userId }, admin);
  return { bandId, bandPath, admins: [admin, member] };
}

test.concurrent('a user who creates two bands at once gets one', async () => {
  const user = await seedUser();
  const calls = [createBand('First', user), createBand('Second', user)];
  expect(await getSortedOutcomes(calls)).toEqual(['alreadyInBand', 'ok']);
});

test.concurrent('a user who joins a band and creates another at once gets one', async () => {
  const [user, { inviteCode }] = await Promise.all([seedUser(), seedTestBand()]);
  const calls = [joinBand(inviteCode, user), createBand('Other', user)];
  expect(await getSortedOutcomes(calls)).toEqual(['alreadyInBand', 'ok']);
});

test.concurrent('two unknown invite codes at once cannot pass the rate limit', async () => {
  const user = await seedUser();
  await seedJoinFailures(user, 9);
  const calls = [joinBand('ZZZZZZ', user), joinBand('ZZZZZZ', user)];
  expect(await getSortedOutcomes(calls)).toEqual(['inviteCodeNotFound', 'tooManyAttempts']);
});

test.concurrent('of two admins who remove each other at once, one is refused', async () => {
  const { bandId, admins } = await seedBandWithTwoAdmins();
  const calls = [
    invokeCallable('removeMember', { bandId, userId: admins[1].userId }, admins[0]),
    invokeCallable('removeMember', { bandId, userId: admins[0].userId }, admins[1]),
  ];
  expect(await getSortedOutcomes(calls)).toEqual(['notMember', 'ok']);
});

test.concurrent('two admins who leave at once cannot leave the band without one', async () => {
  const { bandId, bandPath, admins } = await seedBandWithTwoAdmins();
  const calls = admins.map((admin) => invokeCallable('leaveBand', { bandId }, admin));
  expect(await getSortedOutcomes(calls)).toEqual(['lastAdmin', 'ok']);
  const memberships = await readCollection(`${bandPath}/memberships`);
  expect(memberships.map(({ role }) => role).sort()).toEqual(['admin', 'member']);
});

test.concurrent('two members who go live at once create one session', async () => {
  const { bandId, bandPath, setlistId, leader, member } = await seedTestBand();
  const calls = [leader, member].map((user) =>
    invokeCallable('createLiveSession', { bandId, setlistId }, user),
  );
  expect(await getSortedOutcomes(calls)).toEqual(['liveSessionActive', 'ok']);
  expect(await readCollection(`${bandPath}/sessions`)).toHaveLength(1);
});
