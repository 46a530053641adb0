import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const LONG_PRESS_DURATION_MS = 650;

export async function getCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${String(locator)} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Uses the page's timer queue, so the app's long-press timer fires first under any load. */
export function waitForLongPress(page: Page) {
  return page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    LONG_PRESS_DURATION_MS,
  );
}

/** Puts a finger down through the DevTools protocol, which the browser treats as real touch input. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  let current = start;
  return {
    holdStill: () => waitForLongPress(page),
    async moveTo(target: Point, stepCount = 10) {
      for (let step = 1; step <= stepCount; step += 1) {
        const x = current.x + ((target.x - current.x) * step) / stepCount;
        const y = current.y + ((target.y - current.y) * step) / stepCount;
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x, y }],
        });
      }
      current = target;
    },
    async endTouch() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function longPress(locator: Locator): Promise<void> {
  const touch = await startTouch(locator.page(), await getCenter(locator));
  await touch.holdStill();
  await touch.endTouch();
}
