import { isBreaking } from '@domain/grouping/breaking';
import { MINUTE } from '@domain/time';
import { expect, test } from 'vitest';

function articles(sources: string, minutes: number[]) {
  return minutes.map((minute, index) => ({
    sourceId: sources[index]!,
    publishedAt: new Date(minute * MINUTE).toISOString(),
  }));
}

test('five sources within exactly 60 minutes are breaking', () => {
  expect(isBreaking(articles('abcde', [0, 10, 20, 30, 60]))).toBe(true);
  expect(isBreaking(articles('abcde', [0, 10, 20, 30, 60.01]))).toBe(false);
});

test('a source counts once', () => {
  expect(isBreaking(articles('abcdaa', [0, 1, 2, 3, 4, 5]))).toBe(false);
});

test('the hour may begin after the first article, and order does not matter', () => {
  expect(isBreaking(articles('edcbaa', [340, 330, 320, 310, 300, 0]))).toBe(true);
});
