import express, { Router } from 'express';
import { fromRoot } from '../backend/paths';
import { drawPicture } from '../demo/pictures';
import type { StandInContext } from '../web/context';
import { dataApi, type StandInYouTube } from './dataApi';
import { demoChannels, demoThumbnail } from './demoChannels';

/** The player's code for a video that it doesn't have. */
const NOT_FOUND = 100;

/** YouTube's Data API, thumbnails and player. Tests set its channels with `PUT /reply`. */
export function videosRoutes({ demo, origin }: StandInContext): Router {
  let youTube: StandInYouTube = { channels: demo ? demoChannels(origin, new Date()) : [] };
  let serving = demo;

  return Router()
    .put('/reply', express.json({ limit: '10mb' }), (request, response) => {
      youTube = { channels: youTube.channels, ...(request.body as Partial<StandInYouTube>) };
      serving = true;
      response.sendStatus(204);
    })
    .get('/serving', (_request, response) => response.json(serving))
    .use(
      '/api',
      dataApi(() => youTube),
    )
    .get('/thumbnails/:channel/:index.svg', ({ params }, response) => {
      const picture = demo && demoThumbnail(params.channel, Number(params.index));
      return picture ? response.type('svg').send(drawPicture(picture)) : response.sendStatus(404);
    })
    .get('/playability', ({ query }, response) => {
      const upload = youTube.channels.flatMap((it) => it.uploads).find(({ id }) => id === query.v);
      response.json({ error: upload ? upload.playerError : NOT_FOUND });
    })
    .use(express.static(fromRoot('dev/videos/player'), { extensions: ['html', 'js'] }));
}
