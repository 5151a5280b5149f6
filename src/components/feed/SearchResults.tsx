import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Topic } from '@domain/news/catalogue';
import type { ClusterQuery, SearchWord } from '@domain/news/clusterQuery';
import { feedStrings as strings } from '@/i18n/en/feed';
import { useConnectionStore } from '@/store/connectionStore';
import { useWithSavedMatches } from '@/store/useWithSavedMatches';
import { spacing } from '@/theme';
import { EmptyState } from '../EmptyState';
import { QueriedStories } from './QueriedStories';
import { TopicLinks } from './TopicLinks';
import { useListControl } from './useListControl';

interface SearchResultsProps {
  text: string;
  words: SearchWord[];
  /** Topics that the text may mean. */
  topics: readonly Topic[];
}

export function SearchResults({ text, words, topics }: SearchResultsProps): ReactNode {
  const query = useMemo<ClusterQuery>(() => ({ kind: 'search', words }), [words]);
  const control = useListControl(query);
  const online = useConnectionStore((state) => state.online);
  const stories = useWithSavedMatches(control.stories, query, !online);

  const nothing = (hint: string): ReactElement => (
    <EmptyState icon="search" title={strings.searchEmpty(text)} hint={hint} />
  );
  return (
    <QueriedStories
      control={{ ...control, stories }}
      header={
        <View style={styles.topics}>
          <TopicLinks topics={topics} />
        </View>
      }
      empty={nothing(strings.searchEmptyHint)}
      unreachable={online ? undefined : nothing(strings.searchOfflineHint)}
    />
  );
}

const styles = StyleSheet.create({
  topics: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
