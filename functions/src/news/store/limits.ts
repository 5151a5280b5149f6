/** Counted in records of articles. This many of the largest stay well within a commit's 10 MiB. */
export const MAX_COMMIT_WEIGHT = 800;

/** A document holds 1 MiB. */
export const MAX_PACKED_BYTES = 1_000_000;

/** The most that `array-contains-any` takes. */
export const MAX_VALUES_PER_QUERY = 30;
