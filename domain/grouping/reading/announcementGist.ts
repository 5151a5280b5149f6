import { ANNOUNCEMENT_VERBS, ANNOUNCEMENTS } from '../vocabulary/occasions';
import { wordSet } from '../vocabulary/phrases';
import type { Gist } from './gist';
import { isFactual, statementAt } from './statement';
import { hasRole, hasText, type Term, textsOf } from './terms';

const announcementVerbs = wordSet(ANNOUNCEMENT_VERBS);

/** Returns the team and the subject of a title such as "Herons unveil new uniforms". */
export function parseAnnouncementGist(terms: readonly Term[]): Gist | undefined {
  const verb = terms.find(
    ({ word, length }) => length === 1 && announcementVerbs.has(word.spelling.folded),
  );
  if (!verb) return undefined;

  const statement = statementAt(terms, verb);
  const clause = [...statement.before, ...statement.after];
  const subject = clause.find(({ text }) => ANNOUNCEMENTS.includes(text));
  const teams = textsOf(clause, 'team');
  if (!subject || teams.length !== 1 || !isFactual(statement)) return undefined;

  const isFuture = hasText(statement.before, 'to', 'will');
  if (isFuture || hasRole(statement.before, 'person')) return undefined;
  return { fact: `${subject.text} ${teams[0]}`, hints: [], echo: false, daily: true };
}
