const REFUSALS: readonly unknown[] = ['permission-denied', 'invalid-argument'];

/** Whether Firestore said no for good. Any other failure may pass, so the write is kept. */
export function isRefusal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && REFUSALS.includes(error.code);
}
