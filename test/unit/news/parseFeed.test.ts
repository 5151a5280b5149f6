import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FeedError } from '../../../functions/src/news/feeds/feedError';
import { parseFeed } from '../../../functions/src/news/feeds/parseFeed';
import { rss, type TestItem } from '../../support/news/feeds';

const link = 'https://wire.example/story';
const parse = (feed: string | Buffer, charset?: string) =>
  parseFeed({ bytes: Buffer.from(feed), url: 'https://wire.example/feeds/main', charset });
const itemOf = (item: TestItem) => parse(rss([{ title: 'Herons win', link, ...item }])).items[0];

describe('formats', () => {
  const story = {
    title: 'Herons & Otters tie',
    url: 'https://wire.example/tie?a=1&b=2',
    summary: 'Nobody won.',
    date: '2026-10-13T13:00:00.000Z',
  };
  const title = '<title>Herons &amp; Otters tie</title>';
  const href = 'https://wire.example/tie?a=1&amp;b=2';

  test.each([
    [
      'RSS 2.0',
      `<?xml version="1.0"?><rss><channel><image><title>Logo</title></image><title>Wire</title>
       <item>${title}<link> ${href} </link><description><![CDATA[<p>Nobody won.</p>]]></description>
       <pubDate>Tue, 13 Oct 2026 09:00:00 EDT</pubDate></item></channel></rss>`,
    ],
    [
      'RSS 1.0 with an unusual prefix',
      `<rdf:RDF xmlns:d="http://purl.org/dc/elements/1.1/"><channel><title>Wire</title></channel>
       <item>${title}<link>${href}</link><description>Nobody won.</description>
       <d:date>2026-10-13T13:00:00Z</d:date></item></rdf:RDF>`,
    ],
    [
      'Atom',
      `<feed><title>Wire</title><entry><source><title>Other</title></source>${title}
       <link rel="replies" href="/replies"/><link href="${href}"/>
       <updated>2026-10-14T00:00:00Z</updated><published>2026-10-13T09:00:00-04:00</published>
       <content type="xhtml"><div><p>Nobody</p><p>won.</p></div></content></entry></feed>`,
    ],
    [
      'JSON Feed',
      JSON.stringify({
        title: 'Wire',
        items: [
          null,
          {
            id: 7,
            title: story.title,
            url: story.url,
            content_text: 'Nobody won.',
            image: false,
            date_published: story.date,
          },
        ],
      }),
    ],
    [
      'RSS after a server warning, with bare ampersands and unclosed tags',
      `<br><b>Warning</b>: headers already sent
       <rss><channel><title>Wire</title><item><title>${story.title}</title><link>${story.url}</link>
       <description>Nobody<br>won.</description><pubDate>${story.date}</pubDate></item></channel></rss>`,
    ],
  ])('%s', (_format, feed) => {
    expect(parse(feed)).toMatchObject({ title: 'Wire', items: [story] });
  });

  test.each([
    ['<!DOCTYPE html><html><body>Are you human?</body></html>', 'a web page'],
    [' ', 'empty'],
    ['{"error": "moved"}', 'not an RSS, Atom or JSON feed'],
    ['{"items": [', 'not valid JSON'],
    ['<rss><channel><item><title>Her', 'cut short'],
    [rss([{ title: 'No link' }]), 'both a headline and a web link'],
  ])('%j is refused with its reason', (feed, reason) => {
    expect(() => parse(feed)).toThrow(reason);
  });

  test('a feed cut anywhere gives only whole items, or a reason', () => {
    const feed = rss(
      [1, 2, 3].map((n) => ({ title: `Story ${n}`, link: link + n, summary: 'Text' })),
    );
    const whole = parse(feed).items;
    for (let length = 0; length < feed.length; length++) {
      const start = feed.slice(0, length);
      const count = start.split('</item>').length - 1;
      if (count === 0) expect(() => parse(start)).toThrow(FeedError);
      else expect(parse(start).items).toEqual(whole.slice(0, count));
    }
  });
});

describe('encodings', () => {
  const feed = rss([{ title: 'Peñaluna hits from 58', link }]);
  const declared = `<?xml version="1.0" encoding="ISO-8859-1"?>${feed}`;

  test.each([
    ['the XML declaration', Buffer.from(declared, 'latin1'), undefined],
    ['the HTTP charset', Buffer.from(feed, 'latin1'), 'iso-8859-1'],
    ['a byte order mark', Buffer.from(`\ufeff${feed}`, 'utf16le'), 'utf-8'],
    ['the bytes, when both labels are wrong', Buffer.from(declared), 'us-ascii'],
    ['the bytes, when the label is unknown', Buffer.from(feed), 'klingon'],
  ])('follow %s', (_what, bytes, charset) => {
    expect(parse(bytes, charset).items[0].title).toBe('Peñaluna hits from 58');
  });

  test('a bad byte costs only its character', () => {
    expect(parse(Buffer.from(feed, 'latin1'), 'utf-8').items[0].title).toBe(
      'Pe\ufffdaluna hits from 58',
    );
  });
});

describe('text', () => {
  test.each([
    ['De&#39;Vontre&rsquo;s day', "De'Vontre’s day"],
    ['  <b>Herons</b>\n\twin<br>again ', 'Herons win again'],
    ['<script>alert(1)</script>Win <img src=x onerror=alert(1)>', 'Win'],
    ['Why 3 < 4 and <Okonde> > all', 'Why 3 < 4 and <Okonde> > all'],
    ['Q&A at AT&T&not elsewhere', 'Q&A at AT&T&not elsewhere'],
    ['Her\u00adons\u202e \u001b[2Jwin', 'Herons [2Jwin'],
  ])('the headline %j reads %j', (title, expected) => {
    expect(itemOf({ title }).title).toBe(expected);
  });

  test('a summary is the short start of the prose, never the body', () => {
    const body = `<style>p{}</style><figure><figcaption>Getty</figcaption></figure>${'<p>Herons won.</p>'.repeat(900)}`;
    const { summary } = itemOf({ extra: `<content:encoded><![CDATA[${body}]]></content:encoded>` });
    expect(summary).toBe(`${'Herons won. '.repeat(22)}Herons won…`);
  });

  test("a summary ends before the site's plug for itself", () => {
    const summary =
      '<p>A rout.</p>\n<p>The post <a>Herons win</a> appeared first on <a>Wire</a>.</p>';
    expect(itemOf({ summary }).summary).toBe('A rout.');
  });

  test('any text becomes one bounded, well-formed line', () => {
    const text = fc.string({ unit: 'binary', maxLength: 500, size: 'max' });
    fc.assert(
      fc.property(text, (any) => {
        const { title, summary } = itemOf({ title: `A${any}`, summary: any });
        expect(title + summary).not.toMatch(/[\p{Cc}\p{Cs}]/u);
        expect(Math.max(title.length, summary.length)).toBeLessThanOrEqual(300);
      }),
      { seed: 11 },
    );
  });
});

describe('links and pictures', () => {
  test.each([
    'javascript:alert(1)',
    'data:text/html,x',
    'file:///notes',
    'https://wire.example@other.example/',
  ])('an item linking to %s is left out', (bad) => {
    const { items } = parse(
      rss([
        { title: 'Bad', link: bad },
        { title: 'Good', link },
      ]),
    );
    expect(items.map(({ title }) => title)).toEqual(['Good']);
  });

  test('a relative link follows xml:base, then the site, then the address of the feed', () => {
    const urlIn = (head: string, base = '') =>
      parse(`<feed>${head}<entry ${base}><title>A</title><link href="a"/></entry></feed>`).items[0]
        .url;
    const site = '<link href="https://site.example/news/"/>';
    expect(urlIn('')).toBe('https://wire.example/feeds/a');
    expect(urlIn(site)).toBe('https://site.example/news/a');
    expect(urlIn(site, 'xml:base="/2026/"')).toBe('https://site.example/2026/a');
  });

  test('a permalink GUID stands in for a missing link', () => {
    expect(itemOf({ link: undefined, guid: link }).url).toBe(link);
  });

  test.each([
    '<media:content url="/s.jpg" width="140"/><media:content url="/p.jpg" width="900"/>',
    '<media:group><media:content url="/v" medium="video"/><media:thumbnail url="/p.jpg"/></media:group>',
    '<enclosure url="/a.mp3" type="audio/mpeg"/><enclosure url="/p.jpg" type="image/jpeg"/>',
    '<description><![CDATA[<img src="/t.gif" width="1" height="1"><img src="/p.jpg">]]></description>',
  ])('the picture is found in %s', (extra) => {
    expect(itemOf({ extra }).imageUrl).toBe('https://wire.example/p.jpg');
  });

  test('addresses of one page are one item, and those of two pages are two', () => {
    const count = (...links: string[]) =>
      parse(rss(links.map((link, index) => ({ title: `Story ${index}`, link })))).items.length;
    expect(
      count(link, `${link}?ncid=rss&utm_source=x&src=rss`, 'http://www.WIRE.example/story/'),
    ).toBe(1);
    expect(count(`${link}/%7Eé?a=1&b=2`, `${link}//~%c3%a9?b=2&a=1`)).toBe(1);
    expect(count(`${link}?src=7`, `${link}?src=8`, `${link}/100%`)).toBe(3);
    expect(count(`${link}?id=1`, `${link}?id=2`, `${link}#first`, `${link}#second`)).toBe(4);
  });
});

test('only the newest 200 items are kept, wherever the feed has them', () => {
  const items = Array.from({ length: 250 }, (_, n) => ({
    title: `Story ${n}`,
    link: link + n,
    date: new Date(Date.UTC(2026, 0, 1, n)),
  }));
  const titles = parse(rss(items)).items.map(({ title }) => title);
  expect([titles.length, titles[0], titles.at(-1)]).toEqual([200, 'Story 249', 'Story 50']);
});
