import { json, Router, urlencoded } from 'express';
import type { StandInContext } from '../web/context';
import { notificationCentrePage } from './notificationCentrePage';
import { createPushRelay } from './relay';

export function pushRoutes({ startedAt }: StandInContext): Router {
  const relay = createPushRelay(startedAt.getTime());
  const router = Router().use(json({ limit: '10mb' }), urlencoded());

  // For the functions' sender.
  router.post('/send', async (request, response) => {
    response.json(await relay.send(request.body));
  });

  // For the app's gateway.
  router.post('/devices/:id/register', (request, response) => {
    const device = relay.device(request.params.id);
    device.appUrl = request.get('origin');
    // As on a phone, what arrived while the app was closed is only in the notification centre.
    if (request.query.launch === 'true') {
      device.events = device.events.filter(({ type }) => type === 'open');
    }
    response.json(device.allowed ? relay.tokenOf(device) : null);
  });
  router.post('/devices/:id/collect', (request, response) => {
    response.json(relay.device(request.params.id).events.splice(0));
  });

  // For people and tests.
  router.get('/', (_request, response) => {
    response.send(notificationCentrePage(relay.devices()));
  });
  router.get('/devices/:id/messages', (request, response) => {
    response.json(relay.device(request.params.id).messages);
  });
  router.post('/devices/:id/open', (request, response) => {
    const device = relay.device(request.params.id);
    const { clusterId, articleId } = request.body;
    device.events.push({ type: 'open', clusterId, articleId });
    response.redirect(303, device.appUrl ?? request.baseUrl);
  });
  router.post('/devices/:id/permission', (request, response) => {
    relay.device(request.params.id).allowed = request.body.permission === 'granted';
    response.redirect(303, request.baseUrl);
  });

  return router;
}
