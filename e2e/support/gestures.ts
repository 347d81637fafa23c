import type { Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

const STEP_LENGTH_PX = 12;

/** Returns the centre of `locator`, once it is visible and has stopped moving. */
export async function getCentre(locator: Locator): Promise<Point> {
  const element = await locator.elementHandle();
  await element?.waitForElementState('stable');
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator=${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses `start` with real touch events, which Playwright's own API offers only for taps. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  let position = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });

  return {
    async moveTo(y: number) {
      const startY = position.y;
      const stepCount = Math.ceil(Math.abs(y - startY) / STEP_LENGTH_PX);
      for (let step = 1; step <= stepCount; step += 1) {
        position = { x: start.x, y: startY + ((y - startY) * step) / stepCount };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [position],
        });
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

/** Touches the centre of `locator`, moves vertically by `offsetY` and releases. */
export async function swipeVertically(locator: Locator, offsetY: number) {
  const start = await getCentre(locator);
  const touch = await startTouch(locator.page(), start);
  await touch.moveTo(start.y + offsetY);
  await touch.release();
}
