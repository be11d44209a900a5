import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { buildSetlist, buildSong } from '../support/builders';
import { stopTestClients } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';
import {
  createDocuments,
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

test('a saved song reaches a bandmate with its author and server time', async () => {
  const { client, bandmate, bandId, members } = await startBand({ memberCount: 2 });

  await saveSong(client, { title: 'Harbour Lights' });
  await waitForVersion(bandmate, 2);

  expect(getSong(bandmate)).toMatchObject({
    title: 'Harbour Lights',
    updatedBy: members[0].userId,
    updatedAt: (await readServerSong(bandId)).updatedAt.toMillis(),
    syncState: 'synced',
  });
});

test('a save leaves the identity of other documents and collections unchanged', async () => {
  const { client } = await startBand();
  const { songsById, setlists } = client.library;

  await createDocuments(client, 'songs', [buildSong()]);
  await waitUntilSettled(client);

  expect(getSong(client)).toBe(songsById[SONG_ID]);
  expect(client.library.setlists).toBe(setlists);
});

test('one invalid document rejects the whole save', async () => {
  const { client } = await startBand();

  const saving = createDocuments(client, 'songs', [buildSong(), buildSong({ bpm: 19 })]);

  await expect(saving).rejects.toMatchObject({ reason: 'invalidInput' });
  expect(client.library.songs).toHaveLength(1);
});

test('an invalid server document is reported and hides nothing else', async () => {
  const { client, bandId } = await startBand();

  await adminFirestore
    .doc(`bands/${bandId}/setlists/${SETLIST_ID}`)
    .update({ items: [7], version: 2, updatedAt: FieldValue.serverTimestamp() });
  await waitUntil(() => client.library.invalidDocuments.length > 0);

  expect(client.library).toMatchObject({
    invalidDocuments: [{ collectionName: 'setlists', documentId: SETLIST_ID }],
    setlists: [],
    songs: [{ id: SONG_ID }],
  });
});

describe('soft deletion', () => {
  test('songs that are deleted at once are all removed from their setlist', async () => {
    const { client } = await startBand();
    const songs = [buildSong(), buildSong()];
    await createDocuments(client, 'songs', songs);
    await createDocuments(client, 'setlists', [buildSetlist({ id: 'saturday', songs })]);

    await Promise.all(songs.map(({ id }) => client.library.deleteSong(id)));
    await waitUntilSettled(client);

    expect(client.library.setlistsById.saturday.items).toMatchObject([{ kind: 'set' }]);
    expect(client.library.songs).toMatchObject([{ id: SONG_ID }]);
  });

  test('a bandmate can restore a deleted song', async () => {
    const { client, bandmate } = await startBand({ memberCount: 2 });
    await client.library.deleteSong(SONG_ID);
    await waitUntil(() => getSong(bandmate).deletedAt);

    await bandmate.library.restoreDocument('songs', SONG_ID);
    await waitForVersion(client, 3);

    expect(client.library.songs).toMatchObject([{ title: 'River Road', deletedAt: null }]);
  });
});

describe('a refused write', () => {
  async function deleteLiveSetlist() {
    const { client } = await startBand();
    await client.band.callBandFunction('createLiveSession', { setlistId: SETLIST_ID });
    await client.library.deleteSetlist(SETLIST_ID);
    return client;
  }

  test('leaves the queue and keeps its content across a restart', async () => {
    const client = await deleteLiveSetlist();
    await waitUntilSettled(client);

    await client.restartApp();

    expect(client.library).toMatchObject({
      pendingCount: 0,
      setlists: [{ id: SETLIST_ID, syncState: 'synced' }],
      refusals: [{ documentId: SETLIST_ID, content: { name: 'Friday at the Pier' } }],
    });
  });

  test('stays dismissed after a restart', async () => {
    const client = await deleteLiveSetlist();
    await waitUntilSettled(client);

    await client.library.dismissRefusal(client.library.refusals[0].id);
    await client.restartApp();

    expect(client.library.refusals).toEqual([]);
  });

  test('rejects waitUntilSent', async () => {
    const client = await deleteLiveSetlist();

    const sending = client.library.waitUntilSent('setlists', SETLIST_ID);

    await expect(sending).rejects.toMatchObject({ reason: 'permissionDenied' });
  });
});

describe('a full disk', () => {
  test('rejects a save and changes nothing', async () => {
    const { client } = await startBand();
    client.storage.isFull = true;

    const saving = saveSong(client, { title: 'Harbour Lights' });

    await expect(saving).rejects.toMatchObject({ reason: 'storageFailed' });
    expect(getSong(client)).toMatchObject({ title: 'River Road', syncState: 'synced' });
  });

  test("is reported while a bandmate's edits still arrive", async () => {
    const { client, bandmate } = await startBand({ memberCount: 2 });
    client.storage.isFull = true;

    await saveSong(bandmate, { title: 'Harbour Lights' });
    await waitForVersion(client, 2);

    expect(client.library.hasStorageError).toBe(true);
  });
});
