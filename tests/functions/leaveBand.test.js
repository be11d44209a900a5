import { Firestore } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { invokeCallable } from '../support/callables';
import { seedLiveSession } from '../support/seedLiveSession';
import {
  getOutcome,
  getPastTimestamp,
  readCollection,
  readDocument,
  seedLiveBand,
  seedTestBand,
  stubAuthAccounts,
} from './bandFixture';

stubAuthAccounts();

const CONFIRMED = { isBandDeletionConfirmed: true };

function leaveBand({ bandId }, user, options = {}) {
  return invokeCallable('leaveBand', { bandId, ...options }, user);
}

async function readSortedRoles({ bandPath }) {
  return (await readCollection(`${bandPath}/memberships`)).map(({ role }) => role).sort();
}

test('a member who leaves loses their membership', async () => {
  const band = await seedTestBand();
  await leaveBand(band, band.member);
  expect(await readDocument(`${band.bandPath}/memberships/${band.member.userId}`)).toBeNull();
});

test('a confirmation does not delete a band that has other members', async () => {
  const band = await seedTestBand();
  await leaveBand(band, band.member, CONFIRMED);
  expect(await readSortedRoles(band)).toEqual(['admin', 'member']);
});

test('the last admin must promote another member first', async () => {
  const band = await seedTestBand();
  expect(await getOutcome(leaveBand(band, band.admin, CONFIRMED))).toBe('lastAdmin');
});

test("a departing leader's session goes to an admin", async () => {
  const band = await seedLiveBand();
  await leaveBand(band, band.leader);
  expect(await readDocument(band.sessionPath)).toMatchObject({
    leaderId: band.admin.userId,
    state: 'playing',
    version: 2,
  });
});

test("a departing leader's expired session stays expired", async () => {
  const updatedAt = getPastTimestamp(13, 'hours');
  const band = await seedLiveBand({ updatedAt });
  await leaveBand(band, band.leader);
  expect((await readDocument(band.sessionPath)).updatedAt).toEqual(updatedAt);
});

describe('the last member', () => {
  let band;

  beforeEach(async () => {
    band = await seedTestBand({ memberCount: 1 });
  });

  test("must confirm the band's deletion", async () => {
    expect(await getOutcome(leaveBand(band, band.admin))).toBe('lastMember');
  });

  test('deletes the band with its nested subcollections', async () => {
    const { sessionId } = await seedLiveSession(band);
    const votePath = `${band.bandPath}/sessions/${sessionId}/polls/poll/votes/device`;
    await adminFirestore.doc(votePath).set({ optionIndex: 0 });
    await leaveBand(band, band.admin, CONFIRMED);
    expect(await readDocument(band.bandPath)).toBeNull();
    expect(await readDocument(votePath)).toBeNull();
    expect(await adminFirestore.doc(band.bandPath).listCollections()).toEqual([]);
  });

  test("deletes the band's invite code and guest token", async () => {
    const { guestToken } = await seedLiveSession(band);
    await leaveBand(band, band.admin, CONFIRMED);
    expect(await readDocument(`inviteCodes/${band.inviteCode}`)).toBeNull();
    expect(await readDocument(`guestTokens/${guestToken}`)).toBeNull();
  });

  test('can repeat a deletion that failed partway', async () => {
    await seedLiveSession(band);
    jest
      .spyOn(Firestore.prototype, 'recursiveDelete')
      .mockRejectedValueOnce(new Error('UNAVAILABLE'));
    await expect(leaveBand(band, band.admin, CONFIRMED)).rejects.toThrow('UNAVAILABLE');
    await leaveBand(band, band.admin, CONFIRMED);
    expect(await adminFirestore.doc(band.bandPath).listCollections()).toEqual([]);
  });
});
