import { Router } from 'express';
import type { StandInContext } from '../web/context';

export function pushRoutes(_context: StandInContext): Router {
  return Router();
}
