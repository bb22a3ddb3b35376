import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}
/** A locator stands for its centre. */
type TouchTarget = Locator | Point;

export interface Finger {
  /** Slides by `offset` pixels from the finger's current position. */
  moveBy(offset: Partial<Point>): Promise<void>;
  release(): Promise<void>;
}

const MOVE_STEP_COUNT = 6;
const LONG_PRESS_DURATION_MS = 700;
const PULL_DISTANCE = 160;
const PINCH_START_RADIUS = 40;

async function resolvePoint(target: TouchTarget): Promise<Point> {
  if ('x' in target) return target;
  // Also waits until the element has stopped moving.
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`Cannot touch ${target}: it is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function translatePoint(point: Point, { x = 0, y = 0 }: Partial<Point>): Point {
  return { x: point.x + x, y: point.y + y };
}

/** Real touch input, through Chromium's own hit testing, scrolling and gesture recognition. */
export class Touchscreen {
  private readonly points = new Map<number, Point>();
  private nextFingerId = 0;

  constructor(
    private readonly page: Page,
    private readonly cdp: CDPSession,
  ) {}

  /** Puts one more finger down, `offset` pixels from `target`. */
  async hold(target: TouchTarget, offset: Partial<Point> = {}): Promise<Finger> {
    const id = this.nextFingerId++;
    let point = translatePoint(await resolvePoint(target), offset);
    this.points.set(id, point);
    await this.dispatchPoints('touchStart');

    return {
      moveBy: async ({ x = 0, y = 0 }) => {
        for (let step = 0; step < MOVE_STEP_COUNT; step++) {
          point = translatePoint(point, { x: x / MOVE_STEP_COUNT, y: y / MOVE_STEP_COUNT });
          this.points.set(id, point);
          await this.dispatchPoints('touchMove');
        }
      },
      release: async () => {
        this.points.delete(id);
        const touchPoints = [{ id, ...point }];
        await this.cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
      },
    };
  }

  /** Chromium times the press itself, and does not wait for a frame before the touch. */
  async synthesizePress(target: TouchTarget, durationMs: number): Promise<void> {
    const gesture = { ...(await resolvePoint(target)), duration: durationMs };
    await this.cdp.send('Input.synthesizeTapGesture', { ...gesture, gestureSourceType: 'touch' });
  }

  /** Cancels every touch, as an incoming call or a system gesture does. */
  async cancel(): Promise<void> {
    this.points.clear();
    await this.dispatchPoints('touchCancel');
  }

  async drag(target: TouchTarget, offset: Partial<Point>): Promise<void> {
    const finger = await this.hold(target);
    await finger.moveBy(offset);
    await finger.release();
  }

  async pullToRefresh(target: TouchTarget): Promise<void> {
    await this.drag(target, { y: PULL_DISTANCE });
  }

  async longPress(target: TouchTarget): Promise<void> {
    const finger = await this.hold(target);
    // A timer in the page fires after the app's long-press timer, however loaded the machine is.
    await this.page.evaluate(
      (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
      LONG_PRESS_DURATION_MS,
    );
    await finger.release();
  }

  /** Changes the distance between two fingers by the factor `scale`, and leaves them down. */
  async holdPinch(target: TouchTarget, scale: number): Promise<Pick<Finger, 'release'>> {
    const leftFinger = await this.hold(target, { x: -PINCH_START_RADIUS });
    const rightFinger = await this.hold(target, { x: PINCH_START_RADIUS });
    const distance = PINCH_START_RADIUS * (scale - 1);
    await Promise.all([leftFinger.moveBy({ x: -distance }), rightFinger.moveBy({ x: distance })]);
    return {
      async release() {
        await leftFinger.release();
        await rightFinger.release();
      },
    };
  }

  private async dispatchPoints(type: 'touchStart' | 'touchMove' | 'touchCancel'): Promise<void> {
    const touchPoints = [...this.points].map(([id, point]) => ({ id, ...point }));
    await this.cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
