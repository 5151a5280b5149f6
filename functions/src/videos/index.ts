import type { UsesSecrets } from '../shared/settings';

export type VideosServices = UsesSecrets;

export function videosFunctions(_services: VideosServices): object {
  return {};
}
