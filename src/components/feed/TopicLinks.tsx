import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Topic } from '@domain/news/catalogue';
import { storyStrings } from '@/i18n/en/story';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

interface TopicLinksProps {
  topics: readonly Topic[];
  centered?: boolean;
}

/** Chips that each open a topic's stories. */
export function TopicLinks({ topics, centered }: TopicLinksProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ChipRow centered={centered}>
      {topics.map(({ id, name, kind }) => (
        <Chip
          key={id}
          tone="brand"
          icon={kind === 'player' ? 'person' : 'pricetag'}
          label={name}
          aria-label={storyStrings.storiesOn(name)}
          onPress={() => navigation.navigate('TopicStories', { topicId: id })}
        />
      ))}
    </ChipRow>
  );
}
