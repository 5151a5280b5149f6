import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { scoreGroupingCommand } from '../../../admin/commands/scoreGrouping';

/** Saved as a Windows editor would. */
async function fileOf(rows: object[]) {
  const folder = await mkdtemp(join(tmpdir(), 'labelled-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'rows.jsonl');
  await writeFile(file, `\uFEFF${rows.map((row) => `${JSON.stringify(row)}\r\n`).join('')}`);
  return file;
}

async function run(...args: string[]) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  await scoreGroupingCommand.parseAsync(args, { from: 'user' });
  return log.mock.calls.join('\n').split('\n');
}

test('scores clusters, cards, breaking news, storylines and pairs against labels', async () => {
  const labels = [
    ...Array(5).fill(['Herons sign Tavish Okonde', 'signing']),
    ['A splash at last', 'signing'],
    ['Stadium roof leaks', 'north roof'],
    ['Stadium roof leaks', 'south roof'],
  ];
  const headlines = labels.map(([title, event], index) => ({
    source: `outlet ${index}`,
    title,
    event,
    storyline: event,
    publishedAt: `2030-10-06T12:${10 + index * 5}:00Z`,
  }));
  const pairs = [
    { a: 'Voskuil&#8217;s knee heals', b: 'Voskuil’s knee heals', same: true },
    { a: 'A splash at last', b: 'Herons sign Tavish Okonde', same: true },
  ];

  expect(await run(await fileOf(headlines), '--pairs', await fileOf(pairs))).toEqual([
    'Clusters:   precision 0.909, recall 0.667, F1 0.769',
    'Events:     1 of 3 without a card',
    'Breaking:   1 of 1 caught, 0 flagged wrongly',
    'Storylines: precision 0.909, recall 0.667, F1 0.769',
    'Pairs:      precision 1.000, recall 0.500, F1 0.667',
  ]);
});

test('names the line and the field at fault', async () => {
  const row = { source: 'a', title: 'b', event: 'c', storyline: 'd', publishedAt: '2030-10-06' };
  await expect(run(await fileOf([row, { ...row, publishedAt: 'soon' }]))).rejects.toThrow(
    'line 2: publishedAt: Not a date',
  );
});
