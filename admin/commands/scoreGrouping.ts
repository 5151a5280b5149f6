import { Command } from 'commander';
import { readLabelledHeadlines, readLabelledPairs, readPeople } from '../grouping/labelledFiles';
import type { PairwiseScore } from '../grouping/pairwise';
import { type HeadlineScores, scoreHeadlines, scorePairs } from '../grouping/scores';

interface Options {
  people?: string;
  pairs?: string;
}

function figures({ precision, recall, f1 }: PairwiseScore): string {
  return `precision ${precision.toFixed(3)}, recall ${recall.toFixed(3)}, F1 ${f1.toFixed(3)}`;
}

function report({ clusters, events, breaking, storylines }: HeadlineScores): string {
  return [
    `Clusters:   ${figures(clusters)}`,
    `Events:     ${events.withoutCard} of ${events.all} without a card`,
    `Breaking:   ${breaking.caught} of ${breaking.all} caught, ${breaking.falseAlarms} flagged wrongly`,
    `Storylines: ${figures(storylines)}`,
  ].join('\n');
}

export const scoreGroupingCommand = new Command('score-grouping')
  .description('score clusters, breaking news and storylines against labelled headlines')
  .argument(
    '[headlines]',
    'JSON lines of {source, title, publishedAt, event, storyline, window?, team?}',
  )
  .option('--people <file>', 'JSON from each window to the names on its roster')
  .option('--pairs <file>', 'JSON lines of {a, b, same, team?}, each pair grouped alone')
  .action(async (headlines: string | undefined, { people, pairs }: Options) => {
    if (!headlines && !pairs) throw new Error('Name a file of labelled headlines, or --pairs.');
    if (headlines) {
      const rosters = people ? await readPeople(people) : {};
      console.log(report(scoreHeadlines(await readLabelledHeadlines(headlines), rosters)));
    }
    if (pairs) console.log(`Pairs:      ${figures(scorePairs(await readLabelledPairs(pairs)))}`);
  });
