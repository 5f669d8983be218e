import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  readonly x: number;
  readonly y: number;
}

const MOVE_STEP_COUNT = 8;
const HOLD_DURATION_MS = 700;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} has no bounding box`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Fingers on the screen, driven through the DevTools protocol because Playwright itself can only tap. */
export class Touchscreen {
  private points: readonly Point[] = [];

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  private async dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', points: readonly Point[]) {
    this.points = points;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  press(...points: Point[]) {
    return this.dispatchTouch('touchStart', points);
  }

  /** Moves each pressed finger to its entry of `targets`. */
  async moveTo(...targets: Point[]) {
    const origins = this.points;
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      const points = origins.map(({ x, y }, index) => ({
        x: x + (targets[index].x - x) * fraction,
        y: y + (targets[index].y - y) * fraction,
      }));
      await this.dispatchTouch('touchMove', points);
    }
  }

  hold() {
    return this.page.waitForTimeout(HOLD_DURATION_MS);
  }

  release() {
    return this.dispatchTouch('touchEnd', []);
  }

  cancel() {
    return this.dispatchTouch('touchCancel', []);
  }

  /** Queues both events at once, so that a busy machine cannot stretch the tap into a long press. */
  async tap(point: Point) {
    await Promise.all([this.press(point), this.release()]);
  }

  async doubleTap(point: Point) {
    await Promise.all([this.tap(point), this.tap(point)]);
  }

  async drag(origin: Point, target: Point) {
    await this.press(origin);
    await this.moveTo(target);
    await this.release();
  }
}
