import { wordsOf } from '../text';
import type { Topic } from './catalogue';

const SUFFIX = /,? (jr|sr|ii|iii|iv|v)\.?(?=,|$)/i;
const NICKNAME = / ?["“(]([^"”)]+)["”)]/;

interface PlayerName {
  /** As it is shown: "Renzo Quillfeather Jr." */
  full: string;
  /** "Renzo Quillfeather" */
  plain: string;
  surname: string;
  nickname?: string;
}

/**
 * The topics once a roster's players replace the old ones. A player who was there keeps the id that
 * fans follow, and the aliases as the operator left them.
 */
export function withRoster(topics: readonly Topic[], names: readonly string[]): Topic[] {
  const players = [...new Map(names.map(readName).map((n) => [slugOf(n.full), n])).values()];
  const subjects = topics.filter(({ kind }) => kind === 'subject');
  const isUnique = uniqueAmong([
    ...players.map((player) => [player.full, ...shortFormsOf(player)]),
    ...subjects.map(({ name, aliases }) => [name, ...aliases]),
  ]);
  const known = indexPlayers(
    topics.filter(({ kind }) => kind === 'player'),
    players,
  );

  const playerTopics = players.map((player): Topic => {
    const forms = [player.full, ...shortFormsOf(player).filter(isUnique)];
    const wholeNames = forms.filter((form) => form !== player.surname);
    const old = wholeNames.map((form) => known.get(slugOf(form))).find(Boolean);
    if (old?.name === player.full) return old;
    const bySlug = new Map([...(old?.aliases ?? []), ...forms].map((form) => [slugOf(form), form]));
    bySlug.delete(slugOf(player.full));
    const id = old?.id ?? slugOf(player.full).replace(/[^a-z0-9-]/g, '');
    return { id, name: player.full, kind: 'player', aliases: [...bySlug.values()] };
  });
  return [...subjects, ...playerTopics];
}

/**
 * A plain surname is never one: no roster shows that "Brown" is a colour, or that a brother plays
 * elsewhere, and a wrong alias sends fans alerts about someone else.
 */
function shortFormsOf({ plain, surname, nickname }: PlayerName): string[] {
  const forms = [plain];
  if (nickname) forms.push(`${nickname} ${surname}`);
  if (/\p{Pd}/u.test(surname)) forms.push(surname);
  return forms;
}

function readName(written: string): PlayerName {
  const cased = /\p{Ll}/u.test(written) && /\p{Lu}/u.test(written) ? written : capitalise(written);
  const suffix = SUFFIX.exec(cased)?.[1] ?? '';
  // "Okonde, Tavish" is Tavish Okonde.
  const plain = cased.replace(NICKNAME, '').replace(SUFFIX, '').split(/ ?, ?/).reverse().join(' ');
  const shownSuffix = /r/i.test(suffix) ? `${capitalise(suffix)}.` : suffix.toUpperCase();
  return {
    full: `${plain} ${shownSuffix}`.trim(),
    plain,
    surname: plain.slice(plain.indexOf(' ') + 1),
    nickname: NICKNAME.exec(cased)?.[1],
  };
}

function capitalise(name: string): string {
  return name.toLowerCase().replace(/(?<=^|\P{L}|\bmc)\p{L}/gu, (first) => first.toUpperCase());
}

function slugOf(name: string): string {
  return wordsOf(name).join('-');
}

/** Tells whether just one of the bearers goes by a name. */
function uniqueAmong(bearers: string[][]): (name: string) => boolean {
  const counts = new Map<string, number>();
  for (const slug of bearers.flatMap((names) => [...new Set(names.map(slugOf))])) {
    counts.set(slug, (counts.get(slug) ?? 0) + 1);
  }
  return (name) => counts.get(slugOf(name)) === 1;
}

/** A topic is found by its name, or by an alias if the roster no longer spells the name that way. */
function indexPlayers(topics: Topic[], roster: PlayerName[]): Map<string, Topic> {
  const listed = new Set(roster.map(({ full }) => slugOf(full)));
  const unlisted = topics.filter(({ name }) => !listed.has(slugOf(name)));
  return new Map([
    ...unlisted.flatMap((topic) => topic.aliases.map((alias) => [slugOf(alias), topic] as const)),
    ...topics.map((topic) => [slugOf(topic.name), topic] as const),
  ]);
}
