import { hash } from 'node:crypto';
import type { IncomingHttpHeaders, RequestListener } from 'node:http';
import { onTestFinished } from 'vitest';
import type { Catalogue } from '@domain/news/catalogue';
import { MINUTE } from '@domain/time';
import { loadTeam } from '../../../admin/team/loadTeam';
import { listen } from '../../../dev/web/listen';
import { isPublicOrLoopback } from '../../../functions/src/news/feeds/addressPolicy';
import { pollNews } from '../../../functions/src/news/pollNews';
import { isolatedDb } from '../database';
import { rss, type TestItem } from './feeds';
import { testTeam } from './team';

const START = Date.parse('2026-10-13T12:00:00Z');

/** A time so many minutes after the tests' start. */
export const at = (minutes: number) => new Date(START + minutes * MINUTE);

/** A loaded team whose sources are feeds on a loopback server, with a database of its own. */
export async function newsroom(sourceIds: string[], db = isolatedDb()) {
  const replies = new Map<string, TestItem[] | RequestListener>();
  const requests: { id: string; headers: IncomingHttpHeaders }[] = [];
  const server = await listen((request, response) => {
    const id = request.url!.slice(1);
    requests.push({ id, headers: request.headers });
    const reply = replies.get(id) ?? [];
    if (typeof reply === 'function') return reply(request, response);
    const etag = `"${hash('md5', rss(reply))}"`;
    if (request.headers['if-none-match'] === etag) response.writeHead(304).end();
    else response.writeHead(200, { etag }).end(rss(reply));
  });
  onTestFinished(server.close);

  const team: Catalogue = testTeam(sourceIds, server.origin);
  await loadTeam(db, team);
  return {
    db,
    team,
    requests,
    serve: (id: string, reply: TestItem[] | RequestListener) => replies.set(id, reply),
    poll: (minutes: number) => pollNews(db, { allowsAddress: isPublicOrLoopback }, at(minutes)),
    all: async (collection: string) =>
      (await db.collection(collection).get()).docs.map((doc) => doc.data()),
    read: async (path: string) => (await db.doc(path).get()).data(),
  };
}
