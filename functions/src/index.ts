import { productionAccounts } from './accounts/production';
import { createFunctions } from './createFunctions';
import { productionFeedback } from './feedback/production';
import { productionNews } from './news/production';
import { productionPurchases } from './purchases/production';
import { productionScores } from './scores/production';
import { productionVideos } from './videos/production';

export = createFunctions({
  news: productionNews,
  accounts: productionAccounts,
  scores: productionScores,
  videos: productionVideos,
  // A push vendor's sender goes here.
  push: {},
  purchases: productionPurchases,
  feedback: productionFeedback,
});
