import { compareText } from '../text';
import { HOUR } from '../time';
import { gistsContradict, titlesContradict } from './contradiction';
import type { Reading } from './reading/titles';
import { SimilarityIndex } from './similarity';
import type { HeadlineCluster } from './types';

export const CLUSTER_WINDOW = 48 * HOUR;
/** Yesterday's injury report is not today's, and a day-old echo has become a story of its own. */
const DAILY_WINDOW = 12 * HOUR;
/** A vague title is taken for a piece of news only while that is fresh. */

const HINT_WINDOW = 2 * HOUR;

/** These two bound the work for one title, however many share its fact. */
const MAX_WITNESSES = 6;
const MAX_TRIES_PER_KEY = 20;

interface OpenCluster {
  id: string;
  startedAt: number;
  /** Its earliest titles, none of which a newcomer may contradict. */
  witnesses: Reading[];
  /** The first of its titles to state a fact. */
  report?: Reading;
  keys: string[];
}

function latestFirst(a: OpenCluster, b: OpenCluster): number {
  return b.startedAt - a.startedAt || compareText(a.id, b.id);
}

function isWithin(window: number, cluster: OpenCluster, { time }: Reading): boolean {
  return Math.abs(time - cluster.startedAt) <= window;
}

function factWindow({ witnesses, report }: OpenCluster, { gist }: Reading): number {
  // A trade that nobody else has reported in half a day was a misread rumour.
  const isUnconfirmed = witnesses.length === 1 && report?.gist?.move === 'trade';
  return isUnconfirmed || gist?.echo || gist?.daily ? DAILY_WINDOW : CLUSTER_WINDOW;
}

function admits({ witnesses: [lead], report }: OpenCluster, reading: Reading): boolean {
  return ![lead, report].some((witness) => witness && gistsContradict(witness, reading));
}

class OpenClusters {
  private readonly byWords: SimilarityIndex<OpenCluster>;
  private readonly byKey = new Map<string, OpenCluster[]>();

  constructor(readings: readonly Reading[]) {
    this.byWords = new SimilarityIndex(readings.map(({ words }) => words));
  }

  add(cluster: OpenCluster, reading: Reading): void {
    const { gist, words } = reading;
    if (cluster.witnesses.length === 0) this.byWords.add(words, cluster);
    if (cluster.witnesses.length < MAX_WITNESSES) cluster.witnesses.push(reading);
    // News must not be buried under a title that did not report it.
    if (!gist || gist.echo || cluster.witnesses[0]?.gist?.echo !== false) return;
    if (gist.fact && !cluster.report) {
      cluster.report = reading;
      this.file(cluster, gist.fact);
    }
    for (const hint of gist.hints) this.file(cluster, hint);
  }

  find(reading: Reading): OpenCluster | undefined {
    return (
      this.withSameFact(reading) ?? this.withSimilarWords(reading) ?? this.withSameHint(reading)
    );
  }

  private withSameFact(reading: Reading): OpenCluster | undefined {
    const fact = reading.gist?.fact;
    if (!fact) return undefined;
    return this.filedUnder(fact).find(
      (cluster) =>
        isWithin(factWindow(cluster, reading), cluster, reading) && admits(cluster, reading),
    );
  }

  private withSimilarWords(reading: Reading): OpenCluster | undefined {
    return [...this.byWords.similarTo(reading.words)]
      .filter(([cluster]) => isWithin(CLUSTER_WINDOW, cluster, reading))
      .sort((a, b) => b[1] - a[1] || latestFirst(a[0], b[0]))
      .slice(0, MAX_TRIES_PER_KEY)
      .find(
        ([{ witnesses }]) => !witnesses.some((witness) => titlesContradict(witness, reading)),
      )?.[0];
  }

  private withSameHint(reading: Reading): OpenCluster | undefined {
    const { hints = [] } = reading.gist ?? {};
    return hints
      .flatMap((hint) => this.filedUnder(hint))
      .find((cluster) => isWithin(HINT_WINDOW, cluster, reading) && admits(cluster, reading));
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
    const cluster = { id, startedAt: Date.parse(startedAt), witnesses: [], keys: [] };
    for (const article of articles) homes.set(article.id, cluster);
  }

  const clusters = new OpenClusters(readings);
  for (const reading of readings) {
    const home = homes.get(reading.headline.id);
    if (home) clusters.add(home, reading);
  }

  const assigned = new Map<string, string>();
  for (const reading of readings) {
    const { id } = reading.headline;
    if (homes.has(id)) continue;
    const cluster = clusters.find(reading) ?? {
      id,
      startedAt: reading.time,
      witnesses: [],
      keys: [],
    };
    clusters.add(cluster, reading);
    assigned.set(id, cluster.id);
  }
  return assigned;
}
