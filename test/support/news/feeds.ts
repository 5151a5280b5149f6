export interface TestItem {
  title?: string;
  link?: string;
  guid?: string;
  date?: Date | string;
  summary?: string;
  /** More of the item's XML. */
  extra?: string;
}

const escape = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const element = (name: string, text?: string) => (text ? `<${name}>${escape(text)}</${name}>` : '');

export function rss(items: TestItem[], title = 'Test Wire') {
  const body = items.map(({ title, link, guid, date, summary, extra = '' }) =>
    [
      '<item>',
      element('title', title),
      element('link', link),
      element('guid', guid),
      element('pubDate', date instanceof Date ? date.toUTCString() : date),
      element('description', summary),
      `${extra}</item>`,
    ].join(''),
  );
  return `<rss version="2.0"><channel>${element('title', title)}${body.join('\n')}</channel></rss>`;
}
