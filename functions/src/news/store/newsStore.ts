import { isDeepStrictEqual } from 'node:util';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { CATALOGUE_PATH, CatalogueSchema, type Catalogue } from '@domain/news/catalogue';
import {
  NEWS_STATUS_PATH,
  TOP_STORIES_PATH,
  type NewsStatus,
  type TopStories,
} from '@domain/news/status';
import { pack, unpack } from '../../shared/packed';
import { EMPTY_ARCHIVE, type Archive, type ClusterOutline } from '../archive';
import type { Ingested } from '../ingest';
import { isWorthReporting, type SourceState } from '../sourceState';
import { clusterCommits } from './clusterWrites';
import { Fence } from './fence';
import { MAX_PACKED_BYTES } from './limits';
import { RECENT_PATH, recentSince, storedArchive } from './storedArchive';

const SOURCE_STATES_PATH = 'newsState/sources';

/** What a poll starts from, and leaves for the next. */
interface PollState {
  sources: Map<string, SourceState>;
  news: NewsStatus;
  top: TopStories;
}

/** Everything that there is to write. */
export interface Plan {
  state: PollState;
  /** Undefined when no feed had anything new. */
  ingested: Ingested | undefined;
}

/**
 * One poll's view of Firestore. An ordinary poll is one commit. A larger one records last that the
 * feeds were read, so if it dies it leaves its items to the next, which finds those already stored.
 */
export class NewsStore {
  private constructor(
    private readonly db: Firestore,
    private readonly now: Date,
    readonly catalogue: Catalogue,
    public state: PollState,
    private readonly fence: Fence,
  ) {}

  /** Null until a team is loaded. */
  static async open(db: Firestore, now: Date): Promise<NewsStore | null> {
    const paths = [CATALOGUE_PATH, SOURCE_STATES_PATH, NEWS_STATUS_PATH, TOP_STORIES_PATH];
    const [catalogue, sources, news, top] = await db.getAll(...paths.map((path) => db.doc(path)));
    if (!catalogue?.exists || !sources) return null;
    const state = {
      sources: new Map(unpack<[string, SourceState][]>(sources)),
      news: { latest: news?.get('latest') ?? [] },
      top: { storylines: top?.get('storylines') ?? [] },
    };
    const team = v.parse(CatalogueSchema, catalogue.data());
    return new NewsStore(db, now, team, state, await Fence.raise(sources));
  }

  /** A team's first import, the largest poll of all, is spared every look-up. */
  async archive(): Promise<Archive> {
    const isEmpty =
      this.fence.isUnwritten && (await this.db.collection('clusters').limit(1).get()).empty;
    return isEmpty ? EMPTY_ARCHIVE : storedArchive(this.db, this.now);
  }

  async recentBreakingIds(): Promise<string[]> {
    const { docs } = await this.db
      .collection('clusters')
      .where('breaking', '==', true)
      .where('startedAt', '>=', recentSince(this.now))
      .select()
      .get();
    return docs.map(({ id }) => id);
  }

  async save(plan: Plan): Promise<Plan> {
    const { state, ingested } = plan;
    const commits = clusterCommits(this.db, ingested?.changes ?? [], this.now);
    const last = this.db.batch();
    commits.pop()?.(last);
    if (commits.length > 0) {
      // Until the last commit, the cache would lack the clusters stored so far.
      await this.fence.commitInParallel(this.db.batch().delete(this.db.doc(RECENT_PATH)), commits);
    }
    if (ingested) this.writeRecent(last, ingested.outlines);
    this.writeChangedStatus(last, state);
    await this.fence.commit(last, pack([...state.sources]));
    this.state = state;
    return plan;
  }

  private writeRecent(batch: WriteBatch, outlines: ClusterOutline[]): void {
    const since = recentSince(this.now);
    const recent = pack(outlines.filter(({ startedAt }) => startedAt >= since));
    if (recent.packed.length <= MAX_PACKED_BYTES) batch.set(this.db.doc(RECENT_PATH), recent);
    else batch.delete(this.db.doc(RECENT_PATH));
  }

  private writeChangedStatus(batch: WriteBatch, { sources, news, top }: PollState): void {
    if (!isDeepStrictEqual(news, this.state.news)) batch.set(this.db.doc(NEWS_STATUS_PATH), news);
    if (!isDeepStrictEqual(top, this.state.top)) batch.set(this.db.doc(TOP_STORIES_PATH), top);
    for (const [id, { health }] of sources) {
      if (isWorthReporting(this.state.sources.get(id)?.health, health)) {
        batch.set(this.db.doc(`sourceHealth/${id}`), health);
      }
    }
  }
}
