import { create } from 'zustand';
import {
  isStale,
  type Freshness,
  type ScoresStatus,
  type TeamGameStatus,
} from '@domain/scores/status';
import {
  watchScoresStatus,
  watchTeamGame,
  watchWeek,
  type ReceivedWeek,
} from '@/services/scores/scoresDocuments';
import { useNow } from '@/utils/useNow';
import { useConnectionStore } from './connectionStore';

/** A document is undefined until the device or the server has answered, and null if there is none. */
interface ScoresState {
  status?: ScoresStatus | null;
  teamGame?: TeamGameStatus | null;
  otherWeeks: Record<string, ReceivedWeek | null>;
  /** The week that the fan turned to. Without one, Scores follows the current week. */
  chosenKey?: string;
}

export const useScoresStore = create<ScoresState>(() => ({ otherWeeks: {} }));

export function chooseWeek(chosenKey: string | undefined): void {
  useScoresStore.setState({ chosenKey });
}

export function followScores(): () => void {
  return watchScoresStatus((next) =>
    useScoresStore.setState(({ status }) => ({ status: next ?? status ?? null })),
  );
}

export function followTeamGame(): () => void {
  return watchTeamGame((teamGame) => useScoresStore.setState({ teamGame }));
}

export function followWeek(key: string): () => void {
  return watchWeek(key, (week) =>
    useScoresStore.setState(({ otherWeeks }) => ({ otherWeeks: { ...otherWeeks, [key]: week } })),
  );
}

/** Whether scores may be behind the games, through the provider, the job or the connection. */
export function useIsStale(freshness: Freshness | null | undefined): boolean {
  const online = useConnectionStore((state) => state.online);
  const now = useNow();
  return !online || (!!freshness && isStale(freshness, now));
}
