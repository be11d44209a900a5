import { createI18n } from '../../src/lib/i18n';
import { getButton, getVisibleText } from './appDriver';

/** Goes from the Library to the Editor of the song `title`. */
export async function openSongEditor(page, title, t = createI18n('en').t) {
  await page.getByLabel(t('common.searchSongs')).fill(title);
  await getVisibleText(page, title).tap();
  await getButton(page, t('common.edit')).tap();
  await getButton(page, t('common.save')).waitFor();
}

export async function writeClipboard(page, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
}
