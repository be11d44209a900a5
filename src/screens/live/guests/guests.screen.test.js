import { fireEvent, screen } from '@testing-library/react-native';
import { HOSTING_ORIGIN } from '../../../../dev/emulatorConfig';
import { seedGuestCollection, seedOtherLeader } from '../../../../tests/support/guestPanel';
import {
  seedGuestDocuments,
  seedGuestSession,
  seedPoll,
} from '../../../../tests/support/guestSession';
import { renderApp } from '../../../../tests/support/renderApp';
import { pressLabel } from '../../../../tests/support/screenDriver';

async function seedActivity({ requests = [], tips = [], ...options } = {}) {
  const guestSession = await seedGuestSession(options);
  await seedGuestCollection(guestSession, 'requests', requests);
  await seedGuestCollection(guestSession, 'tips', tips);
  return guestSession;
}

function changeSwitch(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

async function renderPanel({ band }, { isFollower = false } = {}) {
  const services = await renderApp({ user: band.members[0] });
  await pressLabel('Join the show');
  if (isFollower) await pressLabel('Setlist and guests');
  fireEvent.press(await screen.findByText(/^Guests( · \d+)?$/));
  await screen.findByText('REQUESTS');
  return services;
}

test('the badge counts only the new requests', async () => {
  await renderPanel(await seedActivity({ requests: [{}, {}, { state: 'accepted' }] }));
  expect(screen.getByText('Guests · 2')).toBeOnTheScreen();
});

test('Undo brings back every request of a dismissed group', async () => {
  await renderPanel(await seedActivity({ requests: [{}, { songText: 'SLOW TIDE' }] }));
  await pressLabel('Dismiss Slow Tide');
  await screen.findByText('New requests appear here.');
  await pressLabel('Undo');
  expect(await screen.findByLabelText('2 requests')).toBeOnTheScreen();
});

test('Dismiss all clears more requests than one write holds and keeps the accepted one', async () => {
  const newRequests = Array.from({ length: 60 }, (_, index) => ({ songText: `Song ${index}` }));
  await renderPanel(await seedActivity({ requests: [...newRequests, { state: 'accepted' }] }));
  await pressLabel('Dismiss all');
  await screen.findByText('Dismiss all 60 new requests?');
  await pressLabel('Dismiss all');
  expect(await screen.findByText('New requests appear here.')).toBeOnTheScreen();
  expect(screen.getByText('Slow Tide')).toBeOnTheScreen();
});

test('closing the window first says that the code stops working', async () => {
  await renderPanel(await seedGuestSession());
  changeSwitch('Guest window', false);
  await screen.findByText(/This QR code and its link will stop working/);
  await pressLabel('Close window');
  expect(await screen.findByText('Guest window closed')).toBeOnTheScreen();
});

test('Share link shares the URL of the guest page', async () => {
  const guestSession = await seedGuestSession();
  const { sharing } = await renderPanel(guestSession);
  await pressLabel('Show the QR code large');
  await pressLabel('Share link');
  expect(sharing.shareText).toHaveBeenCalledWith(`${HOSTING_ORIGIN}/g/${guestSession.guestToken}`);
});

test('a poll with one option is refused beside the empty field', async () => {
  await renderPanel(await seedGuestSession());
  await pressLabel('New poll');
  fireEvent.changeText(await screen.findByLabelText('Option 1'), 'River Road');
  await pressLabel('Start poll');
  expect(screen.getByText('A poll needs at least two options.')).toBeOnTheScreen();
});

test('the library song that wins a poll can go to the end of the set', async () => {
  const guestSession = await seedGuestSession();
  const poll = await seedPoll(guestSession, { options: ['Slow Tide', 'Amber Avenue'] });
  await seedGuestDocuments(poll.collection('votes'), 1, { optionIndex: 1 });
  await renderPanel(guestSession);
  fireEvent.press(screen.getByText('Close poll'));
  fireEvent.press(await screen.findByText('Play winner'));
  fireEvent.press(await screen.findByText('End of set'));
  expect(await screen.findByText('“Amber Avenue” is at the end of the set')).toBeOnTheScreen();
});

test('turning tipping on without payment details opens Tip details, also from a sheet', async () => {
  const guestSession = await seedGuestSession({
    bandFields: { tipsEnabled: false, tipSettings: null },
  });
  await seedOtherLeader(guestSession);
  await renderPanel(guestSession, { isFollower: true });
  changeSwitch('Tipping', true);
  expect(await screen.findByLabelText('Payment link')).toBeOnTheScreen();
});

test('an admin turns tipping on', async () => {
  await renderPanel(await seedGuestSession({ bandFields: { tipsEnabled: false } }));
  changeSwitch('Tipping', true);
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
  const labels = [
    'Guest window',
    'Accept Slow Tide',
    'New poll',
    'Tipping',
    'Mark TUTTI-35A0C8 as received',
  ];
  expect(labels.filter((label) => screen.queryByLabelText(label))).toEqual(expectedLabels);
});

test('correcting a tip of an ended session updates the total of its currency', async () => {
  const tips = [
    { status: 'paid' },
    { status: 'failed', currency: 'GBP', amountMinor: 500, providerRef: 'TUTTI-7B21FE' },
  ];
  const { band } = await seedActivity({ tips, sessionFields: { state: 'ended' } });
  await renderApp({ user: band.members[0] });
  await pressLabel('Live');
  fireEvent.press(await screen.findByText(/2 songs/));
  await pressLabel('Marked tips (2)');
  await pressLabel('Change TUTTI-7B21FE');
  fireEvent.press(await screen.findByText('Received'));
  expect(await screen.findByText('€10 + £5')).toBeOnTheScreen();
});
