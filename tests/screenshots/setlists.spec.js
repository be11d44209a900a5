import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { buildDemoLibrary } from '../../dev/seed/demoLibrary';
import { seedBand } from '../../dev/seed/seedDocuments';
import { getButton, getTextbox, getVisibleText, openTab, signInToBand } from '../support/appDriver';
import { buildSetlist } from '../support/builders';
import { defineScreenshots } from '../support/screenshots';

async function openSetlistsTab({ page, t, profile }, library) {
  const band = await seedBand({ members: [{ profile }], ...library });
  await signInToBand(page, band.members[0]);
  await openTab(page, t('common.tabs.setlists'));
  return band;
}

async function dismissSheet(page) {
  await page.touchscreen.tap(180, 30);
  await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
}

function editAsBandmate({ bandId, setlists }, fields) {
  return adminFirestore.doc(`bands/${bandId}/setlists/${setlists[0].id}`).update({
    ...fields,
    version: FieldValue.increment(1),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

defineScreenshots('setlists-view', async (scenario) => {
  const { page, t, captureScreen } = scenario;
  const { songs, setlists } = buildDemoLibrary();
  songs.find(({ title }) => title === 'İskele').durationSec = null;
  setlists.push(
    buildSetlist({ name: 'Acoustic ideas', date: null, venue: null }),
    buildSetlist({
      name: 'Kadıköy Yaz Sonu Şenliği kapanış konseri',
      date: '2024-09-14',
      venue: 'Kalamış Açıkhava Sahnesi',
      songs,
    }),
  );
  const band = await openSetlistsTab(scenario, { songs, setlists });
  await getVisibleText(page, 'Friday at the Pier').waitFor();
  await captureScreen('list');
  await getButton(page, t('setlists.optionsFor', { name: 'Acoustic ideas' })).tap();
  await captureScreen('menu');
  await dismissSheet(page);

  await getVisibleText(page, 'Friday at the Pier').tap();
  await captureScreen('setlist');
  await getButton(page, t('common.share')).tap();
  await captureScreen('share');
  await dismissSheet(page);
  await getButton(page, t('common.print')).tap();
  await page.getByRole('radio', { name: t('setlists.print.layouts.chartPack') }).tap();
  await captureScreen('print');
  await dismissSheet(page);

  await editAsBandmate(band, { deletedAt: FieldValue.serverTimestamp() });
  await getButton(page, t('common.print')).waitFor({ state: 'detached' });
  await captureScreen('deleted');
});

defineScreenshots('setlists-edit', async (scenario) => {
  const { page, t, captureScreen } = scenario;
  const band = await openSetlistsTab(scenario, buildDemoLibrary());
  await getVisibleText(page, 'Friday at the Pier').tap();
  await getButton(page, t('common.edit')).tap();
  await captureScreen('items');

  await getButton(page, t('setlists.addSongs')).tap();
  await page.getByRole('checkbox', { name: 'Borrowed Coat' }).waitFor();
  await captureScreen('song-picker');
  await dismissSheet(page);
  for (const [screenName, optionLabel] of [
    ['key', t('setlists.edit.key')],
    ['note', t('setlists.edit.editNote')],
  ]) {
    await getButton(page, t('setlists.optionsFor', { name: 'Harbour Lights Out' })).tap();
    await getButton(page, optionLabel).tap();
    await captureScreen(screenName);
    await dismissSheet(page);
  }

  const setName = t('setlists.setName', { number: 2 });
  await getButton(page, t('setlists.optionsFor', { name: setName })).tap();
  await captureScreen('set-menu');
  await dismissSheet(page);
  await getButton(page, t('setlists.optionsFor', { name: 'Amber Avenue' })).tap();
  await captureScreen('song-menu');
  await getButton(page, t('setlists.edit.addBreakBefore')).tap();
  await captureScreen('break-length');
  await getButton(page, t('common.done')).tap();

  await editAsBandmate(band, { venue: 'The Old Pier' });
  await getButton(page, t('common.save')).tap();
  await getVisibleText(page, t('setlists.view.conflict')).waitFor();
  await captureScreen('conflict');
});

defineScreenshots('setlists-new', async (scenario) => {
  const { page, t, captureScreen } = scenario;
  await openSetlistsTab(scenario, {});
  await getButton(page, t('setlists.list.empty.action')).waitFor();
  await captureScreen('empty-list');

  await getButton(page, t('setlists.list.empty.action')).tap();
  await getButton(page, t('common.save')).tap();
  await captureScreen('invalid');
  await getVisibleText(page, t('setlists.details.noDate')).tap();
  await captureScreen('date');
  await getButton(page, t('common.done')).tap();

  await getTextbox(page, t('setlists.details.name')).fill('Open mic');
  await getButton(page, t('common.save')).tap();
  await getVisibleText(page, t('setlists.view.empty.title')).waitFor();
  await captureScreen('empty-setlist');
});
