import type { Person } from './terms';

/** What a title reports, with its wording taken away. */
export interface Gist {
  /** Who did what, or which game and what kind of piece. A vague title has none. */
  fact?: string;
  /** What it shares with a vague title on the same news: "a linebacker arrives". */
  hints: string[];
  /** Whether it only refers to the news. It may join a report of it, but never heads one. */
  echo: boolean;
  /** Whether the same fact a day later is another story, as an injury report is. */
  daily?: boolean;
  person?: Person;
  move?: string;
}
