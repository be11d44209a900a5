import { buildDemoLibrary } from '../../dev/seed/demoLibrary';
import { seedBand } from '../../dev/seed/seedDocuments';
import { getButton, getVisibleText, openTab, signInToBand } from '../support/appDriver';
import { defineScreenshots } from '../support/screenshots';
import { selectRadio, tapRepeatedly } from '../support/songDriver';

async function signInToDemoBand(page, profile) {
  const { members } = await seedBand({ members: [{ profile }], ...buildDemoLibrary() });
  await signInToBand(page, members[0]);
}

defineScreenshots('stage', async ({ page, t, profile, captureScreen }) => {
  await signInToDemoBand(page, profile);
  await getVisibleText(page, 'Amber Avenue').tap();
  await tapRepeatedly(getButton(page, t('song.capo.increase')), 2);
  await getButton(page, t('song.stageMode')).tap();
  await captureScreen('first-page');

  const { width, height } = page.viewportSize();
  await getButton(page, t('stage.nextPage')).tap();
  await page.getByRole('switch', { name: t('stage.lock') }).tap();
  await page.setViewportSize({ width: height, height: width });
  await captureScreen('rotated-locked');
  await page.setViewportSize({ width, height });

  await getButton(page, t('chart.textSize.title')).tap();
  await tapRepeatedly(getButton(page, t('chart.textSize.increase')), 5);
  await captureScreen('largest');
  await tapRepeatedly(getButton(page, t('chart.textSize.decrease')), 5);

  await getButton(page, t('stage.exit')).tap();
  await selectRadio(page, t('common.roles.drums'));
  await getButton(page, t('song.stageMode')).tap();
  await captureScreen('drums');
});

defineScreenshots('stage-setlist', async ({ page, t, profile, captureScreen }) => {
  await signInToDemoBand(page, profile);
  await openTab(page, t('common.tabs.setlists'));
  await page.getByRole('button', { name: 'Friday at the Pier' }).first().tap();
  await page.getByRole('button', { name: 'Last Train North' }).tap();
  await captureScreen('song');

  await getButton(page, t('song.stageMode')).tap();
  await captureScreen('first-page');
  while (await page.getByTestId('next-song').isVisible()) {
    await getButton(page, t('stage.nextPage')).tap();
  }
  await captureScreen('announcement');
});
