import { randomUUID } from 'node:crypto';
import { signOut } from 'firebase/auth';
import { adminAuth } from '../../dev/seed/adminClients';
import { seedBand, seedUser } from '../../dev/seed/seedDocuments';
import { getErrorReason } from '../../src/lib/firebase/errors';
import { startTestClient, stopTestClients } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';
import { findStorageKeys, readServerSong, saveSong, startBand, waitForVersion } from './scenario';

afterEach(stopTestClients);

const getRejectionReason = (promise) => promise.then(() => null, getErrorReason);
const waitForStatus = (client, status) => waitUntil(() => client.account.status === status);

function buildAccount(overrides) {
  const email = `${randomUUID()}@tutti.test`;
  return { displayName: 'Bassist', email, password: 'long password', ...overrides };
}

describe('band setup', () => {
  test('a new account creates a band under its name and instrument', async () => {
    const client = await startTestClient();
    await client.account.createAccount(buildAccount());
    await waitForStatus(client, 'noBand');

    await client.account.createBand({ name: 'New Band', instrument: 'bass' });
    await waitUntil(() => client.band.band && client.band.members.length > 0);

    expect(client.preferences.profile).toMatchObject({
      displayName: 'Bassist',
      defaultRole: 'bass',
    });
    expect(client.band).toMatchObject({
      band: { name: 'New Band', createdAt: expect.any(Number) },
      members: [{ displayName: 'Bassist', instrument: 'bass', role: 'admin' }],
    });
  });

  test('the account is ready when joinBand resolves', async () => {
    const { bandId, inviteCode } = await seedBand();
    const client = await startTestClient();
    await client.account.signIn(await seedUser());

    await client.account.joinBand({ inviteCode, instrument: 'keys' });

    expect(client.account).toMatchObject({ status: 'ready', bandId, notice: null });
  });
});

describe('error reasons', () => {
  test.each([
    ['invalidCredentials', (account, { email }) => account.signIn({ email, password: 'wrong' })],
    ['emailInUse', (account, { email }) => account.createAccount(buildAccount({ email }))],
    ['invalidEmail', (account) => account.createAccount(buildAccount({ email: 'bassist' }))],
    ['weakPassword', (account) => account.createAccount(buildAccount({ password: 'abc' }))],
  ])('Auth refuses with %s', async (expectedReason, runAction) => {
    const [client, user] = await Promise.all([startTestClient(), seedUser()]);

    expect(await getRejectionReason(runAction(client.account, user))).toBe(expectedReason);
    expect(client.account.status).toBe('signedOut');
  });

  test.each([
    ['resetConnections', 'network', 15_000],
    ['dropTraffic', 'timeout', 50],
  ])('signing in after %s gives %s', async (faultName, expectedReason, authTimeoutMs) => {
    const client = await startTestClient({ timing: { authTimeoutMs } });
    client.proxy[faultName]();

    expect(await getRejectionReason(client.account.signIn(buildAccount()))).toBe(expectedReason);
  });

  test('a password reset does not reveal that an address has no account', async () => {
    const client = await startTestClient();

    await expect(client.account.resetPassword(buildAccount().email, 'tr')).resolves.toBeUndefined();
  });

  test('a callable that refuses gives its own reason', async () => {
    const { client } = await startBand();

    expect(await getRejectionReason(client.account.leaveBand())).toBe('lastMember');
  });

  test('an unreachable callable gives network', async () => {
    const { client } = await startBand();
    client.proxy.resetConnections();

    const renaming = client.band.callBandFunction('renameBand', { name: 'Renamed' });

    expect(await getRejectionReason(renaming)).toBe('network');
  });
});

describe('an involuntary sign-out with a queued edit', () => {
  async function expireSession() {
    const band = await startBand();
    band.client.proxy.resetConnections();
    await saveSong(band.client, { title: 'Unsent' });
    await waitUntil(() => !band.client.connection.isOnline);
    await signOut(band.client.firebase.auth);
    band.client.proxy.restoreNetwork();
    await waitForStatus(band.client, 'signedOut');
    return band;
  }

  test('sends the edit after the next sign-in', async () => {
    const { client, bandId, members } = await expireSession();
    expect(client.account.notice).toBe('sessionExpired');

    await client.account.signIn(members[0]);
    await waitForVersion(client, 2);

    expect((await readServerSong(bandId)).title).toBe('Unsent');
  });

  test('shows nothing of it to the next user', async () => {
    const { client } = await expireSession();

    await client.account.signIn((await seedBand()).members[0]);
    await waitUntil(() => client.library.hasSynced);

    expect(client.library).toMatchObject({ songs: [], pendingCount: 0, refusals: [] });
  });
});

describe('data on the device', () => {
  test("signing out removes the user's data", async () => {
    const { client } = await startBand();
    client.proxy.dropTraffic();
    await saveSong(client, { title: 'Unsent' });
    client.preferences.updateProfile({ theme: 'light' });

    await client.account.signOut();
    await client.stores.drafts.writeDraft('song/new', { title: 'Written on unmount' });

    expect([...client.storage.items.keys()]).toEqual([]);
    expect(client.account).toMatchObject({ status: 'signedOut', user: null, notice: null });
    expect(client.library.songs).toEqual([]);
    expect(client.preferences.profile.theme).toBe('dark');
  });

  test("a removed member's device drops the band's data", async () => {
    const { client, bandmate, bandId, members } = await startBand({ memberCount: 2 });

    await client.band.callBandFunction('removeMember', { userId: members[1].userId });
    await waitForStatus(bandmate, 'noBand');

    expect(bandmate.account.notice).toBe('removedFromBand');
    expect(bandmate.library.songs).toEqual([]);
    expect(findStorageKeys(bandmate, bandId)).toEqual([]);
  });

  test("leaving drops the band's data without a removal notice", async () => {
    const { bandmate, bandId } = await startBand({ memberCount: 2 });

    await bandmate.account.leaveBand({ isBandDeletionConfirmed: false });

    expect(bandmate.account).toMatchObject({ status: 'noBand', notice: null });
    expect(findStorageKeys(bandmate, bandId)).toEqual([]);
  });

  test('deleting the account removes the user and their data', async () => {
    const { bandmate, members } = await startBand({ memberCount: 2 });
    const { userId, password } = members[1];

    await bandmate.account.deleteAccount({ password, isBandDeletionConfirmed: false });

    expect(bandmate.account).toMatchObject({ status: 'signedOut', notice: null });
    expect([...bandmate.storage.items.keys()]).toEqual([]);
    await expect(adminAuth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});
