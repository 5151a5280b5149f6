import type { NewsServices } from '.';

export const productionNews: NewsServices = {};
