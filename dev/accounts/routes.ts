import { Router } from 'express';
import type { StandInContext } from '../web/context';

export function accountsRoutes(_context: StandInContext): Router {
  return Router();
}
