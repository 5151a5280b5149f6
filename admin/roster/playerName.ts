import { wordsOf } from '@domain/text';

/** Two or more words in Latin script. */
const NAME_PATTERN = /^(?=\p{L}.*[ ,]\p{L})[\p{Script=Latin}\p{M}.,'"() -]+$/u;

/** Position and status codes that rosters append to a name. */
const ROSTER_CODES = (
  'QB RB FB WR TE OL OT OG T G C DL DE DT NT EDGE LB ILB OLB DB CB S FS SS K P LS KR PR ' +
  'IR PUP NFI PS R'
).split(' ');
const CODE = `(?:${ROSTER_CODES.join('|')})`;
/** Matches the end of "Name (IR)", "Name, WR", "Name - WR" and "Name*". */
const ANNOTATION_PATTERN = new RegExp(`(?: ?\\(${CODE}\\)|(?:,| -) ${CODE}| ?[*+†]){1,3}$`);

/** A cell made only of these words is a section caption. */
const CAPTION_WORDS = new Set(
  (
    'active roster practice squad injured reserve reserves inactive suspended special teams ' +
    'specialists offense defense offensive defensive line linemen backs running wide receivers ' +
    'tight ends quarterbacks linebackers cornerbacks safeties rookies'
  ).split(' '),
);

const REPLACEMENT_CHARACTER = '\ufffd';

/** Whether `cell` is a section caption, such as "Practice squad", or a total. */
export function isCaption(cell: string): boolean {
  return /^(grand )?total\b/i.test(cell) || wordsOf(cell).every((word) => CAPTION_WORDS.has(word));
}

/** Returns `cell` without annotations. Throws, naming `line`, if it is not a player's name. */
export function parsePlayerName(cell: string, line: number): string {
  if (cell.includes(REPLACEMENT_CHARACTER)) {
    throw new Error(`Line ${line} is not valid UTF-8: save the roster as "CSV UTF-8".`);
  }
  const name = cell.replace(ANNOTATION_PATTERN, '');
  if (NAME_PATTERN.test(name) && !name.includes(' - ')) return name;
  throw new Error(
    `Line ${line}: ${JSON.stringify(cell)} is not a first name and a surname in Latin letters.`,
  );
}
