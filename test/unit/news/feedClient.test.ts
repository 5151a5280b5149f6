import type { RequestListener } from 'node:http';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listen } from '../../../dev/web/listen';
import { isPublic, isPublicOrLoopback } from '../../../functions/src/news/feeds/addressPolicy';
import {
  FeedClient,
  MAX_FEED_BYTES,
  type FeedAccess,
} from '../../../functions/src/news/feeds/feedClient';
import { productionNews } from '../../../functions/src/news/production';

async function serve(handler: RequestListener) {
  const server = await listen(handler);
  onTestFinished(server.close);
  return server.origin;
}

function client(access: Partial<FeedAccess> = {}) {
  const made = new FeedClient({ allowsAddress: isPublicOrLoopback, ...access });
  onTestFinished(() => made.close());
  return made;
}

/** `/301/302` redirects with each status in turn, and then answers. */
const redirecting: RequestListener = ({ url }, response) => {
  const [, status, ...rest] = url!.split('/');
  if (status) response.writeHead(Number(status), { location: `/${rest.join('/')}` });
  response.end('feed');
};

test('names itself, and hands validators back unchanged', async () => {
  const validators = { etag: 'W/"7"', lastModified: 'Tue, 13 Oct 2026 15:32:31 GMT' };
  const handler = vi.fn<RequestListener>(({ headers }, response) => {
    const status = headers['if-none-match'] ? 304 : 200;
    response
      .writeHead(status, { etag: validators.etag, 'last-modified': validators.lastModified })
      .end();
  });
  const url = await serve(handler);
  const feeds = client({ contactUrl: 'https://fans.example' });

  const first = await feeds.download(url);
  expect(await feeds.download(url, first.validators)).toEqual({
    body: null,
    validators,
    movedTo: null,
  });
  expect(handler.mock.lastCall![0].headers).toMatchObject({
    'user-agent': 'Hashmark/1.0 (feed reader; +https://fans.example)',
    connection: 'close',
    'if-none-match': validators.etag,
    'if-modified-since': validators.lastModified,
  });
});

test.each([
  ['identity', (bytes: Buffer) => bytes],
  ['gzip', gzipSync],
  [
    'br',
    (bytes: Buffer) =>
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } }),
  ],
])(
  'reads 10 MB sent as %s, and not a byte more',
  async (encoding, compress) => {
    const url = await serve((request, response) => {
      response.writeHead(200, {
        'content-encoding': encoding,
        'content-type': 'text/xml; charset="koi8-r"',
      });
      response.end(compress(Buffer.alloc(Number(request.url!.slice(1)))));
    });
    const { body } = await client().download(`${url}/${MAX_FEED_BYTES}`);
    expect([body!.bytes.length, body!.charset]).toEqual([MAX_FEED_BYTES, 'koi8-r']);
    await expect(client().download(`${url}/${MAX_FEED_BYTES + 1}`)).rejects.toThrow(
      'larger than 10 MB',
    );
  },
  30_000,
);

test.each<[string, RequestListener]>([
  ['never answers', () => {}],
  ['never finishes', (_request, response) => response.write('<rss>')],
])('gives up on a server that %s', async (_fault, handler) => {
  const download = client({ timeLimitMs: 100 }).download(await serve(handler));
  await expect(download).rejects.toThrow('longer than 0.1 seconds');
});

test('follows five redirects but not six', async () => {
  const url = await serve(redirecting);
  expect((await client().download(url + '/302'.repeat(5))).body!.url).toBe(`${url}/`);
  await expect(client().download(url + '/302'.repeat(6))).rejects.toThrow('more than 5 times');
});

test('reports a move only if every redirect was permanent', async () => {
  const url = await serve(redirecting);
  expect((await client().download(`${url}/301/308`)).movedTo).toBe(`${url}/`);
  expect((await client().download(`${url}/301/307`)).movedTo).toBeNull();
  expect((await client().download(`${url}/302/301`)).movedTo).toBeNull();
});

test('production never connects to loopback, by number or by name', async () => {
  vi.stubEnv('FEED_CONTACT_URL', 'https://fans.example');
  const handler = vi.fn(redirecting);
  const { port } = new URL(await serve(handler));
  for (const host of ['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]']) {
    const download = client(productionNews.feedAccess()).download(`http://${host}:${port}/`);
    await expect(download).rejects.toThrow('private address');
  }
  expect(handler).not.toHaveBeenCalled();
  expect((await client().download(`http://localhost:${port}/`)).body).not.toBeNull();
});

test('the address is checked again after a redirect', async () => {
  const inner = vi.fn(redirecting);
  const location = await serve(inner);
  const outer = await serve((_request, response) => response.writeHead(302, { location }).end());
  const allowsAddress = vi.fn(() => false).mockReturnValueOnce(true);
  await expect(client({ allowsAddress }).download(outer)).rejects.toThrow('private address');
  expect(inner).not.toHaveBeenCalled();
});

test('only addresses of the open internet count as public', () => {
  const inner = [
    '10.1.2.3',
    '172.16.0.9',
    '192.168.1.9',
    '169.254.1.9',
    '100.64.0.9',
    '0.0.0.0',
    'fd00::9',
    'fe80::9',
    '::ffff:10.1.2.3',
  ];
  expect(inner.filter(isPublicOrLoopback)).toEqual([]);
  expect(['93.184.216.34', '2606:2800:220:1::9'].every(isPublic)).toBe(true);
});
