import { defineConfig } from '@playwright/test';
import { PREVIEW_ORIGIN } from './dev/emulatorConfig';
import { getChromiumLaunchOptions } from './scripts/lib/chromium';
import { DEVICES } from './tests/support/devices';

export default defineConfig({
  outputDir: '.output/playwright',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  use: {
    ...DEVICES.phone,
    baseURL: PREVIEW_ORIGIN,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 240_000 },
  ],
});
