import type { UsesSecrets } from '../shared/settings';

export type FeedbackServices = UsesSecrets;

export function feedbackFunctions(_services: FeedbackServices): object {
  return {};
}
