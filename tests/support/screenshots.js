import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../../scripts/lib/processes';
import { createI18n } from '../../src/lib/i18n';
import { findAccessibilityViolations } from './accessibility';
import { DEVICES } from './devices';
import { expect, test } from './e2eTest';

const LOCALES = { en: 'en-GB', tr: 'tr-TR' };
const VARIANTS = Object.keys(DEVICES).flatMap((deviceName) =>
  Object.keys(LOCALES).flatMap((language) =>
    ['dark', 'light'].map((theme) => ({ deviceName, language, theme })),
  ),
);

/**
 * Runs `runScenario` once per device, language and theme, as tests titled like
 * "phone-tr-dark library". The scenario seeds its user with `profile`, finds elements with `t`,
 * and calls `captureScreen(name, page?)`, which saves a screenshot and checks it with axe.
 */
export function defineScreenshots(scenarioName, runScenario) {
  for (const { deviceName, language, theme } of VARIANTS) {
    const variantName = `${deviceName}-${language}-${theme}`;
    const contextOptions = {
      ...DEVICES[deviceName],
      locale: LOCALES[language],
      colorScheme: theme,
    };

    test.describe(variantName, () => {
      test.use(contextOptions);
      test(scenarioName, ({ page, openDevice }) =>
        runScenario({
          page,
          language,
          t: createI18n(language).t,
          profile: { theme },
          isTablet: deviceName === 'tablet',
          openDevice: () => openDevice(contextOptions),
          captureScreen: (screenName, targetPage = page) =>
            saveScreenshot(targetPage, path.join(variantName, `${scenarioName}-${screenName}.png`)),
        }),
      );
    });
  }
}

async function saveScreenshot(page, relativePath) {
  const options = {
    path: path.join(OUTPUT_DIRECTORY, 'screenshots', relativePath),
    animations: 'disabled',
  };
  let previousImage = Buffer.alloc(0);
  // Two equal frames in a row show that a sheet has stopped moving.
  await expect
    .poll(
      async () => {
        const image = await page.screenshot(options);
        const isStable = image.equals(previousImage);
        previousImage = image;
        return isStable;
      },
      { intervals: [100] },
    )
    .toBe(true);
  expect.soft(await findAccessibilityViolations(page), relativePath).toEqual([]);
}
