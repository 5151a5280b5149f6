import type { ReactNode } from 'react';
import { BlockList } from '@/components/blocks/BlockList';
import { ScrollingEmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { blockStrings } from '@/i18n/en/library';
import { screenTitles } from '@/i18n/en/navigation';
import { unblockUser, useBlockStore } from '@/store/blockStore';
import { requireSignIn, useSessionStore } from '@/store/sessionStore';

export function BlockedUsersScreen(): ReactNode {
  const users = useBlockStore((state) => state.users);
  const signedOut = useSessionStore(({ status }) => status === 'signedOut');
  const signIn = (): void => void requireSignIn(blockStrings.signInReason);
  return (
    <Screen title={screenTitles.BlockedUsers}>
      {signedOut ? (
        <ScrollingEmptyState
          icon="person-circle-outline"
          title={blockStrings.signInTitle}
          hint={blockStrings.signInHint}
          action={{ label: blockStrings.signIn, onPress: signIn }}
        />
      ) : (
        <BlockList
          blocked={users}
          strings={blockStrings.users}
          emptyIcon="person-remove-outline"
          onUnblock={unblockUser}
        />
      )}
    </Screen>
  );
}
