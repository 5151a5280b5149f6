import { accountsFunctions, type AccountsServices } from './accounts';
import { communityFunctions } from './community';
import { feedbackFunctions, type FeedbackServices } from './feedback';
import { newsFunctions, type NewsServices } from './news';
import { createPurchasesFunctions, type PurchasesServices } from './purchases';
import { pushFunctions, type PushServices } from './push';
import { scoresFunctions, type ScoresServices } from './scores';
import { staffFunctions } from './staff';
import { videosFunctions, type VideosServices } from './videos';

/** Everything outside Firebase that the functions talk to. */
export interface ServerServices {
  news: NewsServices;
  accounts: AccountsServices;
  scores: ScoresServices;
  videos: VideosServices;
  push: PushServices;
  purchases: PurchasesServices;
  feedback: FeedbackServices;
}

/** Every Cloud Function by its deployed name. */
export function createFunctions(services: ServerServices): object {
  return {
    ...newsFunctions(services.news),
    ...accountsFunctions(services.accounts),
    ...communityFunctions(),
    ...scoresFunctions(services.scores),
    ...videosFunctions(services.videos),
    ...pushFunctions(services.push),
    ...createPurchasesFunctions(services.purchases),
    ...feedbackFunctions(services.feedback),
    ...staffFunctions(),
  };
}
