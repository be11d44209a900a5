import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/seed/adminClients';
import { buildDemoLibrary } from '../../dev/seed/demoLibrary';
import { seedBand } from '../../dev/seed/seedDocuments';
import {
  dragTouch,
  getButton,
  getCenterPoint,
  getTextbox,
  getVisibleText,
  signInToBand,
} from '../support/appDriver';
import { buildSong } from '../support/builders';
import { openSongEditor, writeClipboard } from '../support/editorDriver';
import { startFaultProxy } from '../support/faultProxy';
import { defineScreenshots } from '../support/screenshots';

const PASTED_CHART = `Title: Paper Boats
Artist: Sample Band
Tempo: 104
Capo: 2

[Intro]
| G | D | Em Hm7 | x2

[Verse 1]
G              D
Fold the morning paper twice
Em             C
Set it on the tide`;

async function signInToDemoBand(page, profile) {
  const { members } = await seedBand({ members: [{ profile }], ...buildDemoLibrary() });
  await signInToBand(page, members[0]);
}

defineScreenshots('editor', async ({ page, t, profile, captureScreen }) => {
  await signInToDemoBand(page, profile);
  await openSongEditor(page, 'River Road', t);
  await captureScreen('chart');

  await getButton(page, 'town').tap();
  await page.getByRole('radio', { name: 'D', exact: true }).tap();
  await captureScreen('picker');
  await getButton(page, t('editor.picker.type')).tap();
  await getTextbox(page, t('editor.picker.name')).fill('Hm7');
  await captureScreen('picker-typed');
  await getButton(page, t('editor.picker.place', { chord: 'Hm7' })).tap();

  const chord = getButton(page, t('editor.line.chordOnWord', { chord: 'G', word: 'home' }));
  await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  const from = await getCenterPoint(chord);
  const beforeRelease = () => captureScreen('drag');
  await dragTouch(page, from, { x: from.x + 70, y: from.y }, { beforeRelease });
  await getButton(page, t('editor.line.chordOnWord', { chord: 'C', word: 'over' })).tap();
  await captureScreen('picker-existing');
  await getButton(page, t('common.done')).tap();

  await page.reload();
  await openSongEditor(page, 'River Road', t);
  await captureScreen('restored-draft');
  await getButton(page, t('editor.lyrics.edit')).first().tap();
  await captureScreen('lyrics');
  await getButton(page, t('common.done')).tap();
  await getButton(page, t('editor.section.add')).tap();
  await captureScreen('add-section');
  await getButton(page, t('common.cancel')).tap();
  await getButton(page, t('editor.line.options', { line: 'G D/F# Em C' })).tap();
  await captureScreen('line-menu');
  await getButton(page, t('editor.line.insertAbove')).tap();
  await getButton(page, t('editor.delete.action')).tap();
  await captureScreen('delete');
});

defineScreenshots('editor-new', async ({ page, t, profile, captureScreen }) => {
  await signInToDemoBand(page, profile);
  await getButton(page, t('library.addSong')).tap();
  await getTextbox(page, t('editor.fields.bpm')).waitFor();
  await captureScreen('empty');
  await getTextbox(page, t('editor.fields.bpm')).fill('19');
  await getButton(page, t('common.save')).tap();
  await captureScreen('invalid');

  await writeClipboard(page, PASTED_CHART);
  await getButton(page, t('editor.paste.action')).tap();
  await page.getByRole('dialog').waitFor();
  await captureScreen('paste-preview');
  await page.getByRole('radio', { name: t('editor.paste.tabs.text') }).tap();
  await captureScreen('paste-text');
  await getButton(page, t('editor.paste.use')).tap();
  await captureScreen('pasted');
});

defineScreenshots('editor-deleted', async ({ page, t, profile, captureScreen }) => {
  const song = buildSong();
  const { bandId, members } = await seedBand({ members: [{ profile }], songs: [song] });
  await signInToBand(page, members[0]);
  await openSongEditor(page, song.title, t);
  await getButton(page, t('editor.section.addChordLine')).tap();
  await captureScreen('empty-chord-line');

  await page.reload();
  await openSongEditor(page, song.title, t);
  await adminFirestore.doc(`bands/${bandId}/songs/${song.id}`).update({
    deletedAt: FieldValue.serverTimestamp(),
    version: 2,
    updatedBy: 'bandmate',
    updatedAt: FieldValue.serverTimestamp(),
  });
  await getVisibleText(page, t('editor.remoteChanges.deleted')).waitFor();
  await captureScreen('by-bandmate');

  await getButton(page, t('editor.draft.discard')).tap();
  await getButton(page, t('common.unsavedChanges.discard')).tap();
  await getVisibleText(page, t('common.notFound.song.title')).waitFor();
  await captureScreen('not-found');
});

defineScreenshots('editor-damaged', async ({ page, t, profile, captureScreen }) => {
  const proxy = await startFaultProxy();
  page.on('close', proxy.stopProxy);
  const song = { ...buildSong(), sections: '[{' };
  const { members } = await seedBand({ members: [{ profile }], songs: [song] });
  await signInToBand(page, members[0], { ports: proxy.ports });
  await openSongEditor(page, song.title, t);
  await captureScreen('notice');

  await writeClipboard(page, PASTED_CHART);
  await getButton(page, t('editor.paste.action')).tap();
  await getButton(page, t('editor.paste.use')).tap();
  proxy.resetConnections();
  // A return to the foreground makes the app probe its connection.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await getVisibleText(page, t('editor.offline')).waitFor();
  await captureScreen('offline');

  await getButton(page, t('common.save')).tap();
  await getVisibleText(page, t('editor.damaged.title')).waitFor();
  await captureScreen('confirmation');
});
