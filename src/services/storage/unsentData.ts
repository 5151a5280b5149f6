/** Names of the `personal` data that the server has no copy of. An expired session retains it. */
export const UNSENT_DATA_NAMES = {
  outbox: 'outbox',
  commentDrafts: 'commentDrafts',
  feedbackDrafts: 'accountFeedbackDrafts',
};
