import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { FeedbackCard } from '@/components/feedback/FeedbackCard';
import { formColumn } from '@/components/FormScroll';
import { Screen } from '@/components/Screen';
import { ModeratorsOnly } from '@/components/staff/ModeratorsOnly';
import { StaffDataFallback } from '@/components/staff/StaffDataFallback';
import { feedbackStrings as strings } from '@/i18n/en/feedback';
import { screenTitles } from '@/i18n/en/navigation';
import { useFeedbackInbox } from '@/store/feedbackStore';

export function FeedbackInboxScreen(): ReactNode {
  return (
    <Screen title={screenTitles.FeedbackInbox}>
      <ModeratorsOnly>
        <Inbox />
      </ModeratorsOnly>
    </Screen>
  );
}

function Inbox(): ReactNode {
  const { data, state, refresh } = useFeedbackInbox();
  if (!data) return <StaffDataFallback state={state} refresh={refresh} />;
  return (
    <FlatList
      tabIndex={0}
      data={data}
      renderItem={({ item }) => <FeedbackCard feedback={item} />}
      refreshing={state === 'loading'}
      onRefresh={refresh}
      contentContainerStyle={formColumn}
      ListEmptyComponent={
        <EmptyState
          icon="file-tray-outline"
          title={strings.inboxEmpty}
          hint={strings.inboxEmptyHint}
        />
      }
    />
  );
}
