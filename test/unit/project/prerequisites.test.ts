import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { fromRoot } from '../../../dev/backend/paths';

/** Runs one of our commands on a machine that has only the programs named. */
function runWith(programs: string[], args: string[]) {
  const PATH = mkdtempSync(path.join(tmpdir(), 'hashmark-'));
  onTestFinished(() => rmSync(PATH, { recursive: true }));
  for (const name of programs) writeFileSync(path.join(PATH, name), '#!/bin/sh', { mode: 0o755 });
  return spawnSync(process.execPath, ['--import', 'tsx', ...args], {
    cwd: fromRoot(),
    env: { PATH },
    encoding: 'utf8',
  });
}

test.each([
  ['Firebase CLI', [], ['dev/launcher/main.ts']],
  ['nowhere.json', [], ['dev/launcher/main.ts', '--team', 'nowhere.json']],
  ['Java', ['firebase'], ['test/run.ts']],
  ['Chromium', ['firebase', 'java'], ['test/run.ts']],
])('a missing %s stops the command with one line that names it', (missing, programs, args) => {
  const { status, stdout, stderr } = runWith(programs, args);
  expect((stdout + stderr).trim().split('\n')).toEqual([expect.stringContaining(missing)]);
  expect(status).toBe(1);
});
