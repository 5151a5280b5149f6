import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { suspensionEnd } from '@domain/accounts/user';
import type { Comment } from '@domain/community/comments';
import { CommentMenu } from '@/components/comments/CommentMenu';
import { Composer } from '@/components/comments/Composer';
import { PausedNotice } from '@/components/comments/PausedNotice';
import { ThreadHeadline } from '@/components/comments/ThreadHeadline';
import { ThreadList } from '@/components/comments/ThreadList';
import { ScrollingEmptyState } from '@/components/EmptyState';
import { Hairline } from '@/components/Hairline';
import { Screen } from '@/components/Screen';
import { commentStrings } from '@/i18n/en/community';
import { screenTitles } from '@/i18n/en/navigation';
import { storyStrings } from '@/i18n/en/story';
import type { ScreenProps } from '@/navigation/routes';
import { useLiveCluster } from '@/store/clusterStore';
import { useSessionStore } from '@/store/sessionStore';
import { useThread } from '@/store/useThread';
import { themedStyles } from '@/theme';
import { useNow } from '@/utils/useNow';

export function CommentsScreen({ route }: ScreenProps<'Comments'>): ReactNode {
  const { clusterId } = route.params;
  const styles = useStyles();
  const { cluster, missing } = useLiveCluster(clusterId, useIsFocused());
  const thread = useThread(clusterId);
  const user = useSessionStore((session) => session.user);
  const pausedUntil = suspensionEnd(user, new Date(useNow()));
  const [menuFor, setMenuFor] = useState<Comment | null>(null);

  const subtitle = cluster?.commentCount ? storyStrings.comments(cluster.commentCount) : undefined;
  return (
    <Screen title={screenTitles.Comments} subtitle={subtitle}>
      {missing ? (
        <ScrollingEmptyState
          icon="newspaper-outline"
          title={commentStrings.missingTitle}
          hint={commentStrings.missingHint}
        />
      ) : (
        <View style={styles.thread}>
          <ThreadList
            key={clusterId}
            thread={thread}
            header={cluster && <ThreadHeadline cluster={cluster} />}
            onMenu={setMenuFor}
          />
          <Hairline />
          {pausedUntil ? (
            <PausedNotice clusterId={clusterId} until={pausedUntil} />
          ) : (
            <Composer clusterId={clusterId} />
          )}
        </View>
      )}
      {menuFor && <CommentMenu comment={menuFor} onClosed={() => setMenuFor(null)} />}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  thread: { flex: 1, backgroundColor: colors.surface },
}));
