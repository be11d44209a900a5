import { PREVIEW_ORIGIN } from '../../dev/emulatorConfig';
import { DEVICES } from './devices';

/** Opens the browser preview. `ports` replaces emulator ports, as a fault proxy needs. */
export async function openApp(page, { ports = {} } = {}) {
  const query = new URLSearchParams({ switcher: 'off', ports: JSON.stringify(ports) });
  await page.goto(`${PREVIEW_ORIGIN}/?${query}`);
}

/** Removes the app's listeners from the emulator. It does nothing on a page without the app. */
export function stopApp(page) {
  return page.evaluate(() => globalThis.stopApp?.());
}

/** Submits the Sign in form, in any language. */
export async function submitSignIn(page, { email, password }) {
  await page.locator('[autocomplete=email]').fill(email);
  await page.locator('[autocomplete=current-password]').fill(password);
  await page.keyboard.press('Enter');
}

/** Opens the app, signs in as the band member `user` and waits for the tabs. */
export async function signInToBand(page, user, options) {
  await openApp(page, options);
  await submitSignIn(page, user);
  await page.getByRole('tablist').waitFor();
}

/** Returns a page with its own storage, which acts as another phone. */
export async function createDevicePage(browser, contextOptions) {
  const context = await browser.newContext({
    ...DEVICES.phone,
    locale: 'en-GB',
    ...contextOptions,
  });
  return context.newPage();
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Covered screens stay mounted, so a text query must leave out what is not visible. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Taps the row whose text contains `name`. */
export function tapRow(page, name) {
  return page.getByRole('button', { name }).tap();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).tap();
}

const DRAG_STEP_COUNT = 12;

/**
 * Drags one finger between two `{ x, y }` points with real touch events. `waitForActivation`
 * runs while the finger rests at `from`, and `beforeRelease` while it rests at `to`.
 */
export async function dragTouch(page, from, to, { waitForActivation, beforeRelease } = {}) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [from]);
  await waitForActivation?.();
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await dispatchTouch('touchMove', [
      { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction },
    ]);
  }
  await beforeRelease?.();
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

export async function getCenterPoint(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps `button` and answers its file picker with `contentsByName` (strings or bytes). */
export async function pickFiles(button, contentsByName) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.tap(),
  ]);
  const files = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await fileChooser.setFiles(files);
}
