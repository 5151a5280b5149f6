import type { ReactNode } from 'react';
import { staffStrings } from '@/i18n/en/staff';
import { useSessionStore } from '@/store/sessionStore';
import { useIsModerator } from '@/store/staffStore';
import { ScrollingEmptyState } from '../EmptyState';
import { MarkLoader } from '../MarkLoader';

interface ModeratorsOnlyProps {
  children: ReactNode;
}

/** Anyone can follow a link to a staff screen; the server would refuse them its data. */
export function ModeratorsOnly({ children }: ModeratorsOnlyProps): ReactNode {
  const unknown = useSessionStore(({ status }) => status === 'loading');
  if (useIsModerator()) return children;
  if (unknown) return <MarkLoader />;
  return (
    <ScrollingEmptyState
      icon="lock-closed"
      title={staffStrings.moderatorsOnly}
      hint={staffStrings.moderatorsOnlyHint}
    />
  );
}
