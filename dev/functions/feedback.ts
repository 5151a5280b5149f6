import type { FeedbackServices } from '../../functions/src/feedback';
import { localMailer } from './accounts';

export const localFeedback: FeedbackServices = {
  mailer: localMailer,
  inbox: () => 'feedback@hashmark.test',
};
