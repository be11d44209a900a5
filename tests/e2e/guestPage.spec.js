import { findAccessibilityViolations } from '../support/accessibility';
import { getButton } from '../support/appDriver';
import { buildSong } from '../support/builders';
import { invokeCallable } from '../support/callables';
import { expect, test } from '../support/e2eTest';
import { advanceToNextPoll, openGuestPage, updateMatchingDocuments } from '../support/guestPage';
import {
  buildPlayingFields,
  listStoredDocuments,
  seedGuestSession,
  seedPoll,
} from '../support/guestSession';

async function openSeededPage(page, { poll, ...options } = {}) {
  const guestSession = await seedGuestSession(options);
  if (poll) await seedPoll(guestSession, poll);
  await openGuestPage(page, guestSession);
  return guestSession;
}

/** Opens a page on which every text that the band controls is `text`. */
function openPageWithText(page, text) {
  return openSeededPage(page, {
    songs: [buildSong(), buildSong({ title: text, artist: text })],
    bandFields: { name: text },
    sessionFields: { venue: text },
    poll: { question: text, options: [text, text] },
  });
}

async function sendRequest(page, songText) {
  await page.getByLabel('Song or artist').fill(songText);
  await getButton(page, 'Send request').tap();
}

function getListItem(page, text) {
  return page.getByRole('listitem').filter({ hasText: text });
}

function setGuestWindow({ band, sessionId }, isOpen) {
  const input = { bandId: band.bandId, sessionId, isOpen };
  return invokeCallable('setGuestWindow', input, band.members[0]);
}

test('acceptance 10: a closed window shows its message and stores no request', async ({ page }) => {
  const { sessionReference } = await openSeededPage(page, { sessionFields: { guestOpen: false } });

  const response = await page.request.post(`${page.url()}/requests`, {
    headers: { 'X-Device-Id': 'device-0123456789' },
    data: { idempotencyKey: 'request-0123456789', songText: 'Slow Burn' },
  });

  await expect(page.getByRole('heading', { name: 'Guest window closed' })).toBeVisible();
  await expect(page.getByLabel('Song or artist')).toBeHidden();
  expect(response.status()).toBe(403);
  expect(await listStoredDocuments(sessionReference, 'requests')).toEqual([]);
});

test('acceptance 10: a page opened before the window closed stores no request', async ({
  page,
}) => {
  // Polls stay unanswered, so only the request can tell the page that the window has closed.
  await page.route('**/state', () => {});
  const guestSession = await openSeededPage(page);
  await setGuestWindow(guestSession, false);

  await sendRequest(page, 'Slow Burn');

  await expect(page.getByRole('heading', { name: 'Guest window closed' })).toBeVisible();
  expect(await listStoredDocuments(guestSession.sessionReference, 'requests')).toEqual([]);
});

test('a closed page opens by itself when the window opens', async ({ page }) => {
  const sessionFields = { state: 'ready', guestOpen: false };
  const guestSession = await openSeededPage(page, { sessionFields });

  await setGuestWindow(guestSession, true);
  await advanceToNextPoll(page);

  await expect(page.getByRole('heading', { name: 'Starting soon' })).toBeVisible();
});

test('the current song updates without disturbing a half-typed request', async ({ page }) => {
  const { sessionReference, setlist } = await openSeededPage(page);
  await page.getByLabel('Song or artist').fill('Slow ');

  await sessionReference.update(buildPlayingFields(setlist, 2));
  await advanceToNextPoll(page);
  await page.getByRole('heading', { name: 'Two Left Shoes' }).waitFor();
  await page.keyboard.type('Burn');

  await expect(page.getByLabel('Song or artist')).toHaveValue('Slow Burn');
});

test('a hidden page does not poll', async ({ page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.addInitScript(() => Object.defineProperty(document, 'hidden', { value: true }));
  await openSeededPage(page);

  await advanceToNextPoll(page);
  // Requests are reported in order, so a poll would be listed before this one finishes.
  await page.evaluate(() => fetch('/icon.svg'));

  expect(requestedUrls).not.toContain(`${page.url()}/state`);
});

test('a guest sees that the band accepted their request', async ({ page }) => {
  const { sessionReference } = await openSeededPage(page);
  await sendRequest(page, 'Slow Burn');
  await expect(getListItem(page, 'Slow Burn')).toContainText('Sent');

  await updateMatchingDocuments(sessionReference.collection('requests'), { state: 'accepted' });
  await advanceToNextPoll(page);

  await expect(getListItem(page, 'Slow Burn')).toContainText('Accepted');
});

test('the third request disables the form for a 10-minute countdown', async ({ page }) => {
  await openSeededPage(page);
  for (const songText of ['First', 'Second', 'Third']) {
    await sendRequest(page, songText);
    await getListItem(page, songText).waitFor();
  }
  await expect(page.getByRole('timer')).toHaveText(/^(10:00|9:\d\d)$/);
  await expect(getButton(page, 'Send request')).toBeDisabled();

  await page.clock.fastForward('10:00');

  await expect(getButton(page, 'Send request')).toBeEnabled();
});

test('a request sent without a connection stays in the form', async ({ page, context }) => {
  await openSeededPage(page);
  await context.setOffline(true);

  await sendRequest(page, 'Slow Burn');

  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByLabel('Song or artist')).toHaveValue('Slow Burn');
});

test('a request resent after a lost response is stored once', async ({ page }) => {
  const { sessionReference } = await openSeededPage(page);
  await page.route('**/requests', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sendRequest(page, 'Slow Burn');
  await page.getByText('Not sent').waitFor();

  await getButton(page, 'Send request').tap();

  await expect(page.getByLabel('Song or artist')).toHaveValue('');
  expect(await listStoredDocuments(sessionReference, 'requests')).toHaveLength(1);
});

test('a vote shows the results, also after a reload', async ({ page }) => {
  await openSeededPage(page, { poll: {} });

  await getButton(page, 'Harbour Lights Out').tap();
  await expect(getListItem(page, 'Harbour Lights Out')).toContainText('100%');
  await page.reload();

  await expect(getListItem(page, 'Harbour Lights Out')).toContainText('100%');
});

test('markup from the band and the guest is shown as text', async ({ page }) => {
  const markup = '"></title><img src=x>{count}$&';
  await openPageWithText(page, markup);

  await sendRequest(page, `Play ${markup}`);

  await expect(getListItem(page, `Play ${markup}`)).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(markup);
  await expect(page.locator('img')).toHaveCount(0);
});

test('long unbroken text fits a 320 px screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPageWithText(page, 'W'.repeat(60));

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('the page has no serious accessibility finding', async ({ page }) => {
  await openSeededPage(page, { poll: {} });

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test.describe('in a Turkish browser', () => {
  test.use({ locale: 'tr-TR' });

  test('the page starts in Turkish and remembers a switch to English', async ({ page }) => {
    await openSeededPage(page);
    await expect(getButton(page, 'İsteği gönder')).toBeVisible();

    await getButton(page, 'English').tap();
    await getButton(page, 'Türkçe').waitFor();
    await page.reload();

    await expect(getButton(page, 'Send request')).toBeVisible();
  });
});

test('the tip form opens on a second tap after its download failed', async ({ page }) => {
  await page.route(/tipDialog\.js/, (route) => route.abort(), { times: 1 });
  await openSeededPage(page);
  const failedDownload = page.waitForEvent('requestfailed');
  await getButton(page, 'Tip the band').tap();
  await failedDownload;

  await getButton(page, 'Tip the band').tap();

  await expect(page.getByLabel('Amount')).toBeVisible();
});
