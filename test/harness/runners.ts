import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runProgram } from '../../dev/backend/program';

export interface Tally {
  passed: number;
  failed: number;
}

interface Runner {
  command: string;
  args: (reportFile: string) => string[];
  titleFlag: string;
  count: (report: any) => Tally;
}

const countJestStyle = (report): Tally => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
});

export const VITEST: Runner = {
  command: 'vitest',
  args: (file) => ['run', '--reporter=default', '--reporter=json', `--outputFile.json=${file}`],
  titleFlag: '--testNamePattern',
  count: countJestStyle,
};

export const JEST: Runner = {
  command: 'jest',
  args: (file) => ['--json', `--outputFile=${file}`],
  titleFlag: '--testNamePattern',
  count: countJestStyle,
};

export const PLAYWRIGHT: Runner = {
  command: 'playwright',
  args: () => ['test', '--reporter=list,json'],
  titleFlag: '--grep',
  count: ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }),
};

interface RunOptions {
  /** Runs only the tests whose title matches this pattern. */
  title?: string;
  /** Prints the runner's output once, on exit, so that concurrent runners do not interleave. */
  bufferOutput?: boolean;
}

export async function runTests(
  runner: Runner,
  files: string[],
  { title, bufferOutput }: RunOptions,
): Promise<Tally> {
  if (files.length === 0) return { passed: 0, failed: 0 };
  const reportFile = path.join(tmpdir(), `hashmark-${randomUUID()}.json`);
  const args = [...runner.args(reportFile), ...files, ...(title ? [runner.titleFlag, title] : [])];
  const outputMode = bufferOutput ? 'pipe' : 'inherit';
  const run = await runProgram(runner.command, args, {
    stdio: ['ignore', outputMode, outputMode],
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
  });
  process.stdout.write(run.output);
  const tally = await readFile(reportFile, 'utf8').then(
    (report) => runner.count(JSON.parse(report)),
    () => ({ passed: 0, failed: 0 }),
  );
  await rm(reportFile, { force: true });
  // A file that does not load, or a runner that crashes, fails without any failed test.
  return { passed: tally.passed, failed: Math.max(tally.failed, Number(run.failed)) };
}
