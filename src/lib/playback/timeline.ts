import { createMotions, type Scene } from './motions';
import { getOperationShape, type Operation, type Script, type ScriptStep } from './script';
import type { ElementList } from '../diagram/diagram';
import { createElement } from '../diagram/element';
import { clamp } from '../geometry/scalar';
import { DEFAULT_POSES } from '../instruments/poses';

const READING_MS_PER_CHARACTER = 62;
const MIN_PAUSE_MS = 300;
const FINAL_PAUSE_MS = 3000;

/** Everything to draw at one moment. */
export interface Frame extends Scene {
  readonly elements: ElementList;
  /** True once the last step is done and the instruments are put away. */
  readonly isComplete?: boolean;
}

interface Clip {
  readonly startMs: number;
  readonly endMs: number;
  readonly getFrame: (progress: number) => Frame;
}

interface TimedStep extends ScriptStep {
  readonly startMs: number;
  /** When the step's last operation is done. A pause for reading follows it. */
  readonly settledMs: number;
}

export interface Timeline {
  readonly clips: readonly Clip[];
  readonly steps: readonly TimedStep[];
  readonly finalFrame: Frame;
  /** A whole number of seconds. */
  readonly durationMs: number;
}

function appendElement(elements: ElementList, operation: Operation): ElementList {
  const shape = getOperationShape(operation);
  if (!shape) return elements;
  const label = 'label' in operation ? operation.label : undefined;
  const metadata = { id: `playback-${elements.length}`, given: false, createdAt: '', label };
  return [...elements, createElement(shape, metadata)];
}

export function createTimeline(script: Script): Timeline {
  const clips: Clip[] = [];
  let timeMs = 0;
  let frame: Frame = { elements: script.given, poses: DEFAULT_POSES };

  function appendClip(durationMs: number, getFrame: Clip['getFrame']) {
    clips.push({ startMs: timeMs, endMs: timeMs + durationMs, getFrame });
    timeMs += durationMs;
    frame = getFrame(1);
  }

  function appendOperation(operation: Operation) {
    for (const { durationMs, getScene } of createMotions(operation)) {
      const { elements, poses } = frame;
      appendClip(durationMs, (progress) => ({ elements, ...getScene(poses, progress) }));
    }
    frame = { ...frame, elements: appendElement(frame.elements, operation), stroke: undefined };
  }

  function appendStep(step: ScriptStep): TimedStep {
    const startMs = timeMs;
    step.operations.forEach(appendOperation);
    const settledMs = timeMs;
    const settledFrame = frame;
    const readingMs = (step.caption.length + (step.reason?.length ?? 0)) * READING_MS_PER_CHARACTER;
    appendClip(Math.max(MIN_PAUSE_MS, startMs + readingMs - settledMs), () => settledFrame);
    return { ...step, startMs, settledMs };
  }

  const steps = script.steps.map(appendStep);
  return {
    clips,
    steps,
    finalFrame: { elements: frame.elements, poses: frame.poses, isComplete: true },
    durationMs: Math.ceil((timeMs + FINAL_PAUSE_MS) / 1000) * 1000,
  };
}

function easeInOut(progress: number): number {
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

export function sampleTimeline({ clips, finalFrame }: Timeline, timeMs: number): Frame {
  const clip = clips.find(({ endMs }) => timeMs < endMs);
  if (!clip) return finalFrame;
  return clip.getFrame(
    easeInOut(clamp((timeMs - clip.startMs) / (clip.endMs - clip.startMs), 0, 1)),
  );
}

export function getStepIndex({ steps }: Timeline, timeMs: number): number {
  return Math.max(
    0,
    steps.findLastIndex(({ startMs }) => startMs <= timeMs),
  );
}

/** Shows the result of the current step at once, for users who have asked for less motion. */
export function sampleTimelineWithoutMotion(timeline: Timeline, timeMs: number): Frame {
  const settledMs = timeline.steps[getStepIndex(timeline, timeMs)]?.settledMs ?? 0;
  return sampleTimeline(timeline, Math.max(timeMs, settledMs));
}
