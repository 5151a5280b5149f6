// Run as a process with a small heap: reads each hostile feed from loopback, and prints the outcomes.
import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { listen } from '../../../dev/web/listen';
import { isPublicOrLoopback } from '../../../functions/src/news/feeds/addressPolicy';
import { FeedClient } from '../../../functions/src/news/feeds/feedClient';
import { parseFeed } from '../../../functions/src/news/feeds/parseFeed';

const ITEM = '<rss><channel><item><link>https://a.example/</link><title>A';
const END = '</title></item></channel></rss>';

/** Just under the size limit. */
const stuffed = (start: string, filling: string, end = '') =>
  Buffer.concat([
    Buffer.from(start),
    Buffer.alloc(Math.floor(1e7 / filling.length) * filling.length, filling),
    Buffer.from(end),
  ]);

const laughs = Array.from({ length: 9 }, (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`);

function* forever() {
  for (;;) yield Buffer.alloc(65536, ' ');
}

const FEEDS: Record<string, (response: ServerResponse) => unknown> = {
  endless: (r) => Readable.from(forever()).pipe(r),
  gzipBomb: (r) =>
    r
      .writeHead(200, { 'content-encoding': 'gzip' })
      .end(Buffer.concat(Array(1000).fill(gzipSync(Buffer.alloc(2e6))))),
  nestedXml: (r) => r.end(stuffed(ITEM, '<a>')),
  nestedJson: (r) => r.end(stuffed('{"items":', '[')),
  wideJson: (r) => r.end(stuffed('{"items":[', '{},', '{}]}')),
  attributes: (r) => r.end(stuffed('<rss ', 'a="" ', '>')),
  billionLaughs: (r) =>
    r.end(`<!DOCTYPE rss [<!ENTITY e0 "&#65;">${laughs.join('')}]>${ITEM}&e9;${END}`),
  references: (r) => r.end(stuffed(ITEM, '&amp;', END)),
  nestedHtml: (r) => r.end(stuffed(`${ITEM}</title><description>`, '&lt;b>', END)),
  wideXml: (r) => r.end(stuffed(`${ITEM}</title>`, '<a/>', END)),
  repeatedItem: (r) =>
    r.end(stuffed('<rss>', '<item><title>A</title><link>/</link></item>', '</rss>')),
};

async function main() {
  const server = await listen(({ url }, response) => FEEDS[url!.slice(1)](response));
  const client = new FeedClient({ allowsAddress: isPublicOrLoopback });
  const outcomes: Record<string, string | number> = {};
  for (const name of Object.keys(FEEDS)) {
    outcomes[name] = await client
      .download(`${server.origin}/${name}`)
      .then(({ body }) => parseFeed(body!).items.length)
      .catch((error) => error.message);
  }
  await client.close();
  server.close();
  console.log(JSON.stringify({ outcomes, peakMegabytes: process.resourceUsage().maxRSS / 1024 }));
}

void main();
