import { invokeCallable } from '../support/callables';
import {
  getOutcome,
  NEW_MEMBER_FIELDS,
  readDocument,
  seedLiveBand,
  stubAuthAccounts,
} from './bandFixture';

stubAuthAccounts();

let band;

beforeEach(async () => {
  band = await seedLiveBand();
});

function callAsAdmin(name, input = {}) {
  return invokeCallable(name, { bandId: band.bandId, ...input }, band.admin);
}

function readMembership({ userId }) {
  return readDocument(`${band.bandPath}/memberships/${userId}`);
}

test('renameBand stores the trimmed name', async () => {
  await callAsAdmin('renameBand', { name: ' Gece Treni ' });
  expect((await readDocument(band.bandPath)).name).toBe('Gece Treni');
});

test('replaceInviteCode revokes the old code', async () => {
  await callAsAdmin('replaceInviteCode');
  expect(await readDocument(`inviteCodes/${band.inviteCode}`)).toBeNull();
});

test('replaceInviteCode issues a code that leads to the band', async () => {
  await callAsAdmin('replaceInviteCode');
  const { inviteCode } = await readDocument(band.bandPath);
  expect(await readDocument(`inviteCodes/${inviteCode}`)).toEqual({ bandId: band.bandId });
});

test('promoteMember makes a member an admin', async () => {
  await callAsAdmin('promoteMember', { userId: band.member.userId });
  expect((await readMembership(band.member)).role).toBe('admin');
});

describe('removeMember', () => {
  test('deletes the membership', async () => {
    await callAsAdmin('removeMember', { userId: band.member.userId });
    expect(await readMembership(band.member)).toBeNull();
  });

  test('keeps the removed member from rejoining with the code that they know', async () => {
    await callAsAdmin('removeMember', { userId: band.member.userId });
    const input = { ...NEW_MEMBER_FIELDS, inviteCode: band.inviteCode };
    expect(await getOutcome(invokeCallable('joinBand', input, band.member))).toBe(
      'inviteCodeNotFound',
    );
  });

  test("gives a removed leader's session to the caller", async () => {
    await callAsAdmin('removeMember', { userId: band.leader.userId });
    expect(await readDocument(band.sessionPath)).toMatchObject({
      leaderId: band.admin.userId,
      version: 2,
    });
  });

  test('keeps the leader when a follower is removed', async () => {
    await callAsAdmin('removeMember', { userId: band.member.userId });
    expect(await readDocument(band.sessionPath)).toMatchObject({
      leaderId: band.leader.userId,
      version: 1,
    });
  });

  test('refuses to remove the caller', async () => {
    const call = callAsAdmin('removeMember', { userId: band.admin.userId });
    expect(await getOutcome(call)).toBe('cannotRemoveSelf');
  });
});
