import type { ReportedGame } from '@domain/scores/game';

export interface ScoresReply {
  /** A season, a week or a day of games, each id once. */
  games: ReportedGame[];
  /** What was wrong with each entry that had to be left out. */
  skipped: string[];
}

/** A provider of scores. It rejects when it has no usable reply; staff see the error's message. */
export interface ScoresFeed {
  read(): Promise<ScoresReply>;
}
