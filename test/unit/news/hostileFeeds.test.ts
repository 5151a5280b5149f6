import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

test('huge, endless, nested and entity-stuffed feeds are dealt with in a 96 MB heap', async () => {
  const flags = ['--max-old-space-size=96', '--import', 'tsx'];
  const { stdout } = await promisify(execFile)(process.execPath, [
    ...flags,
    'test/support/news/hostileFeeds.ts',
  ]);
  const { outcomes, peakMegabytes } = JSON.parse(stdout);

  expect(outcomes).toEqual({
    endless: 'The feed is larger than 10 MB.',
    gzipBomb: 'The feed is larger than 10 MB.',
    nestedXml: 'The feed is nested more than 256 deep.',
    nestedJson: 'The feed is nested more than 256 deep.',
    wideJson: 'The feed has more than 300000 values.',
    attributes: 'The feed has an element with more than 200 attributes.',
    billionLaughs: 'The feed declares entities of its own, which are never expanded.',
    references: 1,
    nestedHtml: 1,
    wideXml: 1,
    repeatedItem: 1,
  });
  // Buffers live outside the heap.
  expect(peakMegabytes).toBeLessThan(512);
}, 120_000);
