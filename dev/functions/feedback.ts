import type { FeedbackServices } from '../../functions/src/feedback';

export const localFeedback: FeedbackServices = {};
