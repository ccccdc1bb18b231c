import type { Page } from '@playwright/test';

type Point = { x: number; y: number };

/** Moves each finger from its start to its end at the same time. Playwright itself has no multi-touch. */
export async function dragFingers(
  page: Page,
  fingers: [start: Point, end: Point][],
  stepCount = 12,
) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = fingers.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
