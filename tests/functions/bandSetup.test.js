import crypto from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { seedUser } from '../../dev/seed/seedDocuments';
import { INVITE_CODE_ALPHABET } from '../../functions/shared/bandSchema';
import { invokeCallable } from '../support/callables';
import {
  getOutcome,
  getPastTimestamp,
  NEW_MEMBER_FIELDS,
  readDocument,
  seedJoinFailures,
  seedTestBand,
  stubAuthAccounts,
} from './bandFixture';

stubAuthAccounts();

const UNKNOWN_INVITE_CODE = 'ZZZZZZ';

let user;

beforeEach(async () => {
  user = await seedUser();
});

function createBand(name = 'Sample Band') {
  return invokeCallable('createBand', { ...NEW_MEMBER_FIELDS, name }, user);
}

function joinBand(inviteCode, caller = user) {
  return invokeCallable('joinBand', { ...NEW_MEMBER_FIELDS, inviteCode }, caller);
}

describe('createBand', () => {
  test('stores the band with tipping off', async () => {
    const { bandId } = await createBand(' Sample Band ');
    expect(await readDocument(`bands/${bandId}`)).toEqual({
      name: 'Sample Band',
      inviteCode: expect.stringMatching(/^[A-HJKMNP-Z2-9]{6}$/),
      createdBy: user.userId,
      createdAt: expect.any(Timestamp),
      tipsEnabled: false,
      tipSettings: null,
      activeSessionId: null,
    });
  });

  test('makes the caller an admin', async () => {
    const { bandId } = await createBand();
    expect(await readDocument(`bands/${bandId}/memberships/${user.userId}`)).toEqual({
      bandId,
      userId: user.userId,
      role: 'admin',
      instrument: 'bass',
      displayName: 'Bassist',
      joinedAt: expect.any(Timestamp),
    });
  });

  test('issues an invite code that leads to the band', async () => {
    const { bandId } = await createBand();
    const { inviteCode } = await readDocument(`bands/${bandId}`);
    expect(await joinBand(inviteCode, await seedUser())).toEqual({ bandId });
  });

  test('draws another invite code when the first is taken', async () => {
    const { inviteCode } = await seedTestBand({ memberCount: 1 });
    const randomIntSpy = jest.spyOn(crypto, 'randomInt');
    for (const character of inviteCode) {
      randomIntSpy.mockReturnValueOnce(INVITE_CODE_ALPHABET.indexOf(character));
    }
    const { bandId } = await createBand();
    expect(randomIntSpy).toHaveBeenCalledTimes(12);
    expect((await readDocument(`bands/${bandId}`)).inviteCode).not.toBe(inviteCode);
  });

  test('returns the same band when it is retried', async () => {
    const { bandId } = await createBand();
    expect(await createBand()).toEqual({ bandId });
  });

  test('refuses a member of another band', async () => {
    await joinBand((await seedTestBand({ memberCount: 1 })).inviteCode);
    expect(await getOutcome(createBand())).toBe('alreadyInBand');
  });
});

describe('joinBand', () => {
  let band;

  beforeEach(async () => {
    band = await seedTestBand({ memberCount: 1 });
  });

  test('makes the caller a plain member', async () => {
    await joinBand(band.inviteCode);
    const membership = await readDocument(`${band.bandPath}/memberships/${user.userId}`);
    expect(membership).toMatchObject({
      role: 'member',
      instrument: 'bass',
      displayName: 'Bassist',
    });
  });

  test("copies the caller's choices to their profile and keeps its other fields", async () => {
    await joinBand(band.inviteCode);
    const profile = await readDocument(`users/${user.userId}`);
    expect(profile).toMatchObject({ defaultRole: 'bass', displayName: 'Bassist', theme: 'dark' });
  });

  test('accepts a code in lower case', async () => {
    expect(await joinBand(band.inviteCode.toLowerCase())).toEqual({ bandId: band.bandId });
  });

  test('returns the same band when it is retried', async () => {
    await joinBand(band.inviteCode);
    expect(await joinBand(band.inviteCode)).toEqual({ bandId: band.bandId });
  });

  test('keeps the role of an admin who enters their own code', async () => {
    await joinBand(band.inviteCode, band.admin);
    const membership = await readDocument(`${band.bandPath}/memberships/${band.admin.userId}`);
    expect(membership.role).toBe('admin');
  });

  test('refuses a member of another band', async () => {
    await createBand();
    expect(await getOutcome(joinBand(band.inviteCode))).toBe('alreadyInBand');
  });

  test('refuses an unknown code', async () => {
    expect(await getOutcome(joinBand(UNKNOWN_INVITE_CODE))).toBe('inviteCodeNotFound');
  });

  test('counts an unknown code in a document that expires', async () => {
    await getOutcome(joinBand(UNKNOWN_INVITE_CODE));
    expect(await readDocument(`rateLimits/joinBand_${user.userId}`)).toEqual({
      failureCount: 1,
      expiresAt: expect.any(Timestamp),
    });
  });

  test('refuses even a valid code after 10 unknown ones', async () => {
    await seedJoinFailures(user, 10);
    expect(await getOutcome(joinBand(band.inviteCode))).toBe('tooManyAttempts');
  });

  test('accepts a code after the rate limit expires', async () => {
    await seedJoinFailures(user, 10, getPastTimestamp(1, 'second'));
    expect(await getOutcome(joinBand(band.inviteCode))).toBe('ok');
  });
});
