import { Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { buildSetItem, buildSetlist, buildSong } from '../support/builders';
import { setUpGuestServer } from '../support/guestServer';
import { seedGuestSession } from '../support/guestSession';
import { stubAuthAccounts } from './bandFixture';

stubAuthAccounts();

const connectDevice = setUpGuestServer();

async function getSharedState(guestSession) {
  return (await connectDevice(guestSession).getSharedState()).body;
}

function updateSetlistItems({ bandReference, setlist }, items) {
  return bandReference.collection('setlists').doc(setlist.id).update({ items });
}

test('the state holds titles and no lyrics, notes, member data or payment details', async () => {
  const songs = [
    buildSong({ title: 'Amber Avenue', artist: null, notes: 'Song note' }),
    buildSong({ title: 'River Road' }),
  ];
  const items = [
    buildSetItem({ kind: 'set', title: 'Acoustic', note: 'Set note' }),
    ...songs.map(({ id }) => buildSetItem({ songId: id, note: 'Item note' })),
    buildSetItem({ kind: 'break', breakMin: 15, note: 'Break note' }),
  ];
  const setlist = buildSetlist({ items, notes: 'Setlist note' });

  expect(await getSharedState(await seedGuestSession({ songs, setlist }))).toEqual({
    isOpen: true,
    bandName: 'Sample Band',
    venue: 'The Pier',
    sessionState: 'playing',
    currentSong: { title: 'River Road', artist: 'Sample Band' },
    items: [
      { kind: 'set', title: 'Acoustic' },
      { kind: 'song', title: 'Amber Avenue', artist: null, isCurrent: false, isPlayed: true },
      {
        kind: 'song',
        title: 'River Road',
        artist: 'Sample Band',
        isCurrent: true,
        isPlayed: false,
      },
      { kind: 'break', isCurrent: false },
    ],
    poll: null,
    tipOptions: { currency: 'EUR', minAmount: 1, maxAmount: 500, presetAmounts: [2, 5, 10, 20] },
    limits: { maxSongLength: 80, maxNameLength: 30 },
  });
});

test.each(['ready', 'break'])('there is no current song in the state %s', async (state) => {
  const guestSession = await seedGuestSession({ sessionFields: { state } });

  expect(await getSharedState(guestSession)).toMatchObject({
    sessionState: state,
    currentSong: null,
  });
});

test('the state has no tip options while tipping is off', async () => {
  const guestSession = await seedGuestSession({ bandFields: { tipsEnabled: false } });

  expect((await getSharedState(guestSession)).tipOptions).toBeNull();
});

test.each([
  ['a deleted', { deletedAt: Timestamp.now() }],
  ['an invalid', { title: { nested: 'map' } }],
])('the setlist omits %s song', async (_, songFields) => {
  const songs = [buildSong({ title: 'Omitted', ...songFields }), buildSong()];

  const { items } = await getSharedState(await seedGuestSession({ songs }));

  expect(items).toMatchObject([{ kind: 'set' }, { title: 'River Road' }]);
});

test('an invalid setlist is reported and leaves the rest of the state intact', async () => {
  const logWarning = jest.spyOn(logger, 'warn').mockImplementation();
  const guestSession = await seedGuestSession();
  await updateSetlistItems(guestSession, [buildSetItem({ songId: '../memberships/x' })]);

  expect(await getSharedState(guestSession)).toMatchObject({
    items: [],
    currentSong: { title: 'River Road' },
  });
  expect(logWarning).toHaveBeenCalledTimes(1);
});

test('a setlist edit is in the next state', async () => {
  const guestSession = await seedGuestSession();
  await getSharedState(guestSession);

  await updateSetlistItems(guestSession, guestSession.setlist.items.slice(-1));

  expect((await getSharedState(guestSession)).items).toMatchObject([
    { kind: 'set' },
    { title: 'Two Left Shoes' },
  ]);
});

test('a song after a break starts a set', async () => {
  const songs = [buildSong(), buildSong()];
  const items = buildSetlist({ songs }).items.toSpliced(2, 0, buildSetItem({ kind: 'break' }));
  const guestSession = await seedGuestSession({ songs, setlist: buildSetlist({ items }) });

  const state = await getSharedState(guestSession);

  expect(state.items.map(({ kind }) => kind)).toEqual(['set', 'song', 'break', 'set', 'song']);
});
