import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

import { TouchScreen } from './TouchScreen';
import { PLANE_WIDTH } from '../../src/constants/limits';
import { getUserElements } from '../../src/lib/diagram/element';
import type { Point } from '../../src/lib/geometry/point';
import { toScreenPoint, type Viewport } from '../../src/lib/geometry/viewport';
import { parseDiagram } from '../../src/lib/storage/diagramCodec';
import { parsePoses } from '../../src/lib/storage/poseCodec';
import type { HandleId } from '../../src/lib/tools/getHandles';
import { createArcPath, createLinePath, createOffsetPath } from '../../test/support/touchPaths';

/** Operates the app as a user does. Methods that take points take them in plane units. */
export class AppPage {
  readonly touch: TouchScreen;
  readonly banner: Locator;
  readonly drawingArea: Locator;

  constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {
    this.touch = new TouchScreen(session);
    this.banner = this.getByTestId('banner');
    this.drawingArea = this.getByTestId('drawing-area');
  }

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Inside a dialog, this finds the dialog's button and not one behind it. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** Starts the app at `path`, with `storedValues` already on the device. */
  async launch(path = '/', storedValues: Record<string, string> = {}) {
    await this.page.goto('/metadata.json');
    await this.page.evaluate((values) => Object.assign(localStorage, values) && null, storedValues);
    await this.page.goto(path);
    await this.page.getByRole('button').first().waitFor();
  }

  async openQuestion(number: number, storedValues?: Record<string, string>) {
    await this.launch(`/question/q${number}`, storedValues);
    await expect(this.getByTestId('plane')).toBeVisible();
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).tap();
  }

  async tapTab(name: string) {
    await this.page.getByRole('tab', { name }).tap();
  }

  async submitText(text: string, submitLabel: string) {
    await this.page.getByRole('textbox').fill(text);
    await this.tapButton(submitLabel);
  }

  async typeNumber(quantity: 'radius' | 'angle', value: number) {
    await this.tapButton(`Type ${quantity}`);
    await this.submitText(String(value), 'Set');
  }

  async confirmReset() {
    await this.tapButton('Reset');
    await this.page.getByRole('dialog').getByRole('button', { name: 'Reset' }).tap();
  }

  async swipeRow(name: RegExp) {
    const row = this.getButton(name);
    await row.scrollIntoViewIfNeeded();
    await this.touch.drag(createOffsetPath(await this.getCenter(row), { x: -140, y: 0 }));
  }

  /** Drags the scrubber to `fraction` of its track. */
  async scrubVideo(fraction: number) {
    const { x, y, width, height } = (await this.getByTestId('scrubber-track').boundingBox())!;
    const start = { x: x + 10, y: y + height / 2 };
    await this.touch.drag(createLinePath(start, { ...start, x: x + fraction * width }));
  }

  async getCenter(locator: Locator): Promise<Point> {
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  async getHandlePosition(handleId: HandleId) {
    await this.waitForFrame();
    return this.getCenter(this.getByTestId(handleId));
  }

  async waitForFrame() {
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
  }

  /** Returns the mapping from plane units to page pixels. */
  async getViewport(): Promise<Viewport> {
    const { x, y, width, height } = (await this.getByTestId('plane').boundingBox())!;
    return { width, height, scale: width / PLANE_WIDTH, offset: { x, y } };
  }

  async toPagePoint(point: Point) {
    return toScreenPoint(await this.getViewport(), point);
  }

  async tapPlane(point: Point) {
    await this.touch.drag([await this.toPagePoint(point)]);
  }

  async dragPlane(from: Point, to: Point) {
    await this.touch.drag(createLinePath(await this.toPagePoint(from), await this.toPagePoint(to)));
  }

  async dragHandle(handleId: HandleId, offset: Point) {
    const start = await this.getHandlePosition(handleId);
    const viewport = await this.getViewport();
    await this.touch.drag(
      createLinePath(start, toScreenPoint({ ...viewport, offset: start }, offset)),
    );
  }

  async rotateHandle(handleId: HandleId, pivot: Point, sweepDeg: number) {
    await this.touch.drag(
      createArcPath(
        await this.getHandlePosition(handleId),
        await this.toPagePoint(pivot),
        sweepDeg,
      ),
    );
  }

  async expectDrawn(summary: string) {
    await expect(this.drawingArea).toHaveAccessibleName(new RegExp(`Drawn: ${summary}\\.$`));
  }

  /** Makes every write fail until the app restarts. */
  async failWrites() {
    await this.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Storage is full');
      };
    });
  }

  readStoredValue(key: string) {
    return this.page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
  }

  async readUserElements(diagramId: string) {
    return getUserElements(
      parseDiagram(await this.readStoredValue(`diagram:${diagramId}`))?.elements ?? [],
    );
  }

  async readPoses(diagramId: string) {
    return parsePoses(await this.readStoredValue(`toolpose:${diagramId}`));
  }
}
