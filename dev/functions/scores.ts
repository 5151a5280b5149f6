import type { ScoresServices } from '../../functions/src/scores';
import { httpScoresFeed } from '../../functions/src/scores/httpScoresFeed';
import { productionScores } from '../../functions/src/scores/production';
import { standInServes } from './standInServes';
import { standInUrl } from './standInUrl';

const standInFeed = httpScoresFeed(() => standInUrl('/scores/feed'));

export const localScores: ScoresServices = {
  feed: {
    read: async () =>
      ((await standInServes('scores')) ? standInFeed : productionScores.feed).read(),
  },
};
