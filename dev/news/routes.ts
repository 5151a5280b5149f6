import { Router } from 'express';
import { articlesOfRound, currentArticles, type DemoArticle } from '../demo/articles';
import { OUTLETS } from '../demo/outlets';
import { drawPicture } from '../demo/pictures';
import type { StandInContext } from '../web/context';
import { renderArticlePage } from './articlePage';
import { renderFeed } from './feeds';

type ArticleParams = Record<'outlet' | 'round' | 'slug', string>;

/** The fictional outlets' feeds, pages and pictures. Express adds ETags and answers 304. */
export function newsRoutes(context: StandInContext): Router {
  const router = Router();
  if (!context.demo) return router;
  const base = `${context.origin}/news`;

  const findArticle = ({ outlet, round, slug }: ArticleParams): DemoArticle | undefined =>
    articlesOfRound(context.startedAt, Number(round)).find(
      ({ path }) => path === `/${outlet}/${round}/${slug}`,
    );

  for (const [id, outlet] of Object.entries(OUTLETS)) {
    router.get(`/${id}/feed.xml`, (_request, response) => {
      const articles = currentArticles(context.startedAt, new Date()).filter(
        ({ outletId }) => outletId === id,
      );
      response.type(`application/${outlet.format}+xml`).send(renderFeed(outlet, articles, base));
    });
  }

  router.get('/:outlet/:round/:slug', (request, response, next) => {
    const article = findArticle(request.params);
    if (article) response.send(renderArticlePage(article, base));
    else next();
  });

  router.get('/:outlet/:round/:slug/picture.svg', (request, response, next) => {
    const picture = findArticle(request.params)?.story.picture;
    if (picture)
      response.type('svg').set('Cache-Control', 'max-age=3600').send(drawPicture(picture));
    else next();
  });

  return router;
}
