import { Timestamp } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { seedBand } from '../../dev/seed/seedDocuments';
import { parseSections } from '../../src/domain/song/songSchema';
import deviceV1 from '../fixtures/storage/deviceV1.json';
import firestoreV1 from '../fixtures/storage/firestoreV1.json';
import { stopTestClients, startSignedInClient } from '../support/testClient';
import { getSong, startBand } from './scenario';

afterEach(stopTestClients);

function expectFixtureLibrary(client) {
  expect(getSong(client)).toMatchObject({
    title: 'River Road',
    version: 2,
    updatedAt: 1798761600000,
  });
  expect(parseSections(getSong(client).sections)[0].lines[0].chords).toEqual([
    { offset: 0, chord: 'G' },
  ]);
  expect(client.library.setlists).toMatchObject([{ items: [{ songId: 'river-road', key: 'A' }] }]);
}

test('Firestore documents of format 1 open', async () => {
  const { bandId, members } = await seedBand();
  for (const [path, fields] of Object.entries(firestoreV1)) {
    const updatedAt = Timestamp.fromMillis(fields.updatedAt);
    await adminFirestore.doc(`bands/${bandId}/${path}`).set({ ...fields, bandId, updatedAt });
  }

  expectFixtureLibrary(await startSignedInClient(members[0]));
});

describe('device storage of format 1', () => {
  /** With traffic dropped, Auth never reports its user, so the fixture's account stays open. */
  async function openFixture() {
    const { client } = await startBand();
    await client.quitApp();
    for (const [key, record] of Object.entries(deviceV1)) {
      client.storage.items.set(key, JSON.stringify(record));
    }
    client.proxy.dropTraffic();
    await client.launchApp();
    return client;
  }

  test('opens its mirror', async () => {
    const client = await openFixture();

    expectFixtureLibrary(client);
    expect(client.library.hasSynced).toBe(true);
    expect(client.band).toMatchObject({ band: { id: 'band' }, members: [{ userId: 'user' }] });
  });

  test('opens its queue, refusals and drafts', async () => {
    const client = await openFixture();

    expect(getSong(client, 'harbour-lights')).toMatchObject({
      title: 'Harbour Lights',
      syncState: 'pending',
    });
    expect(client.library.refusals).toMatchObject([{ content: { bpm: 120 } }]);
    expect(await client.stores.drafts.readDraft('song/new')).toEqual({ title: 'Unfinished' });
  });

  test('opens its live session', async () => {
    const { stores } = await openFixture();

    expect(stores.live.getState().latestSession).toMatchObject({ currentSongId: 'river-road' });
  });

  test('opens its preferences and settings', async () => {
    const client = await openFixture();

    expect(client.preferences).toMatchObject({
      profile: { displayName: 'Guitarist', language: 'tr' },
      songPreferencesById: { 'river-road': { capo: 2 } },
      pendingCount: 1,
    });
    expect(client.deviceSettings.textScale).toBe(1.25);
  });
});
