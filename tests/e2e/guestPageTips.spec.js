import { getButton } from '../support/appDriver';
import { expect, test } from '../support/e2eTest';
import { advanceToNextPoll, openGuestPage, updateMatchingDocuments } from '../support/guestPage';
import { listStoredDocuments, seedGuestSession } from '../support/guestSession';

let sessionReference;

test.beforeEach(async ({ page }) => {
  const guestSession = await seedGuestSession();
  sessionReference = guestSession.sessionReference;
  await openGuestPage(page, guestSession);
  await getButton(page, 'Tip the band').tap();
});

async function sendPresetTip(page) {
  await getButton(page, '€10').tap();
  await getButton(page, 'Continue').tap();
  await page.getByRole('link', { name: 'Pay at pay.example.com' }).waitFor();
}

test('an amount over the limit is refused beside the field', async ({ page }) => {
  await page.getByLabel('Amount').fill('501');
  await getButton(page, 'Continue').tap();

  await expect(page.getByLabel('Amount')).toHaveAccessibleDescription(
    'Enter a whole amount from 1 to 500.',
  );
});

test('the guest can copy the reference of the stored tip', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await sendPresetTip(page);

  await getButton(page, 'Copy Reference').tap();
  await page.getByText('Copied').waitFor();

  const [{ providerRef }] = await listStoredDocuments(sessionReference, 'tips');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(providerRef);
});

test('the page thanks the guest once the tip is paid', async ({ page }) => {
  await sendPresetTip(page);

  await updateMatchingDocuments(sessionReference.collection('tips'), { status: 'paid' });
  await advanceToNextPoll(page);

  await expect(page.getByRole('heading', { name: 'Thank you!' })).toBeVisible();
});

test('a failed tip can be retried with the same amount', async ({ page }) => {
  await sendPresetTip(page);
  await getButton(page, 'The payment didn’t work').tap();

  await getButton(page, 'Try again').tap();
  await getButton(page, 'The payment didn’t work').waitFor();

  const tips = await listStoredDocuments(sessionReference, 'tips');
  expect(tips.map(({ status, amountMinor }) => [status, amountMinor]).sort()).toEqual([
    ['failed', 1000],
    ['pending', 1000],
  ]);
});
