import { compareText } from '../text';
import { HOUR } from '../time';
import { hasGistConflict, hasPositionConflict, hasTitleConflict } from './contradiction';
import { hasExtraWords } from './reading/statement';
import { hasRole } from './reading/terms';
import type { Reading } from './reading/titles';
import { type RankedSet, SimilarityIndex } from './similarity';
import type { HeadlineCluster } from './types';

export const CLUSTER_WINDOW = 48 * HOUR;
/** The window for a fact that can recur each day, such as an injury report. */
const DAILY_WINDOW = 12 * HOUR;
/** The window for a title that says less or more than the fact. */
const RECENT_WINDOW = 2 * HOUR;

/** These two bound the work for one title, however many share its fact. */
const MAX_FIRST_MEMBERS = 6;
const MAX_TRIES_PER_KEY = 8;

interface OpenCluster {
  id: string;
  startedAt: number;
  /** Its earliest titles. A new member must not conflict with any of them. */
  firstMembers: Reading[];
  /** The first of its titles to state a fact. */
  report: Reading | undefined;
  /** The publication time of its latest plain report. */
  reportedAt: number;
  keys: string[];
}

function createCluster(id: string, startedAt: number): OpenCluster {
  return { id, startedAt, firstMembers: [], report: undefined, reportedAt: startedAt, keys: [] };
}

function latestFirst(a: OpenCluster, b: OpenCluster): number {
  return b.startedAt - a.startedAt || compareText(a.id, b.id);
}

function isWithin(window: number, cluster: OpenCluster, { time }: Reading): boolean {
  return Math.abs(time - cluster.startedAt) <= window;
}

function isWithinFactWindow(cluster: OpenCluster, reading: Reading): boolean {
  const { gist, terms, time } = reading;
  // A title that says more than the fact is a follow-up once the reports have stopped.
  const hasExtraContent =
    gist?.echo || (gist?.move && (hasExtraWords(terms) || hasRole(terms, 'commentary')));
  if (hasExtraContent && Math.abs(time - cluster.reportedAt) > RECENT_WINDOW) return false;
  // A trade with no second report within DAILY_WINDOW is assumed to be a misparsed rumour.
  const isUnconfirmed = cluster.firstMembers.length === 1 && cluster.report?.gist?.move === 'trade';
  return isWithin(isUnconfirmed || gist?.daily ? DAILY_WINDOW : CLUSTER_WINDOW, cluster, reading);
}

function matchesGist({ firstMembers: [lead], report }: OpenCluster, reading: Reading): boolean {
  return ![lead, report].some((member) => member && hasGistConflict(member, reading));
}

/** When either side names no person, only the position identifies the player of a move. */
function matchesPosition({ firstMembers, report }: OpenCluster, reading: Reading): boolean {
  if (!reading.gist?.move || (reading.gist.person && (report ?? firstMembers[0])?.gist?.person))
    return true;
  return !hasPositionConflict(reading, firstMembers);
}

class OpenClusters {
  private readonly byWords: SimilarityIndex<OpenCluster>;
  private readonly byKey = new Map<string, OpenCluster[]>();

  constructor(readings: readonly Reading[]) {
    this.byWords = new SimilarityIndex(readings.map(({ words }) => words));
  }

  restore(cluster: OpenCluster, reading: Reading): void {
    this.addMember(cluster, reading, this.byWords.rank(reading.words));
  }

  /** Adds `reading` to the first matching cluster, or to a new one. */
  assignReading(reading: Reading): OpenCluster {
    const words = this.byWords.rank(reading.words);
    const cluster =
      this.findByFact(reading) ??
      this.findBySimilarity(reading, words) ??
      this.findByHint(reading) ??
      createCluster(reading.headline.id, reading.time);
    this.addMember(cluster, reading, words);
    return cluster;
  }

  private addMember(cluster: OpenCluster, reading: Reading, words: RankedSet): void {
    const { gist } = reading;
    // Only the lead's words count, so that titles cannot drift away from it one by one.
    if (cluster.firstMembers.length === 0) this.byWords.add(words, cluster);
    if (cluster.firstMembers.length < MAX_FIRST_MEMBERS) cluster.firstMembers.push(reading);
    // Only a cluster whose lead is a plain report is indexed by fact and hint.
    if (!gist || gist.echo || cluster.firstMembers[0]?.gist?.echo !== false) return;
    cluster.reportedAt = Math.max(cluster.reportedAt, reading.time);
    if (gist.fact) {
      cluster.report ??= reading;
      this.file(cluster, gist.fact);
    }
    for (const hint of gist.hints) this.file(cluster, hint);
  }

  private findByFact(reading: Reading): OpenCluster | undefined {
    const fact = reading.gist?.fact;
    if (!fact) return undefined;
    return this.filedUnder(fact).find(
      (cluster) => isWithinFactWindow(cluster, reading) && matchesGist(cluster, reading),
    );
  }

  private findBySimilarity(reading: Reading, words: RankedSet): OpenCluster | undefined {
    return [...this.byWords.findSimilar(words)]
      .filter(([cluster]) => isWithin(CLUSTER_WINDOW, cluster, reading))
      .sort((a, b) => b[1] - a[1] || latestFirst(a[0], b[0]))
      .find(
        ([{ firstMembers }]) => !firstMembers.some((member) => hasTitleConflict(member, reading)),
      )?.[0];
  }

  private findByHint(reading: Reading): OpenCluster | undefined {
    for (const hint of reading.gist?.hints ?? []) {
      const found = this.filedUnder(hint).find(
        (cluster) =>
          isWithin(RECENT_WINDOW, cluster, reading) &&
          matchesGist(cluster, reading) &&
          matchesPosition(cluster, reading),
      );
      if (found) return found;
    }
    return undefined;
  }

  private file(cluster: OpenCluster, key: string): void {
    if (cluster.keys.includes(key)) return;
    cluster.keys.push(key);
    const filed = this.byKey.get(key);
    if (filed) filed.push(cluster);
    else this.byKey.set(key, [cluster]);
  }

  private filedUnder(key: string): OpenCluster[] {
    return this.byKey.get(key)?.slice(-MAX_TRIES_PER_KEY).sort(latestFirst) ?? [];
  }
}

/** Gives a cluster id to each reading that no stored cluster holds. Readings come earliest first. */
export function assignClusters(
  readings: readonly Reading[],
  stored: readonly HeadlineCluster[],
): Map<string, string> {
  const homes = new Map<string, OpenCluster>();
  for (const { id, startedAt, articles } of stored) {
    const cluster = createCluster(id, Date.parse(startedAt));
    for (const article of articles) homes.set(article.id, cluster);
  }

  const clusters = new OpenClusters(readings);
  for (const reading of readings) {
    const home = homes.get(reading.headline.id);
    if (home) clusters.restore(home, reading);
  }

  const assigned = new Map<string, string>();
  for (const reading of readings) {
    const { id } = reading.headline;
    if (!homes.has(id)) assigned.set(id, clusters.assignReading(reading).id);
  }
  return assigned;
}
