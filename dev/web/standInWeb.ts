import express, { type Express, type RequestHandler } from 'express';
import { accountsRoutes } from '../accounts/routes';
import { fromRoot } from '../backend/paths';
import { newsRoutes } from '../news/routes';
import { createPurchasesRouter } from '../purchases/routes';
import { pushRoutes } from '../push/routes';
import { scoresRoutes } from '../scores/routes';
import { videosRoutes } from '../videos/routes';
import type { StandInContext } from './context';

// The app is served from another port, which makes it another origin to a browser.
const allowOtherOrigins: RequestHandler = (request, response, next) => {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Headers': '*',
    'Access-Control-Allow-Methods': '*',
  });
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
};

/** Everything that the app and the functions would find on the internet. */
export function standInWeb(context: StandInContext): Express {
  return express()
    .use(allowOtherOrigins)
    .use('/accounts', accountsRoutes(context))
    .use('/news', newsRoutes(context))
    .use('/purchases', createPurchasesRouter(context))
    .use('/push', pushRoutes(context))
    .use('/scores', scoresRoutes(context))
    .use('/videos', videosRoutes(context))
    .use('/site', express.static(fromRoot('public'), { extensions: ['html'] }));
}
