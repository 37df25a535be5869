import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { rasterizeArtwork } from './rasterizeArtwork';
import { renderPoster } from './renderPoster';
import { colors } from '../../src/constants/theme';
import { buildElementArtwork } from '../../src/lib/artwork/elementArtwork';
import { buildSceneArtwork, buildStrokeArtwork } from '../../src/lib/artwork/sceneArtwork';
import { memoizeLatest } from '../../src/lib/collections/memoize';
import type { MarkResult } from '../../src/lib/marking/markResult';
import { REFERENCE_VIEWPORT } from '../../src/lib/playback/motions';
import { type Frame, sampleTimeline } from '../../src/lib/playback/timeline';
import { getDemonstration } from '../../src/lib/solutions/getDemonstration';
import { type Video, videos } from '../../src/lib/videos/videoCatalog';

const OUTPUT_DIRECTORY = 'assets/videos';
const CATALOG_PATH = 'src/content/videos.json';
const FRAME_RATE = 30;
/** A small layout with heavy ink keeps lines and labels legible on a phone. */
const DISPLAY = { viewport: REFERENCE_VIEWPORT, isLeftHanded: false, isProjectorMode: true };
const FRAME_PIXEL_RATIO = 3;

const FFMPEG_ARGUMENTS = [
  ['-y', '-loglevel', 'error'],
  ['-f', 'image2pipe', '-framerate', String(FRAME_RATE), '-i', '-'],
  ['-vf', 'scale=out_color_matrix=bt709', '-pix_fmt', 'yuv420p', '-colorspace', 'bt709'],
  ['-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
  ['-c:v', 'libx264', '-preset', 'slow', '-tune', 'animation', '-crf', '27', '-level', '4.0'],
  ['-g', String(2 * FRAME_RATE), '-movflags', '+faststart'],
].flat();

/** Memoised, because the timeline returns the same frame throughout a pause for reading. */
const renderFrame = memoizeLatest((frame: Frame, result: MarkResult) => {
  const artwork = [
    ...buildElementArtwork(frame.elements, frame.isComplete ? result : null, DISPLAY),
    ...buildStrokeArtwork(frame, DISPLAY),
    ...buildSceneArtwork(frame, DISPLAY),
  ];
  return rasterizeArtwork(artwork, DISPLAY.viewport, FRAME_PIXEL_RATIO, colors.card);
});

async function* renderFrames({ question }: Video) {
  const { timeline, result } = getDemonstration(question);
  const frameCount = (timeline.durationMs / 1000) * FRAME_RATE;
  for (let index = 0; index < frameCount; index += 1) {
    yield await renderFrame(sampleTimeline(timeline, (index * 1000) / FRAME_RATE), result);
  }
}

async function encodeVideo(video: Video) {
  const outputPath = `${OUTPUT_DIRECTORY}/${video.file}`;
  const ffmpeg = spawn('ffmpeg', [...FFMPEG_ARGUMENTS, outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(renderFrames(video), ffmpeg.stdin),
  ]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} for ${outputPath}`);
  console.log(`Rendered ${outputPath}`);
}

async function writePoster({ id, question }: Video) {
  const poster = await renderPoster(getDemonstration(question).timeline);
  await writeFile(`${OUTPUT_DIRECTORY}/${id}.png`, poster);
}

async function writeCatalog() {
  const entries = videos.map(({ question, ...video }) => ({
    ...video,
    durationSec: getDemonstration(question).timeline.durationMs / 1000,
    questionId: question.id,
  }));
  await writeFile(CATALOG_PATH, `${JSON.stringify(entries, null, 2)}\n`);
}

async function renderVideos() {
  await writeCatalog();
  for (const video of videos) {
    await writePoster(video);
    await encodeVideo(video);
  }
}

void renderVideos();
