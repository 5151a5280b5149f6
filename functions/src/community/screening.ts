import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import {
  assignIncrementingIds,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { imitatesStaff, STAFF_STEMS, STAFF_WORDS } from '@domain/accounts/displayName';
import { containsSlur, INNOCENT_PHRASES, SLUR_STEMS, SLUR_WORDS } from '@domain/community/language';
import { FLOOD_LIMIT, FLOOD_WINDOW_MS, type HoldReason } from '@domain/community/moderation';
import type { StoredComment } from './queue';

/** Matches `stems` and whole `words`, also when spelled with digits, homoglyphs or repeated letters. */
function createMatcher(stems: string[], words: string[], exceptions: string[] = []): RegExpMatcher {
  const terms = [...stems, ...words.map((word) => `|${word}|`)];
  // The transformers collapse "nn" and "ff" to one letter, so the second must be optional.
  const patterns = terms.map((term) => parseRawPattern(term.replace(/([nf])\1/, '$1[$1]')));
  return new RegExpMatcher({
    ...englishRecommendedTransformers,
    blacklistedTerms: assignIncrementingIds(patterns),
    whitelistedTerms: exceptions,
  });
}

const disguisedSlurs = createMatcher(SLUR_STEMS, SLUR_WORDS, INNOCENT_PHRASES);
const disguisedStaffTerms = createMatcher(STAFF_STEMS, STAFF_WORDS);

// These mean what they say and stand for no letter: a contract can be worth "600k".
const FIGURES_AND_PUNCTUATION = /(?:\b\d+k?\b|!+(?!\w)|[\s_-])+/gi;

export function looksLikeSlur(text: string): boolean {
  const seen = text.replace(/\p{Cf}/gu, '');
  return containsSlur(seen) || disguisedSlurs.hasMatch(seen.replace(FIGURES_AND_PUNCTUATION, ' '));
}

export function isProhibitedName(name: string): boolean {
  return looksLikeSlur(name) || imitatesStaff(name) || disguisedStaffTerms.hasMatch(name);
}

/** Goes by when comments were posted, so the order in which their triggers run doesn't matter. */
async function isFlood(db: Firestore, { authorId, createdAt }: StoredComment): Promise<boolean> {
  const posted = await db
    .collection('comments')
    .where('authorId', '==', authorId)
    .where('createdAt', '>', Timestamp.fromMillis(createdAt.toMillis() - FLOOD_WINDOW_MS))
    .where('createdAt', '<=', createdAt)
    .limit(FLOOD_LIMIT + 1)
    .count()
    .get();
  return posted.data().count > FLOOD_LIMIT;
}

export async function findHoldReason(
  db: Firestore,
  comment: StoredComment,
): Promise<HoldReason | null> {
  if (looksLikeSlur(comment.body) || isProhibitedName(comment.authorName)) return 'language';
  return (await isFlood(db, comment)) ? 'flood' : null;
}
