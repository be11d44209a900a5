import { buildDemoLibrary } from '../../dev/seed/demoLibrary';
import { seedBand } from '../../dev/seed/seedDocuments';
import { getButton, getVisibleText, openTab, signInToBand } from '../support/appDriver';
import { expect } from '../support/e2eTest';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots(
  'live',
  async ({ page: leader, openDevice, t, profile, isTablet, captureScreen }) => {
    const members = [
      { profile, displayName: 'Singer', instrument: 'vocals' },
      { profile, displayName: 'Guitarist' },
    ];
    const band = await seedBand({ members, ...buildDemoLibrary() });
    const follower = await openDevice();
    const pages = [leader, follower];
    await Promise.all([
      signInToBand(follower, band.members[0]),
      signInToBand(leader, band.members[1]),
    ]);

    const tapButton = (page, key) => getButton(page, t(key)).tap();
    const waitForControls = () =>
      expect(getButton(leader, t('live.end.finish.action'))).toBeEnabled();

    async function captureBoth(name) {
      await captureScreen(`leader-${name}`);
      await captureScreen(`follower-${name}`, follower);
    }

    async function sendAction(key) {
      await tapButton(leader, key);
      await waitForControls();
    }

    async function rotateDevices() {
      const { width, height } = leader.viewportSize();
      await Promise.all(
        pages.map((page) => page.setViewportSize({ width: height, height: width })),
      );
    }

    await openTab(leader, t('common.tabs.live'));
    await getVisibleText(leader, t('live.past.empty')).waitFor();
    await captureScreen('tab-empty');
    await tapButton(leader, 'setlists.view.goLive');
    await captureScreen('setlist-picker');
    await leader.getByRole('button', { name: /Friday at the Pier/ }).tap();
    await openTab(follower, t('common.tabs.live'));
    await getButton(follower, t('setlists.view.openShow')).waitFor();
    await captureScreen('tab-active', follower);
    await tapButton(follower, 'live.goLive.join.confirm');
    await captureBoth('ready');

    await sendAction('live.actions.start');
    await captureBoth('playing');
    await rotateDevices();
    await captureBoth('rotated');
    await rotateDevices();

    await Promise.all(pages.map((page) => page.context().setOffline(true)));
    for (const page of pages) {
      await getVisibleText(page, t('live.reconnecting')).waitFor();
      await tapButton(page, 'live.local.next');
    }
    await captureBoth('offline');
    await Promise.all(pages.map((page) => page.context().setOffline(false)));
    await Promise.all(pages.map((page) => getButton(page, t('live.local.backToLive')).waitFor()));
    await captureBoth('local-song');
    await Promise.all(pages.map((page) => tapButton(page, 'setlists.view.stageMode')));
    await captureBoth('stage');
    await Promise.all(pages.map((page) => tapButton(page, 'stage.exit')));
    await sendAction('live.actions.bringBand');

    await leader.getByRole('radio', { name: t('live.tabs.setlist') }).tap();
    if (!isTablet) await tapButton(follower, 'live.tabs.open');
    await captureBoth('setlist');
    await follower.getByRole('button', { name: /River Road/ }).tap();
    await leader.getByRole('button', { name: /Last Train North/ }).tap();
    await captureScreen('song-menu');
    await sendAction('live.setlist.playNow');
    await sendAction('live.actions.startBreak');
    await captureBoth('break');
    await tapButton(leader, 'setlists.view.stageMode');
    await getButton(leader, t('stage.exit')).waitFor();
    await leader.keyboard.press('PageDown');
    await captureScreen('stage-break');
    await tapButton(leader, 'stage.exit');

    await sendAction('live.actions.resume');
    for (let songCount = 0; songCount < 4; songCount += 1) await sendAction('live.actions.next');
    await tapButton(leader, 'live.actions.next');
    await captureScreen('last-song');
    await tapButton(leader, 'live.end.finish.action');
    await getVisibleText(leader, t('live.end.finish.title')).waitFor();
    await tapButton(leader, 'live.end.finish.action');
    await tapButton(leader, 'live.ended.openSummary');
    await captureScreen('ended', follower);
    await captureScreen('summary');
    await tapButton(leader, 'common.back');
    await leader.getByRole('button', { name: /Friday at the Pier/ }).waitFor();
    await captureScreen('tab-past');
  },
);
