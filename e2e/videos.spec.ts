import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { buildSolvedDiagram, toStoredValues } from '../test/support/diagrams';

function getVideoTimeSec({ page }: AppPage) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test('the angle bisector video plays offline', async ({ app }) => {
  await app.launch();
  await app.tapTab('Videos');
  await app.tapButton(/^Angle bisector, 0:/);
  await expect.poll(() => getVideoTimeSec(app)).toBeGreaterThan(1);
});

test('scrubbing moves the picture and its caption together', async ({ app }) => {
  await app.launch('/video/angleBisector');
  await app.tapButton('Pause');
  await app.scrubVideo(0.5);
  await expect.poll(() => getVideoTimeSec(app)).toBeGreaterThan(16);
  await expect(app.getText(/^Move the needle to X/)).toBeVisible();
});

test('Replay starts a finished video again', async ({ app }) => {
  await app.launch('/video/angle60');
  await expect(app.getButton('Pause')).toBeVisible();
  await app.scrubVideo(0.92);
  await app.tapButton('Replay');
  await expect(app.getButton('Pause')).toBeVisible();
  await expect.poll(() => getVideoTimeSec(app)).toBeLessThan(15);
});

test('a file that cannot be opened shows Video unavailable', async ({ app, page }) => {
  await page.route('**/*.mp4', (route) => route.abort());
  await app.launch('/video/angle60');
  await expect(app.getText('Video unavailable')).toBeVisible();
});

test('Help opens the matching video and returns to the untouched diagram', async ({ app }) => {
  const storedValues = toStoredValues(buildSolvedDiagram(4));
  await app.openQuestion(4, storedValues);
  await app.tapButton('Help');
  await expect(app.getText('Angle bisector')).toBeVisible();
  await app.tapButton('Pause');
  await app.tapButton('Close');
  await app.expectDrawn('1 line, 3 arcs');
  expect(await app.readStoredValue('diagram:q4')).toBe(storedValues['diagram:q4']);
});
