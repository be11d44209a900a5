import path from 'node:path';
import { PREVIEW_ORIGIN } from '../../dev/emulatorConfig';
import { seedBand } from '../../dev/seed/seedDocuments';
import { resolveSetlist } from '../../src/domain/setlist/resolveSetlist';
import { createI18n } from '../../src/lib/i18n';
import { createSetlistDocument } from '../../src/lib/print/setlistDocument';
import {
  dragTouch,
  getButton,
  getCenterPoint,
  getTextbox,
  getVisibleText,
  openTab,
  signInToBand,
} from '../support/appDriver';
import { buildSetItem, buildSetlist, buildSong } from '../support/builders';
import { expect, test } from '../support/e2eTest';

/** The horizontal center of the drag handles. */
const HANDLE_X = 38;

function buildSongs(count) {
  return Array.from({ length: count }, (_, index) => buildSong({ title: `Song ${index + 1}` }));
}

/** Returns the items of one set per list of songs, with a break between the sets. */
function buildSets(...songLists) {
  return songLists
    .flatMap((songs) => [
      buildSetItem({ kind: 'break', breakMin: 15 }),
      ...buildSetlist({ songs }).items,
    ])
    .slice(1);
}

async function openSetlistsTab(page, library) {
  const { members } = await seedBand(library);
  await signInToBand(page, members[0]);
  await openTab(page, 'Setlists');
}

async function openSetlist(page, ...songLists) {
  const setlist = buildSetlist({ items: buildSets(...songLists) });
  await openSetlistsTab(page, { songs: songLists.flat(), setlists: [setlist] });
  await getVisibleText(page, setlist.name).tap();
}

/** Reads from top to bottom, because FlashList recycles rows out of document order. */
function readRows(page) {
  return getVisibleText(page, /^(SET \d|Song \d+|Break · .*)$/).evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.textContent),
  );
}

async function getHandlePoint(page, title) {
  return { ...(await getCenterPoint(getButton(page, `Options for ${title}`))), x: HANDLE_X };
}

/** Returns a URL from which `page` can import the file `modulePath`. */
async function serveModule(page, modulePath) {
  const url = `${PREVIEW_ORIGIN}/${path.basename(modulePath)}`;
  await page.route(url, (route) => route.fulfill({ path: modulePath }));
  return url;
}

/** Runs unpdf in `page`, because its PDF.js needs `Iterator`, which Node 20 lacks. */
async function extractPageTexts(page, pdfBytes) {
  const unpdfUrl = await serveModule(page, require.resolve('unpdf'));
  const pdfjsUrl = await serveModule(page, require.resolve('unpdf/pdfjs'));
  return page.evaluate(
    async (input) => {
      const { definePDFJSModule, extractText } = await import(input.unpdfUrl);
      await definePDFJSModule(() => import(input.pdfjsUrl));
      return (await extractText(input.bytes)).text;
    },
    { unpdfUrl, pdfjsUrl, bytes: new Uint8Array(pdfBytes) },
  );
}

/** Renders `html` as a PDF in `page` and returns the text of each of its pages. */
async function printToPageTexts(page, html) {
  await page.setContent(html);
  return extractPageTexts(page, await page.pdf({ preferCSSPageSize: true }));
}

test('acceptance 8: splitting six songs at song 4 gives two sets of three', async ({ page }) => {
  await openSetlist(page, buildSongs(6));
  await getButton(page, 'Edit').tap();
  await getButton(page, 'Options for Song 4').tap();
  await getButton(page, 'Split set here').tap();
  await getButton(page, 'Save').tap();
  await getButton(page, 'Go live').waitFor();

  await expect
    .poll(() => readRows(page))
    .toEqual(['SET 1', 'Song 1', 'Song 2', 'Song 3', 'SET 2', 'Song 4', 'Song 5', 'Song 6']);
});

test('acceptance 11: Print previews a PDF with the sets and breaks', async ({ page }) => {
  await openSetlist(
    page,
    [buildSong({ title: '<b>Rock & "Roll"</b>' })],
    [buildSong({ title: 'Işığın İçinde Şöyle Gül', key: 'Dm' })],
  );
  await getButton(page, 'Print').tap();
  await getButton(page, 'Preview and print').tap();
  const html = await page.getByTitle('Print preview').getAttribute('srcdoc');

  expect(await printToPageTexts(await page.context().newPage(), html)).toEqual([
    `Friday at the Pier
Fri 15 Jan 2027 · The Pier · 2 songs · 22 min
Set 1 1 song · 4 min
1 <b>Rock & "Roll"</b> G 96 BPM 3:40
Break · 15 min
Set 2 1 song · 4 min
1 Işığın İçinde Şöyle Gül Dm 96 BPM 3:40`,
  ]);
});

test('a floor copy fits 20 songs on a page and continues a longer set', async ({ page }) => {
  const songs = buildSongs(44);
  const setlist = buildSetlist({ items: buildSets(songs.slice(0, 20), songs.slice(20)) });
  const songsById = Object.fromEntries(songs.map((song) => [song.id, song]));
  const { html } = createSetlistDocument('floorCopy', {
    setlist,
    runningOrder: resolveSetlist(setlist.items, songsById),
    language: 'en',
    regionCode: 'GB',
    t: createI18n('en').t,
  });

  expect(await printToPageTexts(page, html)).toEqual([
    expect.stringMatching(/^Set 1 .*20 Song 20 G\nBreak · 15 min$/s),
    expect.stringMatching(/^Set 2 1\/2 .*12 Song 32 G\nThe set continues on the next page$/s),
    expect.stringMatching(/^Set 2 2\/2 .*13 Song 33 G.*24 Song 44 G$/s),
  ]);
});

test('a song is dragged into another set', async ({ page }) => {
  const songs = buildSongs(4);
  await openSetlist(page, songs.slice(0, 2), songs.slice(2));
  await getButton(page, 'Edit').tap();
  await dragTouch(page, await getHandlePoint(page, 'Song 1'), await getHandlePoint(page, 'Song 3'));

  await expect
    .poll(() => readRows(page))
    .toEqual(['SET 1', 'Song 2', 'Break · 15 min', 'SET 2', 'Song 3', 'Song 1', 'Song 4']);
});

test('a song held at the top edge stays visible while the list scrolls', async ({ page }) => {
  async function beforeRelease() {
    await expect(getButton(page, 'Options for Song 1')).toBeInViewport();
    await expect(getButton(page, 'Options for Song 30')).toBeInViewport();
  }

  await openSetlist(page, buildSongs(35));
  await getButton(page, 'Edit').tap();
  // Appending a set scrolls the list to its end.
  await getButton(page, 'Add a set').tap();
  await expect(getVisibleText(page, 'No songs in this set yet')).toBeInViewport();
  const topEdgePoint = { x: HANDLE_X, y: 70 };
  await dragTouch(page, await getHandlePoint(page, 'Song 30'), topEdgePoint, { beforeRelease });
});

test.describe('in a time zone with a negative UTC offset', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a new setlist is saved with its date, sets and break', async ({ page }) => {
    async function addSongs(...titles) {
      await getButton(page, 'Add songs').tap();
      for (const name of titles) await page.getByRole('checkbox', { name }).tap();
      await getButton(page, /^Add \d+ songs?$/).tap();
    }

    await openSetlistsTab(page, { songs: buildSongs(3) });
    await getButton(page, 'Plan your first setlist').tap();
    await getTextbox(page, 'Name').fill('Open mic');
    await getButton(page, 'Date: No date').tap();
    await page.getByLabel('Calendar').fill('2021-03-05');
    await getButton(page, 'Done').tap();
    await addSongs('Song 3', 'Song 1');
    await getButton(page, 'Add a break').tap();
    await getButton(page, 'Done').tap();
    await addSongs('Song 2');
    await getButton(page, 'Save').tap();
    await getButton(page, 'Go live').waitFor();

    await expect(getVisibleText(page, 'Fri 5 Mar 2021')).toBeVisible();
    await expect
      .poll(() => readRows(page))
      .toEqual(['SET 1', 'Song 3', 'Song 1', 'Break · 15 min', 'SET 2', 'Song 2']);
  });
});
