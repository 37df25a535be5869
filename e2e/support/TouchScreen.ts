import type { CDPSession } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

import type { Point } from '../../src/lib/geometry/point';

/** Chromium treats a finger that lifts while moving as a fling, and swallows the next tap. */
const REST_BEFORE_RELEASE_MS = 120;

/** Sends real touch events through the DevTools protocol. Positions are in page pixels. */
export class TouchScreen {
  private hasMoved = false;

  constructor(private readonly session: CDPSession) {}

  private async dispatch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    fingers: Point[],
  ) {
    const touchPoints = fingers.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  press(...fingers: Point[]) {
    return this.dispatch('touchStart', fingers);
  }

  move(...fingers: Point[]) {
    this.hasMoved = true;
    return this.dispatch('touchMove', fingers);
  }

  async release() {
    if (this.hasMoved) await setTimeout(REST_BEFORE_RELEASE_MS);
    this.hasMoved = false;
    await this.dispatch('touchEnd', []);
  }

  cancel() {
    return this.dispatch('touchCancel', []);
  }

  /** Presses one finger for each path and moves them together, without releasing them. */
  async followPaths(...paths: Point[][]) {
    await this.press(...paths.map((path) => path[0]));
    for (let index = 1; index < paths[0].length; index += 1) {
      await this.move(...paths.map((path) => path[index]));
    }
  }

  async drag(...paths: Point[][]) {
    await this.followPaths(...paths);
    await this.release();
  }
}
