import { disableNetwork } from 'firebase/firestore';
import { buildSong } from '../support/builders';
import { startSignedInClient, stopTestClients } from '../support/testClient';
import {
  createDocuments,
  getSong,
  readServerSong,
  saveSong,
  SONG_ID,
  startBand,
  waitForVersion,
  waitUntilSettled,
} from './scenario';

afterEach(stopTestClients);

const saveMine = (client) => saveSong(client, { title: 'Mine' });
const saveTheirs = (client) => saveSong(client, { title: 'Theirs' });
const deleteSong = (client) => client.library.deleteSong(SONG_ID);

/** Makes one change on an offline client and one on its bandmate, then reconnects. */
async function changeConcurrently(changeMine = saveMine, changeTheirs = saveTheirs) {
  const band = await startBand({ memberCount: 2 });
  band.client.proxy.resetConnections();
  await changeMine(band.client);
  await changeTheirs(band.bandmate);
  await waitUntilSettled(band.bandmate);
  band.client.proxy.restoreNetwork();
  await waitUntilSettled(band.client);
  return band;
}

test('a conflict keeps both versions, also across an offline restart', async () => {
  const { client, members } = await changeConcurrently();

  client.proxy.resetConnections();
  await client.restartApp();

  expect(getSong(client)).toMatchObject({ title: 'Mine', syncState: 'conflict' });
  expect(client.library.conflicts).toMatchObject([
    {
      collectionName: 'songs',
      documentId: SONG_ID,
      mine: { title: 'Mine' },
      theirs: { title: 'Theirs', updatedBy: members[1].userId, updatedAt: expect.any(Number) },
    },
  ]);
});

test.each([
  ['mine', { title: 'Mine', version: 3 }],
  ['theirs', { title: 'Theirs', version: 2 }],
])('keeping %s leaves that version on the device and the server', async (choice, expected) => {
  const { client, bandId } = await changeConcurrently();

  await client.library.resolveConflict('songs', SONG_ID, choice);
  await client.library.waitUntilSent('songs', SONG_ID);

  expect(getSong(client)).toMatchObject({ ...expected, syncState: 'synced' });
  expect(await readServerSong(bandId)).toMatchObject(expected);
});

test('a conflict blocks no other document', async () => {
  const { client, bandId } = await changeConcurrently();

  await createDocuments(client, 'songs', [buildSong({ id: 'other' })]);
  await client.library.waitUntilSent('songs', 'other');

  expect((await readServerSong(bandId, 'other')).version).toBe(1);
});

test('saving a conflicted song again keeps the conflict', async () => {
  const { client } = await changeConcurrently();

  await saveSong(client, { bpm: 120 });

  const sending = client.library.waitUntilSent('songs', SONG_ID);
  await expect(sending).rejects.toMatchObject({ reason: 'conflict' });
});

test('keeping my edit against their deletion restores the song', async () => {
  const { client, bandId } = await changeConcurrently(saveMine, deleteSong);
  expect(client.library.conflicts).toMatchObject([{ theirs: { deletedAt: expect.any(Number) } }]);

  await client.library.resolveConflict('songs', SONG_ID, 'mine');
  await waitUntilSettled(client);

  expect(await readServerSong(bandId)).toMatchObject({ title: 'Mine', deletedAt: null });
});

test('keeping my deletion against their edit leaves their edit restorable', async () => {
  const { client } = await changeConcurrently(deleteSong, saveTheirs);

  await client.library.resolveConflict('songs', SONG_ID, 'mine');
  await waitUntilSettled(client);

  expect(getSong(client)).toMatchObject({
    title: 'Theirs',
    deletedAt: expect.any(Number),
    syncState: 'synced',
  });
});

test('two deletions of the same song are no conflict', async () => {
  const { client } = await changeConcurrently(deleteSong, deleteSong);

  expect(client.library).toMatchObject({ songs: [], conflicts: [], refusals: [] });
});

test('two saves at the same instant give a conflict, not a refusal', async () => {
  const { client, bandmate } = await startBand({ memberCount: 2 });
  // With its listeners off, the client learns of the other save only from the denied commit.
  await disableNetwork(client.firebase.firestore);
  await Promise.all([client.proxy.holdNextCommit(), saveMine(client)]);
  await saveTheirs(bandmate);
  await waitUntilSettled(bandmate);

  client.proxy.restoreNetwork();
  await waitUntilSettled(client);

  expect(client.library).toMatchObject({ conflicts: [{ documentId: SONG_ID }], refusals: [] });
});

describe('an edit that arrives while the editor is open', () => {
  test.each([
    ['a bandmate', ({ bandmate }) => bandmate],
    ['the same user on another device', ({ members }) => startSignedInClient(members[0])],
  ])('is a conflict if it comes from %s', async (_, getOtherClient) => {
    const band = await startBand({ memberCount: 2 });
    const openedSong = getSong(band.client);
    await saveTheirs(await getOtherClient(band));
    await waitForVersion(band.client, 2);

    await saveSong(band.client, { title: 'Mine' }, openedSong);

    expect(getSong(band.client).syncState).toBe('conflict');
  });

  test('is no conflict if it comes from this device, also across a restart', async () => {
    const { client } = await startBand();
    await saveSong(client, { bpm: 120 });
    const openedSong = getSong(client);
    expect(openedSong.version).toBe(1);
    await waitForVersion(client, 2);
    await client.restartApp();

    await saveSong(client, { title: 'Mine' }, openedSong);
    await waitUntilSettled(client);

    expect(getSong(client)).toMatchObject({ title: 'Mine', version: 3, syncState: 'synced' });
  });
});
