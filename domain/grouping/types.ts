import type { Source, Team, Topic } from '../news/catalogue';
import type { ClusterArticle } from '../news/cluster';
import type { Storyline } from '../news/status';

/** What grouping reads of an article. */
export type Headline = Pick<ClusterArticle, 'id' | 'sourceId' | 'title' | 'publishedAt'>;

/** What grouping reads of a cluster. */
export interface HeadlineCluster {
  id: string;
  startedAt: string;
  articles: readonly Headline[];
}

/** What is known before any title is read. A catalogue fits, and so does nothing at all. */
export interface GroupingContext {
  team?: Pick<Team, 'name' | 'nickname' | 'aliases'> | null;
  topics?: readonly Pick<Topic, 'name' | 'kind' | 'aliases'>[];
  sources?: readonly Pick<Source, 'name'>[];
}

export interface StorylineOf<C> extends Omit<Storyline, 'clusters'> {
  /** Newest first. */
  clusters: C[];
}
