import { newestFirst } from '../news/cluster';
import { HOUR } from '../time';
import { cuesIn, cuesLeftBy } from './cues';
import { hasText } from './reading/terms';
import type { Reading } from './reading/titles';
import { type Subject, type Subjects, subjectsOf } from './subjects';
import type { HeadlineCluster, StorylineOf } from './types';

/** A storyline ends when nothing has joined it for this long. */
export const STORYLINE_WINDOW = 48 * HOUR;
/** How long after a report "the trade" or "the win" still means that one. */
const CUE_WINDOW = 20 * HOUR;

interface OpenStoryline<C> extends Omit<StorylineOf<C>, 'id'> {
  lastAt: number;
  /** Whether something happened to its subject, who is otherwise only being written about. */
  hasNews: boolean;
}

class OpenStorylines<C extends HeadlineCluster> {
  readonly all: OpenStoryline<C>[] = [];
  private readonly bySubject = new Map<string, OpenStoryline<C>>();
  private readonly byCue = new Map<string, { storyline: OpenStoryline<C>; until: number }>();
  /** When the cluster being placed started. */
  private now = 0;

  constructor(private readonly ourTeam: string | undefined) {}

  place(cluster: C, reading: Reading): void {
    this.now = Date.parse(cluster.startedAt);
    const subjects = subjectsOf(reading, this.ourTeam);
    const { game, isOpponentsInjury } = subjects;
    // To our fans, the opponent's injuries are news of the game.
    const reported = isOpponentsInjury && game && this.live(game) ? game : subjects.reported;
    const storyline = reported
      ? this.forReport(reported, subjects, reading)
      : this.forOther(subjects, reading);
    storyline.clusters.push(cluster);
    storyline.lastAt = this.now;
  }

  private forReport(subject: Subject, { people }: Subjects, reading: Reading): OpenStoryline<C> {
    // A man who replaces another, or is part of his trade, belongs to the other's story.
    const isSequel =
      subject.kind === 'person' &&
      !this.live(subject) &&
      hasText(reading.terms, 'replace', 'replacement', 'part');
    const storyline = (isSequel ? this.firstWithNews(people) : undefined) ?? this.about(subject);
    this.bySubject.set(subject.key, storyline);
    storyline.hasNews = true;
    for (const cue of cuesLeftBy(reading, subject, this.ourTeam)) this.leave(cue, storyline);
    return storyline;
  }

  private forOther(
    { discussed, people, game, coversGame }: Subjects,
    reading: Reading,
  ): OpenStoryline<C> {
    const [firstPerson] = people;
    return (
      this.firstWithNews(people) ??
      (game && coversGame ? this.about(game) : undefined) ??
      (discussed && this.about(discussed)) ??
      (game && this.live(game)) ??
      this.cuedBy(reading) ??
      (firstPerson && this.about(firstPerson)) ??
      this.open('story', '')
    );
  }

  private live({ key, earlierKey = key, name }: Subject): OpenStoryline<C> | undefined {
    const storyline = this.bySubject.get(key) ?? this.bySubject.get(earlierKey);
    if (!storyline || this.now - storyline.lastAt > STORYLINE_WINDOW) return undefined;
    // News often breaks under a surname alone.
    if (name.endsWith(storyline.subject)) storyline.subject = name;
    return storyline;
  }

  private firstWithNews(people: Subject[]): OpenStoryline<C> | undefined {
    return people.map((person) => this.live(person)).find((storyline) => storyline?.hasNews);
  }

  private leave(cue: string, storyline: OpenStoryline<C>): void {
    // We play one game at a time, so a passing mention of another does not take over "the win".
    const holder = this.holderOf(cue);
    if (holder?.kind === 'game' && holder.clusters.length > storyline.clusters.length) return;
    this.byCue.set(cue, { storyline, until: this.now + CUE_WINDOW });
  }

  private holderOf(cue: string): OpenStoryline<C> | undefined {
    const left = this.byCue.get(cue);
    return left && this.now <= left.until ? left.storyline : undefined;
  }

  private cuedBy(reading: Reading): OpenStoryline<C> | undefined {
    return cuesIn(reading, this.ourTeam)
      .map((cue) => this.holderOf(cue))
      .find(Boolean);
  }

  private about(subject: Subject): OpenStoryline<C> {
    const storyline = this.live(subject) ?? this.open(subject.kind, subject.name);
    this.bySubject.set(subject.key, storyline);
    return storyline;
  }

  private open(kind: OpenStoryline<C>['kind'], subject: string): OpenStoryline<C> {
    const storyline = { kind, subject, clusters: [], lastAt: this.now, hasNews: false };
    this.all.push(storyline);
    return storyline;
  }
}

/**
 * Puts each cluster in one storyline, earliest first, by its clearest title. A storyline takes the
 * id of its first cluster.
 */
export function findStorylines<C extends HeadlineCluster>(
  clusters: readonly C[],
  readings: ReadonlyMap<string, Reading>,
  ourTeam: string | undefined,
): StorylineOf<C>[] {
  const storylines = new OpenStorylines<C>(ourTeam);
  for (const cluster of [...clusters].sort(newestFirst).reverse()) {
    const own = cluster.articles.map(({ id }) => readings.get(id));
    const clearest = own.find((reading) => reading?.gist?.fact) ?? own[0];
    if (clearest) storylines.place(cluster, clearest);
  }
  return storylines.all.map(({ kind, subject, clusters: members }) => ({
    id: members[0]?.id ?? '',
    kind,
    subject,
    clusters: members.reverse(),
  }));
}
