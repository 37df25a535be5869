import { createFile, MP4BoxBuffer } from 'mp4box';
import { readFileSync } from 'node:fs';

import { getDemonstration } from '../../../src/lib/solutions/getDemonstration';
import { videos } from '../../../src/lib/videos/videoCatalog';

function readVideoFile({ file }) {
  return new Uint8Array(readFileSync(`assets/videos/${file}`));
}

function readVideoInfo(video) {
  const parser = createFile();
  parser.appendBuffer(MP4BoxBuffer.fromArrayBuffer(readVideoFile(video).buffer, 0));
  return parser.getInfo();
}

describe.each(videos)('$file', (video) => {
  const { isProgressive, tracks, duration, timescale } = readVideoInfo(video);

  test('lasts as long as its catalogue entry and its solution', () => {
    const solutionSec = getDemonstration(video.question).timeline.durationMs / 1000;
    expect([duration / timescale, solutionSec]).toEqual([video.durationSec, video.durationSec]);
  });

  test('lasts from 25 to 60 seconds', () => {
    expect(video.durationSec).toBeGreaterThanOrEqual(25);
    expect(video.durationSec).toBeLessThanOrEqual(60);
  });

  test('is one H.264 High profile track of 1440 × 1080 at 30 frames a second', () => {
    expect(tracks).toMatchObject([
      {
        codec: expect.stringMatching(/^avc1\.64/),
        video: { width: 1440, height: 1080 },
        nb_samples: 30 * video.durationSec,
      },
    ]);
  });

  test('has its index at the start', () => {
    expect(isProgressive).toBe(true);
  });
});

test('the videos are under 6 MB together', () => {
  expect(
    videos.reduce((byteCount, video) => byteCount + readVideoFile(video).length, 0),
  ).toBeLessThan(6_000_000);
});
