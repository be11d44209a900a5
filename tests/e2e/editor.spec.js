import { adminFirestore } from '../../dev/seed/adminClients';
import { seedBand } from '../../dev/seed/seedDocuments';
import {
  dragTouch,
  getButton,
  getCenterPoint,
  getTextbox,
  getVisibleText,
  signInToBand,
} from '../support/appDriver';
import { buildLine, buildSection, buildSong } from '../support/builders';
import { expect, test } from '../support/e2eTest';
import { openSongEditor, writeClipboard } from '../support/editorDriver';
import { selectRadio } from '../support/songDriver';

async function openEditorWithLines(page, lines) {
  const song = buildSong({ sections: [buildSection({ lines })] });
  const { bandId, members } = await seedBand({ songs: [song] });
  await signInToBand(page, members[0]);
  await openSongEditor(page, 'River Road');
  return bandId;
}

async function openNewSong(page) {
  const { bandId, members } = await seedBand();
  await signInToBand(page, members[0]);
  await getButton(page, 'Add your first song').tap();
  await getTextbox(page, 'Title').fill('River Road');
  return bandId;
}

/** Saves, and expects the server's copy of the band's only song to get `expectedSections`. */
async function expectSavedSections(page, bandId, expectedSections) {
  // Chromium takes a tap right after a fast drag as the end of a fling, and sends no click.
  await getButton(page, 'Save').click();
  await expect
    .poll(async () => {
      const { docs } = await adminFirestore.collection(`bands/${bandId}/songs`).get();
      return docs.flatMap((snapshot) => JSON.parse(snapshot.get('sections')));
    })
    .toMatchObject(expectedSections);
}

function getWordBox(page, word) {
  return getVisibleText(page, word).boundingBox();
}

function buildNumberedLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => buildLine(`line${index} la`, { 0: 'G' }));
}

test('acceptance 2: a created song is found by its artist', async ({ page }) => {
  await openNewSong(page);
  await getTextbox(page, 'Artist').fill('Sample Band');
  await getTextbox(page, 'BPM').fill('96');
  await getButton(page, 'Key: C').tap();
  await selectRadio(page, 'G');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Edit').waitFor();
  await getButton(page, 'Back').tap();

  await page.getByLabel('Search title or artist').fill('sample');
  await expect(page.getByRole('button', { name: /River Road/ })).toHaveText([/G · 96/]);
});

test('acceptance 3: tapping a word places a chord at its start', async ({ page }) => {
  const bandId = await openEditorWithLines(page, [buildLine('Down along the river road we ride')]);
  await getButton(page, 'road').tap();
  await getButton(page, 'D').tap();

  const chordBox = await getButton(page, 'D on “road”').locator('> div').boundingBox();
  const wordBox = await getWordBox(page, 'road');
  expect(chordBox.x).toBeCloseTo(wordBox.x, 0);
  expect(wordBox.y - (chordBox.y + chordBox.height)).toBeCloseTo(3.5, 0);
  await expectSavedSections(page, bandId, [{ lines: [{ chords: [{ offset: 21, chord: 'D' }] }] }]);
});

test('acceptance 4: a pasted chart keeps its sections and chord columns', async ({ page }) => {
  const bandId = await openNewSong(page);
  await writeClipboard(page, 'G        D\nDown the road\n[Chorus]\nC     G\nCarry me home');
  await getButton(page, 'Paste').tap();
  await getButton(page, 'Use this chart').tap();

  await expect(getButton(page, 'D on “road”')).toBeVisible();
  await expectSavedSections(page, bandId, [
    { type: 'verse', lines: [buildLine('Down the road', { 0: 'G', 9: 'D' })] },
    { type: 'chorus', lines: [buildLine('Carry me home', { 0: 'C', 6: 'G' })] },
  ]);
});

test('a touch drag moves a chord to a wrapped row', async ({ page }) => {
  const line = buildLine('Down along the river road we ride with headlights on water', { 0: 'G' });
  const bandId = await openEditorWithLines(page, [line]);
  const from = await getCenterPoint(getButton(page, 'G on “Down”'));
  const oldBox = await getWordBox(page, 'Down');
  const newBox = await getWordBox(page, 'water');
  expect(newBox.y).toBeGreaterThan(oldBox.y);

  await dragTouch(page, from, {
    x: from.x + newBox.x - oldBox.x,
    y: from.y + newBox.y - oldBox.y,
  });
  await expectSavedSections(page, bandId, [{ lines: [{ chords: [{ offset: 53, chord: 'G' }] }] }]);
});

test('a vertical swipe that starts on a chord scrolls and moves nothing', async ({ page }) => {
  await openEditorWithLines(page, buildNumberedLines(30));
  const from = await getCenterPoint(getButton(page, 'G on “line7”'));
  await dragTouch(page, from, { x: from.x + 20, y: from.y - 400 });

  await expect(getButton(page, 'line0')).not.toBeInViewport();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a word on the last line scrolls above the chord picker', async ({ page }) => {
  await openEditorWithLines(page, buildNumberedLines(9));
  await getButton(page, 'G on “line8”').tap();
  await getButton(page, 'Type it').tap({ trial: true });

  await expect(async () => {
    const wordBox = await getWordBox(page, 'line8');
    const pickerBox = await page.getByRole('dialog').boundingBox();
    expect(wordBox.y + wordBox.height).toBeLessThan(pickerBox.y);
  }).toPass();
});
