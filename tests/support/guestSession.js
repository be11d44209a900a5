import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { seedBand } from '../../dev/seed/seedDocuments';
import { buildSetlist, buildSong } from './builders';
import { seedLiveSession } from './seedLiveSession';

export const TIP_SETTINGS = {
  currency: 'EUR',
  paymentLink: 'https://pay.example.com/sample-band',
  iban: 'DE89370400440532013000',
  accountName: 'Sample Band',
};

/** Returns the session fields with which the song at `songIndex` of `setlist` is playing. */
export function buildPlayingFields(setlist, songIndex) {
  const playedItems = setlist.items
    .filter(({ kind }) => kind === 'song')
    .slice(0, songIndex + 1)
    .map(({ id, songId }) => ({ itemId: id, songId, startedAtMs: Date.now() }));
  const { itemId, songId } = playedItems.at(-1);
  return { state: 'playing', currentItemId: itemId, currentSongId: songId, playedItems };
}

/**
 * Seeds a band that takes tips and is playing its second song with the guest window open.
 * Returns `{ band, setlist, sessionId, guestToken, bandReference, sessionReference }`.
 */
export async function seedGuestSession({
  songs = ['Amber Avenue', 'River Road', 'Two Left Shoes'].map((title) => buildSong({ title })),
  setlist = buildSetlist({ songs }),
  bandFields = {},
  sessionFields = {},
} = {}) {
  const band = await seedBand({
    songs,
    setlists: [setlist],
    bandFields: { tipsEnabled: true, tipSettings: TIP_SETTINGS, ...bandFields },
  });
  const { sessionId, guestToken } = await seedLiveSession(band, {
    guestOpen: true,
    ...(sessionFields.state !== 'ready' && buildPlayingFields(setlist, 1)),
    ...sessionFields,
  });
  const bandReference = adminFirestore.doc(`bands/${band.bandId}`);
  const sessionReference = bandReference.collection('sessions').doc(sessionId);
  return { band, setlist, sessionId, guestToken, bandReference, sessionReference };
}

/** Makes a new poll the active one of a `seedGuestSession` result, and returns its reference. */
export async function seedPoll({ sessionId, sessionReference }, overrides = {}) {
  const pollReference = await sessionReference.collection('polls').add({
    sessionId,
    question: 'Which encore?',
    options: ['Two Left Shoes', 'Harbour Lights Out'],
    open: true,
    createdAt: FieldValue.serverTimestamp(),
    ...overrides,
  });
  await sessionReference.update({ activePollId: pollReference.id });
  return pollReference;
}

export function closeSeededPoll({ sessionReference }, pollReference) {
  return adminFirestore
    .batch()
    .update(pollReference, { open: false })
    .update(sessionReference, { activePollId: null })
    .commit();
}

/** Adds `count` documents with `fields` to `collection`, each from a different device. */
export async function seedGuestDocuments(collection, count, fields = {}) {
  const batch = adminFirestore.batch();
  const createdAt = FieldValue.serverTimestamp();
  for (let index = 0; index < count; index += 1) {
    batch.set(collection.doc(), { deviceHash: randomUUID(), createdAt, ...fields });
  }
  await batch.commit();
}

export async function listStoredDocuments(parentReference, collectionName) {
  const { docs } = await parentReference.collection(collectionName).get();
  return docs.map((snapshot) => snapshot.data());
}
