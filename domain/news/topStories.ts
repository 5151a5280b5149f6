import { storylineScore } from '../grouping/storylineScore';
import type { Storyline } from './status';
import { storiesOf, type Story, type StoryFilter } from './story';

/** A storyline as one fan sees it. */
export interface TopStory extends Omit<Storyline, 'clusters'> {
  /** The story with the most sources; the newest of those that tie. */
  lead: Story;
  /** The others, most covered first. */
  related: Story[];
  /** All of them, newest first. */
  timeline: Story[];
  sourceCount: number;
}

function topStoryOf({ clusters, ...storyline }: Storyline, filter: StoryFilter): TopStory | null {
  const timeline = storiesOf(clusters, filter);
  const [lead, ...related] = [...timeline].sort((a, b) => b.sourceCount - a.sourceCount);
  if (!lead) return null;
  const sourceIds = timeline.flatMap(({ articles }) => articles.map(({ sourceId }) => sourceId));
  return { ...storyline, lead, related, timeline, sourceCount: new Set(sourceIds).size };
}

/** Ranked again, since coverage that the fan has blocked should not lift a storyline. */
export function topStoriesOf(storylines: readonly Storyline[], filter: StoryFilter): TopStory[] {
  const shown = storylines.flatMap((storyline) => topStoryOf(storyline, filter) ?? []);
  // The order is the same at any moment, so one from the news itself stands in for the clock.
  const moment = new Date(shown[0]?.lead.cluster.startedAt ?? 0);
  return shown
    .map((story) => ({ story, score: storylineScore(story.timeline, moment) }))
    .sort((a, b) => b.score - a.score)
    .map(({ story }) => story);
}
