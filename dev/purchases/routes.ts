import { Router } from 'express';
import type { StandInContext } from '../web/context';

export function purchasesRoutes(_context: StandInContext): Router {
  return Router();
}
