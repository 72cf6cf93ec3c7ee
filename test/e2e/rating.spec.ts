import type { Page } from '@playwright/test';
import { setRating } from '@tracker/core/library';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { pressButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createMemberWithLibrary } from './support/member-library.ts';
import { openAppAs } from './support/sign-in.ts';
import { keepToastsVisible } from './support/timers.ts';

const DRAG_STEP_COUNT = 8;

interface Point {
  x: number;
  y: number;
}

function getSlider(page: Page) {
  return page.getByRole('slider', { name: 'Your rating' });
}

async function getHalfStarCenter(page: Page, rating: number) {
  const bounds = await page.getByTestId(`rating-${rating}`).boundingBox();
  if (!bounds) throw new Error(`The half star of rating ${rating} is not visible`);
  return { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
}

async function dragFinger(page: Page, start: Point, end: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const x = start.x + ((end.x - start.x) * step) / DRAG_STEP_COUNT;
    const y = start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page, backend }) => {
  const member = await createMemberWithLibrary(backend, [
    [SAMPLE_KEYS.duneFilm, (context) => setRating(context, 5)],
  ]);
  await openAppAs(page, member, '/title/film/438631');
  await expect(getSlider(page)).toHaveAttribute('aria-valuenow', '5');
  // Waits for two frames without a layout change, by when the stars know their width.
  await page.getByTestId('rating-5').click({ trial: true });
});

test('a finger drag along the stars is one edit, to the rating at its release', async ({
  page,
}) => {
  await keepToastsVisible(page);
  await dragFinger(page, await getHalfStarCenter(page, 2), await getHalfStarCenter(page, 9));
  await expect(getSlider(page)).toHaveAttribute('aria-valuenow', '9');

  await pressButton(page, 'Undo');
  await expect(getSlider(page)).toHaveAttribute('aria-valuenow', '5');
});

test('a mouse drag beyond the first star sets the lowest rating', async ({ page }) => {
  const { x, y } = await getHalfStarCenter(page, 8);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(1, y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
  await expect(getSlider(page)).toHaveAttribute('aria-valuenow', '1');
});

test('a vertical drag from the stars scrolls the screen and keeps the rating', async ({ page }) => {
  const start = await getHalfStarCenter(page, 9);
  await dragFinger(page, start, { x: start.x, y: start.y - 200 });
  await expect.poll(async () => (await getHalfStarCenter(page, 9)).y).toBeLessThan(start.y);
  await expect(getSlider(page)).toHaveAttribute('aria-valuenow', '5');
});
