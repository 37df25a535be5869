import { MAX_CANVAS_COUNT, MAX_USER_ELEMENT_COUNT } from '../src/constants/limits';
import { questions } from '../src/lib/questions/questionBank';
import { deviceServices, type Services } from '../src/platform/services';
import { buildFullDiagram, buildSolvedDiagram, toStoredValues } from '../test/support/diagrams';
import { FakeStorage } from '../test/support/FakeStorage';
import {
  buildManyCanvases,
  buildMixedProgress,
  buildSampleCanvases,
} from '../test/support/sampleData';

const SLOW_READ_MS = 2000;

interface Scenario {
  readonly title: string;
  readonly instruction: string;
  readonly createOverrides: () => Partial<Services>;
}

function createSampleValues() {
  return toStoredValues(...buildMixedProgress(), ...buildSampleCanvases());
}

/** Rejects the first read that opening a diagram or the Canvas tab makes. */
class FlakyStorage extends FakeStorage {
  override get(key: string) {
    this.isReadFailing = !key.startsWith('diagram:') && !this.readKeys.includes(key);
    return super.get(key);
  }
}

class SlowStorage extends FakeStorage {
  override async get(key: string) {
    await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
    return super.get(key);
  }
}

class ReadOnlyStorage extends FakeStorage {
  override remainingWriteCount = 0;
}

function throwRenderError(): never {
  throw new Error('The "Rendering error" scenario throws from getVideoSource');
}

export const SCENARIOS: readonly Scenario[] = [
  {
    title: 'Mixed progress',
    instruction: 'Questions in every status, and four canvases.',
    createOverrides: () => ({}),
  },
  {
    title: 'All correct',
    instruction: 'Every question is solved.',
    createOverrides: () => ({
      storage: new FakeStorage(
        toStoredValues(...questions.map(({ number }) => buildSolvedDiagram(number))),
      ),
    }),
  },
  {
    title: 'Full diagram',
    instruction: 'Draw in question 1.',
    createOverrides: () => ({ storage: new FakeStorage(toStoredValues(buildFullDiagram())) }),
  },
  {
    title: '200 full canvases',
    instruction: 'Takes a few seconds to prepare. Then open the Canvas tab.',
    createOverrides: () => ({
      storage: new FakeStorage(
        toStoredValues(...buildManyCanvases(MAX_CANVAS_COUNT, MAX_USER_ELEMENT_COUNT)),
      ),
    }),
  },
  {
    title: 'Writes fail',
    instruction: 'Draw anything, leave and come back.',
    createOverrides: () => ({ storage: new ReadOnlyStorage(createSampleValues()) }),
  },
  {
    title: 'Reads fail once',
    instruction: 'Open a question or the Canvas tab, then tap Retry.',
    createOverrides: () => ({ storage: new FlakyStorage(createSampleValues()) }),
  },
  {
    title: 'Slow reads',
    instruction: 'Open a question to see it load.',
    createOverrides: () => ({ storage: new SlowStorage(createSampleValues()) }),
  },
  {
    title: 'Corrupt values',
    instruction: 'Open question 1, question 2 and the Canvas tab.',
    createOverrides: () => ({
      storage: new FakeStorage({
        ...createSampleValues(),
        'diagram:q1': '{',
        'toolpose:q2': '{',
        canvasIndex: '{',
      }),
    }),
  },
  {
    title: 'Missing videos',
    instruction: 'Play any video.',
    createOverrides: () => ({ getVideoSource: (videoId) => `file:///missing/${videoId}.mp4` }),
  },
  {
    title: 'Rendering error',
    instruction: 'Play any video to reach the error screen.',
    createOverrides: () => ({ getVideoSource: throwRenderError }),
  },
];

/** Storage is always in memory, so no scenario touches what the device has saved. */
export function createScenarioServices({ createOverrides }: Scenario): Services {
  return {
    ...deviceServices,
    storage: new FakeStorage(createSampleValues()),
    ...createOverrides(),
  };
}
