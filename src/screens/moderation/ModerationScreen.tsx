import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { ScrollingEmptyState } from '@/components/EmptyState';
import { FormScroll } from '@/components/FormScroll';
import { MarkLoader } from '@/components/MarkLoader';
import { QueueCard } from '@/components/moderation/QueueCard';
import { Screen } from '@/components/Screen';
import { ModeratorsOnly } from '@/components/staff/ModeratorsOnly';
import { commonStrings } from '@/i18n/en/common';
import { moderationStrings } from '@/i18n/en/community';
import { screenTitles } from '@/i18n/en/navigation';
import { useConnectionStore } from '@/store/connectionStore';
import { useModerationQueue } from '@/store/moderationStore';

export function ModerationScreen(): ReactNode {
  return (
    <Screen title={screenTitles.Moderation}>
      <ModeratorsOnly>
        <QueueList />
      </ModeratorsOnly>
    </Screen>
  );
}

function QueueList(): ReactNode {
  const { queue, retry } = useModerationQueue();
  const online = useConnectionStore((connection) => connection.online);

  if (queue === 'failed') {
    const action = { label: commonStrings.retry, onPress: retry };
    return (
      <ScrollingEmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={moderationStrings.failedTitle}
        action={action}
      />
    );
  }
  if (queue === 'loading' && online) return <MarkLoader />;
  if (queue === 'loading') {
    return (
      <ScrollingEmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={moderationStrings.offlineTitle}
        hint={moderationStrings.offlineHint}
      />
    );
  }
  if (queue.entries.length === 0) {
    return (
      <ScrollingEmptyState
        icon="shield-checkmark-outline"
        tone="success"
        title={moderationStrings.emptyTitle}
        hint={moderationStrings.emptyHint}
      />
    );
  }
  return (
    <FormScroll>
      <AppText variant="control" ink="muted">
        {moderationStrings.waiting(queue.entries.length, queue.hasMore)}
      </AppText>
      {queue.entries.map((entry) => (
        <QueueCard key={entry.commentId} entry={entry} />
      ))}
    </FormScroll>
  );
}
