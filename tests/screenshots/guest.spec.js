import { HOSTING_ORIGIN } from '../../dev/emulatorConfig';
import { getButton } from '../support/appDriver';
import { buildSetItem, buildSetlist, buildSong } from '../support/builders';
import { DEVICES } from '../support/devices';
import {
  advanceToNextPoll,
  GUEST_MESSAGES,
  openGuestPage,
  updateMatchingDocuments,
} from '../support/guestPage';
import {
  buildPlayingFields,
  closeSeededPoll,
  seedGuestDocuments,
  seedGuestSession,
  seedPoll,
} from '../support/guestSession';
import { defineScreenshots } from '../support/screenshots';

/** Guests bring narrower phones than the app supports. */
const SMALLEST_VIEWPORT = { width: 320, height: 568 };
const SONG_TITLES = ['Amber Avenue', 'River Road', 'Çınar Altında', 'İskele', 'Two Left Shoes'];

function defineGuestScreenshots(scenarioName, sessionFields, runScenario) {
  defineScreenshots(scenarioName, async ({ page, language, captureScreen }) => {
    if (page.viewportSize().width === DEVICES.smallPhone.viewport.width) {
      await page.setViewportSize(SMALLEST_VIEWPORT);
    }
    const songs = SONG_TITLES.map((title) => buildSong({ title }));
    const setlist = buildSetlist({ songs });
    setlist.items.splice(4, 0, buildSetItem({ kind: 'break' }), buildSetItem({ kind: 'set' }));
    const guestSession = await seedGuestSession({ songs, setlist, sessionFields });
    await openGuestPage(page, guestSession);

    /** Captures the page once it shows `text`. */
    async function captureState(screenName, text) {
      await page.getByText(text).last().scrollIntoViewIfNeeded();
      await captureScreen(screenName);
    }

    await runScenario({ page, messages: GUEST_MESSAGES[language], guestSession, captureState });
  });
}

defineGuestScreenshots('guest', { state: 'ready', guestOpen: false }, async (scenario) => {
  const { page, messages, guestSession, captureState } = scenario;

  async function updateSession(fields) {
    await guestSession.sessionReference.update(fields);
    await advanceToNextPoll(page);
  }

  await captureState('closed', messages.closedTitle);
  await updateSession({ guestOpen: true, guestOpenedAt: new Date() });
  await captureState('not-started', messages.readyTitle);
  await updateSession({ ...buildPlayingFields(guestSession.setlist, 1), state: 'break' });
  await captureState('break', messages.breakTitle);

  const pollReference = await seedPoll(guestSession);
  const votes = pollReference.collection('votes');
  await seedGuestDocuments(votes, 14, { optionIndex: 0 });
  await seedGuestDocuments(votes, 9, { optionIndex: 1 });
  await updateSession({ state: 'playing' });
  await captureState('playing', 'Which encore?');
  await getButton(page, 'Two Left Shoes').tap();
  await captureState('poll-results', messages.results);
  await closeSeededPoll(guestSession, pollReference);
  await advanceToNextPoll(page);
  await captureState('poll-closed', messages.finalResult);
  await captureState('setlist', messages.privacy);

  const privacyPath = await page.getByRole('link', { name: messages.privacy }).getAttribute('href');
  await page.route('**/main.js', (route) => route.abort());
  await page.reload();
  await captureState('load-error', 'JavaScript');

  await page.goto(`${HOSTING_ORIGIN}${privacyPath}`);
  await captureState('privacy', messages.privacy);
});

defineGuestScreenshots('guest-request', {}, async (scenario) => {
  const { page, messages, guestSession, captureState } = scenario;
  const requests = guestSession.sessionReference.collection('requests');
  const sendButton = getButton(page, messages.sendRequest);

  await sendButton.tap();
  await captureState('invalid', messages.songRequired);

  await page.context().setOffline(true);
  await page.getByLabel(messages.songLabel).fill('Slow Burn Summer');
  await sendButton.tap();
  await captureState('offline', messages.notSent);
  await page.context().setOffline(false);

  for (const [songText, state] of [
    ['Slow Burn Summer', 'accepted'],
    ['Something slow for our anniversary, anything that you know', 'dismissed'],
    ['A birthday song', 'new'],
  ]) {
    await page.getByLabel(messages.songLabel).fill(songText);
    await sendButton.tap();
    await page.getByText(songText).waitFor();
    await updateMatchingDocuments(requests.where('songText', '==', songText), { state });
  }
  await advanceToNextPoll(page);
  await page.getByText(messages.requestAccepted).waitFor();
  await captureState('rate-limited', messages.requestRateLimited);
});

defineGuestScreenshots('guest-tip', {}, async ({ page, messages, guestSession, captureState }) => {
  await getButton(page, messages.tipBand).tap();
  await getButton(page, messages.continue).tap();
  await captureState('invalid', messages.continue);
  await getButton(page, '€10').tap();
  await captureState('amount', messages.continue);
  await getButton(page, messages.continue).tap();
  await captureState('pending', messages.reportFailure);
  await getButton(page, messages.reportFailure).tap();
  await captureState('failed', messages.tipFailedTitle);

  await getButton(page, messages.retry).tap();
  await getButton(page, messages.reportFailure).waitFor();
  await updateMatchingDocuments(guestSession.sessionReference.collection('tips'), {
    status: 'paid',
  });
  await advanceToNextPoll(page);
  await captureState('paid', messages.tipPaidTitle);

  await guestSession.bandReference.update({ tipsEnabled: false });
  await advanceToNextPoll(page);
  await captureState('off', messages.tipsOffTitle);
});
