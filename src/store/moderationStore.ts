import { useEffect, useState } from 'react';
import {
  endOfNewSuspension,
  type ModerationAction,
  type QueueEntry,
} from '@domain/community/moderation';
import { moderationStrings } from '@/i18n/en/community';
import { sendDecision, watchQueue, type Queue } from '@/services/community/moderation';
import { errorCode } from '@/services/connection';
import { askToConfirm } from './confirmStore';
import { showFailure } from './showFailure';
import { showError, showToast } from './toastStore';

interface LiveQueue {
  queue: Queue | 'loading' | 'failed';
  retry: () => void;
}

export function useModerationQueue(): LiveQueue {
  const [queue, setQueue] = useState<LiveQueue['queue']>('loading');
  const failed = queue === 'failed';
  useEffect(() => (failed ? undefined : watchQueue(setQueue, () => setQueue('failed'))), [failed]);
  return { queue, retry: () => setQueue('loading') };
}

export async function decide(
  { commentId, authorName }: QueueEntry,
  action: ModerationAction,
): Promise<void> {
  if (action === 'suspend') {
    const question = moderationStrings.confirmSuspend(authorName, endOfNewSuspension(new Date()));
    if (!(await askToConfirm({ ...question, destructive: true }))) return;
  }
  try {
    await sendDecision({ commentId, action });
    showToast(moderationStrings.done[action]);
  } catch (error) {
    if (errorCode(error) === 'functions/not-found') showError(moderationStrings.alreadyReviewed);
    else showFailure(error);
  }
}
