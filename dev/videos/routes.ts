import { Router } from 'express';
import type { StandInContext } from '../web/context';

export function videosRoutes(_context: StandInContext): Router {
  return Router();
}
