import { Command, InvalidArgumentError } from 'commander';
import { parseDate } from '../../functions/src/news/feeds/dates';
import { previewAsJson, previewAsText } from '../preview/printPreview';
import { readTeamFile } from '../team/teamFile';

interface PreviewOptions {
  team?: string;
  now?: Date;
  json?: boolean;
}

function parseNow(text: string): Date {
  const time = parseDate(text);
  if (time === null) throw new InvalidArgumentError('Give a time like 2026-10-13T15:30:00Z.');
  return new Date(time);
}

export const previewCommand = new Command('preview')
  .summary('try feeds before adding them')
  .description(
    'Runs the news pipeline on feeds and prints the stories that they give. ' +
      'It changes no project, and fails only if every feed does.',
  )
  .argument('<feed...>', 'RSS, Atom or JSON feeds, as files or http(s) addresses')
  .option('--team <file>', 'a team file, whose topics are matched')
  .option('--now <iso>', 'the time of the poll (default: now)', parseNow)
  .option('--json', 'print the articles and clusters as JSON')
  .action(async (inputs: string[], { team, now = new Date(), json }: PreviewOptions) => {
    const teamFile = team ? await readTeamFile(team) : undefined;
    // The other commands start faster without the pipeline.
    const { previewFeeds } = await import('../preview/previewFeeds');
    const preview = await previewFeeds(inputs, teamFile, now);
    console.log(json ? previewAsJson(preview) : previewAsText(preview));
    if (preview.sources.every(({ error }) => error)) process.exitCode = 1;
  });
