import { z } from 'zod';

import videoData from '../../content/videos.json';
import { findQuestion } from '../questions/questionBank';
import { videoIdSchema } from '../questions/questionSchema';

const videoSchema = z
  .strictObject({
    id: videoIdSchema,
    title: z.string(),
    file: z.string(),
    durationSec: z.int().positive(),
    /** The question whose worked solution the video shows. */
    questionId: z.string(),
  })
  .transform(({ questionId, ...video }) => {
    const question = findQuestion(questionId);
    if (!question) {
      throw new Error(`Video "${video.id}" has the unknown questionId "${questionId}"`);
    }
    return { ...video, question };
  });

export type Video = z.infer<typeof videoSchema>;

export const videos: readonly Video[] = videoSchema.array().parse(videoData);

export function findVideo(videoId: string): Video | undefined {
  return videos.find((video) => video.id === videoId);
}
