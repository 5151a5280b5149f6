import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import {
  assignIncrementingIds,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { containsSlur, INNOCENT_PHRASES, SLUR_STEMS, SLUR_WORDS } from '@domain/community/language';
import { FLOOD_LIMIT, FLOOD_WINDOW_MS, type HoldReason } from '@domain/community/moderation';
import type { StoredComment } from './queue';

// The composer's list, seen through digits, look-alike letters and stretched spellings. The
// matcher shortens a run of n to one, so the second is optional.
const disguisedSlurs = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms: assignIncrementingIds(
    [...SLUR_STEMS, ...SLUR_WORDS.map((word) => `|${word}|`)].map((term) =>
      parseRawPattern(term.replace('nn', 'n[n]')),
    ),
  ),
  whitelistedTerms: INNOCENT_PHRASES,
});

// These mean what they say and stand for no letter: a contract can be worth "600k".
const FIGURES_AND_PUNCTUATION = /(?:\b\d+k?\b|!+(?!\w)|[\s_-])+/gi;

export function looksLikeSlur(text: string): boolean {
  const seen = text.replace(/\p{Cf}/gu, '');
  return containsSlur(seen) || disguisedSlurs.hasMatch(seen.replace(FIGURES_AND_PUNCTUATION, ' '));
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

export async function reasonToHold(
  db: Firestore,
  comment: StoredComment,
): Promise<HoldReason | null> {
  if (looksLikeSlur(comment.body) || looksLikeSlur(comment.authorName)) return 'language';
  return (await isFlood(db, comment)) ? 'flood' : null;
}
