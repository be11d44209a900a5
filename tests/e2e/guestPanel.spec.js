import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { getButton, getTextbox, getVisibleText } from '../support/appDriver';
import { expect, test } from '../support/e2eTest';
import { advanceToNextPoll, openGuestPage } from '../support/guestPage';
import { openGuestPanel } from '../support/guestPanel';
import { seedGuestSession } from '../support/guestSession';
import { waitUntil } from '../support/waitUntil';

async function scanQrCode(page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return decodeQrCode(data, width, height)?.data;
}

test('the QR code of an opened window leads to the setlist', async ({ page, openDevice }) => {
  await openGuestPanel(page, await seedGuestSession({ sessionFields: { guestOpen: false } }));
  await page.getByRole('switch', { name: 'Guest window' }).tap();
  await getButton(page, 'Show the QR code large').tap();
  await page.getByText('Scan to see the setlist').waitFor();
  await page.getByRole('dialog', { name: 'QR code for guests' }).locator('svg').waitFor();

  const guestPage = await openDevice();
  await guestPage.goto(await waitUntil(() => scanQrCode(page)));

  await expect(guestPage.getByRole('heading', { name: 'River Road' })).toBeVisible();
});

test('a poll runs from the leader to a guest and ends with its final result', async ({
  page,
  openDevice,
}) => {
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
  await getVisibleText(page, 'Closed · 1 vote').waitFor();
  await advanceToNextPoll(guestPage);

  const winnerRow = guestPage.getByRole('listitem').filter({ hasText: 'Most votes' });
  await expect(winnerRow).toContainText('Two Left Shoes');
});
