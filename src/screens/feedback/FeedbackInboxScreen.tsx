import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { FeedbackCard } from '@/components/feedback/FeedbackCard';
import { formColumn } from '@/components/FormScroll';
import { MarkLoader } from '@/components/MarkLoader';
import { Screen } from '@/components/Screen';
import { ModeratorsOnly } from '@/components/staff/ModeratorsOnly';
import { commonStrings } from '@/i18n/en/common';
import { feedbackStrings as strings } from '@/i18n/en/feedback';
import { screenTitles } from '@/i18n/en/navigation';
import { staffStrings } from '@/i18n/en/staff';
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
  if (!data && state !== 'failed') return <MarkLoader />;
  if (!data) {
    return (
      <EmptyState
        icon="cloud-offline"
        title={staffStrings.loadFailed}
        hint={staffStrings.loadFailedHint}
        action={{ label: commonStrings.retry, onPress: refresh }}
      />
    );
  }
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
