import { randomUUID } from 'expo-crypto';
import type { VideoSource } from 'expo-video';
import { createContext } from 'react';

import { deviceStorage } from './deviceStorage';
import { bundledVideos } from './videoAssets';
import type { DiagramEnvironment } from '../lib/diagram/reduceDiagram';
import type { VideoId } from '../lib/questions/questionSchema';
import type { KeyValueStorage } from '../lib/storage/keyValueStorage';

export interface Services extends DiagramEnvironment {
  readonly storage: KeyValueStorage;
  readonly getVideoSource: (videoId: VideoId) => VideoSource;
}

export const deviceServices: Services = {
  storage: deviceStorage,
  getVideoSource: (videoId) => bundledVideos[videoId],
  getNow: () => new Date(),
  createId: randomUUID,
};

/** The app runs on the device's services unless its entry point provides others. */
export const ServicesContext = createContext(deviceServices);
