import { fireEvent, screen } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { buildPosition, PLANNED_BREAK } from '../../../tests/support/liveBuilders';
import {
  ADMIN_INDEX,
  getPastTime,
  joinSession,
  MEMBER_INDEX,
  renderBand,
  waitForSong,
} from '../../../tests/support/liveScreen';
import { pressButton } from '../../../tests/support/screenDriver';

test('the preloaded chart of the next song is hidden from screen readers', async () => {
  await joinSession(MEMBER_INDEX);

  await screen.findByTestId('preloaded-chart', { includeHiddenElements: true });

  expect(screen.getAllByTestId('chart-viewport')).toHaveLength(1);
});

test('a follower sees the time left of a planned break', async () => {
  await joinSession(MEMBER_INDEX, { ...PLANNED_BREAK, breakStartedAt: getPastTime(2) });

  expect(await screen.findByText(/^12:\d\d$/)).toBeOnTheScreen();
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

test('an admin takes over after a confirmation', async () => {
  await joinSession(ADMIN_INDEX);

  await pressButton('Setlist and guests');
  await pressButton('Take over');
  await pressButton('Lead the show');

  expect(await screen.findByRole('button', { name: 'Next song' })).toBeOnTheScreen();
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
