import fc from 'fast-check';
import { seedBand } from '../../dev/seed/seedDocuments';
import { buildSong } from '../support/builders';
import { startSignedInClient, stopTestClients } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';
import { getSong, readServerSong, saveSong, waitUntilSettled } from './scenario';

const SEED = 3;
const RUN_COUNT = 5;
const STEP_COUNT = 50;
const SONG_IDS = ['first', 'second', 'third', 'fourth'];

/** Each save appends a unique token to the notes, so an overwritten edit leaves its token missing. */
async function saveToken({ client, songId, openedSongs, savedTokens }) {
  const song = openedSongs.get(client) ?? getSong(client, songId);
  const token = `edit${savedTokens.length}`;
  openedSongs.delete(client);
  await saveSong(client, { notes: `${song.notes} ${token}` }, song);
  savedTokens.push(token);
}

const ACTIONS = {
  saveToken,
  openEditor: ({ client, songId, openedSongs }) => openedSongs.set(client, getSong(client, songId)),
  deleteSong: ({ client, songId }) => client.library.deleteSong(songId),
  resetConnections: ({ client }) => client.proxy.resetConnections(),
  dropTraffic: ({ client }) => client.proxy.dropTraffic(),
  restoreNetwork: ({ client }) => client.proxy.restoreNetwork(),
  restartApp: ({ client }) => client.restartApp(),
  loseReply({ client }) {
    client.proxy.loseNextCommitReply();
  },
};
const ACTION_WEIGHTS = { saveToken: 7, restoreNetwork: 3 };

const stepArbitrary = fc.record({
  clientIndex: fc.constantFrom(0, 1, 2),
  songId: fc.constantFrom(...SONG_IDS),
  actionName: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 1,
    })),
  ),
});

async function runSteps(clients, bandId, steps) {
  const runState = { openedSongs: new Map(), savedTokens: [] };
  for (const { clientIndex, songId, actionName } of steps) {
    await ACTIONS[actionName]({ ...runState, client: clients[clientIndex], songId });
    // One round trip lets the clients' requests advance part of the way between two steps.
    await readServerSong(bandId, songId);
  }
  clients.forEach(({ proxy }) => proxy.restoreNetwork());
  await Promise.all(clients.map(waitUntilSettled));
  return runState.savedTokens;
}

async function expectConvergence(client, serverSongs) {
  for (const { collectionName, documentId } of client.library.conflicts) {
    await client.library.resolveConflict(collectionName, documentId, 'theirs');
  }
  for (const [index, { version, notes }] of serverSongs.entries()) {
    await waitUntil(() => getSong(client, SONG_IDS[index]).version >= version);
    expect(getSong(client, SONG_IDS[index])).toMatchObject({ version, notes, syncState: 'synced' });
  }
  expect(client.library.refusals).toEqual([]);
}

async function checkSteps(steps) {
  const songs = SONG_IDS.map((id) => buildSong({ id, notes: 'seed' }));
  const { bandId, members } = await seedBand({ members: [{}, {}], songs });
  const deviceOwners = [members[0], members[0], members[1]];
  const clients = await Promise.all(deviceOwners.map((member) => startSignedInClient(member)));

  const savedTokens = await runSteps(clients, bandId, steps);

  const serverSongs = await Promise.all(SONG_IDS.map((id) => readServerSong(bandId, id)));
  const conflictedSongs = clients.flatMap(({ library }) =>
    library.conflicts.map(({ mine }) => mine),
  );
  const keptTokens = [...serverSongs, ...conflictedSongs].flatMap(({ notes }) => notes.split(' '));
  expect(savedTokens.filter((token) => !keptTokens.includes(token))).toEqual([]);
  await Promise.all(clients.map((client) => expectConvergence(client, serverSongs)));
}

test('three clients converge, and every saved edit is applied or shown as a conflict', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });
  const property = fc.asyncProperty(stepsArbitrary, checkSteps).afterEach(stopTestClients);

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
