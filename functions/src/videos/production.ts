import type { VideosServices } from '.';

export const productionVideos: VideosServices = {};
