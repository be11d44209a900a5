import { adminFirestore } from '../../dev/seed/adminClients';
import { writeSongPreferences } from '../../src/lib/firebase/preferences';
import { startSignedInClient, stopTestClients } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';
import { SONG_ID, startBand, waitUntilSettled } from './scenario';

afterEach(stopTestClients);

const getSongPreferences = (client) => client.preferences.songPreferencesById[SONG_ID];

test('a song preference changes at once and is completed with the defaults', async () => {
  const { client } = await startBand();

  client.preferences.updateSongPreferences(SONG_ID, { capo: 2 });

  expect(getSongPreferences(client)).toEqual({
    transpose: 0,
    transposeBaseKey: null,
    capo: 2,
    spelling: null,
    privateNote: null,
  });
});

test("offline changes survive a restart and reach the user's other device", async () => {
  const { client, members } = await startBand();
  client.proxy.resetConnections();
  client.preferences.updateProfile({ language: 'tr' });
  client.preferences.updateSongPreferences(SONG_ID, { privateNote: 'Count in' });

  await client.restartApp();
  expect(client.preferences).toMatchObject({ profile: { language: 'tr' }, pendingCount: 2 });

  client.proxy.restoreNetwork();
  await waitUntilSettled(client);
  const otherDevice = await startSignedInClient(members[0]);
  await waitUntil(() => getSongPreferences(otherDevice));
  expect(otherDevice.preferences.profile.language).toBe('tr');
  expect(getSongPreferences(otherDevice).privateNote).toBe('Count in');
});

test('the last write wins per field', async () => {
  const { client, members } = await startBand();
  const otherDevice = await startSignedInClient(members[0]);
  client.proxy.resetConnections();
  client.preferences.updateSongPreferences(SONG_ID, { capo: 2 });
  otherDevice.preferences.updateSongPreferences(SONG_ID, { capo: 5, spelling: 'flats' });
  await waitUntilSettled(otherDevice);

  client.proxy.restoreNetwork();
  await waitUntilSettled(client);

  expect(getSongPreferences(client)).toMatchObject({ capo: 2, spelling: 'flats' });
});

test('a field that changes while it is being sent is sent again', async () => {
  const { client } = await startBand();
  client.preferences.updateSongPreferences(SONG_ID, { capo: 2 });
  await client.proxy.holdNextCommit();

  client.preferences.updateSongPreferences(SONG_ID, { capo: 3 });
  client.proxy.restoreNetwork();
  await waitUntilSettled(client);

  expect(getSongPreferences(client).capo).toBe(3);
});

test('a commit that arrives late does not undo a newer change', async () => {
  const { client, members } = await startBand();
  const [{ userId }] = members;
  const { signal } = new AbortController();
  const input = { userId, songId: SONG_ID, patch: { capo: 2 }, signal };
  const lateWrite = writeSongPreferences(client.firebase, input);
  await client.proxy.holdNextCommit();
  client.preferences.updateSongPreferences(SONG_ID, { capo: 3 });
  await waitUntilSettled(client);

  client.proxy.restoreNetwork();
  await Promise.allSettled([lateWrite]);

  const snapshot = await adminFirestore.doc(`users/${userId}/songPreferences/${SONG_ID}`).get();
  expect(snapshot.get('capo')).toBe(3);
});

test('the display name and default role reach the membership', async () => {
  const { client } = await startBand();

  client.preferences.updateProfile({ displayName: 'Drummer', defaultRole: 'drums' });
  await waitUntil(() => client.band.members[0].instrument !== 'guitar');

  expect(client.band.members).toMatchObject([{ displayName: 'Drummer', instrument: 'drums' }]);
});
