import type { VideosServices } from '../../functions/src/videos';
import { accessFromSettings, youTubeClient } from '../../functions/src/videos/youTube';
import { standInServes } from './standInServes';
import { standInUrl } from './standInUrl';

export const localVideos: VideosServices = {
  youTube: youTubeClient(async () =>
    (await standInServes('videos'))
      ? { baseUrl: standInUrl('/videos/api'), key: 'stand-in-key' }
      : accessFromSettings(),
  ),
};
