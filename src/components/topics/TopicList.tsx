import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Topic } from '@domain/news/catalogue';
import { sizes, spacing } from '@/theme';
import { KEYBOARD_LIST_PROPS } from '@/utils/keyboard';
import { ListCell } from '../ListCell';
import { TopicHeading } from './TopicHeading';
import { TopicRow } from './TopicRow';

const KINDS = ['player', 'subject'] as const;

type Row = Topic['kind'] | { topic: Topic; first: boolean; last: boolean };

interface TopicListProps {
  topics: readonly Topic[];
  header: ReactNode;
  empty: ReactElement;
}

function toRows(topics: readonly Topic[]): Row[] {
  return KINDS.flatMap((kind) => {
    const rows = topics
      .filter((topic) => topic.kind === kind)
      .map((topic, index, all) => ({ topic, first: index === 0, last: index === all.length - 1 }));
    return rows.length > 0 ? [kind, ...rows] : [];
  });
}

function renderRow({ item }: { item: Row }): ReactElement {
  return (
    <View style={styles.column}>
      {typeof item === 'string' ? <TopicHeading kind={item} /> : <TopicRow {...item} />}
    </View>
  );
}

/** Players, then subjects, each under a heading. */
export function TopicList({ topics, header, empty }: TopicListProps): ReactNode {
  const rows = useMemo(() => toRows(topics), [topics]);
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? row : `topic:${row.topic.id}`)}
      CellRendererComponent={ListCell}
      getItemType={(row) => typeof row}
      ListHeaderComponent={<View style={[styles.column, styles.header]}>{header}</View>}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      {...KEYBOARD_LIST_PROPS}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
  column: {
    width: '100%',
    maxWidth: sizes.form,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  header: { gap: spacing.sm },
});
