import type { UsesSecrets } from '../shared/settings';

export type PushServices = UsesSecrets;

export function pushFunctions(_services: PushServices): object {
  return {};
}
