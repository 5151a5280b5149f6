import type { NewsServices } from '../../functions/src/news';

export const localNews: NewsServices = {};
