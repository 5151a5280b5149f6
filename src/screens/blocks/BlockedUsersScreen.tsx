import type { ReactNode } from 'react';
import { BlockList } from '@/components/blocks/BlockList';
import { EmptyState } from '@/components/EmptyState';
import { FormScroll } from '@/components/FormScroll';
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
        <FormScroll>
          <EmptyState
            icon="person-circle-outline"
            title={blockStrings.signInTitle}
            hint={blockStrings.signInHint}
            action={{ label: blockStrings.signIn, onPress: signIn }}
          />
        </FormScroll>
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
