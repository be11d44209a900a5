import { adminFirestore } from '../../dev/seed/adminClients';
import { buildDemoLibrary } from '../../dev/seed/demoLibrary';
import { getButton, getTextbox, getVisibleText } from '../support/appDriver';
import { invokeCallable } from '../support/callables';
import { openGuestPanel, seedGuestCollection, seedOtherLeader } from '../support/guestPanel';
import {
  seedGuestDocuments,
  seedGuestSession,
  seedPoll,
  TIP_SETTINGS,
} from '../support/guestSession';
import { defineScreenshots } from '../support/screenshots';

const REQUESTS = [
  { songText: 'Kitchen Waltz', guestName: 'Table 2' },
  { songText: 'kitchen waltz!' },
  { songText: 'KITCHEN WALTZ' },
  { songText: 'A birthday song', guestName: 'Table 6' },
  { songText: 'iskele' },
  { songText: 'That slow one you played at the harbour festival last summer, with the whistling' },
  { songText: 'amber avenue', guestName: 'The bar staff', state: 'accepted' },
  { songText: 'Drum solo', state: 'dismissed' },
];

const TIPS = [
  { amountMinor: 5000, status: 'paid', providerRef: 'TUTTI-35A0C8' },
  { amountMinor: 3500, status: 'paid', providerRef: 'TUTTI-90D4B1' },
  { amountMinor: 500, status: 'failed', providerRef: 'TUTTI-C41E07' },
  { amountMinor: 1000, providerRef: 'TUTTI-7B21FE' },
];

async function seedGuestActivity(guestSession) {
  await guestSession.sessionReference.update({ guestOpen: true });
  await guestSession.bandReference.update({ tipsEnabled: true, tipSettings: TIP_SETTINGS });
  const votes = (await seedPoll(guestSession)).collection('votes');
  await seedGuestDocuments(votes, 39, { optionIndex: 0 });
  await seedGuestDocuments(votes, 25, { optionIndex: 1 });
  await seedGuestCollection(guestSession, 'requests', REQUESTS);
  await seedGuestCollection(guestSession, 'tips', TIPS);
}

function scrollToText(page, text) {
  return getVisibleText(page, text).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
}

defineScreenshots('guestPanel', async ({ page, t, profile, isTablet, captureScreen }) => {
  const { songs, setlists } = buildDemoLibrary();
  const guestSession = await seedGuestSession({
    songs,
    setlist: setlists[0],
    bandFields: { tipsEnabled: false, tipSettings: null },
    sessionFields: { guestOpen: false },
  });
  const { band, sessionId } = guestSession;
  const voteTotal = t('guests.poll.voteCount', { count: 64 });
  await adminFirestore.doc(`users/${band.members[0].userId}`).update(profile);
  await openGuestPanel(page, guestSession, { t });
  await captureScreen('empty');

  await getButton(page, t('guests.poll.create')).tap();
  await getButton(page, t('guests.poll.addOption')).tap();
  await getTextbox(page, t('guests.poll.option', { number: 1 })).fill('İskele');
  await getTextbox(page, t('guests.poll.option', { number: 2 })).fill('iskele');
  await getButton(page, t('guests.poll.start')).tap();
  await captureScreen('new-poll');
  await getButton(page, t('common.cancel')).tap();

  await seedGuestActivity(guestSession);
  await page.getByText(voteTotal).waitFor();
  await scrollToText(page, t('guests.tips.pendingHint'));
  await captureScreen('tips');
  await scrollToText(page, 'Which encore?');
  await captureScreen('poll');
  await getButton(page, t('guests.poll.close')).tap();
  await getButton(page, t('guests.poll.playWinner')).waitFor();
  await captureScreen('poll-closed');
  await scrollToText(page, t('guests.window.open'));
  await captureScreen('requests');

  await getButton(page, t('guests.code.enlarge')).tap();
  await captureScreen('code');
  await getButton(page, t('common.close')).tap();
  await page.getByRole('switch', { name: t('guests.window.label') }).tap();
  await captureScreen('close-window');
  await getButton(page, t('common.cancel')).tap();

  await seedOtherLeader(guestSession);
  if (!isTablet) {
    await getButton(page, t('live.tabs.open')).tap();
    await page.getByRole('radio', { name: t('live.tabs.guests') }).tap();
  }
  await getButton(page, t('guests.poll.create')).waitFor({ state: 'detached' });
  await page.getByText(voteTotal).waitFor();
  await captureScreen('follower');

  await invokeCallable('endLiveSession', { bandId: band.bandId, sessionId }, band.members[0]);
  await getButton(page, t('live.ended.openSummary')).tap();
  await getVisibleText(page, voteTotal).waitFor();
  await captureScreen('summary');
  await getButton(page, t('guests.tips.marked', { tipCount: 3 })).tap();
  await scrollToText(page, t('guests.tips.pendingHint'));
  await captureScreen('summary-tips');
});
