import { useEffect, useMemo, useRef, useState } from 'react';
import { threadRows, type Comment, type ThreadRow } from '@domain/community/comments';
import {
  UNLOADED_THREAD,
  watchOwnHidden,
  watchThread,
  type Thread,
  type ThreadWatch,
} from '@/services/community/commentThread';
import { useBlockStore } from './blockStore';
import { commentKind, signedBy, useCommentStore } from './commentStore';
import { usePending } from './outboxStore';
import { useSessionStore } from './sessionStore';

export interface LiveThread extends Pick<Thread, 'status' | 'earlier'> {
  rows: ThreadRow[];
  loadEarlier: () => void;
  retry: () => void;
}

function useOwnHidden(clusterId: string, uid: string | undefined): Comment[] {
  const [hidden, setHidden] = useState<Comment[]>([]);
  useEffect(() => (uid ? watchOwnHidden(clusterId, uid, setHidden) : undefined), [clusterId, uid]);
  return useMemo(() => hidden.filter(({ authorId }) => authorId === uid), [hidden, uid]);
}

/** A story's comments as this fan sees them, live, with their own unsent ones at the end. */
export function useThread(clusterId: string): LiveThread {
  const [{ comments, status, earlier }, setThread] = useState(UNLOADED_THREAD);
  const [attempt, setAttempt] = useState(0);
  const watch = useRef<ThreadWatch>(null);
  useEffect(() => {
    const opened = watchThread(clusterId, setThread);
    watch.current = opened;
    return () => {
      opened.stop();
      setThread(UNLOADED_THREAD);
    };
  }, [clusterId, attempt]);

  const user = useSessionStore((session) => session.user);
  const hidden = useOwnHidden(clusterId, user?.id);
  const queued = usePending(commentKind);
  const justSent = useCommentStore((state) => state.justSent);
  const blockedUsers = useBlockStore(({ users }) => users);

  const rows = useMemo(() => {
    const isHere = (comment: Comment): boolean => comment.clusterId === clusterId;
    const posted = [...justSent, ...comments, ...hidden];
    const unsent = user ? queued.map((comment) => signedBy(user, comment)) : [];
    return threadRows(posted.filter(isHere), unsent.filter(isHere), blockedUsers);
  }, [clusterId, comments, hidden, justSent, queued, user, blockedUsers]);

  return {
    rows,
    status,
    earlier,
    loadEarlier: () => watch.current?.loadEarlier(),
    retry: () => setAttempt(attempt + 1),
  };
}
