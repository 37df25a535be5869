import { bisectWithShortcuts, LOWER_CROSSING, UPPER_CROSSING } from './support/bisectSegment';
import { expect, test } from './support/fixtures';
import { solveByTouch } from './support/solveByTouch';
import { getPolarPoint, subtractPoints } from '../src/lib/geometry/point';
import { getQuestion } from '../test/support/diagrams';
import { A, B } from '../test/support/ToolDriver';

const ONE_QUESTION_PER_TOPIC = [3, 4, 9, 11, 13, 16, 21, 24, 30];

test('dragging and rotating the tools solves question 1, and the list shows it', async ({
  app,
}) => {
  await app.launch();
  await app.tapButton(/^1\. Bisect/);
  await expect.poll(() => app.readPoses('q1')).toBeDefined();
  const needle = (await app.readPoses('q1'))!.compass.position;

  await app.dragHandle('compass-needle-handle', subtractPoints(A, needle));
  await app.dragHandle(
    'compass-radius-handle',
    subtractPoints(getPolarPoint(A, 300, -60), getPolarPoint(A, 150, 0)),
  );
  await app.rotateHandle('compass-sweep-handle', A, 120);
  await app.dragHandle('compass-needle-handle', subtractPoints(B, A));
  await app.dragHandle('compass-radius-handle', { x: -300, y: 0 });
  await app.rotateHandle('compass-sweep-handle', B, 120);
  await app.tapButton('Ruler');
  await app.dragPlane({ x: 400, y: 660 }, { x: 400, y: 695 });
  await app.rotateHandle('ruler-rotation-handle', LOWER_CROSSING, -88);
  await app.dragPlane({ x: 600, y: 600 }, { x: 600, y: 400 });
  await app.dragPlane(UPPER_CROSSING, LOWER_CROSSING);
  await app.tapButton('Check');

  await expect(app.banner).toContainText('Correct');
  await app.tapButton('Back');
  await expect(app.getButton(/^1\. Bisect/)).toContainText('Correct');
  await expect(app.getText('1 of 32 correct')).toBeVisible();
});

test('the tap shortcuts solve question 1 in eleven gestures, and it survives a restart', async ({
  app,
  page,
}) => {
  await app.openQuestion(1);
  const touches = await page.evaluateHandle(() => {
    const events: Event[] = [];
    addEventListener('touchstart', (event) => events.push(event), true);
    return events;
  });

  await bisectWithShortcuts(app);
  await app.tapButton('Check');

  await expect(app.banner).toContainText('Correct');
  expect(await touches.evaluate((events) => events.length)).toBe(11);
  await expect.poll(() => app.readStoredValue('diagram:q1')).toContain('"correct"');
  await page.reload();
  await app.expectDrawn('1 line, 2 arcs');
});

test('a new student solves question 1 by doing only what the screen says', async ({ app }) => {
  await app.launch();
  await app.tapButton(/^Start:/);
  await app.tapPlane(A);
  await app.dragHandle('compass-radius-handle', { x: 150, y: 0 });
  await app.rotateHandle('compass-sweep-handle', A, 380);
  await app.tapPlane(B);
  await app.rotateHandle('compass-sweep-handle', B, 250);
  await expect(app.page.getByTestId(/^tip-/)).toHaveCount(0);

  await app.tapButton('Ruler');
  await app.tapPlane(UPPER_CROSSING);
  await expect(app.getText('Now tap a second point.')).toBeVisible();
  await app.tapPlane(LOWER_CROSSING);
  await expect(app.getText(/Drag the pencil to draw/)).toBeVisible();
  await app.dragPlane({ x: 620, y: 200 }, { x: 620, y: 700 });
  await app.tapButton('Check');

  await expect(app.banner).toContainText('Correct');
});

for (const number of ONE_QUESTION_PER_TOPIC) {
  test(`touch solves question ${number}, on ${getQuestion(number).topic}`, async ({ app }) => {
    await app.openQuestion(number);
    await solveByTouch(app, number);
    await app.tapButton('Check');
    await expect(app.banner).toContainText('Correct');
  });
}

test('a ruled line with no arcs asks for the arcs', async ({ app }) => {
  await app.openQuestion(1);
  await app.tapButton('Ruler');
  await app.rotateHandle('ruler-rotation-handle', { x: 500, y: 560 }, -90);
  await app.dragPlane({ x: 500, y: 200 }, { x: 500, y: 550 });
  await app.expectDrawn('1 line');
  await app.tapButton('Check');
  await expect(app.banner).toContainText('Not yetShow your compass arcs.');
});
