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
    ['UTF-8, when there is no label', Buffer.from(feed), undefined],
    ['UTF-8, when the label is unknown', Buffer.from(feed), 'klingon'],
  ])('follow %s', (_what, bytes, charset) => {
    expect(parse(bytes, charset).items[0].title).toBe('Peñaluna hits from 58');
  });

  test('wrong encoding labels do not drop the feed', () => {
    expect(parse(Buffer.from(declared), 'us-ascii').items).toMatchObject([{ url: link }]);
  });

  test("a meta charset in an item's HTML does not set the feed's encoding", () => {
    const extra = '<description><![CDATA[<br><meta charset="iso-8859-1">]]></description>';
    expect(itemOf({ title: 'Peñaluna', extra }).title).toBe('Peñaluna');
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
    ['<![CDATA[Herons win]]>', 'Herons win'],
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

  test.each([
    '<p>The post <a>Herons win</a> appeared first on <a>Wire</a>.</p>',
    '<a>Continue reading...</a>',
    '<p><a>Continue reading on Wire »</a></p>',
    '<a>Read More</a>',
    'submitted by <a> /u/fan </a> <br/> <a>[link]</a> <a>[comments]</a>',
  ])('a summary omits the footer %s', (footer) => {
    expect(itemOf({ summary: `<p>A rout.</p>\n${footer}` }).summary).toBe('A rout.');
  });

  test.each(['&lt;p&gt;A &lt;b&gt;rout&lt;/b&gt;.&lt;/p&gt;', '<![CDATA[A rout.]]>'])(
    'the twice-escaped summary %s has no markup',
    (summary) => {
      expect(itemOf({ summary }).summary).toBe('A rout.');
    },
  );

  test.each(['null', '<ol><li><a href="/1">Herons win</a></li><li><a>Okonde hurt</a></li></ol>'])(
    'the description %s gives no summary',
    (summary) => {
      expect(itemOf({ summary }).summary).toBe('');
    },
  );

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

  test('entities in a CDATA link are decoded', () => {
    const extra = `<link><![CDATA[${link}?a=1&amp;b=2&copy=3]]></link>`;
    expect(itemOf({ link: undefined, extra }).url).toBe(`${link}?a=1&b=2&copy=3`);
  });

  test.each([
    [4, 'https://wire.example/p.jpg'],
    [5, null],
  ])('an image embedded in all %i items gives the thumbnail %s', (itemCount, expected) => {
    const items = Array.from({ length: itemCount }, (_, index) => ({
      title: `Story ${index}`,
      link: link + index,
      summary: '<img src="/p.jpg">',
    }));
    expect(parse(rss(items)).items[0].imageUrl).toBe(expected);
  });

  test('a permalink GUID stands in for a missing link', () => {
    expect(itemOf({ link: undefined, guid: link }).url).toBe(link);
  });

  test.each([
    '<media:content url="/s.jpg" width="140"/><media:content url="/p.jpg" width="900"/>',
    '<media:group><media:content url="/v" medium="video"/><media:thumbnail url="/p.jpg"/></media:group>',
    '<enclosure url="/a.mp3" type="audio/mpeg"/><enclosure url="/p.jpg" type="image/jpeg"/>',
    '<description><![CDATA[<img src="/t.gif" width="1" height="1"><img src="/p.jpg">]]></description>',
    '<description><![CDATA[<img src="/p.jpg" width="40%">]]></description>',
    '<media:content url="https://0.gravatar.com/avatar/1"/><media:content url="/p.jpg"/>',
    '<image><![CDATA[https://wire.example/p.jpg]]></image>',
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

test('an invalid pubDate falls back to the next date field', () => {
  const extra = '<dc:date>2026-10-13T13:00:00Z</dc:date>';
  expect(itemOf({ date: 'yesterday', extra }).date).toBe('2026-10-13T13:00:00.000Z');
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
