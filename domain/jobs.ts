/** What a run did, as counts. */
export type JobSummary = Record<string, number>;

/** `jobs/{name}`: how a scheduled job last went. Times are ISO. */
export interface JobState {
  name: string;
  startedAt: string;
  /** Set while a run holds the job. */
  leasedUntil: string | null;
  succeededAt?: string;
  summary?: JobSummary;
  error?: string | null;
}
