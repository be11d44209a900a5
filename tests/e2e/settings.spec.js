import { adminFirestore } from '../../dev/seed/adminClients';
import { seedBand } from '../../dev/seed/seedDocuments';
import {
  getButton,
  getTextbox,
  getVisibleText,
  openTab,
  signInToBand,
  tapRow,
} from '../support/appDriver';
import { buildSetlist, buildSong } from '../support/builders';
import { expect, test } from '../support/e2eTest';
import { startFaultProxy } from '../support/faultProxy';

test('Sign out counts the unsent library and preference changes', async ({ page }) => {
  const { members } = await seedBand({ setlists: [buildSetlist()] });
  const proxy = await startFaultProxy();
  try {
    await signInToBand(page, members[0], { ports: proxy.ports });
    await openTab(page, 'Setlists');
    await getButton(page, 'Options for Friday at the Pier').tap();
  } finally {
    await proxy.stopProxy();
  }
  await getButton(page, 'Delete setlist').tap();
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Flats' }).tap();
  await tapRow(page, 'Sign out');

  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toContainText(
    '2 changes have not been sent and will be lost.',
  );
});

test('deleting the last member’s account deletes the band', async ({ page }) => {
  const { bandId, members } = await seedBand({ songs: [buildSong()] });
  await signInToBand(page, members[0]);
  await openTab(page, 'Settings');
  await getVisibleText(page, 'Just you so far. Invite the others.').waitFor();
  await tapRow(page, 'Delete account');
  await getTextbox(page, 'Password').fill(members[0].password);
  await getButton(page, 'Delete my account').tap();
  await getButton(page, 'Continue to deletion').tap();
  await getButton(page, 'Delete band and account').tap();

  await getButton(page, 'Sign in').waitFor();
  expect((await adminFirestore.doc(`bands/${bandId}`).get()).exists).toBe(false);
});
