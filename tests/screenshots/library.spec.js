import { buildDemoLibrary } from '../../dev/seed/demoLibrary';
import { seedBand } from '../../dev/seed/seedDocuments';
import { formatChordPro } from '../../src/domain/transfer/formatChordPro';
import {
  getButton,
  getTextbox,
  getVisibleText,
  pickFiles,
  signInToBand,
} from '../support/appDriver';
import { defineScreenshots } from '../support/screenshots';

/** Runs in the page. File reads wait until `window.resumeFileReads` is called. */
function pauseFileReads() {
  const resumption = new Promise((resolve) => {
    window.resumeFileReads = resolve;
  });
  File.prototype.arrayBuffer = async function () {
    await resumption;
    return Blob.prototype.arrayBuffer.call(this);
  };
}

defineScreenshots('library', async ({ page, t, profile, captureScreen }) => {
  const { songs } = buildDemoLibrary();
  const { members } = await seedBand({ members: [{ profile }] });
  await signInToBand(page, members[0]);
  await getVisibleText(page, t('library.empty.title')).waitFor();
  await captureScreen('empty');

  await getButton(page, t('library.empty.importFiles')).tap();
  await captureScreen('import-start');
  const chooseButton = getButton(page, t('library.import.chooseFiles'));
  await pickFiles(chooseButton, { 'book.cho': 'G\n{new_song}\n'.repeat(5_001) });
  await getVisibleText(page, t('errors.tooManyFiles')).waitFor();
  await captureScreen('import-refused');

  await page.evaluate(pauseFileReads);
  await pickFiles(chooseButton, {
    ...Object.fromEntries(songs.map((song) => [`${song.title}.cho`, formatChordPro(song)])),
    'copy.cho': formatChordPro(songs[0]),
    'Eski Defter.txt': Buffer.from([0xde, 0x61, 0x72, 0x6b, 0xfd]),
  });
  await getVisibleText(page, t('library.import.reading')).waitFor();
  await captureScreen('import-reading');
  await page.evaluate(() => window.resumeFileReads());
  const submitButton = getButton(page, t('library.import.submit', { count: songs.length }));
  await submitButton.waitFor();
  await captureScreen('import-preview');
  await submitButton.tap();
  await getButton(page, t('library.import.openLibrary')).waitFor();
  await captureScreen('import-done');

  await getButton(page, t('library.import.openLibrary')).tap();
  await page.getByLabel(t('common.syncState.pending')).first().waitFor({ state: 'detached' });
  await captureScreen('songs');
  await getTextbox(page, t('common.searchSongs')).fill('polka');
  await captureScreen('no-results');
});
