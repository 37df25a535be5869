import type { Route } from '@playwright/test';

import { captureStates } from './captureStates';
import { buildSolvedDiagram, toStoredValues } from '../../test/support/diagrams';
import { createOffsetPath } from '../../test/support/touchPaths';

captureStates('worked solution and replay', async (app, capture) => {
  await app.launch('/solution/q1');
  await app.tapButton('Next step');
  await app.tapButton('Next step');
  await app.page.waitForTimeout(1300);
  await capture('solution');
  await app.launch('/replay/q4', toStoredValues(buildSolvedDiagram(4)));
  await app.page.waitForTimeout(1400);
  await capture('replay');
  await app.launch('/replay/q5');
  await capture('replay-empty');
});

captureStates('videos', async (app, capture) => {
  await app.launch('/videos');
  await capture('videos');
  await app.tapButton(/^Angle bisector/);
  await app.getText('0:02').waitFor();
  await capture('video-playing');
  await app.tapButton('Pause');
  await capture('video-paused');
  const trackCenter = await app.getCenter(app.getByTestId('scrubber-track'));
  await app.touch.followPaths(createOffsetPath(trackCenter, { x: 25, y: 0 }));
  await capture('video-scrubbing');
  await app.touch.move({ x: app.page.viewportSize()!.width - 1, y: trackCenter.y });
  await app.touch.release();
  await capture('video-ended');

  const videoRequest = new Promise<Route>((resolve) => app.page.route('**/*.mp4', resolve));
  await app.launch('/video/angle60');
  await capture('video-loading');
  await (await videoRequest).abort();
  await capture('video-unavailable');
});
