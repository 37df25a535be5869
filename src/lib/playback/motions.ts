import type { Operation, OperationOf } from './script';
import { getRotationDeg } from '../geometry/angle';
import { getDirectionDeg, interpolatePoints, type Point } from '../geometry/point';
import type { Pose } from '../geometry/pose';
import { PLANE_CENTER } from '../geometry/rectangle';
import { interpolate } from '../geometry/scalar';
import { createArc, createSegment, type Shape } from '../geometry/shape';
import { createFittedViewport } from '../geometry/viewport';
import { aimCompass, flipCompassIntoView } from '../instruments/compassLayout';
import type { CompassPose, InstrumentName, InstrumentPoses } from '../instruments/poses';
import type { AngleReading } from '../instruments/protractorReading';
import { getRulerPoseThrough } from '../instruments/rulerLayout';

const GLIDE_MS = 900;
const STROKE_MS = 1300;
const POINT_MS = 600;
const MIN_SWEEP_MS = 600;
const SWEEP_MS_PER_DEG = 8;

/** The compass picks the side that keeps its hinge in view in a drawing area of this size. */
export const REFERENCE_VIEWPORT = createFittedViewport({ width: 480, height: 360 });

/** The instruments and the unfinished ink at one moment. */
export interface Scene {
  readonly poses: InstrumentPoses;
  readonly instrument?: InstrumentName;
  readonly stroke?: Shape;
  readonly reading?: AngleReading;
  readonly highlightedPoint?: Point;
}

export interface Motion {
  readonly durationMs: number;
  /** `progress` runs from 0 to 1, starting from `poses`. */
  readonly getScene: (poses: InstrumentPoses, progress: number) => Scene;
}

function interpolatePose(from: Pose, to: Pose, progress: number): Pose {
  return {
    position: interpolatePoints(from.position, to.position, progress),
    rotationDeg: from.rotationDeg + getRotationDeg(from.rotationDeg, to.rotationDeg) * progress,
  };
}

function createCompassGlide(getTarget: (from: CompassPose) => CompassPose): Motion {
  return {
    durationMs: GLIDE_MS,
    getScene(poses, progress) {
      const from = poses.compass;
      const to = getTarget(from);
      const compass = {
        ...interpolatePose(from, to, progress),
        radius: interpolate(from.radius, to.radius, progress),
        isFlipped: (progress < 0.5 ? from : to).isFlipped,
      };
      return { poses: { ...poses, compass }, instrument: 'compass' };
    },
  };
}

function createGlide(instrument: 'ruler' | 'protractor', target: Pose): Motion {
  return {
    durationMs: GLIDE_MS,
    getScene(poses, progress) {
      const pose = {
        ...poses[instrument],
        ...interpolatePose(poses[instrument], target, progress),
      };
      return { poses: { ...poses, [instrument]: pose }, instrument };
    },
  };
}

function orientCompass(pose: CompassPose, directionDeg: number): CompassPose {
  return flipCompassIntoView(aimCompass(pose, directionDeg), REFERENCE_VIEWPORT);
}

function createRadiusMotions({ center, radius, tip }: OperationOf<'setRadius'>): Motion[] {
  const directionDeg = getDirectionDeg(center, tip ?? PLANE_CENTER);
  return [
    createCompassGlide((from) => orientCompass({ ...from, position: center }, directionDeg)),
    createCompassGlide((from) => ({ ...from, radius })),
  ];
}

function createArcMotions({ center, radius, fromDeg, toDeg }: OperationOf<'drawArc'>): Motion[] {
  const glide = createCompassGlide((from) => ({
    ...orientCompass({ ...from, position: center, radius }, (fromDeg + toDeg) / 2),
    rotationDeg: fromDeg,
  }));
  const sweep: Motion = {
    durationMs: MIN_SWEEP_MS + Math.abs(toDeg - fromDeg) * SWEEP_MS_PER_DEG,
    getScene(poses, progress) {
      const rotationDeg = interpolate(fromDeg, toDeg, progress);
      return {
        poses: { ...poses, compass: { ...poses.compass, rotationDeg } },
        instrument: 'compass',
        stroke: createArc(center, radius, fromDeg, rotationDeg),
      };
    },
  };
  return [glide, sweep];
}

function createLineMotions({ segment: { start, end } }: OperationOf<'ruleLine'>): Motion[] {
  const stroke: Motion = {
    durationMs: STROKE_MS,
    getScene: (poses, progress) => ({
      poses,
      instrument: 'ruler',
      stroke: createSegment(start, interpolatePoints(start, end, progress)),
    }),
  };
  return [createGlide('ruler', getRulerPoseThrough(start, end)), stroke];
}

function createAngleMotions({ vertex, angle }: OperationOf<'measureAngle'>): Motion[] {
  const { startDeg, sweepDeg } = angle;
  const measurement: Motion = {
    durationMs: 2 * STROKE_MS,
    getScene: (poses, progress) => ({
      poses,
      instrument: 'protractor',
      reading: { startDeg, sweepDeg: sweepDeg * progress },
    }),
  };
  const rotationDeg = sweepDeg <= 0 ? startDeg : startDeg + 180;
  const glide = createGlide('protractor', { position: vertex, rotationDeg });
  return sweepDeg === 0 ? [glide] : [glide, measurement];
}

export function createMotions(operation: Operation): Motion[] {
  switch (operation.type) {
    case 'setRadius':
      return createRadiusMotions(operation);
    case 'drawArc':
      return createArcMotions(operation);
    case 'ruleLine':
      return createLineMotions(operation);
    case 'measureAngle':
      return createAngleMotions(operation);
    case 'markPoint':
    case 'namePoint':
      return [
        {
          durationMs: POINT_MS,
          getScene: (poses) => ({ poses, highlightedPoint: operation.position }),
        },
      ];
  }
}
