import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_MS = 700;
const SWIPE_STEPS = 12;
const DIRECTIONS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] } as const;

interface Point {
  x: number;
  y: number;
}

async function centreOf(target: Locator): Promise<Point> {
  // A trial waits until the element is visible, at rest and uncovered.
  await target.hover({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} left the screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger down, lets `gesture` move it, and lifts it. */
async function touch(
  page: Page,
  start: Point,
  gesture: (moveTo: (point: Point) => Promise<unknown>) => Promise<unknown>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const dispatch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatch('touchStart', start);
  await gesture((point) => dispatch('touchMove', point));
  await dispatch('touchEnd');
  await session.detach();
}

export async function longPress(target: Locator): Promise<void> {
  const page = target.page();
  // Timed inside the page, so the app's own long-press timer fires first however busy it is.
  await touch(page, await centreOf(target), () =>
    page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), LONG_PRESS_MS),
  );
}

/** Drags a finger `distance` points through the middle of an element. */
export async function swipe(
  target: Locator,
  direction: keyof typeof DIRECTIONS,
  distance = 220,
): Promise<void> {
  const centre = await centreOf(target);
  const [dx, dy] = DIRECTIONS[direction];
  const pointAt = (step: number): Point => {
    const offset = distance * (step / SWIPE_STEPS - 0.5);
    return { x: centre.x + dx * offset, y: centre.y + dy * offset };
  };
  await touch(target.page(), pointAt(0), async (moveTo) => {
    for (let step = 1; step <= SWIPE_STEPS; step++) await moveTo(pointAt(step));
  });
}
