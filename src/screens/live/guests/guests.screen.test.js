import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { HOSTING_ORIGIN } from '../../../../dev/emulatorConfig';
import { seedGuestCollection, seedOtherLeader } from '../../../../tests/support/guestPanel';
import {
  buildPlayingFields,
  closeSeededPoll,
  seedGuestDocuments,
  seedGuestSession,
  seedPoll,
} from '../../../../tests/support/guestSession';
import { renderApp } from '../../../../tests/support/renderApp';
import { pressButton, pressLabel, pressText } from '../../../../tests/support/screenDriver';

const CONTROL_LABELS = [
  'Guest window',
  'Accept Slow Tide',
  'New poll',
  'Tipping',
  'Mark TUTTI-35A0C8 as received',
];

async function seedActivity({ requests = [], tips = [], ...options } = {}) {
  const guestSession = await seedGuestSession(options);
  await seedGuestCollection(guestSession, 'requests', requests);
  await seedGuestCollection(guestSession, 'tips', tips);
  return guestSession;
}

/** Seeds an open poll in which "Amber Avenue", the song before the current one, leads. */
async function seedVotedPoll(guestSession) {
  const pollReference = await seedPoll(guestSession, { options: ['Slow Tide', 'Amber Avenue'] });
  await seedGuestDocuments(pollReference.collection('votes'), 1, { optionIndex: 1 });
  return pollReference;
}

/** Android's native switch has the prop `enabled`, and that of iOS has `disabled`. */
function isControlEnabled(label) {
  const { accessibilityState, disabled, enabled = true } = screen.getByLabelText(label).props;
  return enabled && !disabled && !accessibilityState?.disabled;
}

async function changeSwitch(label, value) {
  await waitFor(() => expect(isControlEnabled(label)).toBe(true));
  // The handler's promise is not returned, because it can wait for a confirmation.
  await act(async () => {
    fireEvent(screen.getByLabelText(label), 'valueChange', value);
  });
}

async function renderPanel({ band }, { isFollower = false } = {}) {
  const services = await renderApp({ user: band.members[0] });
  await pressLabel('Join the show');
  if (isFollower) await pressLabel('Setlist and guests');
  await pressText(/^Guests( · \d+)?$/);
  await screen.findByText('REQUESTS');
  return services;
}

test('the badge counts only the new requests', async () => {
  await renderPanel(await seedActivity({ requests: [{}, {}, { state: 'accepted' }] }));
  expect(screen.getByText('Guests · 2')).toBeOnTheScreen();
});

test('Undo brings back every request of a dismissed group', async () => {
  await renderPanel(await seedActivity({ requests: [{}, { songText: 'SLOW TIDE' }] }));
  await pressButton('Dismiss Slow Tide');
  await screen.findByText('New requests appear here.');
  await pressLabel('Undo');
  expect(await screen.findByLabelText('2 requests')).toBeOnTheScreen();
});

test('a requested library song can be accepted and played next', async () => {
  await renderPanel(await seedActivity({ requests: [{ songText: 'amber avenue - sample band' }] }));
  await pressButton('Accept Amber Avenue');
  await pressText('Play next');
  await screen.findByText('ACCEPTED');
  expect(await screen.findByText('Up next')).toBeOnTheScreen();
});

test('Dismiss all clears the new requests and keeps the accepted one', async () => {
  const requests = [{ songText: 'First' }, { songText: 'Second' }, { state: 'accepted' }];
  await renderPanel(await seedActivity({ requests }));
  await pressButton('Dismiss all');
  await screen.findByText('Dismiss all 2 new requests?');
  await pressLabel('Dismiss all');
  expect(await screen.findByText('New requests appear here.')).toBeOnTheScreen();
  expect(screen.getByText('Slow Tide')).toBeOnTheScreen();
});

test('closing the window first says that the code stops working', async () => {
  await renderPanel(await seedGuestSession());
  await changeSwitch('Guest window', false);
  await screen.findByText(/This QR code and its link will stop working/);
  await pressLabel('Close window');
  expect(await screen.findByText('Guest window closed')).toBeOnTheScreen();
});

test('Share link shares the URL of the guest page with its newest token', async () => {
  const guestSession = await seedGuestSession();
  const { sharing } = await renderPanel(guestSession);
  await pressLabel('Show the QR code large');
  await act(() =>
    guestSession.sessionReference.update({ guestOpen: false, guestToken: 'rotated' }),
  );
  await screen.findByText(/This code works once it opens/);
  await pressLabel('Share link');
  expect(sharing.shareText).toHaveBeenCalledWith(`${HOSTING_ORIGIN}/g/rotated`);
});

test('a poll with one option is refused beside the empty field', async () => {
  await renderPanel(await seedGuestSession());
  await pressButton('New poll');
  fireEvent.changeText(await screen.findByLabelText('Option 1'), 'River Road');
  await pressButton('Start poll');
  expect(screen.getByText('A poll needs at least two options.')).toBeOnTheScreen();
});

test('the library song that wins a poll can go to the end of the set', async () => {
  const guestSession = await seedGuestSession();
  await seedVotedPoll(guestSession);
  await renderPanel(guestSession);
  await pressButton('Close poll');
  await pressButton('Play winner');
  await pressText('End of set');
  expect(await screen.findByText('“Amber Avenue” is at the end of the set')).toBeOnTheScreen();
});

test('Play winner is not offered once the winner has started', async () => {
  const guestSession = await seedGuestSession();
  await closeSeededPoll(guestSession, await seedVotedPoll(guestSession));
  await renderPanel(guestSession);
  await screen.findByText('Play winner');
  await act(() =>
    guestSession.sessionReference.update({
      ...buildPlayingFields(guestSession.setlist, 0),
      version: 2,
    }),
  );
  await waitFor(() => expect(screen.queryAllByText('Play winner').length).toBe(0));
});

test('turning tipping on without payment details opens Tip details, also from a sheet', async () => {
  const guestSession = await seedGuestSession({
    bandFields: { tipsEnabled: false, tipSettings: null },
  });
  await seedOtherLeader(guestSession);
  await renderPanel(guestSession, { isFollower: true });
  await changeSwitch('Tipping', true);
  expect(await screen.findByLabelText('Payment link')).toBeOnTheScreen();
});

test('an admin turns tipping on', async () => {
  await renderPanel(await seedGuestSession({ bandFields: { tipsEnabled: false } }));
  await changeSwitch('Tipping', true);
  expect(await screen.findByText('Tipping on')).toBeOnTheScreen();
});

test.each([
  ['member', []],
  ['admin', ['Guest window', 'Tipping', 'Mark TUTTI-35A0C8 as received']],
])('a following %s has the controls %j', async (role, expectedLabels) => {
  const guestSession = await seedActivity({ requests: [{}], tips: [{}] });
  const { band, bandReference } = guestSession;
  await bandReference.collection('memberships').doc(band.members[0].userId).update({ role });
  await seedOtherLeader(guestSession);
  await renderPanel(guestSession, { isFollower: true });
  expect(CONTROL_LABELS.filter((label) => screen.queryByLabelText(label))).toEqual(expectedLabels);
});

test('every control is disabled while the listeners have no connection', async () => {
  const { firebase } = await renderPanel(await seedActivity({ requests: [{}], tips: [{}] }));
  await waitFor(() => expect(CONTROL_LABELS.filter(isControlEnabled)).toEqual(CONTROL_LABELS));
  await act(() => disableNetwork(firebase.firestore));
  await waitFor(() => expect(CONTROL_LABELS.filter(isControlEnabled)).toEqual([]));
});

test('a tip marked as received joins the total', async () => {
  const tips = [{ status: 'paid' }, { amountMinor: 1500, providerRef: 'TUTTI-7B21FE' }];
  await renderPanel(await seedActivity({ tips }));
  await pressButton('Mark TUTTI-7B21FE as received');
  expect(await screen.findByText('€25')).toBeOnTheScreen();
});

test('correcting a tip of an ended session updates the total of its currency', async () => {
  const tips = [
    { status: 'paid' },
    { status: 'failed', currency: 'GBP', amountMinor: 500, providerRef: 'TUTTI-7B21FE' },
  ];
  const { band } = await seedActivity({ tips, sessionFields: { state: 'ended' } });
  await renderApp({ user: band.members[0] });
  await pressLabel('Live');
  await pressText(/2 songs/);
  await pressLabel('Marked tips (2)');
  await pressButton('Change TUTTI-7B21FE');
  await pressText('Received');
  expect(await screen.findByText('€10 + £5')).toBeOnTheScreen();
});
