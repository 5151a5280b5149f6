import { createTeamMatcher } from '@domain/grouping/topics';
import type { Catalogue, Source } from '@domain/news/catalogue';
import { digest } from './digest';
import type { FeedClient } from './feeds/feedClient';
import { FeedError } from './feeds/feedError';
import { parseFeed, type FeedItem } from './feeds/parseFeed';
import type { Delivery } from './identity';
import { afterFailure, withHealth, type SourceState } from './sourceState';

/** Enough to tell 200 items apart, and short enough to keep every source's in one document. */
const ITEM_DIGEST_LENGTH = 10;

export interface SourceCheck {
  state: SourceState;
  /** Present if the feed holds items that it did not hold last time, or not in these words. */
  delivery?: Delivery;
}

type SourceChecker = (source: Source, state: SourceState) => Promise<SourceCheck>;

/** Gives a function that reads one source's feed. It never throws: a failure goes into the state. */
export function createSourceChecker(
  client: FeedClient,
  { team, topics }: Catalogue,
  now: Date,
): SourceChecker {
  const namesTeam = createTeamMatcher(team);
  const sharedRules = digest(JSON.stringify([team, topics]));

  const check: SourceChecker = async (source, before) => {
    const rules = `${source.scope} ${sharedRules}`;
    const last = before.lastRead?.rules === rules ? before.lastRead : undefined;
    const { body, validators, movedTo } = await client.download(source.feedUrl, last?.validators);
    const state = withHealth(before, { lastSuccessAt: now.toISOString(), failure: null, movedTo });
    if (!body) return { state };

    const bodyDigest = digest(body.bytes);
    if (bodyDigest === last?.bodyDigest) {
      return { state: { ...state, lastRead: { ...last, validators } } };
    }

    const listed = parseFeed(body).items;
    const kept = source.scope === 'league' ? listed.filter(namesTeam) : listed;
    const itemDigests = kept.map(digestOf);
    const familiar = new Set(last?.itemDigests);
    const items = kept.filter((_, index) => !familiar.has(itemDigests[index] ?? ''));
    const lastReadAt = before.health.lastSuccessAt;
    return {
      state: { ...state, lastRead: { rules, validators, bodyDigest, itemDigests } },
      delivery: items.length > 0 ? { source, items, listed, lastReadAt } : undefined,
    };
  };

  return (source, state) =>
    check(source, state).catch((error: unknown) => {
      const failure = error instanceof FeedError ? error : new FeedError(String(error));
      return { state: afterFailure(state, failure, now) };
    });
}

/** Leaves out what some feeds change on every request: the date, the GUID and a picture's query. */
function digestOf({ canonicalUrl, title, summary, imageUrl }: FeedItem): string {
  const parts = [canonicalUrl, title, summary, imageUrl?.split('?')[0]];
  return digest(parts.join('\n'), ITEM_DIGEST_LENGTH);
}
