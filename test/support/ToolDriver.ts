import { applyActions, buildQuestionDiagram } from './diagrams';
import { createArcPath, createLinePath, createOffsetPath, createPinchPaths } from './touchPaths';
import type { Diagram } from '../../src/lib/diagram/diagram';
import { getShape, getUserElements } from '../../src/lib/diagram/element';
import type { DiagramAction } from '../../src/lib/diagram/reduceDiagram';
import { type Point, scalePoint } from '../../src/lib/geometry/point';
import type { Size } from '../../src/lib/geometry/rectangle';
import type { Shape } from '../../src/lib/geometry/shape';
import { toScreenPoint } from '../../src/lib/geometry/viewport';
import { DEFAULT_POSES, type InstrumentPoses } from '../../src/lib/instruments/poses';
import { getRulerLayout } from '../../src/lib/instruments/rulerLayout';
import { getHandles, type HandleId } from '../../src/lib/tools/getHandles';
import type { PointerInput } from '../../src/lib/tools/pointerEvents';
import {
  createToolState,
  reduceToolEvent,
  type ToolEvent,
} from '../../src/lib/tools/reduceToolEvent';
import type { ToolName, ToolRejection, ToolState } from '../../src/lib/tools/toolState';

/** The ends of the segment that question 1 gives. */
export const A = { x: 300, y: 375 };
export const B = { x: 700, y: 375 };

/** The drawing area of a 390 × 844 phone, where one unit is 0.374 pt. */
export const PHONE_AREA = { width: 390, height: 460 };

interface ToolDriverOptions {
  readonly tool?: ToolName;
  readonly questionNumber?: number;
  readonly shapes?: readonly Shape[];
  readonly poses?: { [Name in keyof InstrumentPoses]?: Partial<InstrumentPoses[Name]> };
  readonly area?: Size;
  readonly isLeftHanded?: boolean;
  /** Displaces every touch of a tap or a drag, as an unsteady finger does. */
  readonly addTouchError?: (position: Point) => Point;
}

/** Feeds pointer events to the real reducers. Points are in plane units unless named `screen…`. */
export class ToolDriver {
  diagram: Diagram;
  state: ToolState;
  readonly events: ToolEvent[] = [];
  readonly rejections: ToolRejection[] = [];
  private readonly addTouchError: (position: Point) => Point;

  constructor(options: ToolDriverOptions = {}) {
    const {
      tool = 'compass',
      questionNumber = 1,
      area = PHONE_AREA,
      isLeftHanded = false,
    } = options;
    this.addTouchError = options.addTouchError ?? ((position) => position);
    this.diagram = buildQuestionDiagram(questionNumber, options.shapes);
    const { ruler, compass, protractor } = DEFAULT_POSES;
    const poses = {
      ruler: { ...ruler, ...options.poses?.ruler },
      compass: options.poses?.compass ? { ...compass, ...options.poses.compass } : compass,
      protractor: { ...protractor, ...options.poses?.protractor },
    };
    this.state = createToolState(this.diagram.elements, poses, {
      isLeftHanded,
      isProjectorMode: false,
    });
    this.send({ type: 'resize', size: area });
    this.selectTool(tool);
  }

  get shapes(): Shape[] {
    return getUserElements(this.diagram.elements).map(getShape);
  }

  get poses(): InstrumentPoses {
    return this.state.poses;
  }

  send(event: ToolEvent) {
    const { state, edit, rejection } = reduceToolEvent(this.state, event);
    this.state = state;
    this.events.push(event);
    if (rejection) this.rejections.push(rejection);
    if (edit) this.editDiagram(edit);
  }

  editDiagram(action: DiagramAction) {
    this.diagram = applyActions(this.diagram, [action]);
    this.send({ type: 'setElements', elements: this.diagram.elements });
  }

  selectTool(tool: ToolName) {
    if (tool !== this.state.tool) this.send({ type: 'selectTool', tool });
  }

  sendPointer(type: PointerInput['type'], screenPoint: Point, pointerId = 0) {
    this.send({ type, pointerId, position: screenPoint });
  }

  toScreen(point: Point): Point {
    return toScreenPoint(this.state.viewport, point);
  }

  getHandlePosition(handleId: HandleId): Point {
    const handle = getHandles(this.state).find(({ id }) => id === handleId);
    if (!handle) {
      throw new Error(`Handle "${handleId}" is not shown with the tool "${this.state.tool}"`);
    }
    return handle.position;
  }

  getRulerBodyCenter(): Point {
    return getRulerLayout(this.poses.ruler, this.state).bodyCenter;
  }

  /**
   * Presses one finger for each path and moves them together. Returns a function that lifts them.
   */
  followPaths(...screenPaths: Point[][]): () => void {
    const paths = screenPaths.map((path) => path.map(this.addTouchError));
    const sendStep = (type: PointerInput['type'], index: number) =>
      paths.forEach((path, pointerId) => this.sendPointer(type, path.at(index)!, pointerId));
    paths[0]?.forEach((_, index) => sendStep(index === 0 ? 'pointerDown' : 'pointerMove', index));
    return () => sendStep('pointerUp', -1);
  }

  dragPaths(...screenPaths: Point[][]) {
    this.followPaths(...screenPaths)();
  }

  tap(point: Point) {
    this.dragPaths([this.toScreen(point)]);
  }

  drag(from: Point, to: Point) {
    this.dragPaths(createLinePath(this.toScreen(from), this.toScreen(to)));
  }

  dragBy(screenOrigin: Point, offset: Point) {
    this.dragPaths(createOffsetPath(screenOrigin, scalePoint(offset, this.state.viewport.scale)));
  }

  dragHandle(handleId: HandleId, offset: Point) {
    this.dragBy(this.getHandlePosition(handleId), offset);
  }

  /** Returns the screen path that turns a handle about `pivot` by each of `sweepsDeg` in turn. */
  createRotationPath(handleId: HandleId, pivot: Point, ...sweepsDeg: number[]): Point[] {
    return sweepsDeg.reduce(
      (path, sweepDeg) => [
        ...path,
        ...createArcPath(path.at(-1)!, this.toScreen(pivot), sweepDeg).slice(1),
      ],
      [this.getHandlePosition(handleId)],
    );
  }

  rotateHandle(handleId: HandleId, pivot: Point, ...sweepsDeg: number[]) {
    this.dragPaths(this.createRotationPath(handleId, pivot, ...sweepsDeg));
  }

  sweep(...sweepsDeg: number[]) {
    this.rotateHandle('compass-sweep-handle', this.poses.compass.position, ...sweepsDeg);
  }

  twist(screenCenter: Point, rotationDeg: number) {
    const createFingerPath = (offsetX: number) =>
      createArcPath({ ...screenCenter, x: screenCenter.x + offsetX }, screenCenter, rotationDeg);
    this.dragPaths(createFingerPath(-40), createFingerPath(40));
  }

  pinch(center: Point, factor: number) {
    this.dragPaths(...createPinchPaths(this.toScreen(center), factor));
  }
}
