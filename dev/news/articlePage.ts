import { escapeUTF8 as escape } from 'entities';
import type { DemoArticle } from '../demo/articles';
import { type Outlet, OUTLETS } from '../demo/outlets';

const MASTHEADS: Record<Outlet['look']['masthead'], string> = {
  paper: `header { color: var(--accent); text-align: center; border-bottom: 4px double; }
    header b { font-size: 28px; }`,
  band: `header { background: var(--accent); color: #fff; }
    img { border-radius: 12px; }`,
  shout: `header { background: var(--accent); color: #fff; border-bottom: 5px solid #F6BE3E; }
    header b, h1 { font-style: italic; font-weight: 900; text-transform: uppercase; }`,
};

function styleOf({ look }: Outlet): string {
  return `:root { --accent: ${look.accent}; }
    body { margin: 0; background: ${look.page}; color: #1D2129; font: 17px/1.6 ${look.font}; }
    header { padding: 14px max(20px, 50% - 330px); line-height: 1.25; }
    header b { display: block; font-size: 22px; letter-spacing: -0.02em; }
    main, footer { max-width: 660px; margin: auto; padding: 20px; }
    h1 { margin: 6px 0 12px; font-size: clamp(24px, 5.5vw, 36px); line-height: 1.15; letter-spacing: -0.02em; }
    img { display: block; width: 100%; aspect-ratio: 16 / 9; }
    blockquote { margin: 24px 0; padding-left: 16px; border-left: 4px solid var(--accent); font-size: 19px; }
    footer { border-top: 1px solid #0002; }
    .section { color: var(--accent); font-size: 12px; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; }
    .summary { margin: 0; color: #454C59; font-size: 18px; line-height: 1.45; }
    .byline, footer { color: #5A6270; font-size: 13px; }
    ${MASTHEADS[look.masthead]}`;
}

function paragraph(text: string): string {
  const tag = text.startsWith('“') ? 'blockquote' : 'p';
  return `<${tag}>${escape(text)}</${tag}>`;
}

export function renderArticlePage(article: DemoArticle, base: string): string {
  const { title, story, section, path, publishedAt } = article;
  const outlet = OUTLETS[article.outletId];
  const date = publishedAt.toLocaleString('en-US', { dateStyle: 'long', timeStyle: 'short' });
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escape(title)} | ${escape(outlet.name)}</title>
    <link rel="icon" href="data:,">
    <style>${styleOf(outlet)}</style>
  </head>
  <body>
    <header><b>${escape(outlet.name)}</b><small>${escape(outlet.motto)}</small></header>
    <main>
      <div class="section">${escape(section.name)}</div>
      <h1>${escape(title)}</h1>
      <p class="summary">${escape(story.summary)}</p>
      <p class="byline">By ${escape(outlet.writer)} · ${date}</p>
      ${story.picture ? `<img src="${base}${path}/picture.svg" alt="">` : ''}
      ${section.background.map(paragraph).join('\n      ')}
    </main>
    <footer>${escape(outlet.name)} and everyone in it are invented for Hashmark’s demo.</footer>
  </body>
</html>`;
}
