import express from 'express';
import type { Catalogue } from '@domain/news/catalogue';
import { MINUTE } from '@domain/time';
import { loadTeam } from '../../admin/team/loadTeam';
import { listen } from '../../dev/web/listen';
import { rss, type TestItem } from './news/feeds';
import { testTeam } from './news/team';
import { runScheduled, wiredDb } from './wired';

const SOURCE_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

interface Piece extends Pick<TestItem, 'summary' | 'extra'> {
  /** One of `a` to `f`, which the app shows as "Outlet a" and so on. */
  source: string;
  title: string;
  minutesAgo?: number;
}

export interface Outlets {
  team: Catalogue;
  /** Adds articles to the feeds and runs the scheduled poll. Resolves to each one's cluster id. */
  publish: (pieces: Piece[]) => Promise<string[]>;
  close: () => void;
}

/** Stores a small team whose outlets, with feeds and article pages, are served on loopback. */
export async function startOutlets(): Promise<Outlets> {
  const items: (Piece & TestItem)[] = [];
  const server = await listen(
    express()
      .get('/articles/:index', ({ params }, response) => {
        const title = items[Number(params.index)]?.title.replaceAll('<', '&lt;');
        response.send(`<!doctype html><html lang="en"><title>${title}</title><h1>${title}</h1>`);
      })
      .get('/:source', ({ params }, response) => {
        response.type('xml').send(rss(items.filter(({ source }) => source === params.source)));
      }),
  );
  const team = testTeam(SOURCE_IDS, server.origin);
  await loadTeam(wiredDb(), team);

  async function publish(pieces: Piece[]): Promise<string[]> {
    const now = Date.now();
    const links = pieces.map((piece) => {
      const link = `${server.origin}/articles/${items.length}`;
      items.push({ ...piece, link, date: new Date(now - (piece.minutesAgo ?? 0) * MINUTE) });
      return link;
    });
    await runScheduled('pollNews');
    const { docs } = await wiredDb().collection('articles').get();
    const clusterIds = new Map(docs.map((doc) => [doc.get('url'), doc.get('clusterId')]));
    return links.map((link) => clusterIds.get(link));
  }

  return { team, publish, close: server.close };
}
