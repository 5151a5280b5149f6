import { Router } from 'express';
import type { StandInContext } from '../web/context';

export function scoresRoutes(_context: StandInContext): Router {
  return Router();
}
