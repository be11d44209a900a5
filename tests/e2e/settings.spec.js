import { adminAuth, adminFirestore } from '../../dev/seed/adminClients';
import { seedBand, seedUser } from '../../dev/seed/seedDocuments';
import {
  tapRow,
  getButton,
  getTextbox,
  getVisibleText,
  openApp,
  openTab,
  pickFiles,
  signInToBand,
  submitSignIn,
} from '../support/appDriver';
import { buildSong } from '../support/builders';
import { expect, test } from '../support/e2eTest';
import { startFaultProxy } from '../support/faultProxy';

function tapConfirmation(page, title, label) {
  return getButton(page.getByRole('dialog', { name: title, exact: true }), label).tap();
}

async function submitAccountDeletion(page, { password }) {
  await tapRow(page, 'Delete account');
  await getTextbox(page, 'Password').fill(password);
  await getButton(page, 'Delete my account').tap();
}

/** Opens Settings as the only member of a band with one song. */
async function openSettingsAsOnlyMember(page) {
  const { bandId, members } = await seedBand({ songs: [buildSong()] });
  await signInToBand(page, members[0]);
  await openTab(page, 'Settings');
  await getVisibleText(page, 'Just you so far. Invite the others.').waitFor();
  return { user: members[0], bandReference: adminFirestore.doc(`bands/${bandId}`) };
}

test('settings follow the user to another device', async ({ page, openDevice }) => {
  const { members } = await seedBand();
  const otherPage = await openDevice();
  await Promise.all([signInToBand(page, members[0]), signInToBand(otherPage, members[0])]);
  await openTab(otherPage, 'Settings');
  await openTab(page, 'Settings');

  await tapRow(page, 'Guitarist');
  await getTextbox(page, 'Your name').fill('Bassist');
  await getButton(page, 'Done').tap();
  for (const name of ['Bass', 'Flats', 'Light', 'Türkçe']) {
    await page.getByRole('radio', { name }).tap();
  }

  await expect(getVisibleText(otherPage, 'Bassist')).toBeVisible();
  await expect(otherPage.getByRole('radio', { checked: true })).toHaveText([
    'Bas',
    'Bemol',
    'Türkçe',
    'Açık',
  ]);
});

test('a removed member’s device returns to Band setup', async ({ page, openDevice }) => {
  const { members } = await seedBand({ members: [{}, { displayName: 'Bassist' }] });
  const memberPage = await openDevice();
  await Promise.all([signInToBand(page, members[0]), signInToBand(memberPage, members[1])]);

  await openTab(page, 'Settings');
  await tapRow(page, 'Band members');
  await tapRow(page, 'Bassist');
  await getButton(page, 'Remove from band').tap();
  await tapConfirmation(page, 'Remove Bassist?', 'Remove from band');

  await expect(getButton(memberPage, 'Create band')).toBeVisible();
});

test('Sign out counts the unsent library and preference changes', async ({ page }) => {
  const { members } = await seedBand();
  const proxy = await startFaultProxy();
  try {
    await signInToBand(page, members[0], { ports: proxy.ports });
    await getVisibleText(page, 'No songs yet').waitFor();
  } finally {
    await proxy.stopProxy();
  }
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Flats' }).tap();
  await tapRow(page, 'Import songs');
  await pickFiles(getButton(page, 'Choose files'), { 'River Road.cho': '[G]Down the [D]road' });
  await getButton(page, 'Import 1 song').tap();
  await getButton(page, 'Open the library').tap();
  await openTab(page, 'Settings');
  await tapRow(page, 'Sign out');

  await expect(page.getByRole('dialog')).toContainText(
    '2 changes have not been sent and will be lost.',
  );
});

test('a confirmed sign-out returns to Sign in', async ({ page }) => {
  await openSettingsAsOnlyMember(page);
  await tapRow(page, 'Sign out');
  await tapConfirmation(page, 'Sign out?', 'Sign out');

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a user without a band deletes their account', async ({ page }) => {
  const user = await seedUser();
  await openApp(page);
  await submitSignIn(page, user);
  await submitAccountDeletion(page, user);
  await getButton(page, 'Delete for good').tap();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(adminAuth.getUser(user.userId)).rejects.toHaveProperty(
    'code',
    'auth/user-not-found',
  );
});

test('the last member’s confirmed departure deletes the band', async ({ page }) => {
  const { bandReference } = await openSettingsAsOnlyMember(page);
  await tapRow(page, 'Leave band');
  await getButton(page, 'Continue to deletion').tap();
  await getButton(page, 'Leave and delete band').tap();

  await expect(getButton(page, 'Create band')).toBeVisible();
  await expect.poll(async () => (await bandReference.get()).exists).toBe(false);
});

test('deleting the last member’s account deletes the band', async ({ page }) => {
  const { user, bandReference } = await openSettingsAsOnlyMember(page);
  await submitAccountDeletion(page, user);
  await getButton(page, 'Continue to deletion').tap();
  await getButton(page, 'Delete band and account').tap();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await bandReference.get()).exists).toBe(false);
});
