/** Why a feed could not be read, in a sentence for staff. */
export class FeedError extends Error {
  constructor(
    message: string,
    /** What the server said, if it refused. */
    readonly refusal?: { status: number; retryAfter?: string },
  ) {
    super(message);
  }
}
