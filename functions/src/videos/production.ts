import { defineSecret } from 'firebase-functions/params';
import type { VideosServices } from '.';
import { accessFromSettings, youTubeClient } from './youTube';

export const productionVideos: VideosServices = {
  secrets: [defineSecret('YOUTUBE_API_KEY')],
  youTube: youTubeClient(accessFromSettings),
};
