import type { Catalogue } from '@domain/news/catalogue';
import type { Cluster } from '@domain/news/cluster';
import { storyOf } from '@domain/news/story';
import type { Delivery } from '@domain/push/message';
import type { AlertCause } from '../shared/alerts';
import type { Recipient } from './recipient';

const BREAKING_LABEL = 'Breaking';

/** An alert, with what it takes to word it. */
export interface AlertStory {
  id: string;
  cause: AlertCause;
  cluster: Cluster;
  catalogue: Catalogue;
}

export interface DeviceDelivery extends Delivery {
  installId: string;
}

/** The alert as this fan's Feed would show it, for each of their devices that asked for it. */
export function deliveriesFor(
  { devices, interests }: Recipient,
  { id, cause, cluster, catalogue }: AlertStory,
): DeviceDelivery[] {
  const blockedSourceIds = new Set(interests.blockedSourceIds);
  const lead = storyOf(cluster, { blockedSourceIds, mutes: interests.mutes })?.lead;
  if (!lead) return [];

  const topicId = cause.topicIds.find((candidate) => interests.notifyTopicIds.includes(candidate));
  const topic = catalogue.topics.find((candidate) => candidate.id === topicId);
  const source = catalogue.sources.find((candidate) => candidate.id === lead.sourceId);

  return devices.flatMap(({ installId, token, breaking: wantsBreaking }) => {
    const breaking = cause.breaking && wantsBreaking;
    if (!breaking && !topicId) return [];
    const title = [breaking ? BREAKING_LABEL : topic?.name, source?.name]
      .filter(Boolean)
      .join(' · ');
    const target = { clusterId: cluster.id, articleId: lead.id };
    return { installId, token, message: { id, ...target, breaking, title, body: lead.title } };
  });
}
