import type { NewsServices } from '../../functions/src/news';
import { isPublicOrLoopback } from '../../functions/src/news/feeds/addressPolicy';

/** The demo's outlets are served on this machine. */
export const localNews: NewsServices = {
  feedAccess: () => ({ allowsAddress: isPublicOrLoopback }),
};
