import { captureStates } from './captureStates';
import { MAX_CANVAS_COUNT } from '../../src/constants/limits';
import { questions } from '../../src/lib/questions/questionBank';
import { buildSolvedDiagram, toStoredValues } from '../../test/support/diagrams';
import {
  buildManyCanvases,
  buildMixedProgress,
  buildSampleCanvases,
} from '../../test/support/sampleData';

captureStates('questions', async (app, capture) => {
  await app.launch();
  await capture('questions-fresh');
  await app.launch('/', toStoredValues(...buildMixedProgress()));
  await capture('questions-mixed');
  await app.page.getByRole('radio', { name: 'Angle bisector' }).tap();
  await capture('questions-filtered');
  await app.launch(
    '/',
    toStoredValues(...questions.map(({ number }) => buildSolvedDiagram(number))),
  );
  await capture('questions-all-correct');
  await app.tapButton('Settings');
  await capture('settings');
});

captureStates('canvases', async (app, capture) => {
  await app.launch('/canvases');
  await capture('canvases-empty');
  await app.launch('/canvases', toStoredValues(...buildSampleCanvases()));
  await capture('canvases-list');
  await app.swipeRow(/^Year 9/);
  await capture('canvases-swiped');
  await app.tapButton('Rename');
  await app.submitText(' ', 'Save');
  await capture('canvases-rename');
  await app.tapButton('Cancel');
  await app.tapButton('Options for Triangle practice');
  await capture('canvases-menu');
  await app.tapButton('Delete');
  await capture('canvases-delete');
  await app.tapButton('Cancel');
  await app.tapButton(/^Year 9/);
  await capture('canvas');
  await app.launch('/canvases', toStoredValues(...buildManyCanvases(MAX_CANVAS_COUNT, 4)));
  await app.tapButton('New canvas');
  await capture('canvases-limit');
});
