import type { VideoId } from '../lib/questions/questionSchema';

export const bundledVideos: Record<VideoId, number> = {
  perpBisector: require('../../assets/videos/perpBisector.mp4'),
  angleBisector: require('../../assets/videos/angleBisector.mp4'),
  perpFromPoint: require('../../assets/videos/perpFromPoint.mp4'),
  copyAngle: require('../../assets/videos/copyAngle.mp4'),
  angle60: require('../../assets/videos/angle60.mp4'),
  protractor: require('../../assets/videos/protractor.mp4'),
};

export const videoPosters: Record<VideoId, number> = {
  perpBisector: require('../../assets/videos/perpBisector.png'),
  angleBisector: require('../../assets/videos/angleBisector.png'),
  perpFromPoint: require('../../assets/videos/perpFromPoint.png'),
  copyAngle: require('../../assets/videos/copyAngle.png'),
  angle60: require('../../assets/videos/angle60.png'),
  protractor: require('../../assets/videos/protractor.png'),
};
