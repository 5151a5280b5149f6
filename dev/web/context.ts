/** What each part of the stand-in web is told about the run that it serves. */
export interface StandInContext {
  /** Where a browser or a phone reaches the stand-in web, without a final slash. */
  origin: string;
  /** Whether to serve the fictional team's content. Tests and `--team` runs go without. */
  demo: boolean;
  /** When this run's stored data was first made, which outlasts restarts. */
  startedAt: Date;
  /** The directory for state that persists across restarts. Tests omit it. */
  dataDirectory?: string;
}
