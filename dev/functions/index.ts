import { createFunctions } from '../../functions/src/createFunctions';
import { localAccounts } from './accounts';
import { localFeedback } from './feedback';
import { localNews } from './news';
import { localPurchases } from './purchases';
import { localPush } from './push';
import { localScores } from './scores';
import { localVideos } from './videos';

export = createFunctions({
  news: localNews,
  accounts: localAccounts,
  scores: localScores,
  videos: localVideos,
  push: localPush,
  purchases: localPurchases,
  feedback: localFeedback,
});
