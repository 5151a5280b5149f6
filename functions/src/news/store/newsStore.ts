import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Timestamp, WriteBatch } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { CATALOGUE_PATH, CatalogueSchema, type Catalogue } from '@domain/news/catalogue';
import {
  NEWS_STATUS_PATH,
  TOP_STORIES_PATH,
  type NewsStatus,
  type TopStories,
} from '@domain/news/status';
import { EMPTY_ARCHIVE, type Archive, type ClusterOutline } from '../archive';
import type { Ingested } from '../ingest';
import { isWorthReporting, type SourceState } from '../sourceState';
import { clusterWrites, MAX_COMMIT_WEIGHT } from './clusterWrites';
import { pack, unpack } from './packing';
import { RECENT_PATH, recentSince, storedArchive } from './storedArchive';

const SOURCE_STATES_PATH = 'newsState/sources';
const MAX_PACKED_BYTES = 1_000_000;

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
 * One poll's view of Firestore.
 *
 * Every commit also rewrites the sources' document, on condition that nobody else has since this
 * poll read it, so of two polls that overlap only one can write. That the feeds were read is
 * recorded last, so a poll that dies leaves its items to the next, which finds those already stored.
 */
export class NewsStore {
  private constructor(
    private readonly db: Firestore,
    private readonly now: Date,
    readonly catalogue: Catalogue,
    public state: PollState,
    private version: Timestamp | undefined,
  ) {}

  /** Null until a team is loaded. */
  static async open(db: Firestore, now: Date): Promise<NewsStore | null> {
    const paths = [CATALOGUE_PATH, SOURCE_STATES_PATH, NEWS_STATUS_PATH, TOP_STORIES_PATH];
    const [catalogue, sources, news, top] = await db.getAll(...paths.map((path) => db.doc(path)));
    if (!catalogue?.exists) return null;
    const state = {
      sources: new Map(unpack<[string, SourceState][]>(sources)),
      news: { latest: news?.get('latest') ?? [] },
      top: { storylines: top?.get('storylines') ?? [] },
    };
    const team = v.parse(CatalogueSchema, catalogue.data());
    return new NewsStore(db, now, team, state, sources?.updateTime);
  }

  /** A team's first import, the largest poll of all, is spared every look-up. */
  async archive(): Promise<Archive> {
    const isEmpty = !this.version && (await this.db.collection('clusters').limit(1).get()).empty;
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
    const groups = ingested?.changes.flatMap((change) => clusterWrites(this.db, change, this.now));
    let batch = this.db.batch();
    let weight = 0;
    for (const group of groups ?? []) {
      if (weight + group.weight > MAX_COMMIT_WEIGHT) {
        // Until the last commit, the cache would lack the clusters stored so far.
        await this.commit(batch.delete(this.db.doc(RECENT_PATH)));
        batch = this.db.batch();
        weight = 0;
      }
      group.addTo(batch);
      weight += group.weight;
    }
    if (ingested) this.writeRecent(batch, ingested.outlines);
    this.writeChangedStatus(batch, state);
    await this.commit(batch, pack([...state.sources]));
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

  private async commit(batch: WriteBatch, fields: object = {}): Promise<void> {
    const ref = this.db.doc(SOURCE_STATES_PATH);
    // Firestore keeps a document's update time when a write changes nothing.
    const data = { ...fields, commitId: randomUUID() };
    if (this.version) batch.update(ref, data, { lastUpdateTime: this.version });
    else batch.create(ref, data);
    this.version = (await batch.commit()).at(-1)?.writeTime;
  }
}
