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
import {
  ADMIN_INDEX,
  getPastTime,
  joinSession,
  LEADER_INDEX,
  renderBand,
  waitForSong,
} from '../../../tests/support/liveScreen';
import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { renderApp } from '../../../tests/support/renderApp';
import { pressButton } from '../../../tests/support/screenDriver';
import { seedLiveSession } from '../../../tests/support/seedLiveSession';
import { buildSyncStorage } from '../../../tests/support/syncStorage';
import * as songChartModule from '../../components/chart/SongChart';
import * as libraryApiModule from '../../lib/firebase/libraryDocuments';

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

  expect(await screen.findByText('50 min')).toBeOnTheScreen();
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

test('a conflict in the live setlist shows a notice beside the current song', async () => {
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

test('a former leader loses the controls and is told why', async () => {
  const { members, updateSession } = await joinSession(LEADER_INDEX);

  await updateSession({ leaderId: members[ADMIN_INDEX].userId });

  expect(await screen.findByText('Singer is leading the show now.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next song' })).toBeNull();
});
