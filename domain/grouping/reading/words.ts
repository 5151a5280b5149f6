import { stemmer } from 'stemmer';
import { fold } from '../../text';
import { wordSet } from '../vocabulary/phrases';

interface Spelling {
  /** As the title has it, without a possessive ending. */
  written: string;
  folded: string;
  stem: string;
  capital: boolean;
  numeric: boolean;
  /** Whether Title Case would have given it the capital that it lacks. */
  showsSentenceCase: boolean;
  possessive: boolean;
  endsSentence: boolean;
  endsQuote: boolean;
}

interface Clause {
  question: boolean;
  /** Whether it has lower-case words, so that a capital marks a name. */
  sentenceCase: boolean;
}

/** What parts a word from the one before. */
type Gap = 'space' | 'hyphen' | 'comma' | 'stop';

export interface Word {
  spelling: Spelling;
  gap: Gap;
  clause: Clause;
  quoted: boolean;
}

const WORD = /\d\d?[-–]\d\d?(?![\d\p{L}])|[\p{L}\p{N}][\p{L}\p{M}\p{N}'’.]*/gu;
const SPACED_INITIALS_OR_MILLIONS = /\b([A-Z]\.) (?=[A-Z]\.)|(\d) (m)illion\b/gi;
/** The year is removed, so that the vocabulary needs only one form of this phrase. */
const REST_OF_SEASON = /\b(?:rest|remainder) of (?:the )?(?:20\d\d )?season/gi;
const ABBREVIATIONS = wordSet('vs, jr, sr, st, no, mr, dr, lt, jan, feb, aug, sept, oct, nov, dec');
/** Title Case leaves words up to this long in lower case too. */
const LONGEST_MINOR_WORD = 3;
const LONGER_MINOR_WORDS = wordSet('with, from, into, over, amid');

function spell(raw: string): Spelling {
  const written = raw.replace(/(?:['’][sS])?['’.]*$/, '');
  const folded = fold(written);
  const initials = /^\p{L}(?:\.\p{L})*$/u.test(written);
  return {
    written: initials && raw.includes('.') ? `${written}.` : written,
    folded,
    stem: stemmer(folded),
    capital: /^\p{Lu}/u.test(raw),
    numeric: /^\d/.test(raw),
    showsSentenceCase:
      /^\p{Ll}/u.test(raw) && folded.length > LONGEST_MINOR_WORD && !LONGER_MINOR_WORDS.has(folded),
    possessive: /['’]s$|s['’]$/i.test(raw),
    endsSentence: /\.['’]?$/.test(raw) && !initials && !ABBREVIATIONS.has(folded),
    endsQuote: /['’]\.?$/.test(raw),
  };
}

function gapOf(between: string): Gap {
  if (between === ' ') return 'space';
  if (/^[-‑–/]$/.test(between)) return 'hyphen';
  if (/[-:;?!|–—…]/.test(between)) return 'stop';
  return /[,(&+]/.test(between) ? 'comma' : 'space';
}

/** Splits titles into words and clauses. Each distinct spelling is worked out once. */
export function createWordSplitter(): (title: string) => Word[] {
  const spellings = new Map<string, Spelling>();

  return (title) => {
    const text = title
      .replace(SPACED_INITIALS_OR_MILLIONS, '$1$2$3')
      .replace(REST_OF_SEASON, 'Rest of Season');
    const words: Word[] = [];
    let clause: Clause = { question: false, sentenceCase: false };
    let quoted = false;
    let end = 0;

    for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
      let spelling = spellings.get(match[0]);
      if (!spelling) spellings.set(match[0], (spelling = spell(match[0])));

      const between = text.slice(end, match.index);
      const gap = (words.at(-1)?.spelling.endsSentence ?? true) ? 'stop' : gapOf(between);
      if (gap === 'stop') {
        clause.question = between.includes('?');
        clause = { question: false, sentenceCase: false };
      }
      if (between !== ' ' && /['"‘’“”]/.test(between))
        quoted = /['"‘“]$/.test(between) && !spelling.numeric;
      clause.sentenceCase ||= spelling.showsSentenceCase;

      words.push({ spelling, gap, clause, quoted });
      if (spelling.endsQuote) quoted = false;
      end = WORD.lastIndex;
    }
    clause.question = text.includes('?', end);
    return words;
  };
}
