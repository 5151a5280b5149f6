import type { ScoresServices } from '../../functions/src/scores';

export const localScores: ScoresServices = {};
