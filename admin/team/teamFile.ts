import { rename, writeFile } from 'node:fs/promises';
import * as v from 'valibot';
import type { Catalogue } from '@domain/news/catalogue';
import { TeamFileSchema } from '@domain/news/teamFile';
import { readText } from '../files';

const MAX_FAULTS_SHOWN = 10;

/** Reads and checks a team file. The error names each field at fault. */
export async function readTeamFile(path: string): Promise<Catalogue> {
  return checkTeamFile(parseJson(await readText(path), path), path);
}

/** Replaces a team file in one step, so that an interruption can't leave half of it. */
export async function writeTeamFile(path: string, teamFile: Catalogue): Promise<void> {
  const draft = `${path}.${process.pid}.tmp`;
  await writeFile(
    draft,
    `${JSON.stringify(checkTeamFile(teamFile, `The new ${path}`), null, 2)}\n`,
  );
  await rename(draft, path);
}

function checkTeamFile(value: unknown, path: string): Catalogue {
  const result = v.safeParse(TeamFileSchema, value, { abortPipeEarly: true });
  if (result.success) return result.output;
  const faults = result.issues
    .slice(0, MAX_FAULTS_SHOWN)
    .map((issue) => `  ${fieldName(issue)} ${issue.message}`);
  const more = result.issues.length - faults.length;
  if (more > 0) faults.push(`  and ${more} more`);
  throw new Error(`${path} is not a valid team file:\n${faults.join('\n')}`);
}

function fieldName({ path }: v.BaseIssue<unknown>): string {
  const steps = path?.map(({ key }) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  return steps?.join('').slice(1) || 'the file';
}

function parseJson(text: string, path: string): unknown {
  if (!text.trim()) throw new Error(`${path} is empty.`);
  try {
    return JSON.parse(text);
  } catch (error) {
    // V8 reports either a character offset or a multi-line excerpt.
    const reason = (error as SyntaxError).message
      .replace(/\s+/g, ' ')
      .replace(/ is not valid JSON$/, '')
      .replace(
        /at position (\d+).*/,
        (_, position) => `on line ${text.slice(0, Number(position)).split('\n').length}`,
      );
    throw new Error(`${path} is not valid JSON: ${reason}`);
  }
}
