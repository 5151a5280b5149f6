import type { ReactNode } from 'react';
import { commonStrings } from '@/i18n/en/common';
import { staffStrings } from '@/i18n/en/staff';
import type { StaffData } from '@/store/staffStore';
import { ScrollingEmptyState } from '../EmptyState';
import { MarkLoader } from '../MarkLoader';

type StaffDataFallbackProps = Pick<StaffData<unknown>, 'state' | 'refresh'>;

/** The loading or error state of a staff screen that has no data yet. */
export function StaffDataFallback({ state, refresh }: StaffDataFallbackProps): ReactNode {
  if (state !== 'failed') return <MarkLoader />;
  return (
    <ScrollingEmptyState
      icon="cloud-offline"
      title={staffStrings.loadFailed}
      hint={staffStrings.loadFailedHint}
      action={{ label: commonStrings.retry, onPress: refresh }}
    />
  );
}
