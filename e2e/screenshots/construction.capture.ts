import { captureStates } from './captureStates';
import {
  buildFullDiagram,
  buildQuestionDiagram,
  buildSolvedDiagram,
  toStoredValues,
} from '../../test/support/diagrams';
import { shape } from '../../test/support/shapes';

const UNEQUAL_RADII_ATTEMPT = [
  shape.arc(300, 375, 260, -60, 60),
  shape.arc(700, 375, 340, 130, 230),
  shape.segment(440, 90, 440, 660),
];

captureStates('feedback', async (app, capture) => {
  await app.openQuestion(1, toStoredValues(buildSolvedDiagram(1)));
  await app.tapButton('Check');
  await capture('correct');
  await app.openQuestion(1, toStoredValues(buildQuestionDiagram(1, UNEQUAL_RADII_ATTEMPT)));
  await app.tapButton('Check');
  await capture('not-yet');
  await app.tapButton('Hint');
  await capture('hint');
  await app.tapButton('Reset');
  await capture('reset-dialog');
  await app.tapButton('Cancel');
  await app.tapButton('More');
  await capture('more-menu');
  await app.tapButton('Cancel');
  await app.typeNumber('radius', 1200);
  await capture('invalid-radius');
});

captureStates('prompt', async (app, capture) => {
  await app.openQuestion(26);
  await capture('prompt-long');
  await app.tapButton('Collapse the question');
  await capture('prompt-collapsed');
});

captureStates('failures', async (app, capture) => {
  await app.openQuestion(1, toStoredValues(buildFullDiagram()));
  await app.tapButton('Circle');
  await capture('diagram-full');
  await app.openQuestion(2, { 'diagram:q2': '{' });
  await capture('diagram-reset');
  await app.failWrites();
  await app.tapButton('Circle');
  await app.getText(/Couldn't save/).waitFor();
  await capture('save-failed');
  await app.launch('/question/q3', { 'diagram:q3': '{"schemaVersion":2}' });
  await capture('read-failed');
  await app.tapButton('Back');
  await capture('questions-read-failed');
  await app.launch('/question/q99');
  await capture('not-found');
});
