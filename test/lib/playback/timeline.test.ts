import { getShapes } from '../../../src/lib/diagram/element';
import { createReplayScript } from '../../../src/lib/playback/createReplayScript';
import {
  createTimeline,
  sampleTimeline,
  sampleTimelineWithoutMotion,
} from '../../../src/lib/playback/timeline';
import { getDemonstration } from '../../../src/lib/solutions/getDemonstration';
import { allowRounding } from '../../support/allowRounding';
import { buildSolvedDiagram, getQuestion } from '../../support/diagrams';

const { timeline } = getDemonstration(getQuestion(1));
const [, firstArcStep] = timeline.steps;

test('starts with only the given figure', () => {
  expect(sampleTimeline(timeline, 0).elements).toEqual(getQuestion(1).given);
});

test('the ink of a sweep ends at the pencil', () => {
  const { stroke, poses } = sampleTimeline(timeline, firstArcStep.settledMs - 500);
  expect(stroke.endDeg % 360).toBeCloseTo(poses.compass.rotationDeg);
});

test('without motion, a step shows its result from its start', () => {
  expect(sampleTimelineWithoutMotion(timeline, firstArcStep.startMs)).toBe(
    sampleTimeline(timeline, firstArcStep.settledMs),
  );
});

test('a replay ends with the shapes of the diagram', () => {
  const { elements } = buildSolvedDiagram(26);
  const { finalFrame } = createTimeline(createReplayScript(elements, ({ type }) => type));
  expect(getShapes(finalFrame.elements)).toEqual(allowRounding(getShapes(elements)));
});
