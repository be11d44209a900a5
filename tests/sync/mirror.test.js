import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { disableNetwork } from 'firebase/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { seedBand } from '../../dev/seed/seedDocuments';
import { buildSong } from '../support/builders';
import { startSignedInClient, startTestClient, stopTestClients } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';
import {
  createDocuments,
  findStorageKeys,
  getSong,
  getSongReference,
  readServerSong,
  saveSong,
  SONG_ID,
  startBand,
  waitForVersion,
  waitUntilSettled,
} from './scenario';

afterEach(stopTestClients);

const LONG_NOTE = 'n'.repeat(6000);
/** About ten documents with a long note. */
const MAX_RELAUNCH_BYTES = 70_000;

const buildSongs = (songCount) =>
  Array.from({ length: songCount }, () => buildSong({ notes: LONG_NOTE }));

/** Returns the bytes that a relaunch downloads until its listeners have delivered a new change. */
async function measureRelaunch(client) {
  const { user, bandId } = client.account;
  await client.quitApp();
  const initialByteCount = client.proxy.getDownloadedByteCount();
  await client.launchApp();
  await waitUntil(() => client.library.hasSyncedSinceLaunch);

  const updatedAt = FieldValue.serverTimestamp();
  await getSongReference(bandId).update({ version: 2, updatedAt });
  await adminFirestore.doc(`users/${user.id}/songPreferences/new`).set({ capo: 1, updatedAt });
  await waitForVersion(client, 2);
  await waitUntil(() => client.preferences.songPreferencesById.new);
  return client.proxy.getDownloadedByteCount() - initialByteCount;
}

test('the first download reports its progress page by page', async () => {
  const { members } = await seedBand({ songs: Array.from({ length: 250 }, () => buildSong()) });
  const client = await startTestClient();
  const progressValues = new Set();
  client.stores.library.subscribe(({ downloadProgress: progress }) => {
    if (progress) progressValues.add(`${progress.loadedCount}/${progress.totalCount}`);
  });

  await client.account.signIn(members[0]);
  await waitUntil(() => client.library.hasSynced);

  expect([...progressValues]).toEqual(['0/250', '200/250', '250/250']);
  expect(client.library.downloadProgress).toBeNull();
  expect(client.library.songs).toHaveLength(250);
});

describe('a relaunch downloads only a few documents', () => {
  test('right after the first download', async () => {
    const { members } = await seedBand({ songs: [buildSong({ id: SONG_ID }), ...buildSongs(50)] });
    const client = await startSignedInClient(members[0]);
    expect(client.proxy.getDownloadedByteCount()).toBeGreaterThan(300_000);

    expect(await measureRelaunch(client)).toBeLessThan(MAX_RELAUNCH_BYTES);
  });

  test('right after a bulk import that the listener has not delivered', async () => {
    const { client } = await startBand();
    await disableNetwork(client.firebase.firestore);
    await createDocuments(client, 'songs', buildSongs(50));
    await waitUntilSettled(client);

    expect(await measureRelaunch(client)).toBeLessThan(MAX_RELAUNCH_BYTES);
    expect(client.library.songs).toHaveLength(51);
  });

  test('with many song preferences', async () => {
    const { client, members } = await startBand();
    const preferences = adminFirestore.collection(`users/${members[0].userId}/songPreferences`);
    const fields = { privateNote: LONG_NOTE, updatedAt: FieldValue.serverTimestamp() };
    const batch = adminFirestore.batch();
    for (let index = 0; index < 50; index += 1) batch.set(preferences.doc(), fields);
    await batch.commit();
    await waitUntil(() => Object.keys(client.preferences.songPreferencesById).length === 50);

    expect(await measureRelaunch(client)).toBeLessThan(MAX_RELAUNCH_BYTES);
  });
});

describe('a bulk import', () => {
  test('is not downloaded again by the device that uploads it', async () => {
    const { client } = await startBand({ timing: { verifyDelayMs: 120_000 } });
    const initialByteCount = client.proxy.getDownloadedByteCount();

    await createDocuments(client, 'songs', buildSongs(100));
    await waitUntilSettled(client);

    expect(client.proxy.getDownloadedByteCount() - initialByteCount).toBeLessThan(300_000);
  });

  test("misses no bandmate's edit during or after it", async () => {
    const { client, bandmate } = await startBand({ memberCount: 2 });
    await Promise.all([
      client.proxy.holdNextCommit(),
      createDocuments(client, 'songs', buildSongs(100)),
    ]);
    await saveSong(bandmate, { bpm: 120 });
    await waitUntilSettled(bandmate);
    client.proxy.restoreNetwork();
    await waitForVersion(client, 2);

    await saveSong(bandmate, { bpm: 130 });
    await waitForVersion(client, 3);

    expect(getSong(client).bpm).toBe(130);
  });
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"value":{"id":"riv'],
  ['a wrong shape', '{"formatVersion":1,"value":{"version":1}}'],
  ['an unknown format', '{"formatVersion":99,"value":{}}'],
])('a mirror entry with %s is skipped, then downloaded again', async (_, text) => {
  const { client } = await startBand();
  await client.quitApp();
  client.storage.items.set(findStorageKeys(client, `/songs/${SONG_ID}`)[0], text);
  client.proxy.resetConnections();

  await client.launchApp();
  expect(client.library).toMatchObject({ songs: [], setlists: [{ name: 'Friday at the Pier' }] });

  client.proxy.restoreNetwork();
  await waitForVersion(client, 1);
  expect(getSong(client).title).toBe('River Road');
});

test.each([
  ['a second', 1000],
  ['an hour', 3_600_000],
])('a commit whose updatedAt is %s behind the cursor is downloaded', async (_, lagMs) => {
  const { client, bandId } = await startBand();
  await client.quitApp();
  const cursorMs = (await readServerSong(bandId)).updatedAt.toMillis();
  const updatedAt = Timestamp.fromMillis(cursorMs - lagMs);
  await getSongReference(bandId).update({ title: 'Late', version: 2, updatedAt });

  await client.launchApp();
  await waitForVersion(client, 2);

  expect(getSong(client).title).toBe('Late');
});
