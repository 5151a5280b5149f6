import type { VideosServices } from '../../functions/src/videos';

export const localVideos: VideosServices = {};
