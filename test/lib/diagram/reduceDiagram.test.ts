import { getUserElements } from '../../../src/lib/diagram/element';
import {
  applyActions,
  buildFullDiagram,
  buildQuestionDiagram,
  buildSolvedDiagram,
  getQuestion,
} from '../../support/diagrams';
import { createRandomShapes } from '../../support/random';
import { shape } from '../../support/shapes';

const ADD = { type: 'add', shape: shape.segment(0, 0, 100, 100) };
const UNDO = { type: 'undo' };
const REDO = { type: 'redo' };

describe('status', () => {
  test('starts as not started', () => {
    expect(buildQuestionDiagram(1).status).toBe('notStarted');
  });

  test('becomes in progress with the first element', () => {
    expect(applyActions(buildQuestionDiagram(1), [ADD]).status).toBe('inProgress');
  });

  test.each([
    [true, 'correct'],
    [false, 'incorrect'],
  ])('follows a check with isCorrect %s, which records its time', (isCorrect, status) => {
    const diagram = applyActions(buildQuestionDiagram(1), [{ type: 'check', isCorrect }]);
    expect(diagram).toMatchObject({ status, lastCheckAt: expect.stringMatching(/^2026-/) });
  });

  test.each([ADD, UNDO])('returns to in progress on $type after a check', (action) => {
    expect(applyActions(buildSolvedDiagram(1), [action]).status).toBe('inProgress');
  });
});

describe('history', () => {
  test('redo restores what undo removed', () => {
    const diagram = buildSolvedDiagram(1);
    expect(applyActions(diagram, [UNDO, UNDO, REDO, REDO]).elements).toEqual(diagram.elements);
  });

  test('keeps the last 50 steps', () => {
    const diagram = applyActions(
      buildQuestionDiagram(1, createRandomShapes(60, 1)),
      Array(60).fill(UNDO),
    );
    expect(getUserElements(diagram.elements)).toHaveLength(10);
  });

  test('an edit empties the redo stack', () => {
    expect(applyActions(buildSolvedDiagram(1), [UNDO, ADD]).redoStack).toEqual([]);
  });

  test('reset leaves only the given elements and no history', () => {
    expect(applyActions(buildSolvedDiagram(1), [UNDO, { type: 'reset' }])).toMatchObject({
      elements: getQuestion(1).given,
      undoStack: [],
      redoStack: [],
      status: 'notStarted',
    });
  });
});

describe('edits', () => {
  test('the 501st element is not added', () => {
    const diagram = buildFullDiagram();
    expect(applyActions(diagram, [ADD])).toBe(diagram);
  });

  test.each(['remove', 'move', 'label'])('%s leaves a given element alone', (type) => {
    const diagram = buildQuestionDiagram(1);
    const action = {
      type,
      elementId: diagram.elements[1].id,
      shape: shape.point(0, 0),
      label: 'Z',
    };
    expect(applyActions(diagram, [action])).toBe(diagram);
  });

  test('a moved point keeps its id and its label', () => {
    const diagram = buildQuestionDiagram(1, [shape.point(10, 10)]);
    const elementId = diagram.elements.at(-1).id;
    const { elements } = applyActions(diagram, [
      { type: 'label', elementId, label: 'M' },
      { type: 'move', elementId, shape: shape.point(20, 30) },
    ]);
    expect(elements.at(-1)).toMatchObject({ id: elementId, label: 'M', data: [20, 30] });
  });
});
