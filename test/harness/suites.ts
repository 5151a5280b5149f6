import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { SetupError } from '../../dev/backend/command';
import { ALL_EMULATORS, type EmulatorName } from '../../dev/backend/emulators';
import { fromRoot } from '../../dev/backend/paths';

const SUITES = ['unit', 'components', 'rules', 'functions', 'e2e'] as const;
const TEST_FILE = /\.(test|spec)\.tsx?$/;
const USES_AUTH = /Auth\b|\/accounts/;

type Suite = (typeof SUITES)[number];

/** The test files to run, by suite, as paths from the root of the checkout. */
type Selection = Record<Suite, string[]>;

function isSuite(word: string): word is Suite {
  return SUITES.some((suite) => suite === word);
}

function filesOf(suite: Suite): string[] {
  const directory = fromRoot('test', suite);
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => TEST_FILE.test(file))
    .map((file) => `test/${suite}/${file}`);
}

/** Each word names a suite or part of a file's path. Where none is given, all are meant. */
export function selectTests(words: string[]): Selection {
  const suites = words.filter(isSuite);
  const parts = words.filter((word) => !isSuite(word)).map((word) => word.toLowerCase());
  const wanted = (file: string) =>
    parts.length === 0 || parts.some((part) => file.toLowerCase().includes(part));
  const selection = Object.fromEntries(
    SUITES.map((suite) => [
      suite,
      suites.length === 0 || suites.includes(suite) ? filesOf(suite).filter(wanted) : [],
    ]),
  ) as Selection;
  if (Object.values(selection).flat().length === 0) {
    throw new SetupError(
      `No test file matches "${words.join(' ')}"; the suites are ${SUITES.join(', ')}.`,
    );
  }
  return selection;
}

/** Only those that the tests need: Auth alone takes longer to start than the other two. */
export function emulatorsFor({ rules, functions, e2e }: Selection): EmulatorName[] {
  if (e2e.length > 0) return ALL_EMULATORS;
  const needed = {
    firestore: rules.length + functions.length > 0,
    functions: functions.some((file) => file.includes('.wired.')),
    auth: functions.some((file) => USES_AUTH.test(readFileSync(fromRoot(file), 'utf8'))),
  };
  return ALL_EMULATORS.filter((name) => needed[name]);
}
