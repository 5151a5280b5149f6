import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { accountStrings } from '@/i18n/en/accounts';
import { commonStrings } from '@/i18n/en/common';
import { deleteAccount } from '@/store/accountActions';
import { askToConfirm } from '@/store/confirmStore';
import { unsentCount } from '@/store/outboxStore';
import { signOut, useSessionStore } from '@/store/sessionStore';
import { showError, showToast } from '@/store/toastStore';
import { useColors } from '@/theme';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

const ACTIONS = {
  signOut: {
    confirm(): Promise<boolean> {
      const unsent = unsentCount();
      return askToConfirm({
        title: accountStrings.signOutTitle,
        message: unsent > 0 ? accountStrings.unsentWarning(unsent) : accountStrings.signOutMessage,
        confirmLabel: unsent > 0 ? accountStrings.signOutAnyway : accountStrings.signOut,
        destructive: unsent > 0,
      });
    },
    async perform(): Promise<void> {
      await signOut();
      showToast(accountStrings.signedOut);
    },
  },
  delete: {
    confirm(): Promise<boolean> {
      return askToConfirm({
        title: accountStrings.deleteTitle,
        message: accountStrings.deleteMessage,
        confirmLabel: accountStrings.deleteForGood,
        destructive: true,
      });
    },
    async perform(): Promise<void> {
      const failure = await deleteAccount();
      if (failure) showError(failure);
      else showToast(accountStrings.deleted);
    },
  },
};

type Action = keyof typeof ACTIONS;

export function AccountActions(): ReactNode {
  const colors = useColors();
  const signedIn = useSessionStore(({ status }) => status === 'signedIn');
  const [running, setRunning] = useState<Action | null>(null);
  if (!signedIn) return null;

  const spinner = <ActivityIndicator color={colors.muted} aria-label={commonStrings.loading} />;
  const start = async (action: Action): Promise<void> => {
    if (running || !(await ACTIONS[action].confirm())) return;
    setRunning(action);
    await ACTIONS[action].perform();
    setRunning(null);
  };

  return (
    <RowGroup>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        label={accountStrings.signOut}
        trailing={running === 'signOut' && spinner}
        onPress={() => start('signOut')}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        label={accountStrings.delete}
        trailing={running === 'delete' && spinner}
        onPress={() => start('delete')}
      />
    </RowGroup>
  );
}
