import type { FeedbackServices } from '.';

export const productionFeedback: FeedbackServices = {};
