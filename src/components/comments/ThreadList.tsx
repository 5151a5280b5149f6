import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Comment, ThreadRow } from '@domain/community/comments';
import { commonStrings } from '@/i18n/en/common';
import { commentStrings } from '@/i18n/en/community';
import { useConnectionStore } from '@/store/connectionStore';
import type { LiveThread } from '@/store/useThread';
import { spacing } from '@/theme';
import { KEYBOARD_LIST_PROPS } from '@/utils/keyboard';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ListCell } from '../ListCell';
import { MarkLoader } from '../MarkLoader';
import { CommentRow } from './CommentRow';

/** A reader this close to the end, in screens, is carried along as comments arrive. */
const FOLLOW_NEW_COMMENTS = { autoscrollToBottomThreshold: 0.1 };

const ROWS_WORTH_A_JUMP = 5;

interface ThreadListProps {
  thread: LiveThread;
  header: ReactNode;
  onMenu: (comment: Comment) => void;
}

export function ThreadList({ thread, header, onMenu }: ThreadListProps): ReactNode {
  const { rows, earlier, loadEarlier } = thread;
  const list = useRef<FlashListRef<ThreadRow>>(null);

  const justWritten = rows.findLast(({ unsent }) => unsent)?.comment.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: true });
  }, [justWritten]);

  const [lastInView, setLastInView] = useState(Infinity);
  const noteView = useCallback(({ viewableItems }: { viewableItems: ViewToken<ThreadRow>[] }) => {
    setLastInView(viewableItems.at(-1)?.index ?? Infinity);
  }, []);

  return (
    <View style={styles.thread}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ comment }) => comment.id}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <CommentRow {...item} onMenu={onMenu} />}
        maintainVisibleContentPosition={FOLLOW_NEW_COMMENTS}
        onViewableItemsChanged={noteView}
        {...KEYBOARD_LIST_PROPS}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {earlier !== 'none' && (
              <Button
                compact
                variant="tinted"
                icon="arrow-up"
                label={commentStrings.showEarlier}
                busy={earlier === 'loading'}
                onPress={loadEarlier}
                style={styles.earlier}
              />
            )}
          </View>
        }
        ListFooterComponent={<ThreadState thread={thread} />}
      />
      {rows.length - lastInView > ROWS_WORTH_A_JUMP && (
        <IconButton
          variant="filled"
          icon="arrow-down"
          label={commentStrings.jumpToLatest}
          onPress={() => list.current?.scrollToEnd({ animated: true })}
          style={styles.jump}
        />
      )}
    </View>
  );
}

function ThreadState({
  thread: { status, rows, retry },
}: Pick<ThreadListProps, 'thread'>): ReactNode {
  const online = useConnectionStore((connection) => connection.online);
  if (status === 'failed') {
    const action = { label: commonStrings.retry, onPress: retry };
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={commentStrings.failedTitle}
        action={action}
      />
    );
  }
  if (status === 'loading' && online) return <MarkLoader />;
  if (status === 'loading') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={commentStrings.offlineTitle}
        hint={commentStrings.offlineHint}
      />
    );
  }
  if (rows.length > 0) return null;
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={commentStrings.emptyTitle}
      hint={commentStrings.emptyHint}
    />
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  jump: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  earlier: { alignSelf: 'center' },
});
