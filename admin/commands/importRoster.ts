import { Command } from 'commander';
import { withRoster } from '@domain/news/playerTopics';
import { askOperator } from '../confirm';
import { readText } from '../files';
import { readRoster } from '../roster/readRoster';
import { describeChanges } from '../team/describeChanges';
import { readTeamFile, writeTeamFile } from '../team/teamFile';

interface ImportOptions {
  team?: string;
  yes?: boolean;
}

export const importRosterCommand = new Command('import-roster')
  .summary('turn a roster spreadsheet into player topics')
  .description(
    'Prints a player topic for each name in a roster, or with --team puts them in a team file ' +
      'in place of its players. It changes no project: run load-team afterwards.',
  )
  .argument('<csv>', 'a roster with a "Name" column, or "First name" and "Last name"')
  .option('--team <file>', 'the team file to update; its players keep their ids and aliases')
  .option('--yes', 'go ahead without asking')
  .action(async (path: string, { team, yes }: ImportOptions) => {
    const { names, skipped } = readRoster(await readText(path));
    for (const { line, text } of skipped) {
      console.warn(
        `Skipped line ${line}, which lacks a name or any other detail: ${JSON.stringify(text)}`,
      );
    }
    if (team) await updateTeamFile(team, names, yes);
    else console.log(JSON.stringify(withRoster([], names), null, 2));
  });

async function updateTeamFile(path: string, names: string[], yes = false): Promise<void> {
  const before = await readTeamFile(path);
  const after = { ...before, topics: withRoster(before.topics, names) };
  const changes = describeChanges(before, after);
  console.log(changes.join('\n') || 'Nothing to change.');
  if (changes.length === 0) return;
  if (!yes) await askOperator(`Update ${path}?`);
  await writeTeamFile(path, after);
  console.log(`Updated ${path}. No project has changed: run load-team to store it.`);
}
