import { Router } from 'express';
import type { StandInContext } from '../web/context';

export function newsRoutes(_context: StandInContext): Router {
  return Router();
}
