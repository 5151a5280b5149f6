import { fetchJson } from '../shared/fetchJson';
import { parseScores } from './parseScores';
import type { ScoresFeed } from './scoresFeed';

/** Reads games in the provider-neutral form from an address, which is looked up at each poll. */
export function httpScoresFeed(address: () => string, timeoutMs?: number): ScoresFeed {
  return {
    read: async () =>
      parseScores(await fetchJson({ service: 'The scores feed', url: address(), timeoutMs })),
  };
}
