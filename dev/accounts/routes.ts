import { Router } from 'express';
import type { StandInContext } from '../web/context';
import { emptyInbox, readInbox } from './inbox';
import { inboxPage } from './inboxPage';

export function accountsRoutes(_context: StandInContext): Router {
  emptyInbox();
  return Router()
    .get('/inbox', (_request, response) => {
      response.send(inboxPage(readInbox()));
    })
    .get('/inbox.json', ({ query }, response) => {
      response.json(readInbox(query.to?.toString()));
    });
}
