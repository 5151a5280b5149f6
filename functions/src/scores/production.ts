import * as v from 'valibot';
import { isWebUrl } from '@domain/urls';
import type { ScoresServices } from '.';
import { readSetting } from '../shared/settings';
import { httpScoresFeed } from './httpScoresFeed';

const FeedUrlSchema = v.pipe(v.string(), v.url(), v.check(isWebUrl));

export const productionScores: ScoresServices = {
  feed: httpScoresFeed(() => readSetting('SCORES_FEED_URL', FeedUrlSchema)),
};
