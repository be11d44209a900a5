import { HOSTING_ORIGIN } from '../../dev/emulatorConfig';
import ENGLISH_PAGE_MESSAGES from '../../web/guest/locales/en/page.json';
import ENGLISH_TIP_MESSAGES from '../../web/guest/locales/en/tipDialog.json';
import TURKISH_PAGE_MESSAGES from '../../web/guest/locales/tr/page.json';
import TURKISH_TIP_MESSAGES from '../../web/guest/locales/tr/tipDialog.json';

export const GUEST_MESSAGES = {
  en: { ...ENGLISH_PAGE_MESSAGES, ...ENGLISH_TIP_MESSAGES },
  tr: { ...TURKISH_PAGE_MESSAGES, ...TURKISH_TIP_MESSAGES },
};

/** Covers the page's poll intervals for both the shared state and the device state. */
const POLL_INTERVAL_MS = 10_000;

/** Opens the guest page with a running clock that `advanceToNextPoll` can move. */
export async function openGuestPage(page, { guestToken, sessionReference }) {
  const isOpen = (await sessionReference.get()).get('guestOpen');
  await page.clock.install();
  const deviceRequest =
    isOpen && page.waitForEvent('requestfinished', (request) => request.url().endsWith('/device'));
  await Promise.all([page.goto(`${HOSTING_ORIGIN}/g/${guestToken}`), deviceRequest]);
}

export function advanceToNextPoll(page) {
  return page.clock.fastForward(POLL_INTERVAL_MS);
}

/** Writes `fields` to each document that `query` matches. */
export async function updateMatchingDocuments(query, fields) {
  const { docs } = await query.get();
  await Promise.all(docs.map(({ ref }) => ref.update(fields)));
}
