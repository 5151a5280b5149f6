// Builds what would be released, and checks that it stands without dev/, test/ or this checkout.
import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeExit, runCommand } from '../dev/backend/command';
import { exportApp } from '../dev/backend/exportApp';
import { fromRoot } from '../dev/backend/paths';
import { runProgram } from '../dev/backend/program';

const PLATFORMS = ['web', 'ios', 'android'];
// Hermes ships no compiler for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const readJson = async (file: string) => JSON.parse(await readFile(file, 'utf8'));

async function run(cwd: string, command: string, ...args: string[]): Promise<string> {
  const { failed, output } = await runProgram(command, args, { cwd });
  assert(!failed, `${command} ${args.join(' ')} failed.\n${output}`);
  return output.trim();
}

/** `sources` are paths from the root of the checkout; finding `entry` shows that they are. */
function checkSources(bundle: string, entry: string, sources: string[]): void {
  assert(sources.includes(entry), `The ${bundle} bundle was not built from ${entry}.`);
  const strays = sources.filter((source) => /^(dev|test|bench)\//.test(source));
  assert(strays.length === 0, `The ${bundle} bundle holds ${strays.join(', ')}.`);
  console.log(`The ${bundle} bundle has ${sources.length} modules, none from dev/ or test/.`);
}

async function checkApp(platform: string): Promise<void> {
  const args = ['--platform', platform, '--source-maps', ...BYTECODE];
  const files = await exportApp(fromRoot(), fromRoot('.cache/release', platform), args);
  const maps = await Promise.all(files.filter((file) => file.endsWith('.map')).map(readJson));
  const sources = maps.flatMap((map) => map.sources).map((source) => source.replace(/^\//, ''));
  checkSources(platform, 'index.ts', sources);
}

async function checkFunctions(): Promise<void> {
  const outside = await mkdtemp(path.join(tmpdir(), 'hashmark-'));
  beforeExit(() => rm(outside, { recursive: true }));

  const metafile = path.join(outside, 'meta.json');
  await run(fromRoot('functions'), 'npm', 'run', 'bundle', '--', `--metafile=${metafile}`);
  const inputs = Object.keys((await readJson(metafile)).inputs);
  const sources = inputs.map((input) => path.join('functions', input));
  checkSources('functions', 'functions/src/index.ts', sources);

  for (const uploaded of ['package.json', 'lib']) {
    await cp(fromRoot('functions', uploaded), path.join(outside, uploaded), { recursive: true });
  }
  await run(outside, 'npm', 'install', '--omit=dev', '--no-audit', '--no-fund');
  const names = await run(outside, 'node', '--print', 'Object.keys(require("./")).join(", ")');
  assert.match(names, /pollNews/);
  console.log(`It installs and loads outside the checkout, with ${names}.`);
}

runCommand(async () => {
  await checkFunctions();
  for (const platform of PLATFORMS) await checkApp(platform);
  return 0;
});
