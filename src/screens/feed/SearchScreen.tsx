import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { topicFinder } from '@domain/library/topicFinder';
import { searchWordsOf } from '@domain/news/clusterQuery';
import { EmptyState } from '@/components/EmptyState';
import { SearchResults } from '@/components/feed/SearchResults';
import { TopicLinks } from '@/components/feed/TopicLinks';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { feedStrings as strings } from '@/i18n/en/feed';
import { screenTitles } from '@/i18n/en/navigation';
import { useCatalogueStore } from '@/store/catalogueStore';
import { useTopicsInTheNews } from '@/store/useOfferedTopics';
import { spacing } from '@/theme';
import { KEYBOARD_LIST_PROPS } from '@/utils/keyboard';
import { useSettled } from '@/utils/useSettled';

/** Each search costs reads, so it waits for a pause in typing. */
const TYPING_PAUSE_MS = 350;
const TOPICS_SHOWN = 4;

export function SearchScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const text = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const topics = useCatalogueStore((state) => state.topics);
  const words = useMemo(() => searchWordsOf(text, [...topics.values()]), [text, topics]);
  const findTopics = useMemo(() => topicFinder(topics.values()), [topics]);
  const inTheNews = useTopicsInTheNews();

  return (
    <Screen title={screenTitles.Search}>
      <View style={styles.field}>
        <SearchField autoFocus label={strings.searchLabel} value={typed} onChange={setTyped} />
      </View>
      {words.length > 0 ? (
        <SearchResults text={text} words={words} topics={findTopics(text).slice(0, TOPICS_SHOWN)} />
      ) : (
        <ScrollView {...KEYBOARD_LIST_PROPS}>
          <EmptyState icon="search" title={strings.searchPrompt} hint={strings.searchPromptHint}>
            <TopicLinks centered topics={inTheNews} />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { padding: spacing.lg, paddingBottom: spacing.sm } });
