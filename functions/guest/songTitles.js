import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createTtlCache } from './ttlCache.js';

/** How long a renamed song can keep its old title on the guest page. */
const CACHE_TTL_MS = 60_000;

const listedSongSchema = z.object({
  title: z.string(),
  artist: z.string().nullable(),
  deletedAt: z.null(),
});

/** Without this per-instance cache, every state request would read each song of the setlist. */
const songCache = createTtlCache(CACHE_TTL_MS);

/**
 * Returns a Map from each of `songIds` to `{ title, artist }`, or to null if the song is missing,
 * deleted or invalid.
 */
export async function getSongTitles(bandReference, songIds) {
  const songsById = new Map();
  const uncachedReferences = [];
  for (const songId of new Set(songIds)) {
    const reference = bandReference.collection('songs').doc(songId);
    const cachedSong = songCache.getValue(reference.path);
    if (cachedSong === undefined) {
      uncachedReferences.push(reference);
    } else {
      songsById.set(songId, cachedSong);
    }
  }
  if (uncachedReferences.length === 0) {
    return songsById;
  }

  const fieldMask = Object.keys(listedSongSchema.shape);
  for (const snapshot of await getFirestore().getAll(...uncachedReferences, { fieldMask })) {
    const { data } = listedSongSchema.safeParse(snapshot.data());
    const song = data ? { title: data.title, artist: data.artist } : null;
    songCache.setValue(snapshot.ref.path, song);
    songsById.set(snapshot.id, song);
  }
  return songsById;
}
