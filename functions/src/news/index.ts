import type { UsesSecrets } from '../shared/settings';

export type NewsServices = UsesSecrets;

export function newsFunctions(_services: NewsServices): object {
  return {};
}
