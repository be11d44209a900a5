import { seedBand } from '../../dev/seed/seedDocuments';
import { getButton, getTextbox, getVisibleText, signInToBand } from '../support/appDriver';
import { buildSong } from '../support/builders';
import { test as appTest, expect } from '../support/e2eTest';
import { openSongEditor } from '../support/editorDriver';
import { startFaultProxy } from '../support/faultProxy';

const CHART_LINE_LABEL = 'Down along the river road we ride. Chords: G, D/F#';

const test = appTest.extend({
  /** Syncs a one-song library to `page` through `proxy`. `openBandmate()` adds a direct device. */
  band: async ({ page, openDevice }, provideFixture) => {
    const proxy = await startFaultProxy();
    const { members } = await seedBand({
      members: [{}, { displayName: 'Bassist' }],
      songs: [buildSong()],
    });
    await signInToBand(page, members[0], { ports: proxy.ports });
    await getVisibleText(page, 'River Road').waitFor();

    async function openBandmate() {
      const bandmatePage = await openDevice();
      await signInToBand(bandmatePage, members[1]);
      return bandmatePage;
    }

    await provideFixture({ proxy, openBandmate });
    await proxy.stopProxy();
  },
});

/** Saves a new tempo for the song, from the Library and back to it. */
async function saveTempo(page, bpm) {
  await openSongEditor(page, 'River Road');
  await page.getByRole('button', { name: /^River Road/, expanded: false }).tap();
  await getTextbox(page, 'BPM').fill(String(bpm));
  await getButton(page, 'Save').tap();
  await getButton(page, 'Stage mode').waitFor();
  await getButton(page, 'Back').tap();
}

test('acceptance 12: offline, a song renders and its edit is queued', async ({ page, band }) => {
  band.proxy.resetConnections();

  await getVisibleText(page, 'River Road').tap();
  await expect(page.getByLabel(CHART_LINE_LABEL)).toBeVisible();
  await getButton(page, 'Back').tap();
  await saveTempo(page, 120);

  await expect(getVisibleText(page, 'G · 120')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Waiting to sync' })).toBeVisible();
  await expect(getVisibleText(page, 'Offline · 1 change waiting')).toBeVisible();
});

test('a relaunch on Wi-Fi that passes no traffic opens a song at once', async ({ page, band }) => {
  band.proxy.dropTraffic();
  // Timers of a second or more never fire, so the launch cannot be waiting for a timeout.
  await page.addInitScript(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) =>
      delayMs >= 1000 ? 0 : startTimer(callback, delayMs);
  });

  await page.reload();
  await getVisibleText(page, 'River Road').tap();

  await expect(page.getByLabel(CHART_LINE_LABEL)).toBeVisible();
});

test('a queued edit survives a relaunch and reaches a bandmate', async ({ page, band }) => {
  band.proxy.resetConnections();
  const [bandmatePage] = await Promise.all([band.openBandmate(), saveTempo(page, 120)]);
  await page.reload();
  await getVisibleText(page, 'Offline · 1 change waiting').waitFor();

  band.proxy.restoreNetwork();

  await expect(getVisibleText(bandmatePage, 'G · 120')).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('keeping mine in a conflict replaces the bandmate’s version', async ({ page, band }) => {
  const bandmatePage = await band.openBandmate();
  band.proxy.resetConnections();
  await Promise.all([saveTempo(page, 120), saveTempo(bandmatePage, 80)]);
  await getVisibleText(bandmatePage, 'G · 80').waitFor();
  await expect(bandmatePage.getByRole('img', { name: 'Waiting to sync' })).toBeHidden();
  band.proxy.restoreNetwork();

  await getVisibleText(page, '1 item needs your attention').tap();
  await getVisibleText(page, 'Bassist changed it too').tap();
  await expect(getVisibleText(page, '80')).toBeVisible();
  await getButton(page, 'Keep mine').tap();
  await getButton(page, 'Keep my version').tap();

  await expect(getVisibleText(page, 'All clear')).toBeVisible();
  await expect(getVisibleText(bandmatePage, 'G · 120')).toBeVisible();
});
