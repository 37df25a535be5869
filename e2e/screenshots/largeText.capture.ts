import { captureStates } from './captureStates';
import { toStoredValues } from '../../test/support/diagrams';
import { buildMixedProgress, buildSampleCanvases } from '../../test/support/sampleData';
import { SCREEN_PATHS } from '../support/fixtures';
import { scaleText } from '../support/scaleText';

captureStates('large text', async (app, capture) => {
  for (const [screenName, path] of Object.entries(SCREEN_PATHS)) {
    await app.launch(path, toStoredValues(...buildMixedProgress(), ...buildSampleCanvases()));
    await scaleText(app.page, 1.5);
    await capture(`large-text-${screenName}`);
  }
});
