import type { Preview } from './previewFeeds';

export function previewAsJson({ sources, clusters }: Preview): string {
  const shown = sources.map(({ input, error, articles }) => ({ input, error, articles }));
  return JSON.stringify({ sources: shown, clusters }, null, 2);
}

/** The stories as the Feed would order them, then how each source fared. */
export function previewAsText({ sources, clusters }: Preview): string {
  const versions = new Map(
    sources
      .toReversed()
      .flatMap(({ name, articles }) => articles.map((article) => [article.id, { name, article }])),
  );
  const stories = clusters.map(({ articleIds, topicIds, breaking }) => {
    const lines = articleIds
      .flatMap((id) => versions.get(id) ?? [])
      .flatMap(({ name, article: { title, publishedAt, url } }, index) => [
        index === 0 ? `${breaking ? 'BREAKING  ' : ''}${title}` : `  + ${title}`,
        `    ${name} · ${publishedAt.slice(0, 16).replace('T', ' ')} UTC · ${url}`,
      ]);
    if (topicIds.length > 0) lines.push(`    Topics: ${topicIds.join(', ')}`);
    return lines.join('\n');
  });
  const outcomes = sources.map(({ name, error, articles }) =>
    error
      ? `${name} failed. ${error}`
      : `${name}: ${count(articles.length, 'article', 'articles')}`,
  );
  const total = `${count(clusters.length, 'story', 'stories')} in all.`;
  return [...stories, [...outcomes, total].join('\n')].join('\n\n');
}

function count(amount: number, one: string, many: string): string {
  return `${amount} ${amount === 1 ? one : many}`;
}
