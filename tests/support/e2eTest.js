import { test as baseTest, expect } from '@playwright/test';
import { createDevicePage, stopApp } from './appDriver';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in any of the test's pages. */
export const test = baseTest.extend({
  /** `openDevice()` resolves to the page of one more phone. */
  openDevice: [
    async ({ browser, page }, provideFixture) => {
      const errorStacks = [];
      const extraPages = [];
      const recordError = (error) => errorStacks.push(error.stack);
      page.on('pageerror', recordError);

      await provideFixture(async (contextOptions) => {
        const extraPage = await createDevicePage(browser, contextOptions);
        extraPage.on('pageerror', recordError);
        extraPages.push(extraPage);
        return extraPage;
      });

      const pages = [page, ...extraPages];
      pages.forEach((testPage) => testPage.off('pageerror', recordError));
      await Promise.allSettled(pages.map(stopApp));
      await Promise.all(extraPages.map((extraPage) => extraPage.context().close()));
      expect(errorStacks).toEqual([]);
    },
    { auto: true },
  ],
});
