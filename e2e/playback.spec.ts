import { bisectWithShortcuts } from './support/bisectSegment';
import { expect, test } from './support/fixtures';
import { buildQuestionDiagram, toStoredValues } from '../test/support/diagrams';
import { shape } from '../test/support/shapes';

test('Show me plays the worked solution and leaves the diagram untouched', async ({ app }) => {
  const storedValues = toStoredValues(buildQuestionDiagram(1, [shape.point(100, 100)]));
  await app.openQuestion(1, storedValues);
  await app.tapButton('Hint');
  await app.tapButton('Show me');
  await app.tapButton('Pause');
  await app.tapButton('Next step');
  await expect(app.getByTestId('playback-stage')).toHaveAccessibleName(/Drawn: 1 arc\.$/);

  await app.tapButton('Try it yourself');

  await app.expectDrawn('1 point');
  expect(await app.readStoredValue('diagram:q1')).toBe(storedValues['diagram:q1']);
});

test('with Reduce Motion a step appears without gliding', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch('/solution/q1');
  await app.tapButton('Pause');
  await app.tapButton('Next step');
  await expect(app.getText('Step 2 of 4')).toBeVisible();
  expect(await app.getByTestId('playback-stage').getAttribute('aria-label')).toMatch(
    /Drawn: 1 arc\.$/,
  );
});

test('a teacher demonstrates, replays, resets and demonstrates again in Projector mode', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.launch();
  await app.tapButton('Settings');
  await page.getByRole('switch', { name: 'Projector mode' }).tap();
  await app.tapButton('Back');
  await app.tapButton(/^Start:/);
  await bisectWithShortcuts(app);

  await app.tapButton('More');
  await app.tapButton('Replay');
  await app.tapButton(/^Speed/);
  await expect(app.getByTestId('playback-stage')).toHaveAccessibleName(/Drawn: 1 line, 2 arcs\.$/, {
    timeout: 30_000,
  });
  await app.tapButton('Done');

  await app.confirmReset();

  await bisectWithShortcuts(app);
  await app.tapButton('Check');
  await expect(app.banner).toContainText('Correct');
});
