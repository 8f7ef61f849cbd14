import type { Page } from '@playwright/test';

type Point = [x: number, y: number];

/** Real touches: each finger goes from its first point to its second, then `whileDown` runs. */
export async function touch(page: Page, fingers: [Point, Point][], whileDown = async () => {}) {
  const session = await page.context().newCDPSession(page);
  const send = (type, share) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([[x0, y0], [x1, y1]], id) => ({
        id,
        x: x0 + (x1 - x0) * share,
        y: y0 + (y1 - y0) * share,
      })),
    });
  await send('touchStart', 0);
  for (let step = 1; step <= 12; step++) await send('touchMove', step / 12);
  await whileDown();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
