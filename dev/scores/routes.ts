import { Router, json } from 'express';
import { failWith, type ProviderFault } from '../providerFaults';
import type { StandInContext } from '../web/context';
import { demoSeason } from './demoSeason';

interface Reply {
  games?: unknown[];
  fault?: ProviderFault;
}

/** A scores provider. Tests set what it says with `PUT /reply`. */
export function scoresRoutes({ demo }: StandInContext): Router {
  const openedAt = new Date();
  let reply: Reply | undefined;

  return Router()
    .put('/reply', json({ limit: '10mb' }), (request, response) => {
      reply = request.body as Reply;
      response.sendStatus(204);
    })
    .get('/serving', (_request, response) => response.json(demo || reply !== undefined))
    .get('/feed', (_request, response) => {
      if (reply?.fault) failWith(reply.fault, response);
      else response.json({ games: reply?.games ?? (demo ? demoSeason(openedAt, new Date()) : []) });
    });
}
