import { Router } from 'express';
import type { StandInContext } from '../web/context';

export function mediaRoutes(_context: StandInContext): Router {
  return Router();
}
