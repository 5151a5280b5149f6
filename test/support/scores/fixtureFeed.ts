import type { ReportedGame } from '@domain/scores/game';
import type { Clock } from '../../../functions/src/scores/refreshScores';
import type { ScoresFeed } from '../../../functions/src/scores/scoresFeed';

/** Gives each reply in turn, and the last one from then on. An error is thrown. */
export function fixtureFeed(...replies: (ReportedGame[] | Error)[]): ScoresFeed {
  let reads = 0;
  return {
    async read() {
      const reply = replies[Math.min(reads++, replies.length - 1)] ?? [];
      if (reply instanceof Error) throw reply;
      return { games: reply, skipped: [] };
    },
  };
}

/** A clock on which waiting takes no time. */
export function clockFrom(start: Date): Clock {
  let time = start.getTime();
  return {
    now: () => new Date(time),
    wait: async (ms) => {
      time += ms;
    },
  };
}
