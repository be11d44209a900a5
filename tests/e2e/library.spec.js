import { strToU8, zipSync } from 'fflate';
import { seedBand } from '../../dev/seed/seedDocuments';
import { getButton, getVisibleText, pickFiles, signInToBand } from '../support/appDriver';
import { expect, test } from '../support/e2eTest';

test('a song imported from a zip reaches a bandmate', async ({ page, openDevice }) => {
  const { members } = await seedBand({ members: [{}, {}] });
  const bandmatePage = await openDevice();
  await Promise.all([signInToBand(page, members[0]), signInToBand(bandmatePage, members[1])]);

  await getButton(page, 'Import song files').tap();
  await pickFiles(getButton(page, 'Choose files'), {
    'songs.zip': zipSync({ 'Çay Saati.txt': strToU8('Am    Dm   Am\r\nDemlik yine taştı') }),
  });
  await getButton(page, 'Import 1 song').tap();

  await expect(getVisibleText(bandmatePage, 'Çay Saati')).toBeVisible();
});
