import { useMemo, useState, type ReactNode } from 'react';
import type { Topic } from '@domain/news/catalogue';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { PermissionNote } from '@/components/push/PermissionNote';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { NoTopics } from '@/components/topics/NoTopics';
import { TopicList } from '@/components/topics/TopicList';
import { useFoundTopics } from '@/components/topics/useFoundTopics';
import { topicStrings } from '@/i18n/en/library';
import { screenTitles } from '@/i18n/en/navigation';
import { useFollowStore } from '@/store/followStore';
import { useNotificationsAvailable } from '@/store/notificationStore';

const FILTER_NAMES = ['following', 'player', 'subject'] as const;

interface Filter {
  name: (typeof FILTER_NAMES)[number];
  passes: (topic: Topic) => boolean;
}

function filterNamed(name: Filter['name']): Filter {
  // Follows as of now, so that a row unfollowed by mistake stays to be followed again.
  const { follows } = useFollowStore.getState();
  return {
    name,
    passes: ({ id, kind }) => (name === 'following' ? follows.has(id) : kind === name),
  };
}

export function TopicsScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>();
  const follows = useFollowStore((state) => state.follows);
  const canNotify = useNotificationsAvailable();
  const found = useFoundTopics(query);
  const topics = useMemo(() => {
    const offered = found.filter(({ id, retired }) => !retired || follows.has(id));
    return filter ? offered.filter(filter.passes) : offered;
  }, [found, follows, filter]);

  const showAll = (): void => {
    setQuery('');
    setFilter(undefined);
  };

  const header = (
    <>
      <SearchField label={topicStrings.search} value={query} onChange={setQuery} />
      <ChipRow>
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            label={topicStrings.filters[name]}
            selected={filter?.name === name}
            onPress={() => setFilter(filter?.name === name ? undefined : filterNamed(name))}
          />
        ))}
      </ChipRow>
      {canNotify && <PermissionNote />}
    </>
  );

  return (
    <Screen
      title={screenTitles.Topics}
      subtitle={follows.size > 0 ? topicStrings.following(follows.size) : undefined}
    >
      <TopicList
        topics={topics}
        header={header}
        empty={
          <NoTopics
            query={query.trim()}
            onlyFollowed={filter?.name === 'following'}
            onShowAll={showAll}
          />
        }
      />
    </Screen>
  );
}
