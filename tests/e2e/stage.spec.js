import { dragTouch, getButton } from '../support/appDriver';
import { DEVICES } from '../support/devices';
import { expect, test } from '../support/e2eTest';
import { buildNumberedSong } from '../support/numberedSong';
import { openSeededSong } from '../support/songDriver';

const LEFT_POINT = { x: 80, y: 400 };
const RIGHT_POINT = { x: 300, y: 400 };

async function openStage(page) {
  await openSeededSong(page, buildNumberedSong(40));
  await getButton(page, 'Stage mode').tap();
  const stage = page.getByTestId('stage');
  await stage.getByTestId('chart').waitFor();
  return stage;
}

function getPageNumber(stage, pageNumber) {
  return stage.getByRole('status', { name: `Page ${pageNumber} of` });
}

/** Moves two fingers from 40 px to 320 px apart. */
async function pinchOutwards(page) {
  const session = await page.context().newCDPSession(page);
  for (let radius = 20; radius <= 160; radius += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: 180, y: 360 + offset })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Runs in the page: returns each text that is cut off or reaches past `stagePage`. */
function findClippedTexts(stagePage) {
  const bounds = stagePage.getBoundingClientRect();
  return [...stagePage.querySelectorAll('[data-testid^=chart-]')]
    .filter((element) => {
      const range = stagePage.ownerDocument.createRange();
      range.selectNodeContents(element);
      const { right, bottom } = range.getBoundingClientRect();
      return (
        right > bounds.right || bottom > bounds.bottom || element.scrollWidth > element.clientWidth
      );
    })
    .map((element) => element.textContent);
}

test('a swipe turns the page in its direction', async ({ page }) => {
  const stage = await openStage(page);
  await dragTouch(page, RIGHT_POINT, LEFT_POINT);
  await expect(getPageNumber(stage, 2)).toBeVisible();
  await dragTouch(page, LEFT_POINT, RIGHT_POINT);
  await expect(getPageNumber(stage, 1)).toBeVisible();
});

test('a tap exits only while the lock is off', async ({ page }) => {
  const stage = await openStage(page);
  const lockSwitch = stage.getByRole('switch', { name: 'Lock against stray taps' });
  await lockSwitch.tap();
  await stage.getByTestId('stage-page').tap();
  await expect(lockSwitch).toBeChecked();

  await lockSwitch.tap();
  await stage.getByTestId('stage-page').tap();
  await expect(stage).toBeHidden();
});

test('a pinch to 3× clips nothing on a 360 pt phone', async ({ page }) => {
  await page.setViewportSize(DEVICES.smallPhone.viewport);
  const stage = await openStage(page);
  await getButton(stage, 'Text size').tap();
  await pinchOutwards(page);

  await expect(stage.getByRole('status', { name: 'Size: 3×' })).toBeVisible();
  expect(await stage.getByTestId('stage-page').evaluate(findClippedTexts)).toEqual([]);
});
