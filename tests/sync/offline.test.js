import { collection, getDocs } from 'firebase/firestore';
import { buildSetlist, buildSong } from '../support/builders';
import { stopTestClients } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';
import {
  createDocuments,
  findStorageKeys,
  getSong,
  readServerSong,
  saveSong,
  SETLIST_ID,
  SONG_ID,
  startBand,
  waitForVersion,
  waitUntilSettled,
} from './scenario';

afterEach(stopTestClients);

function expireAuthToken(client) {
  const [key] = findStorageKeys(client, 'firebase:authUser');
  const user = JSON.parse(client.storage.items.get(key));
  user.stsTokenManager.expirationTime = 1;
  client.storage.items.set(key, JSON.stringify(user));
}

describe('a cold start', () => {
  test.each(['resetConnections', 'dropTraffic'])(
    'opens the library with an expired token after %s',
    async (faultName) => {
      const { client } = await startBand();
      await client.quitApp();
      expireAuthToken(client);
      client.proxy[faultName]();

      await client.launchApp();

      expect(client.account.status).toBe('ready');
      expect(client.library).toMatchObject({
        songs: [{ id: SONG_ID }],
        setlists: [{ id: SETLIST_ID }],
      });
    },
  );

  test('does not wait for Firebase Auth', async () => {
    const { client } = await startBand();
    client.proxy.dropTraffic();

    await client.restartApp();

    expect(client.account.status).toBe('ready');
    expect(client.firebase.auth.currentUser).toBeNull();
  });

  test('ignores the empty cached snapshots of an offline SDK', async () => {
    const { client, bandId } = await startBand();
    client.proxy.resetConnections();

    await client.restartApp();
    // This read is answered from the cache after the listeners that started before it.
    await getDocs(collection(client.firebase.firestore, 'bands', bandId, 'songs'));
    await waitUntil(() => !client.connection.isOnline);

    expect(client.account).toMatchObject({ status: 'ready', notice: null });
    expect(client.band).toMatchObject({
      band: { name: 'Sample Band' },
      members: [{ role: 'admin' }],
    });
    expect(client.library.songs).toHaveLength(1);
  });

  test('restores drafts and device settings', async () => {
    const { client } = await startBand();
    client.deviceSettings.updateDeviceSettings({ textScale: 1.25 });
    await client.stores.drafts.writeDraft('song/new', { title: 'Unfinished' });

    await client.restartApp();

    expect(client.deviceSettings).toMatchObject({ textScale: 1.25, stageScale: 1.75 });
    expect(await client.stores.drafts.readDraft('song/new')).toEqual({ title: 'Unfinished' });
  });
});

describe('offline edits', () => {
  test('survive a restart and are sent on reconnect', async () => {
    const { client, bandmate } = await startBand({ memberCount: 2 });
    client.proxy.resetConnections();
    await saveSong(client, { title: 'Harbour Lights' });
    await createDocuments(client, 'setlists', [buildSetlist({ id: 'saturday' })]);
    await client.library.deleteSetlist(SETLIST_ID);

    await client.restartApp();
    expect(client.library.pendingCount).toBe(3);
    expect(getSong(client)).toMatchObject({ title: 'Harbour Lights', syncState: 'pending' });

    client.proxy.restoreNetwork();
    await waitForVersion(bandmate, 2);
    await waitUntil(() => bandmate.library.setlistsById.saturday);
    await waitUntil(() => bandmate.library.setlistsById[SETLIST_ID].deletedAt);
    expect(bandmate.library).toMatchObject({
      songs: [{ title: 'Harbour Lights' }],
      setlists: [{ id: 'saturday' }],
    });
  });

  test('of one song are sent as one write', async () => {
    const { client, bandId } = await startBand();
    client.proxy.dropTraffic();
    await saveSong(client, { title: 'Harbour Lights' });
    await saveSong(client, { bpm: 120 });

    client.proxy.restoreNetwork();
    await waitUntilSettled(client);

    expect(await readServerSong(bandId)).toMatchObject({
      title: 'Harbour Lights',
      bpm: 120,
      version: 2,
    });
  });

  test('make waitUntilSent time out', async () => {
    const { client } = await startBand();
    client.proxy.dropTraffic();
    await client.restartApp({ requestTimeoutMs: 50 });
    await saveSong(client, { bpm: 120 });

    const sending = client.library.waitUntilSent('songs', SONG_ID);

    await expect(sending).rejects.toMatchObject({ reason: 'timeout' });
  });
});

describe('a lost commit reply', () => {
  async function saveAndLoseReply(client, saveChange) {
    await Promise.all([client.proxy.loseNextCommitReply(), saveChange()]);
  }

  async function reconnectClient(client) {
    client.proxy.restoreNetwork();
    await waitUntilSettled(client);
  }

  test('causes no conflict and no second write', async () => {
    const { client, bandId } = await startBand();
    await saveAndLoseReply(client, () => saveSong(client, { bpm: 120 }));
    expect(client.library.pendingCount).toBe(1);

    await reconnectClient(client);

    expect(getSong(client)).toMatchObject({ bpm: 120, syncState: 'synced' });
    expect((await readServerSong(bandId)).version).toBe(2);
  });

  test('causes no conflict with a later edit on the same device', async () => {
    const { client } = await startBand();
    await saveAndLoseReply(client, () => saveSong(client, { bpm: 120 }));
    await client.restartApp();
    await saveSong(client, { bpm: 130 });

    await reconnectClient(client);

    expect(getSong(client)).toMatchObject({ bpm: 130, version: 3, syncState: 'synced' });
  });

  test("causes no conflict with a bandmate's edit on top of it", async () => {
    const { client, bandmate } = await startBand({ memberCount: 2 });
    await saveAndLoseReply(client, () => saveSong(client, { bpm: 120 }));
    await waitForVersion(bandmate, 2);
    await saveSong(bandmate, { bpm: 130 });
    await waitUntilSettled(bandmate);

    await reconnectClient(client);

    expect(getSong(client)).toMatchObject({ bpm: 130, version: 3, syncState: 'synced' });
  });

  test('of a batch of new songs causes no refusal and no second write', async () => {
    const { client } = await startBand();
    await saveAndLoseReply(client, () =>
      createDocuments(client, 'songs', [buildSong(), buildSong()]),
    );

    await reconnectClient(client);

    expect(client.library).toMatchObject({ refusals: [], conflicts: [] });
    expect(client.library.songs.map(({ version }) => version)).toEqual([1, 1, 1]);
  });
});
