import { buildDemoLibrary } from '../../dev/seed/demoLibrary';
import { seedBand } from '../../dev/seed/seedDocuments';
import { tapRow, getButton, getVisibleText, openTab, signInToBand } from '../support/appDriver';
import { startFaultProxy } from '../support/faultProxy';
import { defineScreenshots } from '../support/screenshots';

const BAND_NAME = 'Night Shift';
const BANDMATES = [
  { displayName: 'Lead Singer', instrument: 'vocals' },
  { displayName: 'Bassist', instrument: 'bass' },
  { displayName: 'Keyboard Player Who Also Sings Harmony', instrument: 'keys' },
  { displayName: 'Drummer', instrument: 'drums' },
];

function tapSheetButton(page, name) {
  return getButton(page.getByRole('dialog'), name).tap();
}

/** Opens Settings as `members[memberIndex]`, and waits for the songs, the band and its members. */
async function openSettings({ page, t }, members, { memberIndex = 0, ports } = {}) {
  const memberText = members.length > 1 ? String(members.length) : t('settings.band.invitePrompt');
  await signInToBand(page, members[memberIndex], { ports });
  await openTab(page, t('common.tabs.settings'));
  await page.getByRole('button', { name: 'ChordPro' }).waitFor();
  await getVisibleText(page, BAND_NAME).first().waitFor();
  await getVisibleText(page, memberText).waitFor();
}

function seedDemoBand(members) {
  return seedBand({ ...buildDemoLibrary(), name: BAND_NAME, members });
}

defineScreenshots('settings', async ({ page, t, profile, captureScreen }) => {
  const { members } = await seedDemoBand([{ profile }, ...BANDMATES]);
  await openSettings({ page, t }, members);
  await captureScreen('overview');

  await tapRow(page, t('settings.members.title'));
  await captureScreen('members');
  await tapRow(page, 'Bassist');
  await captureScreen('member-menu');
  await tapSheetButton(page, t('settings.members.remove'));
  await captureScreen('remove-member');
  await tapSheetButton(page, t('common.cancel'));
  await getButton(page, t('common.back')).tap();

  await tapRow(page, t('settings.tips.title'));
  await getButton(page, t('common.save')).tap();
  await captureScreen('tips-invalid');
  await getButton(page, t('common.back')).tap();

  await tapRow(page, t('settings.pedal.title'));
  await getVisibleText(page, t('settings.pedal.prompt')).waitFor();
  await page.keyboard.press('PageDown');
  await captureScreen('pedal-test');
  await getButton(page, t('common.back')).tap();

  await tapRow(page, t('settings.leave.action'));
  await page.getByRole('radio', { name: 'Bassist' }).tap();
  await captureScreen('admin-transfer');
  await tapSheetButton(page, t('common.cancel'));

  await tapRow(page, t('settings.deleteAccount.title'));
  await captureScreen('delete-account');
});

defineScreenshots('settings-only-member', async ({ page, t, profile, captureScreen }) => {
  const { members } = await seedDemoBand([{ profile }]);
  await openSettings({ page, t }, members);
  await captureScreen('overview');
  await tapRow(page, t('settings.members.title'));
  await captureScreen('invite');
  await getButton(page, t('common.back')).tap();

  await tapRow(page, t('settings.leave.action'));
  await captureScreen('export-offer');
  await tapSheetButton(page, t('settings.bandDeletion.continue'));
  await captureScreen('delete-band');
});

defineScreenshots('settings-offline', async ({ page, t, profile, captureScreen }) => {
  const { members } = await seedDemoBand([BANDMATES[0], { profile }]);
  const proxy = await startFaultProxy();
  try {
    await openSettings({ page, t }, members, { memberIndex: 1, ports: proxy.ports });
  } finally {
    await proxy.stopProxy();
  }
  await page.getByRole('radio', { name: t('settings.charts.spellings.flats') }).tap();
  await tapRow(page, t('settings.members.title'));
  await captureScreen('members');
  await getButton(page, t('common.back')).tap();
  await getVisibleText(page, t('settings.leave.offline')).scrollIntoViewIfNeeded();
  await captureScreen('account');
  await tapRow(page, t('common.signOut'));
  await captureScreen('sign-out');
});
