import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import dayjs from 'dayjs';
import { deleteField, serverTimestamp } from 'firebase/firestore';
import { buildSetItem } from '../support/builders';
import { buildVersionedWrite, setUpRulesEnvironment } from './environment';
import {
  BAND_PATH,
  buildStoredDocuments,
  LIVE_SETLIST_PATH,
  SESSION_PATH,
  SETLIST_PATH,
  SONG_PATH,
} from './storedDocuments';

const { clients, serverFirestore } = setUpRulesEnvironment('demo-rules-library', {
  createdPaths: [`${SONG_PATH}Copy`, `${SETLIST_PATH}Copy`],
});

function saveChanges(path, changes) {
  return clients.member.doc(path).update(buildVersionedWrite(changes));
}

function softDeleteDocument(path) {
  return saveChanges(path, { deletedAt: serverTimestamp() });
}

function createCopy(userId, path, overrides = {}) {
  const write = buildVersionedWrite({ version: 1, updatedBy: userId, ...overrides });
  return clients[userId].doc(`${path}Copy`).set({ ...buildStoredDocuments()[path], ...write });
}

describe.each([SONG_PATH, SETLIST_PATH])('%s', (path) => {
  test('a member creates one', () => assertSucceeds(createCopy('member', path)));

  test('a member creates one that is already soft-deleted', () =>
    assertSucceeds(createCopy('member', path, { deletedAt: serverTimestamp() })));

  test('a new one cannot start at version 2', () =>
    assertFails(createCopy('member', path, { version: 2 })));

  test('an outsider cannot create one', () => assertFails(createCopy('outsider', path)));

  test('a member reads a missing one in a transaction', () =>
    assertSucceeds(
      clients.member.runTransaction((transaction) =>
        transaction.get(clients.member.doc(`${path}Copy`)),
      ),
    ));

  test('a member saves the next version', () =>
    assertSucceeds(saveChanges(path, { recentMutationIds: Array(20).fill('a'.repeat(64)) })));

  test('an outsider cannot save the next version', () =>
    assertFails(clients.outsider.doc(path).update(buildVersionedWrite({ updatedBy: 'outsider' }))));

  test('a member soft-deletes it', () => assertSucceeds(softDeleteDocument(path)));

  test('a member restores it', async () => {
    await softDeleteDocument(path);
    await assertSucceeds(saveChanges(path, { version: 3, deletedAt: null }));
  });

  test('a save may keep an earlier deletedAt', async () => {
    await softDeleteDocument(path);
    await assertSucceeds(saveChanges(path, { version: 3 }));
  });

  test.each([
    ['the stored version', { version: 1 }],
    ['a skipped version', { version: 3 }],
    ['another user as updatedBy', { updatedBy: 'admin' }],
    ["the device's time as updatedAt", { updatedAt: new Date() }],
    ["the device's time as deletedAt", { deletedAt: new Date() }],
    ['another bandId', { bandId: 'otherBand' }],
    ['21 recentMutationIds', { recentMutationIds: Array(21).fill('a') }],
    ['oversized recentMutationIds', { recentMutationIds: Array(20).fill('a'.repeat(65)) }],
    ['notes of 10,001 characters', { notes: 'a'.repeat(10_001) }],
    ['a missing field', { notes: deleteField() }],
    ['an unknown field', { rating: 5 }],
  ])('a save with %s is refused', (_, changes) => assertFails(saveChanges(path, changes)));
});

test('a member creates 100 songs in one batch', () => {
  const song = { ...buildStoredDocuments()[SONG_PATH], ...buildVersionedWrite({ version: 1 }) };
  const batch = clients.member.batch();
  for (let index = 0; index < 100; index += 1) {
    batch.set(clients.member.doc(`${SONG_PATH}${index}`), song);
  }
  return assertSucceeds(batch.commit());
});

describe('a song', () => {
  test.each([
    [
      'its longest texts',
      { title: '🎸'.repeat(200), artist: '🎸'.repeat(200), notes: '🎸'.repeat(10_000) },
    ],
    ['its lowest numbers', { bpm: 20, durationSec: 1, capo: 0 }],
    ['its highest numbers', { bpm: 300, durationSec: 7200, capo: 11 }],
    ['a minor key in compound time', { key: 'F#m', timeSig: '12/8' }],
    ['sections of 200,000 bytes', { sections: 'ş'.repeat(100_000) }],
    ['null in its optional fields', { artist: null, bpm: null, durationSec: null, notes: null }],
  ])('accepts %s', (_, changes) => assertSucceeds(saveChanges(SONG_PATH, changes)));

  test.each([
    ['an empty title', { title: '' }],
    ['a title of 201 characters', { title: 'a'.repeat(201) }],
    ['an artist of 201 characters', { artist: 'a'.repeat(201) }],
    ['a chord as key', { key: 'Gmaj7' }],
    ['bpm 19', { bpm: 19 }],
    ['bpm 301', { bpm: 301 }],
    ['a fractional bpm', { bpm: 96.5 }],
    ['timeSig 4/5', { timeSig: '4/5' }],
    ['durationSec 0', { durationSec: 0 }],
    ['durationSec 7201', { durationSec: 7201 }],
    ['capo 12', { capo: 12 }],
    ['sections as a list', { sections: [] }],
    ['sections of 200,002 bytes', { sections: 'ş'.repeat(100_001) }],
  ])('refuses %s', (_, changes) => assertFails(saveChanges(SONG_PATH, changes)));
});

describe('a setlist', () => {
  test.each([
    [
      'its longest texts',
      { name: '🎸'.repeat(200), venue: '🎸'.repeat(200), notes: '🎸'.repeat(10_000) },
    ],
    ['300 items', { items: Array(300).fill(buildSetItem()) }],
    ['null in its optional fields', { date: null, venue: null, notes: null }],
  ])('accepts %s', (_, changes) => assertSucceeds(saveChanges(SETLIST_PATH, changes)));

  test.each([
    ['an empty name', { name: '' }],
    ['a name of 201 characters', { name: 'a'.repeat(201) }],
    ['a date in another format', { date: '15.01.2027' }],
    ['a venue of 201 characters', { venue: 'a'.repeat(201) }],
    ['items as a string', { items: '[]' }],
    ['301 items', { items: Array(301).fill(buildSetItem()) }],
  ])('refuses %s', (_, changes) => assertFails(saveChanges(SETLIST_PATH, changes)));
});

describe("a live session's setlist", () => {
  test('can be edited', () => assertSucceeds(saveChanges(LIVE_SETLIST_PATH, { items: [] })));

  test('cannot be soft-deleted', () => assertFails(softDeleteDocument(LIVE_SETLIST_PATH)));

  test('can be soft-deleted after the session ends', async () => {
    await serverFirestore.doc(BAND_PATH).update({ activeSessionId: null });
    await assertSucceeds(softDeleteDocument(LIVE_SETLIST_PATH));
  });

  test('can be soft-deleted after 12 idle hours', async () => {
    const updatedAt = dayjs().subtract(12, 'hours').toDate();
    await serverFirestore.doc(SESSION_PATH).update({ updatedAt });
    await assertSucceeds(softDeleteDocument(LIVE_SETLIST_PATH));
  });
});
