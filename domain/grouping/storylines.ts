import { newestFirst } from '../news/cluster';
import { HOUR } from '../time';
import { getLookupCues, getReportCues } from './cues';
import { hasText } from './reading/terms';
import type { Reading } from './reading/titles';
import { findSubjects, type Subject, type Subjects } from './subjects';
import type { HeadlineCluster, StorylineOf } from './types';
import { ROUTINE_MOVES } from './vocabulary/moves';
import { VACANCY_TERMS } from './vocabulary/occasions';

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

  addCluster(cluster: C, reading: Reading): void {
    this.now = Date.parse(cluster.startedAt);
    const subjects = findSubjects(reading, this.ourTeam);
    const storyline = subjects.reported
      ? this.selectForReport(subjects.reported, subjects, reading)
      : this.selectForCommentary(subjects, reading);
    storyline.clusters.push(cluster);
    storyline.lastAt = this.now;
  }

  private selectForReport(
    subject: Subject,
    { people, occasion }: Subjects,
    reading: Reading,
  ): OpenStoryline<C> {
    const { terms, gist } = reading;
    // A replacement, or a player who is part of another's trade, joins the other's storyline.
    const isSequel = subject.kind === 'person' && hasText(terms, 'replace', 'replacement', 'part');
    // A dismissal, the interviews and the hire share one storyline.
    const vacancy = VACANCY_TERMS.includes(gist?.move ?? '') ? occasion : undefined;
    const storyline =
      this.findActive(subject) ??
      (isSequel ? this.findFirstWithNews(people) : undefined) ??
      (vacancy && this.findActive(vacancy)) ??
      this.createStoryline(subject.kind, subject.name);

    storyline.hasNews ||= !!gist?.fact && !gist.echo && !ROUTINE_MOVES.includes(gist.move ?? '');
    this.bySubject.set(subject.key, storyline);
    if (vacancy) this.bySubject.set(vacancy.key, storyline);
    for (const cue of getReportCues(reading, this.ourTeam))
      this.byCue.set(cue, { storyline, until: this.now + CUE_WINDOW });
    return storyline;
  }

  private selectForCommentary(
    { updated, discussed, people, game, coversGame, occasion }: Subjects,
    reading: Reading,
  ): OpenStoryline<C> {
    const subject = updated ?? (coversGame ? game : undefined) ?? occasion ?? discussed;
    const [firstPerson] = people;
    return (
      this.findFirstWithNews(people) ??
      (subject && this.findOrCreate(subject)) ??
      (game && this.findActive(game)) ??
      getLookupCues(reading, this.ourTeam)
        .map((cue) => this.findByCue(cue))
        .find(Boolean) ??
      (firstPerson && this.findOrCreate(firstPerson)) ??
      this.createStoryline('story', '')
    );
  }

  private findActive({ key, earlierKey = key, name }: Subject): OpenStoryline<C> | undefined {
    const storyline = this.bySubject.get(key) ?? this.bySubject.get(earlierKey);
    if (!storyline || this.now - storyline.lastAt > STORYLINE_WINDOW) return undefined;
    // The first report often has only the surname.
    if (storyline.kind === 'person' && name.endsWith(storyline.subject)) storyline.subject = name;
    return storyline;
  }

  private findFirstWithNews(people: Subject[]): OpenStoryline<C> | undefined {
    return people.map((person) => this.findActive(person)).find((storyline) => storyline?.hasNews);
  }

  private findByCue(cue: string): OpenStoryline<C> | undefined {
    const entry = this.byCue.get(cue);
    return entry && this.now <= entry.until ? entry.storyline : undefined;
  }

  private findOrCreate(subject: Subject): OpenStoryline<C> {
    const storyline = this.findActive(subject) ?? this.createStoryline(subject.kind, subject.name);
    this.bySubject.set(subject.key, storyline);
    return storyline;
  }

  private createStoryline(kind: OpenStoryline<C>['kind'], subject: string): OpenStoryline<C> {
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
    if (clearest) storylines.addCluster(cluster, clearest);
  }
  return storylines.all.map(({ kind, subject, clusters: members }) => ({
    id: members[0]?.id ?? '',
    kind,
    subject,
    clusters: members.reverse(),
  }));
}
