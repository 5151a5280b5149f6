import { newestFirst } from '../news/cluster';
import { HOUR } from '../time';
import type { Reading } from './reading/titles';
import { type Subject, subjectsOf } from './subjects';
import type { HeadlineCluster, StorylineOf } from './types';
import { WordTrails } from './wordTrails';

/** A storyline ends when nothing has joined it for this long. */
const STORYLINE_WINDOW = 48 * HOUR;

interface OpenStoryline<C> extends StorylineOf<C> {
  lastAt: number;
  /** Whether something happened to its subject, who is otherwise only being written about. */
  hasNews: boolean;
}

class OpenStorylines<C extends HeadlineCluster> {
  readonly all: OpenStoryline<C>[] = [];
  private readonly bySubject = new Map<string, OpenStoryline<C>>();
  private readonly trails = new WordTrails<OpenStoryline<C>>();

  place(cluster: C, reading: Reading): void {
    const time = Date.parse(cluster.startedAt);
    const { main, named } = subjectsOf(reading);
    const firstPerson = named.find(({ kind }) => kind === 'person');
    const storyline =
      (main && this.about(main, cluster, time)) ??
      this.biggestWithNews(named, time) ??
      this.trails.follow(reading) ??
      (firstPerson && this.about(firstPerson, cluster, time)) ??
      this.open(cluster, 'story', '');

    storyline.clusters.push(cluster);
    storyline.lastAt = time;
    storyline.hasNews ||= main !== undefined;
    this.trails.record(reading, storyline.hasNews ? storyline : undefined);
  }

  private live({ key }: Subject, time: number): OpenStoryline<C> | undefined {
    const storyline = this.bySubject.get(key);
    return storyline && time - storyline.lastAt <= STORYLINE_WINDOW ? storyline : undefined;
  }

  private biggestWithNews(named: Subject[], time: number): OpenStoryline<C> | undefined {
    return named
      .flatMap((subject) => this.live(subject, time) ?? [])
      .filter(({ hasNews }) => hasNews)
      .sort((a, b) => b.clusters.length - a.clusters.length)[0];
  }

  private about(subject: Subject, cluster: C, time: number): OpenStoryline<C> {
    const storyline = this.live(subject, time) ?? this.open(cluster, subject.kind, subject.name);
    this.bySubject.set(subject.key, storyline);
    return storyline;
  }

  private open({ id }: C, kind: OpenStoryline<C>['kind'], subject: string): OpenStoryline<C> {
    const storyline = { id, kind, subject, clusters: [], lastAt: 0, hasNews: false };
    this.all.push(storyline);
    return storyline;
  }
}

/**
 * Puts each cluster in one storyline, earliest first, by the title that speaks for it. A storyline
 * takes the id of its first cluster.
 */
export function findStorylines<C extends HeadlineCluster>(
  clusters: readonly C[],
  readings: ReadonlyMap<string, Reading>,
): StorylineOf<C>[] {
  const storylines = new OpenStorylines<C>();
  for (const cluster of [...clusters].sort(newestFirst).reverse()) {
    const own = cluster.articles.flatMap(({ id }) => readings.get(id) ?? []);
    const clearest = own.find(({ gist }) => gist?.fact) ?? own[0];
    if (clearest) storylines.place(cluster, clearest);
  }
  return storylines.all.map(({ id, kind, subject, clusters: members }) => ({
    id,
    kind,
    subject,
    clusters: members.reverse(),
  }));
}
