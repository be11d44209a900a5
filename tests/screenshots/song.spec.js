import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { buildDemoLibrary } from '../../dev/seed/demoLibrary';
import { seedBand } from '../../dev/seed/seedDocuments';
import { getButton, getTextbox, getVisibleText, signInToBand } from '../support/appDriver';
import { buildSong } from '../support/builders';
import { defineScreenshots } from '../support/screenshots';
import { selectRadio, tapRepeatedly } from '../support/songDriver';

defineScreenshots('song', async ({ page, t, profile, captureScreen }) => {
  const { members } = await seedBand({ members: [{ profile }], ...buildDemoLibrary() });
  await signInToBand(page, members[0]);
  await getTextbox(page, t('common.searchSongs')).fill('river');
  await getVisibleText(page, 'River Road').tap();
  await captureScreen('guitar');

  async function chooseMenuItem(label) {
    await getButton(page, t('song.menu')).tap();
    await page.getByRole('dialog').getByRole('button', { name: label }).tap();
  }

  for (const role of ['vocals', 'bass', 'keys', 'drums']) {
    await selectRadio(page, t(`common.roles.${role}`));
    await captureScreen(role);
  }

  await selectRadio(page, t('common.roles.guitar'));
  await tapRepeatedly(getButton(page, t('song.transpose.increase')), 2);
  await tapRepeatedly(getButton(page, t('song.capo.increase')), 2);
  await selectRadio(page, t('song.spelling.sharps'));
  await captureScreen('transposed');

  await getButton(page, t('song.menu')).tap();
  await captureScreen('menu');
  await getVisibleText(page, t('song.saveForBand.label')).tap();
  await captureScreen('save-for-band');
  await getButton(page, t('common.cancel')).tap();

  await chooseMenuItem(t('song.privateNote.title'));
  await getTextbox(page, t('song.privateNote.title')).fill('Neck pickup until the solo');
  await captureScreen('private-note');
  await getButton(page, t('common.done')).tap();
  await getButton(page, t('song.diagrams')).tap();

  await chooseMenuItem(t('chart.textSize.title'));
  await tapRepeatedly(getButton(page, t('chart.textSize.increase')), 3);
  await captureScreen('text-size');
  await getButton(page, t('common.done')).tap();

  await chooseMenuItem(t('song.autoscroll.title'));
  await getButton(page, t('song.autoscroll.pause')).tap();
  await captureScreen('autoscroll');
});

/** Opens `song`, and resolves to a function that changes it as a bandmate would. */
async function openSharedSong(page, profile, song) {
  const { bandId, members } = await seedBand({ members: [{ profile }], songs: [song] });
  const updateSong = (fields) =>
    adminFirestore.doc(`bands/${bandId}/songs/${song.id}`).update({
      ...fields,
      version: FieldValue.increment(1),
      updatedAt: FieldValue.serverTimestamp(),
    });
  await signInToBand(page, members[0]);
  await getVisibleText(page, song.title).tap();
  return updateSong;
}

defineScreenshots('song-states', async ({ page, t, profile, isTablet, captureScreen }) => {
  const updateSong = await openSharedSong(page, profile, buildSong({ sections: [] }));
  await captureScreen('empty');

  await updateSong({ sections: '[{' });
  await getVisibleText(page, t('chart.damaged.title')).waitFor();
  await captureScreen('damaged');

  // A tablet's Library closes the detail pane of a deleted song.
  if (isTablet) return;
  await updateSong({ deletedAt: FieldValue.serverTimestamp() });
  await getVisibleText(page, t('common.notFound.song.title')).waitFor();
  await captureScreen('not-found');
});

defineScreenshots('song-sync', async ({ page, t, profile, captureScreen }) => {
  const updateSong = await openSharedSong(page, profile, buildSong());
  await getButton(page, t('song.transpose.increase')).tap();
  await getButton(page, t('song.menu')).tap();
  await getVisibleText(page, t('song.saveForBand.label')).tap();
  await updateSong({ bpm: 100 });
  await getButton(page, t('song.saveForBand.confirm')).tap();
  await getVisibleText(page, t('song.conflict.message')).waitFor();
  await getVisibleText(page, t('song.saveForBand.saved', { newKey: 'Ab' })).waitFor({
    state: 'hidden',
  });
  await captureScreen('conflict');
});
