import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { adminFirestore } from '../../../dev/seed/adminClients';
import { seedBand } from '../../../dev/seed/seedDocuments';
import { buildSetlist } from '../../../tests/support/builders';
import {
  buildItems,
  buildPosition,
  LIVE_SONGS,
  PLANNED_BREAK,
  READY_POSITION,
} from '../../../tests/support/liveBuilders';
import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { renderApp } from '../../../tests/support/renderApp';
import { pressButton } from '../../../tests/support/screenDriver';
import { seedLiveSession } from '../../../tests/support/seedLiveSession';
import { buildSyncStorage } from '../../../tests/support/syncStorage';
import * as songChartModule from '../../components/chart/SongChart';
import * as libraryApiModule from '../../lib/firebase/libraryDocuments';

const ADMIN_INDEX = 0;
const LEADER_INDEX = 1;
const MEMBER_INDEX = 2;

const getPastTime = (minutes) => Timestamp.fromMillis(Date.now() - minutes * 60_000);

function waitForSong(title) {
  return waitFor(() => expect(screen.getByTestId('live-song-title')).toHaveTextContent(title));
}

async function renderBand(memberIndex, position) {
  const setlists = [
    buildSetlist({ items: buildItems() }),
    buildSetlist({ name: 'Rehearsal', items: buildItems('x') }),
  ];
  const band = await seedBand({
    members: [{ displayName: 'Singer' }, {}, {}],
    songs: LIVE_SONGS,
    setlists,
  });
  const leaderId = band.members[LEADER_INDEX].userId;
  const { sessionId } = await seedLiveSession(band, { ...position, leaderId });
  const sessionReference = adminFirestore.doc(`bands/${band.bandId}/sessions/${sessionId}`);
  const services = await renderApp({ user: band.members[memberIndex] });
  return {
    ...band,
    services,
    updateSession: (fields) => act(() => sessionReference.update(fields)),
  };
}

async function joinSession(memberIndex, position = buildPosition('a')) {
  const band = await renderBand(memberIndex, position);
  await pressButton('Join the show');
  await waitFor(() => expect(screen.queryAllByText(/^Reconnecting/).length).toBe(0));
  return band;
}

afterEach(() => jest.restoreAllMocks());

test('Next gives a light haptic', async () => {
  const { services } = await joinSession(LEADER_INDEX);
  await waitForSong('Amber Avenue');

  await pressButton('Next song');
  await waitForSong('Borrowed Coat');

  expect(services.haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test('Next is disabled until the setlist has been downloaded', async () => {
  const { createLibraryApi } = libraryApiModule;
  jest.spyOn(libraryApiModule, 'createLibraryApi').mockImplementation((...parameters) => {
    const api = createLibraryApi(...parameters);
    const fetchPage = (collectionName, cursorMicros) =>
      collectionName === 'songs' ? api.fetchPage('songs', cursorMicros) : new Promise(() => {});
    return { ...api, fetchPage };
  });
  await renderBand(LEADER_INDEX, buildPosition('a'));

  await pressButton('Join the show');
  await waitForSong('Amber Avenue');

  expect(screen.getByRole('button', { name: 'Next song' })).toBeDisabled();
});

test('the preloaded chart of the next song is hidden from screen readers', async () => {
  await joinSession(MEMBER_INDEX);

  await screen.findByTestId('preloaded-chart', { includeHiddenElements: true });

  expect(screen.getAllByTestId('chart-viewport')).toHaveLength(1);
});

test('Next on the last song offers an encore from the library', async () => {
  await joinSession(LEADER_INDEX, buildPosition('d'));
  await waitForSong('Dokuz Basamak');

  await pressButton('Next song');
  await pressButton(/Play an encore/);
  await pressButton(/Amber Avenue/);

  await waitForSong('Amber Avenue');
});

test('the leader jumps to a song from the Setlist tab', async () => {
  await joinSession(LEADER_INDEX, READY_POSITION);
  await screen.findByRole('button', { name: 'Start show', disabled: false });
  fireEvent.press(screen.getByRole('radio', { name: 'Setlist' }));

  await pressButton(/Borrowed Coat/);
  await pressButton('Play now');

  await waitForSong('Borrowed Coat');
});

test('ending the session leads to a summary whose playing time excludes breaks', async () => {
  const times = { startedAt: getPastTime(65), breakDurationMs: 15 * 60_000 };
  await joinSession(LEADER_INDEX, buildPosition('a b', times));

  await pressButton('End night');
  await screen.findByText('End the night?');
  await pressButton('End night');
  await pressButton('See the summary');

  expect(await screen.findByText(/^5[0-2] min$/)).toBeOnTheScreen();
});

test('a tick of the clock does not render the chart', async () => {
  const chartSpy = jest.spyOn(songChartModule, 'SongChart');
  await joinSession(LEADER_INDEX);
  await screen.findByTestId('preloaded-chart', { includeHiddenElements: true });
  expect(chartSpy).toHaveBeenCalled();
  const getTime = () => screen.getByRole('timer').props.children;
  const waitForTick = (time = getTime()) => waitFor(() => expect(getTime()).not.toBe(time));
  await waitForTick();
  chartSpy.mockClear();

  await waitForTick();

  expect(chartSpy).not.toHaveBeenCalled();
});

test('a conflict in the live setlist shows a notice and keeps the song on screen', async () => {
  const setlist = buildSetlist({ items: buildItems() });
  const band = await seedBand({ songs: LIVE_SONGS, setlists: [setlist] });
  const {
    bandId,
    members: [user],
  } = band;
  await seedLiveSession(band, buildPosition('a'));
  await adminFirestore.doc(`bands/${bandId}/setlists/${setlist.id}`).update({ version: 2 });
  const edits = [{ ...setlist, venue: 'The Barn' }];
  const storage = createMemoryStorage(buildSyncStorage({ bandId, userId: user.userId }, { edits }));
  await renderApp({ user, storage });

  await pressButton('Join the show');

  expect(
    await screen.findByText('Your copy of this setlist differs from the band’s.'),
  ).toBeOnTheScreen();
  await waitForSong('Amber Avenue');
});

test('a follower sees the time left of a planned break', async () => {
  await joinSession(MEMBER_INDEX, { ...PLANNED_BREAK, breakStartedAt: getPastTime(2) });

  expect(await screen.findByText(/^1[12]:\d\d$/)).toBeOnTheScreen();
});

test('a follower looks at another song and returns with Back to live', async () => {
  await joinSession(MEMBER_INDEX);
  await pressButton('Look at the next song');
  await waitForSong('Borrowed Coat');

  await pressButton('Back to live');

  await waitForSong('Amber Avenue');
});

test('the end of the session closes Stage mode and releases every wake lock', async () => {
  const { services, updateSession } = await joinSession(MEMBER_INDEX);
  await waitForSong('Amber Avenue');
  await pressButton('Stage mode');

  await updateSession({ state: 'ended', endedAt: Timestamp.now() });
  await screen.findByText('The show has ended');

  expect(services.keepAwake.acquireLock).toHaveBeenCalledTimes(2);
  expect(services.keepAwake.releaseLock).toHaveBeenCalledTimes(2);
});

test('two pedal presses resume from a break in Stage mode', async () => {
  const { services } = await joinSession(LEADER_INDEX, {
    ...PLANNED_BREAK,
    breakStartedAt: Timestamp.now(),
  });
  await screen.findByRole('button', { name: 'Resume', disabled: false });
  await screen.findAllByText('Çınar Altında');
  await pressButton('Stage mode');
  const pressPedal = () =>
    act(async () => services.keyEvents.useKeyEventListener.mock.lastCall[0]({ key: 'PageDown' }));

  await pressPedal();
  await pressPedal();

  expect(await screen.findByTestId('stage')).toHaveTextContent(/Çınar Altında/);
});

test('an admin takes over after a confirmation', async () => {
  await joinSession(ADMIN_INDEX);

  await pressButton('Setlist and guests');
  await pressButton('Take over');
  await pressButton('Lead the show');

  expect(await screen.findByRole('button', { name: 'Next song' })).toBeOnTheScreen();
});

test('a former leader loses the controls and is told why', async () => {
  const { members, updateSession } = await joinSession(LEADER_INDEX);

  await updateSession({ leaderId: members[ADMIN_INDEX].userId });

  expect(await screen.findByText('Singer is leading the show now.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next song' })).toBeNull();
});

test('any member replaces a session that has been idle for 30 minutes', async () => {
  await renderBand(MEMBER_INDEX, buildPosition('a', { updatedAt: getPastTime(31) }));
  fireEvent.press(screen.getByLabelText('Live'));
  await screen.findByText(/^Each show you play/);

  await pressButton('Start a new show');
  await pressButton(/Rehearsal/);
  await pressButton('End it and go live');
  await screen.findByText('1 song · 0 min', { exact: false, includeHiddenElements: true });

  expect(await screen.findByRole('button', { name: 'Start show' })).toBeOnTheScreen();
});

test('Go live during another session offers to join it', async () => {
  await renderBand(MEMBER_INDEX, buildPosition('a'));
  fireEvent.press(screen.getByLabelText('Setlists'));
  fireEvent.press(await screen.findByText('Rehearsal'));

  await pressButton('Go live');
  await screen.findByText('A show is already on');
  await pressButton('Join the show');

  await waitForSong('Amber Avenue');
});
