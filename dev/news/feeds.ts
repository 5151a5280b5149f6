import { escapeUTF8 as escape } from 'entities';
import type { DemoArticle } from '../demo/articles';
import type { Outlet } from '../demo/outlets';

function rssItem({ path, title, publishedAt, story }: DemoArticle, base: string): string {
  const picture = `<media:content url="${base}${path}/picture.svg" medium="image" type="image/svg+xml" width="1280" height="720"/>`;
  return `<item>
    <title>${escape(title)}</title>
    <link>${base}${path}</link>
    <guid isPermaLink="false">${path}</guid>
    <pubDate>${publishedAt.toUTCString()}</pubDate>
    <description>${escape(story.summary)}</description>
    ${story.picture ? picture : ''}
  </item>`;
}

function atomEntry({ path, title, publishedAt, story }: DemoArticle, base: string): string {
  const picture = story.picture ? `<img src="${base}${path}/picture.svg" alt="">` : '';
  return `<entry>
    <title>${escape(title)}</title>
    <link rel="alternate" href="${base}${path}"/>
    <id>urn:demo:${path}</id>
    <published>${publishedAt.toISOString()}</published>
    <updated>${publishedAt.toISOString()}</updated>
    <content type="html">${escape(`${picture}<p>${escape(story.summary)}</p>`)}</content>
  </entry>`;
}

/** An outlet's feed in its own format. `base` is the address that article paths hang from. */
export function renderFeed(outlet: Outlet, articles: DemoArticle[], base: string): string {
  const rss =
    (): string => `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel>
  <title>${escape(outlet.name)}</title>
  <link>${base}</link>
  <description>${escape(outlet.motto)}</description>
  ${articles.map((article) => rssItem(article, base)).join('\n  ')}
</channel></rss>`;

  const atom = (): string => `<feed xmlns="http://www.w3.org/2005/Atom">
  <title>${escape(outlet.name)}</title>
  <subtitle>${escape(outlet.motto)}</subtitle>
  <id>urn:demo:${encodeURIComponent(outlet.name)}</id>
  <author><name>${escape(outlet.writer)}</name></author>
  <updated>${(articles[0]?.publishedAt ?? new Date(0)).toISOString()}</updated>
  ${articles.map((article) => atomEntry(article, base)).join('\n  ')}
</feed>`;

  return `<?xml version="1.0" encoding="utf-8"?>\n${outlet.format === 'rss' ? rss() : atom()}`;
}
