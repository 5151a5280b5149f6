import { isBreaking } from '@domain/grouping/breaking';
import { createGrouper } from '@domain/grouping/grouper';
import { createTeamMatcher } from '@domain/grouping/topics';
import { topStorylines } from '@domain/grouping/topStorylines';
import { DAY, HOUR } from '@domain/time';
import { expect, test } from 'vitest';
import { articlesOfRound, currentArticles, type DemoArticle } from '../../../dev/demo/articles';
import { OUTLETS } from '../../../dev/demo/outlets';
import { LEAGUE } from '../../../dev/demo/stories/league';
import { demoTeam } from '../../../dev/demo/team';
import { clustersOf } from '../../support/grouping/headlines';

const START = new Date('2030-10-06T18:00:00Z');
const catalogue = demoTeam('http://127.0.0.1');
const namesTeam = createTeamMatcher(catalogue.team);

function isKept({ outletId, title, story }: DemoArticle) {
  return OUTLETS[outletId].scope === 'team' || namesTeam({ title, summary: story.summary });
}

function cluster(articles: DemoArticle[]) {
  const headlines = articles.filter(isKept).map((article) => ({
    ...article,
    id: article.path,
    sourceId: article.outletId,
    publishedAt: article.publishedAt.toISOString(),
  }));
  return clustersOf([headlines], catalogue);
}

test('only the league outlet’s news of other teams is left out', () => {
  const dropped = articlesOfRound(START, 0).filter((article) => !isKept(article));
  expect(dropped.map(({ story }) => story)).toEqual(LEAGUE.stories);
});

test('each story becomes one cluster, breaking only where it is meant to', () => {
  for (const { articles } of cluster(articlesOfRound(START, 0))) {
    const { titles, breaking = false } = articles[0]!.story;
    expect.soft(articles.map(({ title }) => title)).toEqual(Object.values(titles));
    expect.soft(isBreaking(articles)).toBe(breaking);
  }
});

test('the first poll finds sixty stories, the newest of them breaking', () => {
  const clusters = cluster(currentArticles(START, START));
  expect(clusters.length).toBeGreaterThanOrEqual(60);
  expect(isBreaking(clusters[0]!.articles)).toBe(true);
});

test('Top opens with the game, the extension, the trade and the injury', () => {
  const storylines = createGrouper(catalogue).findStorylines(
    cluster(currentArticles(START, START)),
  );
  expect(
    topStorylines(storylines, START)
      .slice(0, 4)
      .map(({ subject }) => subject),
  ).toEqual(['Peaks', 'Kai Montrose', 'Dorian Voss', 'Dez Okoro']);
});

test('a restart at any hour of a later week finds fresh news, and none from the future', () => {
  for (let after = 7 * DAY; after < 14 * DAY; after += HOUR) {
    const now = START.getTime() + after;
    const age = now - currentArticles(START, new Date(now))[0]!.publishedAt.getTime();
    expect(age).toBeGreaterThanOrEqual(0);
    expect(age).toBeLessThanOrEqual(3 * HOUR);
  }
});
