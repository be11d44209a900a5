import { seedBand } from '../../dev/seed/seedDocuments';
import { getButton, getVisibleText, signInToBand } from './appDriver';

/** Seeds a band whose library is `song`, signs in as its guitarist and opens the Song view. */
export async function openSeededSong(page, song) {
  const { members } = await seedBand({ songs: [song] });
  await signInToBand(page, members[0]);
  await getVisibleText(page, song.title).tap();
  await getButton(page, 'Stage mode').waitFor();
}

export function selectRadio(page, name) {
  return page.getByRole('radio', { name, exact: true }).tap();
}

export async function tapRepeatedly(locator, tapCount) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) await locator.tap();
}
