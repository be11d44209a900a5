import { adminFirestore } from '../../dev/seed/adminClients';
import { buildDemoLibrary } from '../../dev/seed/demoLibrary';
import { seedBand } from '../../dev/seed/seedDocuments';
import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pickFiles,
  signInToBand,
  submitSignIn,
} from '../support/appDriver';
import { buildSetlist } from '../support/builders';
import { startFaultProxy } from '../support/faultProxy';
import { defineScreenshots } from '../support/screenshots';
import { seedLiveSession } from '../support/seedLiveSession';
import { buildSyncStorage } from '../support/syncStorage';

/** Seeds a band whose bassist changed or deleted what the returned `storageItems` hold edits of. */
async function seedSyncIssues(profile) {
  const { songs, setlists } = buildDemoLibrary();
  const band = await seedBand({
    members: [{ profile }, { displayName: 'Bassist' }],
    songs,
    setlists: [...setlists, buildSetlist({ items: ['damaged'] })],
  });
  const { bandId, members } = band;
  const findSong = (title) => songs.find((song) => song.title === title);
  const saveAsBassist = (collectionName, { id }, patch) =>
    adminFirestore
      .doc(`bands/${bandId}/${collectionName}/${id}`)
      .update({ ...patch, version: 2, updatedBy: members[1].userId });

  const song = findSong('River Road');
  const [set, first, second, third, ...otherItems] = setlists[0].items;
  await Promise.all([
    saveAsBassist('songs', song, {
      bpm: 104,
      sections: song.sections.replace('"D/F#"', '"Bm"').replace('"repeat":4', '"repeat":2'),
    }),
    saveAsBassist('songs', findSong('İskele'), { deletedAt: new Date() }),
    saveAsBassist('songs', findSong('Kitchen Waltz'), { notes: 'Slower in the last verse.' }),
    saveAsBassist('songs', findSong('One More for the Van'), { deletedAt: new Date() }),
    saveAsBassist('setlists', setlists[0], { items: [set, first, third, second, ...otherItems] }),
    saveAsBassist('setlists', setlists[1], { deletedAt: new Date() }),
  ]);
  const edits = [
    { ...song, sections: song.sections.replace('left to keep', 'left to lose') },
    { ...findSong('İskele'), capo: 5 },
    { ...findSong('Kitchen Waltz'), isDeleted: true },
    { ...setlists[0], venue: 'The Pier, upper deck', items: setlists[0].items.slice(0, -2) },
  ];
  const storageItems = buildSyncStorage(
    { bandId, userId: members[0].userId },
    { edits, refusals: [findSong('Amber Avenue')] },
  );
  return { band, user: members[0], storageItems };
}

/** Runs in the page: adds `items` to the preview's storage. */
async function writeStorageItems(items) {
  const request = indexedDB.open('tutti-default');
  await new Promise((resolve) => request.addEventListener('success', resolve));
  const transaction = request.result.transaction('entries', 'readwrite');
  Object.entries(items).forEach(([key, text]) => transaction.objectStore('entries').put(text, key));
  await new Promise((resolve) => transaction.addEventListener('complete', resolve));
}

async function signInWithSyncIssues(page, profile) {
  const { band, user, storageItems } = await seedSyncIssues(profile);
  await openApp(page);
  await page.getByRole('textbox').first().waitFor();
  await page.evaluate(writeStorageItems, storageItems);
  await submitSignIn(page, user);
  return band;
}

defineScreenshots('sync-live', async ({ page, t, profile, captureScreen }) => {
  await seedLiveSession(await signInWithSyncIssues(page, profile));
  await getButton(page, t('live.goLive.join.confirm')).tap();
  await getVisibleText(page, t('live.setlistConflict')).waitFor();
  await captureScreen('conflict');
});

defineScreenshots('sync', async ({ page, t, profile, captureScreen }) => {
  await signInWithSyncIssues(page, profile);
  await getVisibleText(page, t('sync.status.issues', { count: 6 })).waitFor();
  await captureScreen('bar-issues');

  await getVisibleText(page, t('sync.review')).tap();
  await captureScreen('issues');
  await getVisibleText(page, 'Amber Avenue').tap();
  await captureScreen('refusal');
  await getButton(page, t('sync.dismiss')).tap();
  await getButton(page, t('sync.refusal.confirm')).tap();

  for (const [screenName, title] of [
    ['setlist', 'Friday at the Pier'],
    ['theirs-deleted', 'İskele'],
    ['mine-deleted', 'Kitchen Waltz'],
  ]) {
    await getVisibleText(page, title).tap();
    await captureScreen(`conflict-${screenName}`);
    await getButton(page, t('common.back')).tap();
  }
  await getVisibleText(page, 'River Road').tap();
  await captureScreen('conflict-song');
  await getVisibleText(page, 'Bridge').evaluate((heading) => heading.scrollIntoView());
  await captureScreen('conflict-song-end');
  await getButton(page, t('sync.conflict.keep.mine')).tap();
  await captureScreen('conflict-confirmation');
  await getButton(page, t('common.cancel')).tap();
  await getButton(page, t('common.back')).tap();
  await getButton(page, t('common.back')).tap();

  await openTab(page, t('common.tabs.settings'));
  await getVisibleText(page, t('sync.deleted.title')).tap();
  await captureScreen('recently-deleted');
});

defineScreenshots('sync-status', async ({ page, t, profile, captureScreen }) => {
  const proxy = await startFaultProxy();
  page.on('close', proxy.stopProxy);
  const { members } = await seedBand({ members: [{ profile }], ...buildDemoLibrary() });
  await signInToBand(page, members[0], { ports: proxy.ports });
  await getVisibleText(page, 'Amber Avenue').waitFor();

  const files = Array.from({ length: 60 }, (_, index) => [`Tune ${index + 1}.cho`, '[G]La la']);
  proxy.holdNextCommit();
  await getButton(page, t('library.import.title')).tap();
  await pickFiles(getButton(page, t('library.import.chooseFiles')), Object.fromEntries(files));
  await getButton(page, t('library.import.submit', { count: 60 })).tap();
  await getButton(page, t('library.import.openLibrary')).tap();
  await getVisibleText(page, t('sync.status.progress', { count: 20 })).waitFor();
  await captureScreen('progress');

  proxy.resetConnections();
  await getVisibleText(page, t('sync.status.offline', { count: 20 })).waitFor();
  await captureScreen('offline');

  await openTab(page, t('common.tabs.settings'));
  await getVisibleText(page, t('sync.deleted.title')).tap();
  await captureScreen('nothing-deleted');
});
