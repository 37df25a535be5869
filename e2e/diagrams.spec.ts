import { expect, test } from './support/fixtures';
import { buildFullDiagram, buildSolvedDiagram, toStoredValues } from '../test/support/diagrams';
import { A, B } from '../test/support/ToolDriver';

const SOLVED_VALUES = toStoredValues(buildSolvedDiagram(1));

test('a fresh install has 32 questions not started and no canvases', async ({ app }) => {
  await app.launch();
  await expect(app.getText('0 of 32 correct')).toBeVisible();
  await expect(app.getText('Not started')).toHaveCount(32);
  await app.tapTab('Canvas');
  await expect(app.getText('No canvases yet')).toBeVisible();
});

test('a topic chip filters the questions', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('radio', { name: 'Angle bisector' }).tap();
  await expect(app.getText(/^\d+\. /)).toHaveText([/^4\./, /^5\./, /^6\./]);
});

test('an edit after Correct sets the status to In progress', async ({ app }) => {
  await app.openQuestion(1, SOLVED_VALUES);
  await app.tapButton('Ruler');
  await app.dragPlane({ x: 650, y: 550 }, { x: 850, y: 550 });
  await app.tapButton('Back');
  await expect(app.getButton(/^1\. Bisect/)).toContainText('In progress');
});

test('elements and tool poses survive a force quit', async ({ app, page }) => {
  await app.openQuestion(1);
  for (const center of [A, B, A]) {
    await app.tapPlane(center);
    await app.rotateHandle('compass-sweep-handle', center, 30);
  }
  const expectedHandle = await app.getHandlePosition('compass-radius-handle');
  await expect.poll(() => app.readUserElements('q1')).toHaveLength(3);

  await page.reload();

  await app.expectDrawn('3 arcs');
  expect(await app.getHandlePosition('compass-radius-handle')).toEqual(expectedHandle);
});

test('Reset, once confirmed, leaves only the given elements and Not started', async ({ app }) => {
  await app.openQuestion(1, SOLVED_VALUES);
  await app.confirmReset();
  await expect(app.drawingArea).toHaveAccessibleName(
    /Given: 1 line, 2 points, A, B\. Drawn: nothing/,
  );
  await app.tapButton('Back');
  await expect(app.getButton(/^1\. Bisect/)).toContainText('Not started');
});

test('Undo twice and Redo once leave one element, then two', async ({ app }) => {
  await app.openQuestion(1, SOLVED_VALUES);
  await app.tapButton('Undo');
  await app.tapButton('Undo');
  await app.expectDrawn('1 arc');
  await app.tapButton('Redo');
  await app.expectDrawn('2 arcs');
});

test('a diagram with 500 elements takes no more', async ({ app }) => {
  await app.openQuestion(1, toStoredValues(buildFullDiagram()));
  const expectedSummary = await app.drawingArea.getAttribute('aria-label');
  await app.tapButton('Ruler');
  await app.dragPlane({ x: 400, y: 550 }, { x: 700, y: 550 });
  await expect(app.banner).toContainText('Diagram full – erase or reset');
  await expect(app.drawingArea).toHaveAccessibleName(expectedSummary!);
});

test('a canvas is created, renamed and deleted', async ({ app }) => {
  await app.launch('/canvases');
  await app.tapButton('New canvas');
  await app.expectDrawn('nothing');
  await app.tapButton('Back');

  await app.swipeRow(/^Canvas 1,/);
  await app.tapButton('Rename');
  await app.submitText('Triangle practice', 'Save');
  await expect(app.getText('Triangle practice')).toBeVisible();

  await app.swipeRow(/^Triangle practice,/);
  await app.tapButton('Delete');
  await expect(app.getText('Delete this canvas?')).toBeVisible();
  await app.tapButton('Delete');
  await expect(app.getText('No canvases yet')).toBeVisible();
});
