import { seedBand } from '../../dev/seed/seedDocuments';
import { getButton, openTab, signInToBand } from '../support/appDriver';
import { buildSetlist } from '../support/builders';
import { expect, test } from '../support/e2eTest';
import { startFaultProxy } from '../support/faultProxy';
import { buildItems, buildPosition, LIVE_SONGS } from '../support/liveBuilders';
import { seedLiveSession } from '../support/seedLiveSession';

const getSongTitle = (page) => page.getByTestId('live-song-title');
const getReconnectingNotice = (page) => page.getByText(/^Reconnecting/);

/** Resolves with the band's members, of whom the first leads the session at `position`, if any. */
async function seedMembers(position) {
  const setlists = [buildSetlist({ items: buildItems('set1 a b c d') })];
  const band = await seedBand({ members: [{}, {}], songs: LIVE_SONGS, setlists });
  if (position) await seedLiveSession(band, position);
  return band.members;
}

async function joinSession(page, member, options) {
  await signInToBand(page, member, options);
  await getButton(page, 'Join the show').tap();
}

test('acceptance 9: the follower switches songs within 2 s of Next', async ({
  page,
  openDevice,
}) => {
  const [leader, follower] = await seedMembers();
  const followerPage = await openDevice();
  await signInToBand(page, leader);
  await openTab(page, 'Live');
  await getButton(page, 'Go live').tap();
  await page.getByRole('button', { name: /Friday at the Pier/ }).tap();
  await joinSession(followerPage, follower);
  await getButton(page, 'Start show').tap();
  await expect(getSongTitle(followerPage)).toHaveText('Amber Avenue');

  await getButton(page, 'Next song').tap();

  await expect(getSongTitle(followerPage)).toHaveText('Borrowed Coat', { timeout: 2000 });
});

test('a pedal in Stage mode leads a follower in Stage mode', async ({ page, openDevice }) => {
  const members = await seedMembers(buildPosition('a'));
  const pages = [page, await openDevice()];
  await Promise.all(pages.map((devicePage, index) => joinSession(devicePage, members[index])));
  await Promise.all(pages.map((devicePage) => getButton(devicePage, 'Stage mode').tap()));
  await page.getByTestId('stage-page').getByText('D/F#').waitFor();
  await page.getByTestId('next-song').waitFor();

  await page.keyboard.press('ArrowRight');
  await page.getByTestId('song-announcement').waitFor();
  await page.keyboard.press('ArrowRight');

  await expect(pages[1].getByTestId('stage').getByRole('heading').first()).toHaveText(
    'Borrowed Coat',
  );
});

test.describe('behind a faulty network', () => {
  let proxy;

  test.beforeEach(async ({ page }) => {
    proxy = await startFaultProxy();
    const [leader] = await seedMembers(buildPosition('a'));
    await joinSession(page, leader, { ports: proxy.ports });
    await expect(getButton(page, 'Next song')).toBeEnabled();
    await expect(getSongTitle(page)).toHaveText('Amber Avenue');
  });

  test.afterEach(() => proxy.stopProxy());

  test('a silent drop shows Reconnecting and disables the shared buttons', async ({ page }) => {
    proxy.dropTraffic();

    await expect(getReconnectingNotice(page)).toBeVisible();
    for (const name of ['Next song', 'Break', 'End night']) {
      await expect(getButton(page, name)).toBeDisabled();
    }
  });

  test('a leader who moved on offline brings the band there with one tap', async ({ page }) => {
    proxy.resetConnections();
    await getButton(page, 'Look at the next song').tap();
    proxy.restoreNetwork();

    await getButton(page, 'Bring the band here').tap();

    await expect(getButton(page, 'Previous')).toBeEnabled();
    await expect(getSongTitle(page)).toHaveText('Borrowed Coat');
  });

  test('a relaunch without a network returns to the session', async ({ page }) => {
    proxy.resetConnections();
    await getReconnectingNotice(page).waitFor();

    await page.reload();

    await expect(getSongTitle(page)).toHaveText('Amber Avenue');
  });
});
