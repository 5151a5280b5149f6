import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ScoresStatus } from '@domain/scores/status';
import type { Week, WeekHeading } from '@domain/scores/weeks';
import { chooseWeek, followScores, followWeek, useScoresStore } from '@/store/scoresStore';
import { useWhileVisible } from '@/navigation/useWhileVisible';

interface Scoreboard {
  status: ScoresStatus | null | undefined;
  /** The selected week, which is known before its games are. */
  heading: WeekHeading | undefined;
  /** Undefined while it loads, and null if there is none. */
  week: Week | null | undefined;
  /** When the provider last vouched for what `week` shows. */
  updatedAt: string | null;
}

const forgetChoiceOnLeaving = () => () => chooseWeek(undefined);

/** Follows the selected week while the screen is visible. The current one comes with the status. */
export function useScoreboard(): Scoreboard {
  const status = useScoresStore((state) => state.status);
  const chosenKey = useScoresStore((state) => state.chosenKey);
  const current = status && status.currentWeek;
  const other = status?.weeks.find(({ key }) => key === chosenKey && key !== current?.key);
  const otherKey = other?.key;
  const otherWeek = useScoresStore((state) => state.otherWeeks[otherKey ?? '']);

  useWhileVisible(followScores);
  useWhileVisible(useCallback(() => (otherKey ? followWeek(otherKey) : undefined), [otherKey]));
  useFocusEffect(forgetChoiceOnLeaving);

  const polledAt = status?.updatedAt ?? null;
  if (!other) return { status, heading: current ?? undefined, week: current, updatedAt: polledAt };
  const olderCopy = otherWeek && polledAt && otherWeek.receivedAt < polledAt;
  const updatedAt = olderCopy ? otherWeek.receivedAt : polledAt;
  return { status, heading: other, week: otherWeek, updatedAt };
}
