import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { HOSTING_ORIGIN } from '../../dev/emulatorConfig';
import { getButton, getTextbox, getVisibleText } from '../support/appDriver';
import { invokeCallable } from '../support/callables';
import { expect, test } from '../support/e2eTest';
import { startFaultProxy } from '../support/faultProxy';
import { openGuestPage } from '../support/guestPage';
import { openGuestPanel, seedGuestCollection } from '../support/guestPanel';
import { listStoredDocuments, seedGuestSession } from '../support/guestSession';

async function scanQrCode(page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return decodeQrCode(data, width, height)?.data;
}

test('the QR code of an opened window leads to the setlist', async ({ page, openDevice }) => {
  await openGuestPanel(page, await seedGuestSession({ sessionFields: { guestOpen: false } }));
  await page.getByRole('switch', { name: 'Guest window' }).tap();
  await getButton(page, 'Show the QR code large').tap();
  await page.getByText('Scan to see the setlist').waitFor();

  const guestPage = await openDevice();
  await guestPage.goto(await scanQrCode(page));

  await expect(guestPage.getByRole('heading', { name: 'River Road' })).toBeVisible();
});

test('the enlarged QR code follows a rotated token', async ({ page }) => {
  const guestSession = await seedGuestSession();
  const { band, sessionId, sessionReference } = guestSession;
  await openGuestPanel(page, guestSession);
  await getButton(page, 'Show the QR code large').tap();

  const input = { bandId: band.bandId, sessionId, isOpen: false };
  await invokeCallable('setGuestWindow', input, band.members[0]);

  const newToken = (await sessionReference.get()).get('guestToken');
  await expect.poll(() => scanQrCode(page)).toBe(`${HOSTING_ORIGIN}/g/${newToken}`);
});

test('a requested library song can be accepted and played next', async ({ page, openDevice }) => {
  const guestSession = await seedGuestSession();
  const guestPage = await openDevice();
  await Promise.all([openGuestPanel(page, guestSession), openGuestPage(guestPage, guestSession)]);
  await guestPage.getByLabel('Song or artist').fill('amber avenue - sample band');
  await getButton(guestPage, 'Send request').tap();

  await getButton(page, 'Accept Amber Avenue').tap();
  await getButton(page, 'Play next').tap();
  await getVisibleText(page, 'Up next').waitFor();
  await getButton(page, 'Next song').tap();

  await expect(page.getByRole('heading', { name: 'Amber Avenue' })).toBeVisible();
  expect(await listStoredDocuments(guestSession.sessionReference, 'requests')).toMatchObject([
    { state: 'accepted' },
  ]);
});

test('a new poll shows a vote live and then closes', async ({ page, openDevice }) => {
  const guestSession = await seedGuestSession();
  await openGuestPanel(page, guestSession);
  await getButton(page, 'New poll').tap();
  await getTextbox(page, 'Option 1').fill('Something slow');
  await getButton(page, 'Pick from library').tap();
  await page.getByRole('checkbox', { name: 'Two Left Shoes' }).tap();
  await getButton(page, 'Add 1 song').tap();
  await getButton(page, 'Start poll').tap();
  await getButton(page, 'Close poll').waitFor();

  const guestPage = await openDevice();
  await openGuestPage(guestPage, guestSession);
  await getButton(guestPage, 'Two Left Shoes').tap();
  const optionBar = page.getByRole('progressbar', { name: 'Two Left Shoes' });
  await expect(optionBar).toHaveAttribute('aria-valuenow', '100');

  await getButton(page, 'Close poll').tap();
  await expect(getVisibleText(page, 'Closed · 1 vote')).toBeVisible();
});

test('a tip marked as received joins the total', async ({ page }) => {
  const guestSession = await seedGuestSession();
  await seedGuestCollection(guestSession, 'tips', [
    { amountMinor: 500, status: 'paid' },
    { amountMinor: 2000, providerRef: 'TUTTI-7B21FE' },
  ]);
  await openGuestPanel(page, guestSession);

  await getButton(page, 'Mark TUTTI-7B21FE as received').tap();

  await expect(getVisibleText(page, '€25')).toBeVisible();
});

test.describe('on a failing connection', () => {
  let proxy;
  let guestSession;

  test.beforeEach(async ({ page }) => {
    [proxy, guestSession] = await Promise.all([startFaultProxy(), seedGuestSession()]);
    await seedGuestCollection(guestSession, 'requests', [{ songText: 'Slow Tide' }]);
    await seedGuestCollection(guestSession, 'tips', [{ providerRef: 'TUTTI-7B21FE' }]);
    await openGuestPanel(page, guestSession, { ports: proxy.ports });
  });
  test.afterEach(() => proxy.stopProxy());

  test('the controls are disabled', async ({ page }) => {
    proxy.resetConnections();

    await expect(page.getByRole('switch', { disabled: true })).toHaveCount(2);
    await expect(getButton(page, 'Accept Slow Tide')).toBeDisabled();
    await expect(getButton(page, 'New poll')).toBeDisabled();
    await expect(getButton(page, 'Mark TUTTI-7B21FE as received')).toBeDisabled();
  });

  test('a dismissal that timed out does not land later', async ({ page }) => {
    await Promise.all([proxy.holdNextCommit(), getButton(page, 'Dismiss Slow Tide').tap()]);
    await page.getByText('The server took too long').waitFor();

    const commitResponse = page.waitForResponse(/documents:commit/);
    proxy.restoreNetwork();
    await commitResponse;

    expect(await listStoredDocuments(guestSession.sessionReference, 'requests')).toMatchObject([
      { state: 'new' },
    ]);
  });
});
