import { randomUUID } from 'node:crypto';
import { seedBand, seedUser } from '../../dev/seed/seedDocuments';
import {
  getButton,
  getTextbox,
  getVisibleText,
  openApp,
  signInToBand,
  submitSignIn,
} from '../support/appDriver';
import { buildSong } from '../support/builders';
import { expect, test } from '../support/e2eTest';

const SIGN_IN_URL_PATTERN = /accounts:signInWithPassword/;

async function createAccount(page) {
  await openApp(page);
  await getButton(page, 'Create an account').tap();
  await getTextbox(page, 'Your name').fill('Bassist');
  await getTextbox(page, 'Email').fill(`${randomUUID()}@tutti.test`);
  await getTextbox(page, 'Password').fill('a-long-password');
  await getButton(page, 'Create account').tap();
}

test('acceptance 1: a new band opens an empty library with an add prompt', async ({ page }) => {
  await createAccount(page);
  await getTextbox(page, 'Band name').fill('Sample Band');
  await getButton(page, 'Create band').tap();

  await expect(getVisibleText(page, 'No songs yet')).toBeVisible();
  await expect(getButton(page, 'Add your first song')).toBeVisible();
});

test('a relaunch keeps the user signed in', async ({ page }) => {
  const { members } = await seedBand({ songs: [buildSong()] });
  await signInToBand(page, members[0]);
  await page.reload();

  await expect(getVisibleText(page, 'River Road')).toBeVisible();
});

test('an unreachable sign-in service shows its cause', async ({ page }) => {
  await page.route(SIGN_IN_URL_PATTERN, (route) => route.abort());
  await openApp(page);
  await submitSignIn(page, await seedUser());

  await expect(page.getByRole('alert')).toContainText('Tutti cannot reach the server.');
});

test('a sign-in with no answer offers a retry after 15 s', async ({ page }) => {
  const unansweredRequest = new Promise((resolve) => page.route(SIGN_IN_URL_PATTERN, resolve));
  // On a machine without a network, the Auth SDK would give up by itself after 5 s.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: true }));
  await page.clock.install();
  await openApp(page);
  await submitSignIn(page, await seedUser());
  await unansweredRequest;
  await page.clock.fastForward(15_000);

  await expect(page.getByRole('alert')).toContainText('The server took too long to answer.');
  await expect(getButton(page, 'Try again')).toBeEnabled();
});
