import type { UsesSecrets } from '../shared/settings';

export type ScoresServices = UsesSecrets;

export function scoresFunctions(_services: ScoresServices): object {
  return {};
}
