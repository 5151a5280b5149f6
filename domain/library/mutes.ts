import * as v from 'valibot';
import { wordsOf } from '../text';
import { IsoTimeSchema } from '../time';
import { MUTE_SET_IDS, MUTE_SETS, type MuteSetId } from './muteSets';

export const MAX_MUTED_WORDS = 200;
export const MAX_MUTED_WORD_LENGTH = 50;

/** One muted word or phrase as the fan typed it, one topic's id, or one ready-made set's id. */
export const MuteSchema = v.object({
  kind: v.picklist(['word', 'topic', 'set']),
  value: v.string(),
  createdAt: IsoTimeSchema,
});
export type Mute = v.InferOutput<typeof MuteSchema>;
export type MuteTarget = Pick<Mute, 'kind' | 'value'>;

/** All that a fan has muted. */
export const MutesSchema = v.object({
  /** Folded, with single spaces between the words of a phrase. */
  words: v.array(v.string()),
  topicIds: v.array(v.string()),
  sets: v.array(v.picklist(MUTE_SET_IDS)),
});
export type Mutes = v.InferOutput<typeof MutesSchema>;

export const NO_MUTES: Mutes = { words: [], topicIds: [], sets: [] };

export type MutedWordFault = 'empty' | 'tooLong' | 'duplicate' | 'tooMany';

function phraseOf(text: string): string {
  return wordsOf(text).join(' ');
}

/** "Mock Draft" and "mock-draft" are one mute, on whichever device each was typed. */
export function muteId({ kind, value }: MuteTarget): string {
  return `${kind}:${kind === 'word' ? phraseOf(value) : value}`;
}

export function gatherMutes(mutes: readonly MuteTarget[]): Mutes {
  const valuesOf = (kind: Mute['kind']): string[] =>
    mutes.filter((mute) => mute.kind === kind).map(({ value }) => value);
  return {
    words: valuesOf('word').map(phraseOf),
    topicIds: valuesOf('topic'),
    sets: MUTE_SET_IDS.filter((id) => valuesOf('set').includes(id)),
  };
}

export function mutedWordFault(text: string, { words }: Mutes): MutedWordFault | null {
  if (text.trim().length > MAX_MUTED_WORD_LENGTH) return 'tooLong';
  const phrase = phraseOf(text);
  if (!phrase) return 'empty';
  if (words.includes(phrase)) return 'duplicate';
  return words.length >= MAX_MUTED_WORDS ? 'tooMany' : null;
}

// Plurals match one way only: muting "Daniels" must not hide Daniel Jones, as a stem would.
function mentions(spacedTitle: string, phrase: string): boolean {
  if (!spacedTitle.includes(phrase.slice(0, -1))) return false;
  const plural = /(s|x|z|ch|sh)$/.test(phrase)
    ? `${phrase}es`
    : `${phrase.replace(/([^aeiou])y$/, '$1ie')}s`;
  return spacedTitle.includes(` ${phrase} `) || spacedTitle.includes(` ${plural} `);
}

function matchesSet(spacedTitle: string, setId: MuteSetId): boolean {
  const { phrases, except } = MUTE_SETS[setId];
  const rest = except.reduce((title, saying) => title.replaceAll(` ${saying} `, '  '), spacedTitle);
  return phrases.some((phrase) => mentions(rest, phrase));
}

/** Words match whole words of the headline, whatever their case, accents or punctuation. */
export function isMuted(
  story: { title: string; topicIds: readonly string[] },
  { words, topicIds, sets }: Mutes,
): boolean {
  if (story.topicIds.some((id) => topicIds.includes(id))) return true;
  if (words.length === 0 && sets.length === 0) return false;
  const spacedTitle = ` ${phraseOf(story.title)} `;
  return (
    words.some((phrase) => mentions(spacedTitle, phrase)) ||
    sets.some((setId) => matchesSet(spacedTitle, setId))
  );
}
