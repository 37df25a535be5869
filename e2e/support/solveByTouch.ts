import type { AppPage } from './AppPage';
import locale from '../../src/content/locale/en.json';
import { addPoints } from '../../src/lib/geometry/point';
import { followSolution } from '../../test/support/followSolution';
import { ToolDriver } from '../../test/support/ToolDriver';

/** Plans the touches of a worked solution for the open question, then performs them on screen. */
export async function solveByTouch(app: AppPage, questionNumber: number) {
  const area = (await app.drawingArea.boundingBox())!;
  const planner = new ToolDriver({ questionNumber, area });
  followSolution(planner, questionNumber);

  for (const event of planner.events) {
    if (event.type === 'pointerDown') await app.touch.press(addPoints(area, event.position));
    else if (event.type === 'pointerMove') await app.touch.move(addPoints(area, event.position));
    else if (event.type === 'pointerUp') await app.touch.release();
    else if (event.type === 'selectTool') await app.tapButton(locale.tools[event.tool]);
    else if (event.type === 'setRadius') await app.typeNumber('radius', event.radius);
    else if (event.type === 'setMarkAngle') await app.typeNumber('angle', event.degrees);
    else if (event.type === 'addAngleMark') await app.tapButton('Place point');
  }
}
