import type { ScoresServices } from '.';

export const productionScores: ScoresServices = {};
