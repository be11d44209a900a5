import { adminFirestore } from '../../dev/seed/adminClients';
import { seedBand } from '../../dev/seed/seedDocuments';
import { buildSetlist, buildSong } from '../support/builders';
import { startSignedInClient } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';

// Firebase Auth leaves a 30 s timer behind after a failed request, which would delay Jest's exit.
const setReferencedTimeout = setTimeout;
globalThis.setTimeout = (...parameters) => setReferencedTimeout(...parameters).unref();

export const SONG_ID = 'river-road';
export const SETLIST_ID = 'friday';

/** Seeds a band with one song in one setlist, and starts a synced client for each member. */
export async function startBand({ memberCount = 1, timing } = {}) {
  const songs = [buildSong({ id: SONG_ID })];
  const setlists = [buildSetlist({ id: SETLIST_ID, songs })];
  const band = await seedBand({ members: Array(memberCount).fill({}), songs, setlists });
  const clients = await Promise.all(
    band.members.map((member) => startSignedInClient(member, { timing })),
  );
  return { ...band, clients, client: clients[0], bandmate: clients[1] };
}

export const getSong = (client, id = SONG_ID) => client.library.songsById[id];

/** Saves `patch` as an editor does that was opened on `song`. */
export function saveSong(client, patch, song = getSong(client)) {
  const content = { ...song, ...patch };
  return client.library.saveDocuments([
    { collectionName: 'songs', id: song.id, content, baseVersion: song.version },
  ]);
}

export function createDocuments(client, collectionName, documents) {
  return client.library.saveDocuments(
    documents.map(({ id, ...content }) => ({ collectionName, id, content, baseVersion: 0 })),
  );
}

export const getSongReference = (bandId, id = SONG_ID) =>
  adminFirestore.doc(`bands/${bandId}/songs/${id}`);

export async function readServerSong(bandId, id) {
  return (await getSongReference(bandId, id).get()).data();
}

export const findStorageKeys = (client, text) =>
  [...client.storage.items.keys()].filter((key) => key.includes(text));

/** Waits until each edit of `client` has been sent, refused or found to conflict. */
export function waitUntilSettled(client) {
  return waitUntil(
    () =>
      client.library.pendingCount === client.library.conflicts.length &&
      client.preferences.pendingCount === 0,
  );
}

export function waitForVersion(client, version) {
  return waitUntil(() => getSong(client)?.version === version);
}
